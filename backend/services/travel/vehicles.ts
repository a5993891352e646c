import type { Vehicle, VehicleInput } from '@/types/travel';
import { seatsLeft, takesRoom } from '@/utils/seats';
import type { Reader, Work } from '../../context';
import { newId } from '../../models/ids';
import { listRideViews } from '../../models/rides';
import type { SeatView } from '../../models/seats';
import { users } from '../../models/users';
import { listVehicles, vehicles } from '../../models/vehicles';
import { brokenRule, notFound, Refusal } from '../../refusal';
import { byUser } from '../moves/actor';
import { announceRide } from './announcements';
import { withdrawDriver } from './cascades';
import { changesAnything, notifyOfChange } from './notices';
import { lockRide } from './rideLocks';
import { hasLapsed, isAboard, mayStillLeave } from './rideStages';

export const MOST_VEHICLES = 20;

/** Puts an owner's changes in single file. The account may have been deleted since its session was checked. */
async function lockOwner({ db }: Work, ownerId: string): Promise<void> {
  if (!(await users.lock(db, ownerId))) throw new Refusal(401, { reason: 'no_session' });
}

export async function ownVehicle(work: Work, ownerId: string, id: string): Promise<Vehicle> {
  await lockOwner(work, ownerId);
  const vehicle = await vehicles.find(work.db, id);
  if (vehicle?.ownerId !== ownerId) throw notFound();
  return vehicle;
}

export function refuseOverfilling(vehicle: Vehicle, seats: SeatView[], field: string): void {
  if (seatsLeft(vehicle.seats, seats) < 0) throw brokenRule('seat_limit', field);
}

export const getVehicles = ({ db }: Reader, ownerId: string): Promise<Vehicle[]> => listVehicles(db, ownerId);

export async function addVehicle(work: Work, ownerId: string, input: VehicleInput): Promise<Vehicle> {
  await lockOwner(work, ownerId);
  if ((await getVehicles(work, ownerId)).length >= MOST_VEHICLES)
    throw brokenRule('too_many_vehicles', undefined, MOST_VEHICLES);
  return vehicles.insert(work.db, { ...input, id: newId(), ownerId });
}

export async function changeVehicle(
  work: Work,
  ownerId: string,
  id: string,
  changes: Partial<VehicleInput>,
): Promise<Vehicle> {
  const before = await ownVehicle(work, ownerId, id);
  if (!changesAnything(before, changes)) return before;
  const vehicle = { ...before, ...changes };
  const now = work.now();
  for (const ride of await listRideViews(work.db, { 'rides.driverId': ownerId, 'rides.vehicleId': id })) {
    const seats = (await lockRide(work, ride.id)).seats.filter(
      (seat) => takesRoom(seat) && !hasLapsed(seat, now),
    );
    const isAwaited = mayStillLeave(ride, now);
    if (isAwaited || seats.some((seat) => isAboard(seat, now))) refuseOverfilling(vehicle, seats, 'seats');
    if (isAwaited && changesAnything(before, { model: vehicle.model, plate: vehicle.plate }))
      await notifyOfChange(work, ride, seats, byUser(ownerId));
    else await announceRide(work, ride, seats);
  }
  await vehicles.update(work.db, id, changes);
  return vehicle;
}

export async function removeVehicle(work: Work, ownerId: string, id: string): Promise<void> {
  await ownVehicle(work, ownerId, id);
  await withdrawDriver(work, { driverId: ownerId, vehicleId: id }, byUser(ownerId));
  await vehicles.remove(work.db, id);
}
