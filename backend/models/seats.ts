import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { CampStatus } from '@/types/camps';
import type { PersonType, RegistrationStatus } from '@/types/registrations';
import { inBatches } from './batches';
import { prepared } from './prepared';
import { passesRideFilter, type RideFilter } from './rides';
import { rowsOf } from './rows';
import type { Db, Tables } from './tables';
import type { RideRow, SeatRow } from './tables/travel';

export const seats = rowsOf('seats');

export const NOT_BOARDED = { boardedAt: null, boardedBy: null, admissionId: null };

export interface SeatView extends SeatRow, Pick<RideRow, 'campId' | 'driverId' | 'departAt' | 'departedAt'> {
  rideState: RideRow['state'];
  /** The account that acts for the passenger. */
  ownerId: string | null;
  personId: string | null;
  personType: PersonType;
  personName: string;
  registrationStatus: RegistrationStatus;
  birthDate: string | null;
  isChild: number;
  erasedAt: string | null;
  householdName: string;
  phone: string | null;
  campStatus: CampStatus;
  endDate: string;
  timeZone: string;
}

const seatViews = (db: Db) =>
  db
    .selectFrom('seats')
    .innerJoin('rides', 'rides.id', 'seats.rideId')
    .innerJoin('registrations', 'registrations.id', 'seats.registrationId')
    .innerJoin('registrations as booking', 'booking.id', 'seats.bookingId')
    .innerJoin('households', 'households.id', 'booking.householdId')
    .innerJoin('camps', 'camps.id', 'rides.campId')
    .selectAll('seats')
    .select(['rides.campId', 'driverId', 'departAt', 'departedAt', 'rides.state as rideState'])
    .select(['booking.userId as ownerId', 'booking.personId', 'booking.personType'])
    .select([
      'registrations.personName',
      'registrations.erasedAt',
      'registrations.status as registrationStatus',
    ])
    .select(['registrations.birthDate', 'registrations.isChild'])
    .select(({ fn }) => [
      'households.name as householdName',
      fn.coalesce('booking.phone', 'households.phone').as('phone'),
    ])
    .select(['camps.status as campStatus', 'endDate', 'timeZone'])
    .orderBy('departAt')
    .orderBy('booking.sequence');

type SeatFilter = Omit<RideFilter, 'since'> &
  Partial<Record<'seats.id' | 'registrationId' | 'userId', string>>;

export const listSeatViews = (db: Db, { userId, ...filter }: SeatFilter): Promise<SeatView[]> =>
  seatViews(db)
    .where((where) => where.and({ ...filter, 'booking.userId': userId }))
    .execute();

export const findSeatView = async (db: Db, id: string): Promise<SeatView | undefined> =>
  (await listSeatViews(db, { 'seats.id': id }))[0];

/** The seats of everyone whom an account acts for, in any camp. */
export const listAccountSeats = prepared((db, { userId }: { userId: string }) =>
  seatViews(db).where('booking.userId', '=', userId),
);

export const listSeatsOfRides = (db: Db, rideIds: string[]): Promise<SeatView[]> =>
  seatViews(db).where('seats.rideId', 'in', rideIds).execute();

const seat = expressionBuilder<Tables, 'seats'>();
const isHeldBy = (registrationIds: string[]): Expression<SqlBool> =>
  seat.or([seat('registrationId', 'in', registrationIds), seat('bookingId', 'in', registrationIds)]);

export const listSeatsOfPeople = (db: Db, registrationIds: string[]): Promise<SeatView[]> =>
  inBatches(registrationIds, (batch) => seatViews(db).where(isHeldBy(batch)).execute());

const lockWhere = (db: Db, condition: Expression<SqlBool>): Promise<unknown[]> =>
  db.selectFrom('seats').select('id').where(condition).orderBy('id').forNoKeyUpdate().execute();

// A boarding scan takes no camp's lock, so seats are read only once their own locks are held.

export async function lockSeatsOfRide(db: Db, rideId: string): Promise<SeatView[]> {
  await lockWhere(db, seat('rideId', '=', rideId));
  return listSeatsOfRides(db, [rideId]);
}

export async function lockSeatsOfPeople(db: Db, registrationIds: string[]): Promise<SeatView[]> {
  const locked = await inBatches(registrationIds, (batch) => lockWhere(db, isHeldBy(batch)));
  return locked.length > 0 ? listSeatsOfPeople(db, registrationIds) : [];
}

export interface SeatCount extends Pick<SeatRow, 'rideId' | 'status'> {
  count: number | string;
}

export const countSeats = (db: Db, filter: RideFilter): Promise<SeatCount[]> =>
  db
    .selectFrom('rides')
    .innerJoin('seats', 'seats.rideId', 'rides.id')
    .select(({ fn }) => ['rideId', 'status', fn.countAll<number | string>().as('count')])
    .where(passesRideFilter(filter))
    .groupBy(['rideId', 'status'])
    .execute();
