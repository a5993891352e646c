import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRide } from '@/api/travel';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { type EditorProps, FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { useForm } from '@/hooks/useForm';
import type { Camp } from '@/types/camps';
import { type Direction, DIRECTIONS, type Place, type Ride, type Vehicle } from '@/types/travel';
import { clockInZone, dayInZone, instantInZone } from '@/utils/campTime';
import { PickupField } from './PickupField';
import { VehicleEditor } from './VehicleEditor';

interface Props extends EditorProps<Ride> {
  camp: Camp;
  vehicles: Vehicle[];
}

interface Values extends Record<'vehicleId' | 'day' | 'time' | 'spot', string> {
  direction: Direction;
  place: Place | undefined;
}

function initialValues({ item, camp, vehicles }: Props): Values {
  const vehicleId = item?.vehicleId ?? vehicles[0]?.id ?? '';
  const today = dayInZone(new Date(), camp.timeZone);
  const day = today > camp.startDate ? today : camp.startDate;
  if (!item) return { vehicleId, direction: 'toCamp', day, time: '', spot: '', place: undefined };
  return {
    vehicleId,
    direction: item.direction,
    day: dayInZone(item.departAt, camp.timeZone),
    time: clockInZone(item.departAt, camp.timeZone),
    spot: item.pickupLabel ?? '',
    place: { label: '', lat: item.pickupLat ?? 0, lng: item.pickupLng ?? 0 },
  };
}

function RideForm(props: Props): ReactNode {
  const { t } = useTranslation();
  const { item, camp, vehicles, onClose } = props;
  const save = ({ vehicleId, direction, day, time, spot, place }: Values): Promise<Ride> =>
    saveRide(camp.id, item?.id, {
      vehicleId,
      direction,
      departAt: day && time && instantInZone(day, time, camp.timeZone),
      pickupLabel: [spot.trim(), place?.label].filter(Boolean).join(', '),
      pickupLat: place?.lat,
      pickupLng: place?.lng,
    });
  const form = useForm(initialValues(props), save, { refresh: ['rides'], onDone: onClose });

  function movePickup(place: Place | undefined): void {
    // The saved line names the old town.
    form.change({ place, spot: form.values.spot === item?.pickupLabel ? '' : form.values.spot });
  }

  return (
    <FormSheet title={t(item ? 'ride.edit' : 'travel.offer')} form={form} onClose={onClose}>
      <ChoiceField
        label={t('ride.vehicle')}
        options={vehicles.map(({ id }) => id)}
        labelOf={(id) => vehicles.find((vehicle) => vehicle.id === id)?.model ?? ''}
        {...form.field('vehicleId')}
      />
      <ChoiceField
        label={t('ride.direction')}
        options={DIRECTIONS}
        labelOf={(direction) => t(`travel.directions.${direction}`)}
        {...form.field('direction')}
      />
      <DayField label={t('ride.day')} {...form.field('day', 'departAt')} />
      <TimeField label={t('ride.time')} {...form.field('time', 'departAt')} />
      <PickupField {...form.field('place', 'pickupLat')} onChange={movePickup} />
      <TextField
        label={t('ride.spot')}
        placeholder={t('ride.spotHint')}
        icon="flag-outline"
        {...form.field('spot', 'pickupLabel')}
      />
    </FormSheet>
  );
}

/** Someone with no vehicle registers one first, and the ride's form then takes its place. */
export function RideEditor(props: Props): ReactNode {
  return props.vehicles.length > 0 ? (
    <RideForm {...props} />
  ) : (
    <VehicleEditor onClose={props.onClose} onSaved={() => undefined} />
  );
}
