import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, type TintTone } from '@/components/ui/Pill';
import { Portrait } from '@/components/ui/Portrait';
import { useLanguage } from '@/stores/preferences';
import type { Ride, Seat, SeatStatus } from '@/types/travel';
import { clockInZone, formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { awaitsFamily } from '@/utils/seats';

export const rideTitle = (t: TFunction, { direction, town }: Ride): string =>
  t(`travel.routes.${direction}`, { town });

export function RideStatus({ ride: { status, seatsFree, isLate } }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  if (isLate) return <Pill tone="warning" label={t('travel.statuses.late')} />;
  if (status === 'open') return <Pill label={t('travel.seatsFree', { count: seatsFree })} />;
  return (
    <Pill tone={status === 'cancelled' ? 'danger' : 'secondary'} label={t(`travel.statuses.${status}`)} />
  );
}

const SEAT_TONES: Record<SeatStatus, TintTone> = {
  invited: 'warning',
  requested: 'warning',
  confirmed: 'action',
  boarded: 'success',
  declined: 'danger',
};

interface SeatProps {
  ride: Ride;
  seat: Seat;
  timeZone: string;
}

export function SeatState({ ride, seat, timeZone }: SeatProps): ReactNode {
  const { t } = useTranslation();
  const { status, endedBy, boardedAt } = seat;
  if (seat.isHeld) return <Pill tone="warning" label={t('seat.held')} />;
  if (awaitsFamily(ride, seat)) return <Pill tone="warning" label={t('seat.notAgreed')} />;
  const label =
    status === 'declined'
      ? t(`seat.ends.${endedBy ?? 'passenger'}`)
      : t(`seat.statuses.${status}`, { time: boardedAt && clockInZone(boardedAt, timeZone) });
  return <Pill tone={SEAT_TONES[status]} label={label} />;
}

interface Props extends Omit<SeatProps, 'seat'> {
  /** Its state is shown in place of the ride's. */
  seat?: Seat;
  /** Leads the row in place of the route. */
  passenger?: string;
}

export function RideRow({ ride, seat, passenger, timeZone }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departure = formatMoment(ride.departAt, timeZone, useLanguage());
  const requests = ride.seats.filter(({ status, mine }) => status === 'requested' && !mine).length;
  return (
    <ListRow
      leading={<Portrait name={passenger ?? ride.driverName} />}
      title={passenger ?? rideTitle(t, ride)}
      detail={joinDetails(passenger && rideTitle(t, ride), departure, ride.driverName)}
      tags={
        seat ? (
          <SeatState ride={ride} seat={seat} timeZone={timeZone} />
        ) : (
          <>
            <RideStatus ride={ride} />
            {requests > 0 && <Pill tone="warning" label={t('travel.requests', { count: requests })} />}
          </>
        )
      }
      onPress={() => navigation.navigate('Ride', { campId: ride.campId, id: ride.id })}
    />
  );
}
