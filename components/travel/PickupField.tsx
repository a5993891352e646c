import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Fields';
import { SearchBox } from '@/components/ui/Input';
import { MenuRow } from '@/components/ui/MenuRow';
import { FailureNote, Note } from '@/components/ui/Note';
import { InSight } from '@/components/ui/Scroller';
import { currentPosition, isLocationDenied } from '@/device/position';
import { usePlaceSearch } from '@/hooks/travel';
import { useAction } from '@/hooks/useAction';
import type { FieldState } from '@/hooks/useForm';
import { useSettled } from '@/hooks/useSettled';
import type { Direction, Place } from '@/types/travel';

export const describePlace = ({ label, lat, lng }: Place): string =>
  `${label} (${lat.toFixed(4)}, ${lng.toFixed(4)})`.trim();

interface Props extends FieldState<Place | undefined> {
  campId: string;
  direction: Direction;
}

/** The end of a ride that is not the camp: where it starts on the way there, and where it goes on the way home. */
export function PickupField({ campId, direction, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const settled = useSettled(search);
  const places = usePlaceSearch(campId, settled);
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
    <Field
      label={t(direction === 'toCamp' ? 'ride.pickup' : 'ride.whereTo')}
      hint={t('ride.townsCredit')}
      error={error}
    >
      {value && <Note icon="location" text={describePlace(value)} />}
      <SearchBox label={t('ride.searchTown')} value={search} onChange={setSearch} />
      {search !== '' &&
        places.data?.map((place, index) => (
          <InSight key={describePlace(place)} reason={index === 0}>
            <MenuRow icon="location-outline" label={place.label} onPress={() => choose(place)} />
          </InSight>
        ))}
      {search !== '' && settled !== '' && places.data?.length === 0 && (
        <Note tone="secondary" text={t('ride.noTown')} />
      )}
      {/* Whoever offers a ride home may be standing in the camp. */}
      {!isDenied && direction === 'toCamp' && (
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
