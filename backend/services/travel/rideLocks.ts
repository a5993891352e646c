import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listRideViews, rides, type RideView } from '../../models/rides';
import { lockSeatsOfRide, seats, type SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';
import { brokenRule, found } from '../../refusal';

export interface LockedRide {
  ride: RideView;
  seats: SeatView[];
}

/** Arranging rides locks the camp, because a seat depends on a registration and on the person's other seats. */
export async function lockRide({ db }: Work, id: string): Promise<LockedRide> {
  await camps.lock(db, found(await rides.find(db, id)).campId);
  const [ride] = await listRideViews(db, { 'rides.id': id });
  return { ride: found(ride), seats: await lockSeatsOfRide(db, id) };
}

export async function lockSeat(work: Work, id: string): Promise<LockedRide & { seat: SeatView }> {
  const locked = await lockRide(work, found(await seats.find(work.db, id)).rideId);
  return { ...locked, seat: found(locked.seats.find((seat) => seat.id === id)) };
}

export function refuseEndedRide({ state }: RideRow): void {
  if (state !== 'planned') throw brokenRule(`ride_${state}`);
}
