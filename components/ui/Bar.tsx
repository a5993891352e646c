import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A picture of a share from 0 to 1. The text beside it gives the figure. */
export function Bar({ share }: { share: number }): ReactNode {
  return (
    <View className="h-2 overflow-hidden rounded-full bg-line">
      <View className="h-2 rounded-full bg-accent" style={{ width: `${share * 100}%` }} />
    </View>
  );
}
