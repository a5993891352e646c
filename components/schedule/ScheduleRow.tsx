import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ScheduleItem } from '@/types/programme';

export function ScheduleRow({
  item,
  ...row
}: {
  item: ScheduleItem;
  trailing?: ReactNode;
  onPress?(): void;
}): ReactNode {
  const hours = (
    <View className="min-w-14">
      <Text variant="strong" tone="action">
        {item.start}
      </Text>
      <Text variant="small" tone="secondary">
        {item.end}
      </Text>
    </View>
  );
  return <ListRow leading={hours} title={item.title} detail={item.place} {...row} />;
}
