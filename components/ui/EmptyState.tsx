import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { Button, type Command } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  command?: Command | false;
}

export function EmptyState({ icon, text, command }: Props): ReactNode {
  return (
    <View className="items-center gap-4 px-8 py-12">
      <Icon name={icon} size={60} color={colors.faint} />
      <Text tone="secondary" className="text-center">
        {text}
      </Text>
      {command && <Button {...command} />}
    </View>
  );
}
