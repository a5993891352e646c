import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, IconButton as PaperIconButton, TouchableRipple } from 'react-native-paper';
import { noteTap } from '@/stores/lastTap';
import { colors, CONTROL_RADIUS, TOUCH_SIZE } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  filled: { ground: colors.action, tone: 'surface' },
  soft: { ground: colors.tint, tone: 'action' },
  success: { ground: colors.success, tone: 'surface' },
  danger: { ground: colors.danger, tone: 'surface' },
  disabled: { ground: colors.line, tone: 'secondary' },
} as const;

export interface Command {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface Props extends Omit<Command, 'icon'> {
  icon?: IconName;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  /** For screen readers, where the label alone does not say whom it concerns. */
  spokenLabel?: string;
  isBusy?: boolean;
  disabled?: boolean;
}

/** Built on Paper's ripple, because Paper's own button cuts off a label that needs two lines. */
export function Button({
  label,
  spokenLabel,
  icon,
  kind = 'filled',
  isBusy,
  disabled,
  onPress,
}: Props): ReactNode {
  const { ground, tone } = KINDS[disabled ? 'disabled' : kind];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={(event) => {
        noteTap(event);
        onPress();
      }}
      style={{ backgroundColor: ground, borderRadius: CONTROL_RADIUS }}
    >
      <View
        className={`min-h-12 items-center justify-center gap-2 px-4 py-2 ${icon === 'arrow-forward' ? 'flex-row-reverse' : 'flex-row'}`}
      >
        {isBusy ? (
          <ActivityIndicator size={20} color={colors[tone]} aria-hidden />
        ) : (
          <>
            {icon && <Icon name={icon} color={colors[tone]} />}
            <Text variant="strong" tone={tone} className="shrink text-center">
              {label}
            </Text>
          </>
        )}
      </View>
    </TouchableRipple>
  );
}

interface IconButtonProps extends Command {
  color?: string;
  ground?: string;
  /** Meant to be pressed several times in a row. */
  isStepper?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = colors.ink,
  ground,
  isStepper,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      iconColor={color}
      containerColor={disabled ? undefined : ground}
      disabled={disabled}
      onPress={(event) => {
        if (!isStepper) noteTap(event);
        onPress();
      }}
      style={{ margin: 0, width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 }}
    />
  );
}
