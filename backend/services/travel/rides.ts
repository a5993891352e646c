import type { RideInput } from '@/types/travel';
import { hasTicket, isActiveSeat } from '@/utils/seats';
import type { Work } from '../../context';
import { findRole } from '../../models/access';
import { camps } from '../../models/camps';
import { newId } from '../../models/ids';
import { listRideViews, rides } from '../../models/rides';
import { users } from '../../models/users';
import { badInput, brokenRule, forbidden, found } from '../../refusal';
import { byUser } from '../moves/actor';
import { announceRide } from './announcements';
import { refuseBusyDriver, refuseDrivingPassenger } from './clashes';
import { changesAnything, notifyOfChange } from './notices';
import { townNear } from './places';
import { lockRide, refuseEndedRide } from './rideLocks';
import { expireOffers } from './seatEnds';
import { ownVehicle, refuseOverfilling } from './vehicles';

/** For one driver in one camp, the cancelled included. */
export const MOST_RIDES = 50;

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
  if ((await listRideViews(db, { 'rides.driverId': driverId, 'rides.campId': campId })).length >= MOST_RIDES)
    throw brokenRule('too_many_rides', undefined, MOST_RIDES);
  const ride = { ...input, id: newId(), campId, driverId, town: townNear(input.pickupLat, input.pickupLng) };
  await refuseBusyDriver(work, driverId, ride);
  await announceRide(
    work,
    await rides.insert(db, { ...ride, state: 'planned', departedAt: null, updatedAt: work.now() }),
    [],
  );
  return ride.id;
}

/** A late car can still be given a new time, until it is marked departed. */
export async function changeRide(
  work: Work,
  driverId: string,
  id: string,
  changes: Partial<RideInput>,
): Promise<void> {
  await users.lock(work.db, driverId);
  const { ride, ...locked } = await lockRide(work, id);
  refuseEndedRide(ride);
  if (!changesAnything(ride, changes)) return;
  const seats = await expireOffers(work, locked.seats);
  const changed = { ...ride, ...changes };
  const { departAt, direction, vehicleId, pickupLat, pickupLng } = changed;
  if (departAt !== ride.departAt) {
    checkDeparture(work, departAt);
    for (const seat of seats.filter(hasTicket)) await refuseDrivingPassenger(work, seat, changed);
  }
  if (direction !== ride.direction && seats.some(isActiveSeat))
    throw brokenRule('ride_has_passengers', 'direction');
  if (changes.vehicleId)
    refuseOverfilling(await ownVehicle(work, driverId, changes.vehicleId), seats, 'vehicleId');
  if (departAt !== ride.departAt || vehicleId !== ride.vehicleId)
    await refuseBusyDriver(work, driverId, changed);

  const town = pickupLat === null || pickupLng === null ? ride.town : townNear(pickupLat, pickupLng);
  await rides.update(work.db, id, { ...changes, town });
  await notifyOfChange(work, ride, seats, byUser(driverId));
}
