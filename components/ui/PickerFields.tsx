import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  enGB,
  fr,
  pt,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import type { FieldState } from '@/hooks/useForm';
import { useLanguage } from '@/stores/preferences';
import { formatDay, LOCALES } from '@/utils/campTime';
import { Field } from './Fields';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.pt, pt);
registerTranslation(LOCALES.fr, fr);

interface PickerProps {
  label: string;
  icon: IconName;
  shown: string;
  error?: string;
  renderPicker(close: () => void): ReactNode;
}

function PickerField({ label, icon, shown, error, renderPicker }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const text = shown || t('common.choose');
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-2.5 rounded-xl border bg-field px-3.5 py-3 ${error ? 'border-danger' : 'border-line'}`}
      >
        <Icon name={icon} />
        <Text tone={shown ? 'ink' : 'secondary'}>{text}</Text>
      </Touchable>
      {isOpen && renderPicker(() => setOpen(false))}
    </Field>
  );
}

type Props = FieldState<string> & { label: string };

/** Holds a calendar day, `YYYY-MM-DD`. The picker speaks in the device's zone, so nothing passes through UTC. */
export function DayField({ value, onChange, ...field }: Props): ReactNode {
  const language = useLanguage();
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      shown={value && formatDay(value, language)}
      renderPicker={(close) => (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALES[language]}
          label={field.label}
          // Its typed mode reads 31/02 as 3 March without a word.
          allowEditing={false}
          startYear={1900}
          endYear={2100}
          date={value ? parseISO(value) : undefined}
          onDismiss={close}
          onConfirm={({ date }) => {
            if (date) onChange(formatISO(date, { representation: 'date' }));
            close();
          }}
        />
      )}
    />
  );
}

/** Holds a time of day, `HH:mm`. */
export function TimeField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [hours, minutes] = (value || '09:00').split(':').map(Number);
  return (
    <PickerField
      {...field}
      icon="time-outline"
      shown={value}
      renderPicker={(close) => (
        <TimePickerModal
          visible
          use24HourClock
          locale={LOCALES[language]}
          label={field.label}
          cancelLabel={t('common.close')}
          confirmLabel={t('common.ok')}
          hours={hours}
          minutes={minutes}
          onDismiss={close}
          onConfirm={(time) => {
            onChange([time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
            close();
          }}
        />
      )}
    />
  );
}
