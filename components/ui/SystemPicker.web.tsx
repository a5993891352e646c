import type { ReactNode } from 'react';
import { Field } from './Fields';
import type { SystemPickerProps } from './SystemPicker';

/** A browser orders day and month by its own language, so the day is spelled out below in the user's. */
export function SystemPicker({ mode, label, shown, value, error, onChange }: SystemPickerProps): ReactNode {
  const isDay = mode === 'date';
  return (
    <Field label={label} hint={isDay && shown ? shown : undefined} error={error}>
      <input
        type={mode}
        aria-label={label}
        max={isDay ? '9999-12-31' : undefined}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        className={`h-12 w-full rounded-xl border border-solid bg-field px-3.5 font-plain text-base text-ink outline-action ${error ? 'border-danger' : 'border-line'}`}
      />
    </Field>
  );
}
