import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TopTabs<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const strip = useRef<ScrollView>(null);
  return (
    <View className="border-b border-line bg-surface">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map((option) => (
            <Touchable
              key={option}
              role="tab"
              aria-selected={option === value}
              onPress={() => onChange(option)}
              // Today's tab may start out of sight.
              onLayout={({ nativeEvent: { layout } }) =>
                option === value && strip.current?.scrollTo({ x: layout.x - layout.width, animated: false })
              }
              className={`grow items-center justify-center border-b-[3px] px-3 ${option === value ? 'border-accent' : 'border-transparent'}`}
            >
              <Text variant="label" tone={option === value ? 'action' : 'secondary'}>
                {labelOf(option)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
