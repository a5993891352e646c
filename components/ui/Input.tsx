import type { ReactNode, Ref } from 'react';
import { type TextInput as PlainInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, CONTROL_RADIUS } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'label' | 'onChange' | 'error' | 'ref'> {
  label: string;
  icon?: IconName;
  value: string;
  onChange(text: string): void;
  error?: string;
  ref?: Ref<PlainInput>;
}

/** A bare text box. `TextField` adds the label above and the error below. */
export function Input({ label, icon, onChange, error, ...props }: InputProps): ReactNode {
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        onChangeText={onChange}
        outlineColor={colors.line}
        placeholderTextColor={colors.secondary}
        outlineStyle={{ borderRadius: CONTROL_RADIUS }}
        style={{ backgroundColor: colors.field, height: props.multiline ? undefined : 48 }}
        contentStyle={icon && { paddingLeft: 44 }}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-[14px] top-[14px]">
          <Icon name={icon} />
        </View>
      )}
    </View>
  );
}

export function SearchBox(props: Pick<InputProps, 'label' | 'value' | 'onChange' | 'autoFocus'>): ReactNode {
  return (
    <Input
      icon="search"
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      {...props}
    />
  );
}
