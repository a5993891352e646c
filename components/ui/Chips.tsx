import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  /** Undefined while nothing is chosen. */
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Chips<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-w-11 max-w-full justify-center"
        >
          <View
            className={`items-center rounded-full px-3.5 py-1.5 ${option === value ? 'bg-action' : 'bg-line'}`}
          >
            <Text variant="label" tone={option === value ? 'surface' : 'ink'}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
