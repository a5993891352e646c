import type { ReactNode } from 'react';
import type { FieldState } from '@/hooks/useForm';
import { useLanguage } from '@/stores/preferences';
import { formatDay } from '@/utils/campTime';
import { SystemPicker } from './SystemPicker';

export type PickerFieldProps = FieldState<string> & { label: string; isOptional?: boolean };

/** Holds a calendar day, `YYYY-MM-DD`. */
export function DayField(field: PickerFieldProps): ReactNode {
  const language = useLanguage();
  return <SystemPicker {...field} mode="date" shown={field.value && formatDay(field.value, language)} />;
}

/** Holds a time of day, `HH:mm`. */
export function TimeField(field: PickerFieldProps): ReactNode {
  return <SystemPicker {...field} mode="time" shown={field.value} />;
}
