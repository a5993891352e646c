import type { RideInput } from '@/types/travel';
import { isActiveSeat, takesRoom } from '@/utils/seats';
import type { Work } from '../../context';
import { findRole } from '../../models/access';
import { camps } from '../../models/camps';
import { newId } from '../../models/ids';
import { rides } from '../../models/rides';
import { users } from '../../models/users';
import { badInput, brokenRule, forbidden, found } from '../../refusal';
import { townNear } from './places';
import { announceRides, announceSeat, lockRide, push, refuseEndedRide } from './rideChanges';
import { ownVehicle, refuseOverfilling } from './vehicles';

function checkDeparture({ now }: Work, departAt: string): void {
  if (departAt <= now()) throw badInput('departure_in_past', 'departAt');
}

export async function createRide(
  work: Work,
  driverId: string,
  campId: string,
  input: RideInput,
): Promise<string> {
  const { db } = work;
  checkDeparture(work, input.departAt);
  await ownVehicle(work, driverId, input.vehicleId);
  await camps.lock(db, campId);
  // The driver may have left the camp since the guard looked.
  if (found(await findRole(db, campId, driverId)) === 'visitor') throw forbidden();
  const town = townNear(input.pickupLat, input.pickupLng);
  announceRides(work, campId);
  return (await rides.insert(db, { ...input, id: newId(), campId, driverId, town, state: 'planned' })).id;
}

/** A late car can still be given a new time, until it is marked departed. */
export async function changeRide(
  work: Work,
  driverId: string,
  id: string,
  changes: Partial<RideInput>,
): Promise<void> {
  await users.lock(work.db, driverId);
  const { ride, seats } = await lockRide(work, id);
  refuseEndedRide(ride);
  const { departAt, direction, pickupLat, pickupLng } = { ...ride, ...changes };
  if (departAt !== ride.departAt) checkDeparture(work, departAt);
  if (direction !== ride.direction && seats.some(isActiveSeat))
    throw brokenRule('ride_has_passengers', 'direction');
  if (changes.vehicleId)
    refuseOverfilling(await ownVehicle(work, driverId, changes.vehicleId), seats, 'vehicleId');

  const town = pickupLat === null || pickupLng === null ? ride.town : townNear(pickupLat, pickupLng);
  await rides.update(work.db, id, { ...changes, town });
  announceRides(work, ride.campId);
  for (const seat of seats.filter(takesRoom)) {
    announceSeat(work, seat);
    if (seat.ownerId !== driverId) push(work, seat.ownerId, 'ride_changed', seat);
  }
}

export async function markDeparted(work: Work, id: string): Promise<void> {
  const { ride } = await lockRide(work, id);
  if (ride.state === 'cancelled') throw brokenRule('ride_cancelled');
  await rides.update(work.db, id, { state: 'departed' });
  announceRides(work, ride.campId);
}
