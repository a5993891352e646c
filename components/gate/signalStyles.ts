/**
 * `tone` is for a pill or an icon on white, and for a verdict that is opened again.
 * `ground` and `onGround` are only for one that has just come.
 */
export const SIGNAL_STYLES = {
  green: { icon: 'checkmark-circle', tone: 'success', ground: 'bg-success', onGround: 'surface' },
  red: { icon: 'close-circle', tone: 'danger', ground: 'bg-danger', onGround: 'surface' },
  amber: { icon: 'help-circle', tone: 'warning', ground: 'bg-warningTint', onGround: 'warning' },
  none: { icon: 'ellipsis-horizontal-circle', tone: 'secondary', ground: 'bg-tint', onGround: 'ink' },
} as const;

/** The modes differ in lightness as well as hue, and none is a verdict's green or red. */
export const MODE_STYLES = {
  checkin: { icon: 'enter', ground: 'bg-action', onGround: 'surface' },
  checkout: { icon: 'exit', ground: 'bg-amber-400', onGround: 'ink' },
  rollCall: { icon: 'hand-right', ground: 'bg-ink', onGround: 'surface' },
  boarding: { icon: 'car', ground: 'bg-secondary', onGround: 'surface' },
} as const;
