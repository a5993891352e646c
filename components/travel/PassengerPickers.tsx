import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addSeat, seatPassenger } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { Loaded, Spinner } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMyId } from '@/hooks/account';
import { usePlaces } from '@/hooks/camps';
import { type Loadable, mapLoaded, type Paged } from '@/hooks/lists';
import { SEAT_TOPICS, useMembers, usePeopleWithoutRide } from '@/hooks/travel';
import { useSettled } from '@/hooks/useSettled';
import type { Ride } from '@/types/travel';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/joinDetails';
import { foldText } from '@/utils/searchText';
import { isActiveSeat } from '@/utils/seats';

interface Props {
  ride: Ride;
  title: string;
  onClose(): void;
}

interface Candidate {
  id: string;
  label: string;
  detail?: string;
  question?: string;
  perform(attemptId: string): Promise<unknown>;
}

interface Choice extends Props {
  people: Loadable<Candidate[]>;
  whenEmpty: string;
}

function Candidates({ ride, people, whenEmpty, onClose }: Choice): ReactNode {
  const { t } = useTranslation();
  const inRide = [
    ride.driverId,
    ...ride.seats.filter(isActiveSeat).map((seat) => seat.familyMemberId ?? seat.userId),
  ];
  return (
    <Loaded from={mapLoaded(people, (all) => all.filter(({ id }) => !inRide.includes(id)))}>
      {(candidates) =>
        candidates.length === 0 ? (
          <EmptyState icon="people-outline" text={whenEmpty} />
        ) : (
          candidates.map(({ id, ...row }) => (
            <ActionRow
              key={id}
              icon="person-add-outline"
              yesLabel={t('ride.invite')}
              isHarmless
              refresh={SEAT_TOPICS}
              onDone={onClose}
              {...row}
            />
          ))
        )
      }
    </Loaded>
  );
}

interface Search extends Choice {
  label: string;
  search: string;
  onSearch(text: string): void;
  pages: Paged<unknown>;
}

function SearchSheet({ label, search, onSearch, pages, ...choice }: Search): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...choice}>
      <View className="px-4 py-2">
        <SearchBox label={label} value={search} onChange={onSearch} />
      </View>
      {pages.isOutdated ? <Spinner /> : <Candidates {...choice} />}
      {pages.hasMore && <MenuRow icon="chevron-down" label={t('common.showMore')} onPress={pages.loadMore} />}
    </Sheet>
  );
}

/** The user's own registered household: seated at once by a driver, requested by anyone else. */
export function HouseholdPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const myId = useMyId() ?? '';
  const people = mapLoaded(usePlaces(props.ride.campId), (places) =>
    places.map(({ familyMemberId, personName }): Candidate => ({
      id: familyMemberId ?? myId,
      label: personName,
      perform: (attemptId) =>
        addSeat(
          props.ride.id,
          { passengerType: familyMemberId ? 'family' : 'member', familyMemberId },
          attemptId,
        ),
    })),
  );
  return (
    <Sheet {...props}>
      <Candidates {...props} people={people} whenEmpty={t('ride.nobodyInFamily')} />
    </Sheet>
  );
}

export function MemberPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const settled = useSettled(search);
  const members = useMembers(props.ride.campId, settled);
  const people = mapLoaded(members, (all) => {
    const byName = groupBy(all, ({ name }) => foldText(name));
    return all.map(({ id, name, church }): Candidate => {
      const detail = church || t('ride.noChurch');
      const hasNamesake = byName.get(foldText(name))?.length !== 1;
      return {
        id,
        label: name,
        detail,
        question: hasNamesake ? t('ride.inviteQuestion', { name, church: detail }) : undefined,
        perform: (attemptId) => addSeat(props.ride.id, { passengerType: 'member', userId: id }, attemptId),
      };
    });
  });
  return (
    <SearchSheet
      {...props}
      label={t('ride.searchMembers')}
      search={search}
      onSearch={setSearch}
      pages={members}
      people={people}
      whenEmpty={t(settled ? 'ride.nobodyMatches' : 'ride.nobodyToAdd')}
    />
  );
}

/** For an organizer: everyone who has no ride in this direction, with an account or without. */
export function RosterPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const settled = useSettled(search);
  const roster = usePeopleWithoutRide(props.ride, settled);
  const people = mapLoaded(roster, (all) =>
    all.map(({ id, personName, age, group, householdName }): Candidate => ({
      id,
      label: personName,
      detail: joinDetails(
        age !== null && t('common.age', { count: age }),
        group,
        householdName !== personName && householdName && t('seat.household', { name: householdName }),
      ),
      perform: (attemptId) => seatPassenger(props.ride.id, id, attemptId),
    })),
  );
  return (
    <SearchSheet
      {...props}
      label={t('seating.searchPeople')}
      search={search}
      onSearch={setSearch}
      pages={roster}
      people={people}
      whenEmpty={t(settled ? 'seating.nobodyMatches' : 'seating.allSeated')}
    />
  );
}
