import { isActiveSeat, seatsLeft } from '@/utils/seats';
import type { Work } from '../../context';
import { takesPart } from '../../models/members';
import { rides } from '../../models/rides';
import { listSeatsOfPeople, type SeatView } from '../../models/seats';
import { brokenRule } from '../../refusal';
import { driveHome, undoDriveHome } from '../gate/drivers';
import type { Actor } from '../moves/actor';
import { moveSeat } from '../moves/seats';
import { announceRide } from './announcements';
import { drivesThen } from './clashes';
import { notify } from './notices';
import { lockRide } from './rideLocks';
import { endSeat, refuseIfAboard } from './seatEnds';

export async function cancelRide(work: Work, id: string, actor: Actor): Promise<void> {
  const { ride, seats } = await lockRide(work, id);
  if (ride.state === 'cancelled') return;
  refuseIfAboard(work, seats);
  if (ride.state === 'departed') throw brokenRule('ride_departed');
  await rides.update(work.db, id, { state: 'cancelled' });
  // Whoever boarded has finished the journey, which stays on record.
  for (const seat of seats.filter(isActiveSeat))
    if (seat.status !== 'boarded') await endSeat(work, seat, 'ride', actor);
  await announceRide(work, ride, []);
}

/** Confirmed passengers who are not aboard lose their seats, and so can take others. */
export async function markDeparted(work: Work, id: string, actor: Actor): Promise<void> {
  const { ride, seats } = await lockRide(work, id);
  if (ride.state === 'cancelled') throw brokenRule('ride_cancelled');
  if (ride.state === 'departed') return;
  await rides.update(work.db, id, { state: 'departed', departedAt: work.now() });
  for (const seat of seats) if (seat.status === 'confirmed') await endSeat(work, seat, 'departure', actor);
  await driveHome(work, ride, actor);
  await announceRide(work, ride, seats);
}

async function isStillWaiting(work: Work, seat: SeatView): Promise<boolean> {
  if (seat.endedBy !== 'departure' || seat.registrationStatus === 'cancelled' || seat.erasedAt) return false;
  if (await drivesThen(work, seat, seat)) return false;
  const others = await listSeatsOfPeople(work.db, [seat.registrationId]);
  return !others.some((other) => other.direction === seat.direction && isActiveSeat(other));
}

/** Those who were left behind get their seats and tickets back, unless they have found others. */
export async function undoDeparture(work: Work, id: string, actor: Actor): Promise<void> {
  const { ride, seats } = await lockRide(work, id);
  const { campId, driverId, state, vehicleId } = ride;
  if (state === 'cancelled') throw brokenRule('ride_cancelled');
  if (state === 'planned') return;
  if (!vehicleId || !driverId || !(await takesPart(work.db, campId, driverId)))
    throw brokenRule('ride_departed');
  await rides.update(work.db, id, { state: 'planned', departedAt: null });
  for (const seat of seats) {
    if (!(await isStillWaiting(work, seat))) continue;
    seat.status = (await moveSeat(work, seat, 'confirmed', { actor, why: 'departure_undone' })).status;
    await notify(work, seat, 'departure_undone', actor);
  }
  if (seatsLeft(ride.vehicleSeats, seats) < 0) throw brokenRule('seat_limit');
  await undoDriveHome(work, ride, actor);
  await announceRide(work, ride, seats);
}
