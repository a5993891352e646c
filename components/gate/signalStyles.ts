/** `tone` is for a pill or an icon on white; `ground` and `onGround` are for the verdict itself. */
export const SIGNAL_STYLES = {
  green: { icon: 'checkmark-circle', tone: 'success', ground: 'bg-success', onGround: 'surface' },
  red: { icon: 'close-circle', tone: 'danger', ground: 'bg-danger', onGround: 'surface' },
  amber: { icon: 'help-circle', tone: 'warning', ground: 'bg-warningTint', onGround: 'warning' },
  none: { icon: 'ellipsis-horizontal-circle', tone: 'secondary', ground: 'bg-tint', onGround: 'ink' },
} as const;
