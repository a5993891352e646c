import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteVehicle, saveVehicle } from '@/api/travel';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { type EditorProps, FormSheet } from '@/components/ui/FormSheet';
import { useForm } from '@/hooks/useForm';
import type { Vehicle, VehicleInput } from '@/types/travel';
import { LIMITS } from '@/utils/limits';

const BLANK: VehicleInput = { model: '', plate: '', seats: 5 };
const SEAT_COUNTS = Array.from({ length: LIMITS.vehicleSeats }, (_, index) => index + 1);

export function VehicleEditor({
  item,
  onClose,
  onSaved = onClose,
}: EditorProps<Vehicle> & { onSaved?(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(item ?? BLANK, (values, submission) => saveVehicle(item?.id, values, submission), {
    refresh: ['vehicles', 'rides'],
    onDone: onSaved,
  });
  return (
    <FormSheet
      title={t(item ? 'vehicle.edit' : 'vehicle.register')}
      form={form}
      onClose={onClose}
      removal={
        item && {
          question: t('vehicle.deleteQuestion'),
          perform: () => deleteVehicle(item.id),
          refresh: ['vehicles', 'rides'],
        }
      }
    >
      <TextField label={t('vehicle.model')} icon="car-outline" {...form.field('model')} />
      <TextField
        label={t('vehicle.plate')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('plate')}
      />
      <ChoiceField
        label={t('vehicle.seats')}
        options={SEAT_COUNTS}
        labelOf={String}
        {...form.field('seats')}
      />
    </FormSheet>
  );
}
