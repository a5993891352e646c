import { isActiveSeat } from '@/utils/seats';
import type { Work } from '../../context';
import { listRideViews } from '../../models/rides';
import { listSeatsOfPeople, listSeatViews, type SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';
import { stampRide } from './rideBoard';

/** For a change that every member can see. The event carries no details, so each fetches only what they may. */
export async function announceToCamp(work: Work, campId: string, rideId: string): Promise<void> {
  await stampRide(work, campId, rideId);
  work.afterCommit((live) => live.refreshSoon('rides', campId));
}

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

/** A driver's list shows who is on hold. */
export async function announcePassengers(work: Work, registrationIds: string[]): Promise<void> {
  for (const seat of await listSeatsOfPeople(work.db, registrationIds)) announceSeat(work, seat);
}

/** Rides and boarding tickets show their driver's name and phone. */
export async function announceDriver(work: Work, driverId: string): Promise<void> {
  const filter = { 'rides.driverId': driverId };
  const driven = await listRideViews(work.db, filter);
  if (driven.length === 0) return;
  for (const { id, campId } of driven) await announceToCamp(work, campId, id);
  for (const seat of await listSeatViews(work.db, filter)) announceSeat(work, seat);
}

/** For a change to one ride. Its driver and passengers are told by name, since a held household is in no camp's room. */
export async function announceRide(work: Work, ride: RideRow, seats: SeatView[]): Promise<void> {
  await announceToCamp(work, ride.campId, ride.id);
  const owners = seats.filter(isActiveSeat).map(({ ownerId }) => ownerId);
  for (const ownerId of new Set([ride.driverId, ...owners])) announceSeat(work, { ...ride, ownerId });
}
