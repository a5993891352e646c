import { hasEnded } from '@/utils/campTime';
import { hasTicket, isOffer } from '@/utils/seats';
import type { SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';

// What the clock makes of a ride and its seats. None of it is stored.

const DAY_MS = 86_400_000;

const isWithinADayOf = (moment: string, now: string): boolean =>
  Date.parse(now) - Date.parse(moment) < DAY_MS;

type Timing = Pick<RideRow, 'state' | 'departAt'>;

export const isUpcoming = ({ state, departAt }: Timing, now: string): boolean =>
  state === 'planned' && departAt > now;

/** Not every driver marks the departure, so a car that is a day late is taken to have left. */
export const mayStillLeave = ({ state, departAt }: Timing, now: string): boolean =>
  state === 'planned' && isWithinADayOf(departAt, now);

/** Whether the clock may have moved a ride on to its next stage between two moments. */
export function hasAged({ state, departAt }: Timing, sinceMs: number, now: string): boolean {
  if (state !== 'planned' || departAt > now) return false;
  const dueMs = Date.parse(departAt);
  return dueMs > sinceMs || (dueMs + DAY_MS > sinceMs && !isWithinADayOf(departAt, now));
}

export const hasReachedCamp = ({ direction, registrationStatus }: SeatView): boolean =>
  direction === 'toCamp' && registrationStatus === 'checkedIn';

export function haveAllReachedCamp(seats: SeatView[]): boolean {
  const passengers = seats.filter(hasTicket);
  return passengers.length > 0 && passengers.every(hasReachedCamp);
}

export const isLate = (ride: Timing, seats: SeatView[], now: string): boolean =>
  !isUpcoming(ride, now) &&
  mayStillLeave(ride, now) &&
  !haveAllReachedCamp(seats) &&
  !seats.some((seat) => seat.status === 'boarded' && hasReachedCamp(seat));

/** An invitation or request that nobody answered before the ride's time, or before it left. */
export const hasLapsed = (seat: SeatView, now: string): boolean =>
  isOffer(seat) && !isUpcoming({ state: seat.rideState, departAt: seat.departAt }, now);

/** To camp, until they check in or the camp is over. Nobody is scanned at home, so that journey lasts a day. */
export function isAboard(seat: SeatView, now: string): boolean {
  const { boardedAt, departedAt, departAt, registrationStatus, campStatus } = seat;
  if (seat.status !== 'boarded' || !boardedAt) return false;
  if (seat.direction === 'fromCamp')
    return isWithinADayOf(departedAt ?? departAt, now) || isWithinADayOf(boardedAt, now);
  const isAwaited = registrationStatus === 'pending' || registrationStatus === 'confirmed';
  return isAwaited && campStatus !== 'past' && !hasEnded(seat, now);
}
