import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { portraitGradients } from '@/theme/tokens';
import { Text } from './Text';

const DISC = {
  width: 44,
  height: 44,
  borderRadius: 22,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export function Portrait({ name }: { name: string }): ReactNode {
  const [first = '?', ...rest] = name.match(/[\p{L}\p{N}]\S*/gu)?.map((word) => [...word][0]) ?? [];
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const gradient = portraitGradients[sum % portraitGradients.length] ?? portraitGradients[0];
  return (
    <LinearGradient aria-hidden colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={DISC}>
      <Text variant="strong" tone="surface" size={16}>
        {`${first}${rest.at(-1) ?? ''}`.toUpperCase()}
      </Text>
    </LinearGradient>
  );
}
