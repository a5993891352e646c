import type { Vehicle, VehicleInput } from '@/types/travel';
import { hasTicket, takesRoom } from '@/utils/seats';
import type { Work } from '../../context';
import { listRideViews } from '../../models/rides';
import type { SeatView } from '../../models/seats';
import { users } from '../../models/users';
import { vehicles } from '../../models/vehicles';
import { brokenRule, notFound } from '../../refusal';
import { announceRides, announceSeat, cancelUpcomingRides, lockRide } from './rideChanges';

// A car that is this late is taken to have left.
const LATE_CAR_MS = 86_400_000;

/** Also puts the owner's changes in single file. */
export async function ownVehicle({ db }: Work, ownerId: string, id: string): Promise<Vehicle> {
  await users.lock(db, ownerId);
  const vehicle = await vehicles.find(db, id);
  if (vehicle?.ownerId !== ownerId) throw notFound();
  return vehicle;
}

export function refuseOverfilling(vehicle: Vehicle, seats: SeatView[], field: string): void {
  if (seats.filter(takesRoom).length > vehicle.seats - 1) throw brokenRule('seat_limit', field);
}

export async function changeVehicle(
  work: Work,
  ownerId: string,
  id: string,
  changes: Partial<VehicleInput>,
): Promise<Vehicle> {
  const vehicle = { ...(await ownVehicle(work, ownerId, id)), ...changes };
  for (const ride of await listRideViews(work.db, { 'rides.driverId': ownerId, 'rides.vehicleId': id })) {
    if (Date.parse(work.now()) - Date.parse(ride.departAt) > LATE_CAR_MS) continue;
    const { seats } = await lockRide(work, ride.id);
    refuseOverfilling(vehicle, seats, 'seats');
    announceRides(work, ride.campId);
    for (const seat of seats.filter(hasTicket)) announceSeat(work, seat);
  }
  await vehicles.update(work.db, id, changes);
  return vehicle;
}

export async function removeVehicle(work: Work, ownerId: string, id: string): Promise<void> {
  await ownVehicle(work, ownerId, id);
  await cancelUpcomingRides(work, { 'rides.driverId': ownerId, 'rides.vehicleId': id });
  await vehicles.remove(work.db, id);
}
