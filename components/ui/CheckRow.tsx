import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function CheckRow({ label, detail, value, disabled, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 py-1"
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={28}
        color={value && !disabled ? colors.action : colors.secondary}
      />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
