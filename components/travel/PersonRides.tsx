import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { actOnSeat, seatPassenger } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { SearchBox } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Note } from '@/components/ui/Note';
import { SectionTitle } from '@/components/ui/Text';
import { bothLoaded } from '@/hooks/lists';
import { useRegistration } from '@/hooks/registrations';
import { ridesQuery, SEAT_TOPICS } from '@/hooks/travel';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { RegistrationStatus } from '@/types/registrations';
import { type Direction, DIRECTIONS, type Ride } from '@/types/travel';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { filterBySearch } from '@/utils/searchText';
import { canSeatAtOnce, isActiveSeat } from '@/utils/seats';
import { RideRow, rideTitle } from './RideRow';

const SHOWN_RIDES = 6;

interface Props {
  camp: Camp;
  person: { id: string; personName: string; status: RegistrationStatus };
}

function FreeSeats({ camp, person, rides }: Props & { rides: Ride[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const matches = filterBySearch(rides, search, ({ town, driverName }) => `${town} ${driverName}`);
  return (
    <>
      <View className="gap-2 px-4 py-1">
        <Note tone="secondary" text={t(rides.length > 0 ? 'seating.choose' : 'seating.noFreeSeat')} />
        {rides.length > SHOWN_RIDES && (
          <SearchBox label={t('seating.searchRides')} value={search} onChange={setSearch} />
        )}
        {rides.length > 0 && matches.length === 0 && (
          <Note tone="secondary" text={t('seating.noRideMatches')} />
        )}
      </View>
      {matches.slice(0, SHOWN_RIDES).map((ride) => (
        <ActionRow
          key={ride.id}
          icon="person-add-outline"
          label={t('seating.seatWith', { driver: ride.driverName })}
          detail={joinDetails(
            rideTitle(t, ride),
            formatMoment(ride.departAt, camp.timeZone, language),
            t('travel.seatsFree', { count: ride.seatsFree }),
          )}
          perform={(attemptId) => seatPassenger(ride.id, person.id, attemptId)}
          refresh={SEAT_TOPICS}
        />
      ))}
    </>
  );
}

interface OneWayProps extends Props {
  direction: Direction;
  rides: Ride[];
  /** The person's own account, by which they may drive. */
  accountId: string | null;
}

function OneWay({ direction, rides, accountId, ...props }: OneWayProps): ReactNode {
  const { t } = useTranslation();
  const { camp, person } = props;
  const seat = rides
    .flatMap(({ seats }) => seats)
    .find((each) => each.registrationId === person.id && isActiveSeat(each));
  const ride = rides.find(({ id, driverId, status }) =>
    seat ? id === seat.rideId : accountId && driverId === accountId && status !== 'cancelled',
  );
  return (
    <>
      <SectionTitle>{t(`travel.directions.${direction}`)}</SectionTitle>
      {ride ? (
        <RideRow ride={ride} seat={seat} timeZone={camp.timeZone} />
      ) : (
        <FreeSeats {...props} rides={rides.filter(canSeatAtOnce)} />
      )}
      {seat && seat.status !== 'boarded' && (
        <ActionRow
          destructive
          icon="person-remove-outline"
          label={t('seating.takeOff')}
          question={t('seat.freeQuestion', { name: person.personName })}
          perform={() => actOnSeat(seat.id, 'decline')}
          refresh={SEAT_TOPICS}
        />
      )}
    </>
  );
}

function BothWays(props: Props): ReactNode {
  return (
    <Loaded from={bothLoaded(useQuery(ridesQuery(props.camp.id)), useRegistration(props.person.id))}>
      {([rides, { personType, userId }]) =>
        DIRECTIONS.map((direction) => (
          <OneWay
            key={direction}
            {...props}
            direction={direction}
            rides={rides.filter((ride) => ride.direction === direction)}
            accountId={personType === 'self' ? userId : null}
          />
        ))
      }
    </Loaded>
  );
}

/** Where an organizer seats one person or takes them off. The camp's rides are fetched only once it is opened. */
export function PersonRides(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (props.person.status === 'cancelled') return null;
  if (isOpen)
    return (
      <View className="mb-2 border-y border-line pb-2">
        <BothWays {...props} />
      </View>
    );
  return <MenuRow icon="car-outline" label={t('seating.rides')} onPress={() => setOpen(true)} />;
}
