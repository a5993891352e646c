export const colors = {
  accent: '#3B82F6',
  action: '#2563EB',
  tint: '#EFF6FF',
  page: '#F5F5F5',
  surface: '#FFFFFF',
  field: '#F9FAFB',
  line: '#E5E7EB',
  ink: '#111827',
  secondary: '#5F6673',
  faint: '#B6BCC6',
  success: '#15803D',
  successTint: '#DCFCE7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  headerTop: '#FAFAFA',
  headerBottom: '#E8E8E8',
  chatGround: '#E5DDD5',
  ownBubble: '#DCF8C6',
};

/** One family per weight, because Android does not pick a weight within a bundled family. */
export const fonts = { plain: 'JakartaMedium', strong: 'JakartaSemiBold', heavy: 'JakartaBold' };

export const CONTROL_RADIUS = 12;
export const TOUCH_SIZE = 44;

export const portraitGradients = [
  ['#1D4ED8', '#1E3A8A'],
  ['#0F766E', '#134E4A'],
  ['#B45309', '#7C2D12'],
  ['#BE185D', '#831843'],
  ['#15803D', '#14532D'],
  ['#0369A1', '#0C4A6E'],
  ['#475569', '#1E293B'],
] as const;

export const teamColors = {
  blue: '#2563EB',
  red: '#DC2626',
  green: '#16A34A',
  yellow: '#F59E0B',
  orange: '#EA580C',
  pink: '#DB2777',
  teal: '#0D9488',
  black: '#111827',
};
