import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';

export function ScheduleItemEditor({
  day,
  ...props
}: ContentEditorProps<'schedule'> & { day: string }): ReactNode {
  const { t } = useTranslation();
  const sheet = useContentSheet('schedule', props, {
    title: '',
    place: '',
    day,
    start: '',
    end: '',
    ...props.item,
  });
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
