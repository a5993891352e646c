import type { PushMessage, SeatEnd } from '@/types/travel';
import { isActiveSeat } from '@/utils/seats';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listRideViews, type RideFilter, rides, type RideView } from '../../models/rides';
import { endedSeat, expireOffers, listSeatViews, seats, type SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';
import { brokenRule, found } from '../../refusal';
import { isUpcoming } from './rideViews';

export interface LockedRide {
  ride: RideView;
  seats: SeatView[];
}

/** Arranging rides locks the camp, because a seat depends on a registration and on the person's other seats. */
export async function lockRide({ db, now }: Work, id: string): Promise<LockedRide> {
  const { campId } = found(await rides.find(db, id));
  await camps.lock(db, campId);
  await expireOffers(db, campId, now());
  const filter = { 'rides.id': id };
  return { ride: found((await listRideViews(db, filter))[0]), seats: await listSeatViews(db, filter) };
}

export function refuseEndedRide({ state }: RideRow): void {
  if (state !== 'planned') throw brokenRule(`ride_${state}`);
}

/** The event carries no details, so each member fetches only what they may see. */
export const announceRides = (work: Work, campId: string): void =>
  work.afterCommit((live) => live.refreshSoon('rides', campId));

/** Tells the passenger's family, the driver and the organizers, and nobody else. */
export function announceSeat(
  work: Work,
  { campId, ownerId, driverId }: Pick<SeatView, 'campId' | 'ownerId' | 'driverId'>,
): void {
  work.afterCommit((live) => {
    live.refreshSoon('rides', campId, 'toOrganizers');
    if (ownerId) live.toUser(ownerId, 'changed', { topic: 'tickets' });
    for (const userId of new Set([ownerId, driverId]))
      if (userId) live.toUser(userId, 'changed', { topic: 'rides', campId });
    live.recountArrivals(campId);
  });
}

export function push(
  work: Work,
  userId: string | null,
  kind: PushMessage['kind'],
  { campId, rideId }: Omit<PushMessage, 'kind'>,
): void {
  if (userId) work.afterCommit((live) => live.toUser(userId, 'push', { kind, campId, rideId }));
}

export async function endSeat(work: Work, seat: SeatView, endedBy: SeatEnd): Promise<void> {
  await seats.update(work.db, seat.id, endedSeat(endedBy));
  announceSeat(work, seat);
  announceRides(work, seat.campId);
}

export async function cancelRide(work: Work, id: string): Promise<void> {
  const locked = await lockRide(work, id);
  if (locked.ride.state === 'departed') throw brokenRule('ride_departed');
  await rides.update(work.db, id, { state: 'cancelled' });
  for (const seat of locked.seats.filter(isActiveSeat)) {
    await endSeat(work, seat, 'ride');
    if (seat.ownerId !== seat.driverId) push(work, seat.ownerId, 'ride_cancelled', seat);
  }
  announceRides(work, locked.ride.campId);
}

export async function cancelUpcomingRides(work: Work, filter: RideFilter): Promise<void> {
  for (const ride of await listRideViews(work.db, filter)) {
    if (isUpcoming(ride, work.now())) await cancelRide(work, ride.id);
  }
}
