import type { ReactNode } from 'react';
import { Chips, type ChoiceProps } from './Chips';
import { Input, type InputProps } from './Input';
import { InSight } from './Scroller';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <InSight reason={error} className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {(error ?? hint) !== undefined && (
        <Text variant="small" tone={error ? 'danger' : 'secondary'}>
          {error ?? hint}
        </Text>
      )}
    </InSight>
  );
}

export function TextField({ hint, ...input }: InputProps & { hint?: string }): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <Input numberOfLines={input.multiline ? 4 : undefined} {...input} />
    </Field>
  );
}

export function ChoiceField<Value extends string | number>({
  error,
  hint,
  ...choice
}: ChoiceProps<Value> & Omit<FieldProps, 'children'>): ReactNode {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <Chips {...choice} />
    </Field>
  );
}
