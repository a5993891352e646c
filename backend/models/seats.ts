import type { PersonType } from '@/types/registrations';
import type { SeatEnd } from '@/types/travel';
import type { RideFilter } from './rides';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { SeatRow } from './tables/travel';

export const seats = rowsOf('seats');

export const NOT_BOARDED = { boardedAt: null, boardedBy: null, admissionId: null };

export const endedSeat = (endedBy: SeatEnd): Partial<SeatRow> => ({
  status: 'declined',
  endedBy,
  ...NOT_BOARDED,
});

export interface SeatView extends SeatRow {
  campId: string;
  driverId: string | null;
  /** The account that the passenger belongs to. */
  ownerId: string | null;
  personId: string | null;
  personType: PersonType;
  personName: string;
  householdName: string | null;
  phone: string | null;
}

type SeatFilter = RideFilter & Partial<Record<'seats.id' | 'registrationId' | 'userId', string>>;

export const listSeatViews = (db: Db, filter: SeatFilter): Promise<SeatView[]> =>
  db
    .selectFrom('seats')
    .innerJoin('rides', 'rides.id', 'rideId')
    .innerJoin('registrations', 'registrations.id', 'registrationId')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('seats')
    .select([
      'rides.campId',
      'driverId',
      'userId as ownerId',
      'personId',
      'personType',
      'personName',
      'name as householdName',
      'users.phone',
    ])
    .where((where) => where.and(filter))
    .orderBy('departAt')
    .orderBy('sequence')
    .execute();

export const findSeatView = async (db: Db, id: string): Promise<SeatView | undefined> =>
  (await listSeatViews(db, { 'seats.id': id }))[0];

/** Ends the invitations and requests of a camp's rides that have left. */
export async function expireOffers(db: Db, campId: string, now: string): Promise<void> {
  const gone = db
    .selectFrom('rides')
    .select('id')
    .where('campId', '=', campId)
    .where((where) => where.or([where('departAt', '<=', now), where('state', '=', 'departed')]));
  await db
    .updateTable('seats')
    .set(endedSeat('expiry'))
    .where('status', 'in', ['invited', 'requested'])
    .where('rideId', 'in', gone)
    .execute();
}
