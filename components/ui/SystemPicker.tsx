import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useLanguage } from '@/stores/preferences';
import { LOCALES } from '@/utils/campTime';
import { Button } from './Button';
import { Field } from './Fields';
import { Icon } from './Icon';
import type { PickerFieldProps } from './PickerFields';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SystemPickerProps extends PickerFieldProps {
  mode: 'date' | 'time';
  /** The value in the user's language. */
  shown: string;
}

// The picker speaks in the device's zone, so these never pass through UTC.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    toDate: (day: string) => parseISO(`${day}T12:00`),
  },
  time: { icon: 'time-outline', pattern: 'HH:mm', toDate: (time: string) => parseISO(`2024-01-15T${time}`) },
} as const;

export function SystemPicker({
  mode,
  label,
  shown,
  value,
  error,
  isOptional,
  onChange,
}: SystemPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const [today] = useState(() => new Date());
  const { icon, pattern, toDate } = MODES[mode];
  // iOS shows wheels in the form, which report only a turn. Android shows a dialog, which closes itself.
  const isInline = Platform.OS === 'ios';

  function toggle(): void {
    Keyboard.dismiss();
    if (isInline && !value) onChange(lightFormat(today, pattern));
    setOpen(!isOpen);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${shown || t('common.choose')}`}
        onPress={toggle}
        className={`flex-row items-center gap-2.5 rounded-xl border bg-field px-3.5 py-3 ${error ? 'border-danger' : 'border-line'}`}
      >
        <Icon name={icon} />
        <Text tone={shown ? 'ink' : 'secondary'}>{shown || t('common.choose')}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={isInline ? 'spinner' : 'default'}
          themeVariant="light"
          locale={LOCALES[language]}
          value={value ? toDate(value) : today}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(isInline);
            onChange(lightFormat(date, pattern));
          }}
        />
      )}
      {isOptional && value !== '' && (
        <Button
          kind="soft"
          label={t('common.leaveEmpty')}
          onPress={() => {
            setOpen(false);
            onChange('');
          }}
        />
      )}
    </Field>
  );
}
