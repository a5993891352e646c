import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const TINTS = {
  action: 'bg-tint',
  success: 'bg-successTint',
  danger: 'bg-dangerTint',
  warning: 'bg-warningTint',
  secondary: 'bg-line',
};

export type TintTone = keyof typeof TINTS;

export function Pill({ label, tone = 'action' }: { label: string; tone?: TintTone }): ReactNode {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-1 ${TINTS[tone]}`}>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
