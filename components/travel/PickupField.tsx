import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Fields';
import { SearchBox } from '@/components/ui/Input';
import { MenuRow } from '@/components/ui/MenuRow';
import { FailureNote, Note } from '@/components/ui/Note';
import { currentPosition, isLocationDenied } from '@/device/position';
import { usePlaceSearch } from '@/hooks/travel';
import { useAction } from '@/hooks/useAction';
import type { FieldState } from '@/hooks/useForm';
import { useSettled } from '@/hooks/useSettled';
import type { Place } from '@/types/travel';

export const describePlace = ({ label, lat, lng }: Place): string =>
  `${label} (${lat.toFixed(4)}, ${lng.toFixed(4)})`.trim();

export function PickupField({ value, onChange, error }: FieldState<Place | undefined>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const settled = useSettled(search);
  const places = usePlaceSearch(settled);
  const [wasRefused, setRefused] = useState(false);
  const isDenied = useQuery({ queryKey: ['locationDenied'], queryFn: isLocationDenied }).data || wasRefused;
  const locate = useAction(currentPosition, {
    onDone: (position) => (position ? onChange({ label: '', ...position }) : setRefused(true)),
  });

  function choose(place: Place): void {
    setSearch('');
    onChange(place);
  }

  return (
    <Field label={t('ride.pickup')} hint={t('ride.townsCredit')} error={error}>
      {value && <Note icon="location" text={describePlace(value)} />}
      <SearchBox label={t('ride.searchTown')} value={search} onChange={setSearch} />
      {search !== '' &&
        places.data?.map((place) => (
          <MenuRow
            key={describePlace(place)}
            icon="location-outline"
            label={place.label}
            onPress={() => choose(place)}
          />
        ))}
      {search !== '' && settled !== '' && places.data?.length === 0 && (
        <Note tone="secondary" text={t('ride.noTown')} />
      )}
      {!isDenied && (
        <Button
          kind="soft"
          icon="locate-outline"
          label={t('ride.useMyPosition')}
          isBusy={locate.isBusy}
          onPress={locate.run}
        />
      )}
      <FailureNote error={places.error ?? locate.error} />
    </Field>
  );
}
