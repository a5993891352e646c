import { hasTicket, isActiveSeat } from '@/utils/seats';
import type { Reader, Work } from '../../context';
import { listRideViews } from '../../models/rides';
import { listSeatsOfPeople, lockSeatsOfPeople, type SeatView } from '../../models/seats';
import type { Actor } from '../moves/actor';
import { moveSeat } from '../moves/seats';
import { announceToCamp } from './announcements';
import { cancelRide } from './departures';
import { lockRide } from './rideLocks';
import { haveAllReachedCamp, isAboard, isUpcoming, mayStillLeave } from './rideStages';
import { endSeat, refuseIfAboard } from './seatEnds';

// What a change elsewhere does to rides and seats. None of it drops someone who is aboard.
// Lock the camp first, and call these before the registration itself is moved.

export interface Boarding {
  registrationId: string;
  isAboard: boolean;
}

const toBoardings = (seats: SeatView[], now: string): Boarding[] =>
  seats
    .filter(({ status }) => status === 'boarded')
    .map((seat) => ({ registrationId: seat.registrationId, isAboard: isAboard(seat, now) }));

/** Those of these people who have boarded a ride, and whether they are still in it. */
export const listBoardings = async ({ db, now }: Reader, registrationIds: string[]): Promise<Boarding[]> =>
  toBoardings(await listSeatsOfPeople(db, registrationIds), now());

/** For a cancellation. */
export async function releaseSeats(work: Work, registrationIds: string[], actor: Actor): Promise<void> {
  const seats = await lockSeatsOfPeople(work.db, registrationIds);
  refuseIfAboard(work, seats);
  for (const seat of seats.filter(isActiveSeat)) await endSeat(work, seat, 'registration', actor);
}

/** For an erasure, which is never refused: boarded seats stay. */
export async function releaseUnusedSeats(
  work: Work,
  registrationIds: string[],
  actor: Actor,
): Promise<Boarding[]> {
  const seats = await lockSeatsOfPeople(work.db, registrationIds);
  for (const seat of seats) {
    if (isActiveSeat(seat) && seat.status !== 'boarded') await endSeat(work, seat, 'registration', actor);
    // The family's devices still hold the ride with this name in it.
    else await announceToCamp(work, seat.campId, seat.rideId);
  }
  return toBoardings(seats, work.now());
}

/** Cancels the rides that a driver, or one of their vehicles, has yet to make. */
export async function withdrawDriver(
  work: Work,
  { driverId, campId, vehicleId }: { driverId: string; campId?: string; vehicleId?: string },
  actor: Actor,
): Promise<void> {
  const filter = { 'rides.driverId': driverId, 'rides.campId': campId, 'rides.vehicleId': vehicleId };
  const driven = await listRideViews(work.db, filter);
  const locked = [];
  for (const { id, state } of driven) if (state !== 'cancelled') locked.push(await lockRide(work, id));
  refuseIfAboard(
    work,
    locked.flatMap(({ seats }) => seats),
  );
  const now = work.now();
  for (const { ride, seats } of locked) {
    if (isUpcoming(ride, now) || (mayStillLeave(ride, now) && !haveAllReachedCamp(seats)))
      await cancelRide(work, ride.id, actor);
  }
  // Past rides stay, but may lose their vehicle or their driver's name.
  for (const ride of driven) await announceToCamp(work, ride.campId, ride.id);
}

const progress = (seat: SeatView): number => Number(hasTicket(seat)) + Number(seat.status === 'boarded');

/** For a merge. Of two seats in one direction the one further along stays, and its own family keeps the ticket. */
export async function handOverSeats(work: Work, fromId: string, intoId: string, actor: Actor): Promise<void> {
  const seats = await lockSeatsOfPeople(work.db, [fromId, intoId]);
  const kept = seats.filter(({ registrationId }) => registrationId === intoId);
  for (const seat of seats.filter((each) => each.registrationId === fromId && isActiveSeat(each))) {
    const rival = kept.find((other) => other.direction === seat.direction && isActiveSeat(other));
    // A person has one row in a ride, even when it has ended.
    const yields =
      kept.some(({ rideId }) => rideId === seat.rideId) || (rival && progress(rival) >= progress(seat));
    const dropped = yields ? seat : rival;
    if (dropped) {
      refuseIfAboard(work, [dropped]);
      await endSeat(work, dropped, dropped.status === 'boarded' ? 'registration' : 'organizer', actor);
    }
    // Merging lets nobody new take a child home.
    const changes = { registrationId: intoId, familyAgreed: 0 };
    if (!yields) await moveSeat(work, seat, seat.status, { actor, why: 'merged', changes });
  }
}
