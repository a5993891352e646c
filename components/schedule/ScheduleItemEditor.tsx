import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import { formatDay, formatDays, isDuring } from '@/utils/campTime';

export function ScheduleItemEditor({
  day,
  camp,
  ...props
}: ContentEditorProps<'schedule'> & { day: string; camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useContentSheet(
    'schedule',
    props,
    { title: '', place: '', day, start: '', end: '', ...props.item },
    {
      ask: (_values, { day: typed }) =>
        typed &&
        !isDuring(camp, typed) &&
        t('schedule.outsideCamp', { day: formatDay(typed, language), dates: formatDays(camp, language) }),
    },
  );
  const { field } = sheet.form;
  return (
    <FormSheet {...sheet}>
      <TextField label={t('common.title')} icon="text-outline" {...field('title')} />
      <TextField label={t('common.place')} icon="location-outline" {...field('place')} />
      <DayField label={t('schedule.day')} {...field('day')} />
      <TimeField label={t('schedule.start')} {...field('start')} />
      <TimeField label={t('schedule.end')} {...field('end')} />
    </FormSheet>
  );
}
