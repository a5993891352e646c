import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Sits beside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Pills, shown under the text. */
  tags?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, leading, trailing, tags, onPress }: Props): ReactNode {
  const Body = onPress ? Touchable : View;
  return (
    <View className="bg-surface">
      {/* With large text the trailing part takes a line of its own, so that no word is broken. */}
      <View className="flex-row flex-wrap items-center justify-end">
        <Body
          onPress={onPress}
          className="shrink grow basis-40 web:basis-[min-content] flex-row items-center gap-3 py-2.5 pl-4 pr-3"
        >
          {leading}
          <View className="min-h-10 flex-1 justify-center">
            <Text variant="strong">{title}</Text>
            {detail ? (
              <Text variant="small" tone="secondary">
                {detail}
              </Text>
            ) : null}
            {tags && <View className="mt-1 flex-row flex-wrap gap-1">{tags}</View>}
          </View>
        </Body>
        {trailing && <View className="flex-row items-center pr-3">{trailing}</View>}
      </View>
      <View className={`h-px bg-line ${leading ? 'ml-[72px]' : 'ml-4'}`} />
    </View>
  );
}
