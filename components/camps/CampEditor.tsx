import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { type EditorProps, FormSheet } from '@/components/ui/FormSheet';
import { DayField } from '@/components/ui/PickerFields';
import { useCampForm } from '@/hooks/useCampForm';
import { type Camp, CAMP_STATUSES } from '@/types/camps';
import { TimeZoneField } from './TimeZoneField';

export function CampEditor({
  item,
  onClose,
  onSaved,
}: EditorProps<Camp> & { onSaved?(camp: Camp): void }): ReactNode {
  const { t } = useTranslation();
  const { form, scheduleShift } = useCampForm(item, (camp) => {
    onClose();
    onSaved?.(camp);
  });
  return (
    <FormSheet title={t(item ? 'campForm.edit' : 'campForm.create')} form={form} onClose={onClose}>
      <TextField label={t('common.title')} icon="bonfire-outline" {...form.field('title')} />
      <TextField label={t('campForm.organizerName')} icon="people-outline" {...form.field('organizerName')} />
      <TextField label={t('common.place')} icon="location-outline" {...form.field('place')} />
      <DayField
        label={t('campForm.startDate')}
        {...form.field('startDate')}
        onChange={(startDate) => form.change({ startDate, endDate: form.values.endDate || startDate })}
      />
      <DayField label={t('campForm.endDate')} {...form.field('endDate')} />
      {scheduleShift !== 0 && (
        <CheckRow
          label={t('campForm.moveSchedule', { count: Math.abs(scheduleShift) })}
          {...form.field('movesSchedule')}
        />
      )}
      <TimeZoneField {...form.field('timeZone')} />
      <TextField
        label={t('campForm.capacity')}
        icon="bed-outline"
        inputMode="numeric"
        {...form.field('capacity')}
      />
      <TextField label={t('campForm.priceNote')} icon="pricetag-outline" {...form.field('priceNote')} />
      <TextField label={t('campForm.description')} multiline {...form.field('description')} />
      <ChoiceField
        label={t('campForm.status')}
        hint={t('campForm.statusHint')}
        options={CAMP_STATUSES}
        labelOf={(status) => t(`camp.statuses.${status}`)}
        {...form.field('status')}
      />
      <CheckRow label={t('campForm.featured')} {...form.field('featured')} />
    </FormSheet>
  );
}
