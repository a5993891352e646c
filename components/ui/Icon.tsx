import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.secondary }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export const drawPaperIcon = ({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactNode => <Icon name={name as IconName} size={size} color={color} />;
