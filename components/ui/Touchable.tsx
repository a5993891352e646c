import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { noteTap } from '@/stores/lastTap';

/** Anything that can be pressed and is not a Paper control. */
export function Touchable({ className = '', onPress, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`min-h-11 active:scale-[0.98] active:opacity-80 ${className}`}
      onPress={(event) => {
        noteTap(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}
