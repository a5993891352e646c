import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Arrivals, RosterEntry, RosterFilter } from '@/types/gate';
import { searchTerms } from '@/utils/searchText';
import { readCode } from '@/utils/ticketCode';
import type { Db, Tables } from './tables';

export interface RosterRow extends Omit<RosterEntry, 'age' | 'householdName' | 'likelyDuplicate'> {
  householdName: string | null;
  likelyDuplicate: SqlBool;
}

const row = expressionBuilder<Tables, 'registrations'>();

function matchesSearch(query: string): Expression<SqlBool> {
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
    .select(['registrations.id', 'personName', 'status', 'birthDate', 'notes', 'checkedInAt'])
    .select(['users.name as householdName', 'phone', likelyDuplicate.as('likelyDuplicate')])
    .where('campId', '=', campId)
    .$call((query) => (q ? query.where(matchesSearch(q)) : query))
    .$call((query) => (status ? query.where('status', '=', status) : query))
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
