import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '@/theme/tokens';
import type { Command } from './Button';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuRowProps extends Command {
  detail?: string;
  /** How many things wait behind this row. */
  badge?: number;
  destructive?: boolean;
  isBusy?: boolean;
}

export function MenuRow({
  label,
  icon,
  detail,
  badge,
  destructive,
  isBusy,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => onPress()}
      className="flex-row items-center gap-[12px] bg-surface px-4 py-2.5"
    >
      <View
        className={`h-[36px] w-[36px] items-center justify-center rounded-full ${destructive ? 'bg-dangerTint' : 'bg-tint'}`}
      >
        <Icon name={icon} color={destructive ? colors.danger : colors.accent} />
      </View>
      <View className="flex-1">
        <Text tone={destructive ? 'danger' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {badge ? <Pill tone="danger" label={String(badge)} /> : null}
      {isBusy ? (
        <ActivityIndicator size={20} aria-hidden />
      ) : (
        <Icon name="chevron-forward" color={colors.faint} />
      )}
    </Touchable>
  );
}
