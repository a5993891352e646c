import { sql } from 'kysely';
import type { GateRide } from '@/types/passes';
import { prepared } from './prepared';
import type { Db } from './tables';
import type { SeatRow } from './tables/travel';

/** What a boarding scan reads. A seat that was never confirmed has no token. */
export const findSeatAtGate = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('seats')
    .innerJoin('rides', 'rides.id', 'rideId')
    .innerJoin('registrations', 'registrations.id', 'registrationId')
    .innerJoin('registrations as booking', 'booking.id', 'bookingId')
    .selectAll('seats')
    .select(['rideId as scopeId', 'ticketToken as token', 'rides.campId', 'driverId', 'state as rideState'])
    .select(['booking.userId as ownerId', 'registrations.personName', 'registrations.status as personStatus'])
    .select(['registrations.holdReason', 'registrations.erasedAt'])
    .where('seats.id', '=', id),
);

export const findSeatId = async (
  db: Db,
  filter: Pick<SeatRow, 'registrationId'> & Partial<SeatRow>,
): Promise<string | undefined> =>
  (
    await db
      .selectFrom('seats')
      .select('id')
      .where((seat) => seat.and(filter))
      .executeTakeFirst()
  )?.id;

/** The registration that stands for a driver themselves. */
export async function findDriverRegistrationId(
  db: Db,
  campId: string,
  userId: string,
): Promise<string | undefined> {
  const own = await db
    .selectFrom('registrations')
    .select(['id', 'mergedIntoId'])
    .where((row) => row.and({ userId, campId, personType: 'self' }))
    .orderBy('sequence', 'desc')
    .executeTakeFirst();
  return own?.mergedIntoId ?? own?.id;
}

/** The rides that can still be boarded. */
export async function listGateRides(db: Db, campId: string): Promise<GateRide[]> {
  const rows = await db
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'driverId')
    .leftJoin('seats', (join) =>
      join.onRef('rideId', '=', 'rides.id').on('seats.status', 'in', ['confirmed', 'boarded']),
    )
    .select(['rides.id', 'rides.direction', 'town', 'users.name as driverName', 'departAt'])
    .select([sql`count("boardedAt")`.as('aboard'), sql`count(seats.id)`.as('expected')])
    .where('rides.campId', '=', campId)
    .where('state', '=', 'planned')
    .groupBy(['rides.id', 'users.name'])
    .orderBy('departAt')
    .orderBy('rides.id')
    .execute();
  return rows.map((row) => ({ ...row, aboard: Number(row.aboard), expected: Number(row.expected) }));
}
