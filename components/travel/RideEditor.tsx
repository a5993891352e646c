import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRide } from '@/api/travel';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { type EditorProps, FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import {
  type Direction,
  DIRECTIONS,
  type Place,
  type Ride,
  type RideInput,
  type Vehicle,
} from '@/types/travel';
import { clockInZone, dayInZone, formatDays, instantInZone } from '@/utils/campTime';
import { oddityOfDay, usualDay } from '@/utils/rideDays';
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

function initialValues({ item, camp, vehicles }: Props, direction: Direction): Values {
  const vehicleId = item?.vehicleId ?? vehicles[0]?.id ?? '';
  const day = usualDay(camp, direction, dayInZone(new Date(), camp.timeZone));
  if (!item) return { vehicleId, direction, day, time: '', spot: '', place: undefined };
  return {
    vehicleId,
    direction: item.direction,
    day: dayInZone(item.departAt, camp.timeZone),
    time: clockInZone(item.departAt, camp.timeZone),
    spot: item.pickupLabel ?? '',
    place: { label: '', lat: item.pickupLat ?? 0, lng: item.pickupLng ?? 0 },
  };
}

/** The parts of a ride that depend on the `touched` fields. */
function toInput(values: Values, touched: Partial<Values>, timeZone: string): Partial<RideInput> {
  const { day, time, spot, place } = values;
  return {
    vehicleId: touched.vehicleId,
    direction: touched.direction,
    ...(('day' in touched || 'time' in touched) && {
      departAt: day && time && instantInZone(day, time, timeZone),
    }),
    ...(('spot' in touched || 'place' in touched) && {
      pickupLabel: [spot.trim(), place?.label].filter(Boolean).join(', '),
      pickupLat: place?.lat,
      pickupLng: place?.lng,
    }),
  };
}

function RideForm(props: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { item, camp, vehicles, onClose } = props;
  // A new ride's day follows its direction until the driver picks one.
  const [chosenDirection, setChosenDirection] = useState<Direction>('toCamp');
  const form = useForm(
    initialValues(props, chosenDirection),
    (values, { attemptId, changes }) =>
      saveRide(camp.id, item?.id, toInput(values, values, camp.timeZone), {
        attemptId,
        changes: toInput(values, changes, camp.timeZone),
      }),
    {
      refresh: ['rides'],
      onDone: onClose,
      ask({ day, direction }, changes) {
        const oddity =
          (!item || changes.day || changes.direction) && day && oddityOfDay(camp, direction, day);
        return oddity && t(`ride.oddDay.${oddity}`, { dates: formatDays(camp, language) });
      },
    },
  );
  const { direction } = form.values;

  function turn(chosen: Direction): void {
    setChosenDirection(chosen);
    form.change({ direction: chosen });
  }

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
        labelOf={(option) => t(`travel.directions.${option}`)}
        {...form.field('direction')}
        onChange={turn}
      />
      <DayField label={t('ride.day')} {...form.field('day', 'departAt')} />
      <TimeField label={t('ride.time')} {...form.field('time', 'departAt')} />
      <PickupField
        campId={camp.id}
        direction={direction}
        {...form.field('place', 'pickupLat')}
        onChange={movePickup}
      />
      <TextField
        label={t(direction === 'toCamp' ? 'ride.spot' : 'ride.dropOff')}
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
