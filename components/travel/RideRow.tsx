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

export function SeatState({
  seat: { status, endedBy, boardedAt, isHeld },
  timeZone,
}: {
  seat: Seat;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  if (isHeld) return <Pill tone="warning" label={t('seat.held')} />;
  const label =
    status === 'declined'
      ? t(`seat.ends.${endedBy ?? 'passenger'}`)
      : t(`seat.statuses.${status}`, { time: boardedAt && clockInZone(boardedAt, timeZone) });
  return <Pill tone={SEAT_TONES[status]} label={label} />;
}

/** A ride, or one of the user's seats in it. Both open the ride. */
export function RideRow({ ride, seat, timeZone }: { ride: Ride; seat?: Seat; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departure = formatMoment(ride.departAt, timeZone, useLanguage());
  const requests = ride.seats.filter(({ status, mine }) => status === 'requested' && !mine).length;
  return (
    <ListRow
      leading={<Portrait name={seat?.personName ?? ride.driverName} />}
      title={seat?.personName ?? rideTitle(t, ride)}
      detail={joinDetails(seat && rideTitle(t, ride), departure, ride.driverName)}
      tags={
        seat ? (
          <SeatState seat={seat} timeZone={timeZone} />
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
