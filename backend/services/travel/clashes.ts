import { hasTicket } from '@/utils/seats';
import type { Reader } from '../../context';
import { listRideViews, type RideView } from '../../models/rides';
import { listAccountSeats, type SeatView } from '../../models/seats';
import { brokenRule, Refusal } from '../../refusal';

/** Journeys have no stated length. This is less than any return trip, so a shuttle from the station still fits. */
const SAME_TIME_MS = 30 * 60_000;

interface Departure {
  departAt: string;
}

const leaveTogether = (one: Departure, other: Departure): boolean =>
  Math.abs(Date.parse(one.departAt) - Date.parse(other.departAt)) < SAME_TIME_MS;

const listDrivenThen = async ({ db }: Reader, driverId: string, departure: Departure): Promise<RideView[]> =>
  (await listRideViews(db, { 'rides.driverId': driverId })).filter(
    (ride) => ride.state !== 'cancelled' && leaveTogether(ride, departure),
  );

export async function refuseBusyDriver(
  reader: Reader,
  driverId: string,
  ride: Departure & { id: string; vehicleId: string | null },
): Promise<void> {
  const driven = await listDrivenThen(reader, driverId, ride);
  if (driven.some(({ id, vehicleId }) => id !== ride.id && vehicleId === ride.vehicleId))
    throw brokenRule('vehicle_busy', 'departAt');
  const seats = await listAccountSeats(reader.db, { userId: driverId });
  if (seats.some((seat) => seat.personType === 'self' && hasTicket(seat) && leaveTogether(seat, ride)))
    throw brokenRule('driver_seated', 'departAt');
}

type Person = Pick<SeatView, 'personType' | 'personId' | 'personName'>;

export const drivesThen = async (
  reader: Reader,
  { personType, personId }: Person,
  departure: Departure,
): Promise<boolean> =>
  personType === 'self' &&
  personId !== null &&
  (await listDrivenThen(reader, personId, departure)).length > 0;

export async function refuseDrivingPassenger(
  reader: Reader,
  person: Person,
  ride: Departure & { driverId: string | null },
): Promise<void> {
  if (person.personId && person.personId === ride.driverId) throw brokenRule('driver_is_passenger');
  if (await drivesThen(reader, person, ride))
    throw new Refusal(409, { reason: 'passenger_drives', names: [person.personName] });
}
