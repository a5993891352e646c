import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addSeat } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMyId } from '@/hooks/account';
import { usePlaces } from '@/hooks/camps';
import { type Loadable, mapLoaded } from '@/hooks/lists';
import { useMembers } from '@/hooks/travel';
import { useSettled } from '@/hooks/useSettled';
import type { Member, Ride } from '@/types/travel';
import { isActiveSeat } from '@/utils/seats';

interface Props {
  ride: Ride;
  title: string;
  onClose(): void;
}

function Candidates({
  ride,
  people,
  onClose,
}: Props & { people: Loadable<(Member & { isFamily?: boolean })[]> }): ReactNode {
  const { t } = useTranslation();
  const aboard = [
    ride.driverId,
    ...ride.seats.filter(isActiveSeat).map((seat) => seat.familyMemberId ?? seat.userId),
  ];
  return (
    <Loaded from={mapLoaded(people, (all) => all.filter(({ id }) => !aboard.includes(id)))}>
      {(candidates) =>
        candidates.length === 0 ? (
          <EmptyState icon="people-outline" text={t('ride.nobodyToAdd')} />
        ) : (
          candidates.map(({ id, name, isFamily }) => (
            <ActionRow
              key={id}
              icon="person-add-outline"
              label={name}
              perform={() =>
                addSeat(
                  ride.id,
                  isFamily
                    ? { passengerType: 'family', familyMemberId: id }
                    : { passengerType: 'member', userId: id },
                )
              }
              refresh={['rides', 'tickets']}
              onDone={onClose}
            />
          ))
        )
      }
    </Loaded>
  );
}

/** The user's own registered household: seated at once by a driver, requested by anyone else. */
export function HouseholdPicker(props: Props): ReactNode {
  const myId = useMyId() ?? '';
  const people = mapLoaded(usePlaces(props.ride.campId), (places) =>
    places.map(({ familyMemberId, personName }) => ({
      id: familyMemberId ?? myId,
      name: personName,
      isFamily: familyMemberId !== null,
    })),
  );
  return (
    <Sheet {...props}>
      <Candidates {...props} people={people} />
    </Sheet>
  );
}

export function MemberPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const members = useMembers(props.ride.campId, useSettled(search));
  return (
    <Sheet {...props}>
      <View className="px-4 py-2">
        <SearchBox label={t('ride.searchMembers')} value={search} onChange={setSearch} />
      </View>
      <Candidates {...props} people={members} />
      {members.hasMore && (
        <MenuRow icon="chevron-down" label={t('common.showMore')} onPress={members.loadMore} />
      )}
    </Sheet>
  );
}
