import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Arrivals, RosterEntry, RosterFilter } from '@/types/roster';
import { searchTerms } from '@/utils/searchText';
import { readCode } from '@/utils/ticketCode';
import type { Db, Tables } from './tables';

export interface RosterRow
  extends
    Omit<RosterEntry, 'age' | 'householdName' | 'likelyDuplicate' | 'ride'>,
    Record<'rideId' | 'town' | 'boardedAt' | 'driverName' | 'driverPhone', string | null> {
  householdName: string | null;
  likelyDuplicate: SqlBool;
}

const row = expressionBuilder<Tables, 'registrations'>();

export function matchesSearch(query: string): Expression<SqlBool> {
  const terms = searchTerms(query);
  if (terms.length === 0) return row.lit(false);
  const byName = row.and(terms.map((term) => row('searchName', 'like', `%${term}%`)));
  const reading = readCode(query);
  if (reading.type === 'unreadable') return byName;
  const { ticketId } = reading.type === 'code' ? reading.code : reading;
  return row.or([byName, row('registrations.id', '=', ticketId)]);
}

const namesakes = row
  .selectFrom('registrations as other')
  .select(sql.lit(1).as('found'))
  .whereRef('other.campId', '=', 'registrations.campId')
  .whereRef('other.nameKey', '=', 'registrations.nameKey')
  .whereRef('other.userId', '!=', 'registrations.userId')
  .where('other.status', '!=', 'cancelled');

/** One name and birth date under two accounts. Account holders have no birth date and match on name alone. */
const likelyDuplicate = row.and([
  row('registrations.status', '!=', 'cancelled'),
  row('registrations.nameKey', '!=', ''),
  row.or([
    row.exists(namesakes.whereRef('other.birthDate', '=', 'registrations.birthDate')),
    row.exists(namesakes.where('other.birthDate', 'is', null)),
    row.and([row('registrations.birthDate', 'is', null), row.exists(namesakes)]),
  ]),
]);

const sortsAfter = (id: string): Expression<SqlBool> =>
  sql`(registrations."nameKey", registrations.id) > ((select "nameKey" from registrations where id = ${id}), ${id})`;

export const listRoster = (
  db: Db,
  campId: string,
  { q, status }: RosterFilter,
  afterId: string | undefined,
  limit: number,
): Promise<RosterRow[]> =>
  db
    .selectFrom('registrations')
    .leftJoin('users', 'users.id', 'userId')
    .leftJoin('seats', (join) =>
      join
        .onRef('registrationId', '=', 'registrations.id')
        .on('seats.direction', '=', 'toCamp')
        .on('seats.status', '=', 'boarded')
        .on('registrations.status', '!=', 'checkedIn'),
    )
    .leftJoin('rides', 'rides.id', 'rideId')
    .leftJoin('users as drivers', 'drivers.id', 'driverId')
    .select(['registrations.id', 'personName', 'registrations.status', 'birthDate', 'notes', 'checkedInAt'])
    .select(['users.name as householdName', 'users.phone', likelyDuplicate.as('likelyDuplicate')])
    .select(['rideId', 'town', 'boardedAt', 'drivers.name as driverName', 'drivers.phone as driverPhone'])
    .where('registrations.campId', '=', campId)
    .$call((query) => (q ? query.where(matchesSearch(q)) : query))
    .$call((query) => {
      if (status === 'onTheWay') return query.where('rides.campId', '=', campId);
      return status ? query.where('registrations.status', '=', status) : query;
    })
    .$call((query) => (afterId ? query.where(sortsAfter(afterId)) : query))
    .orderBy('nameKey')
    .orderBy('registrations.id')
    .limit(limit)
    .execute();

export async function countArrivals(db: Db, campId: string): Promise<Arrivals> {
  const inCamp = db
    .selectFrom('registrations')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('campId', '=', campId);
  const counts = await db
    .selectNoFrom([
      inCamp.where('status', 'in', ['pending', 'confirmed']).as('awaited'),
      inCamp.where('status', '=', 'checkedIn').as('arrived'),
    ])
    .executeTakeFirstOrThrow();
  const arrived = Number(counts.arrived);
  return { expected: Number(counts.awaited) + arrived, arrived };
}
