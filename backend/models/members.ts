import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { RegistrationStatus } from '@/types/registrations';
import type { Member } from '@/types/travel';
import { type NamePlace, sortsAfter } from './nameOrder';
import { matchesSearch } from './roster';
import type { Db, Tables } from './tables';
import type { RegistrationRow } from './tables/registrations';

const row = expressionBuilder<Tables, 'registrations'>();

/** A merged registration has the status of the one that was kept. */
const standsWith = (statuses: RegistrationStatus[]): Expression<SqlBool> =>
  row(
    row.fn.coalesce(
      row
        .selectFrom('registrations as kept')
        .select('kept.status')
        .whereRef('kept.id', '=', 'registrations.mergedIntoId'),
      'registrations.status',
    ),
    'in',
    statuses,
  );

const church = row.selectFrom('users').select('church').whereRef('users.id', '=', 'userId').as('church');

/** Account holders who are registered themselves. Children are never listed to other members. */
export const listMembers = (
  db: Db,
  campId: string,
  q: string | undefined,
  after: NamePlace | undefined,
  limit: number,
): Promise<(Member & NamePlace)[]> =>
  db
    .selectFrom('registrations')
    .select(({ ref }) => [ref('userId').$notNull().as('id'), 'personName as name', church, 'nameKey'])
    .where('campId', '=', campId)
    .where('personType', '=', 'self')
    .where('userId', 'is not', null)
    .where(standsWith(['confirmed', 'checkedIn']))
    .$call((query) => (q ? query.where(matchesSearch(q)) : query))
    .where(sortsAfter(after, 'userId'))
    .orderBy('nameKey')
    .orderBy('userId')
    .limit(limit)
    .execute();

/** The registration that an account holds for one of its people. It may have been merged into another. */
export const findBooking = (
  db: Db,
  person: { campId: string; userId: string; personId: string },
): Promise<RegistrationRow | undefined> =>
  db
    .selectFrom('registrations')
    .selectAll()
    .where((where) => where.and(person))
    .where(standsWith(['pending', 'confirmed', 'checkedIn']))
    .orderBy('sequence', 'desc')
    .executeTakeFirst();

/** The account organizes the camp or has a place in it, held or not. */
export async function takesPart(db: Db, campId: string, userId: string): Promise<boolean> {
  const parts = await db
    .selectFrom('registrations')
    .select('campId')
    .where((where) => where.and({ campId, userId }))
    .where(standsWith(['pending', 'confirmed', 'checkedIn']))
    .union(
      db
        .selectFrom('campOrganizers')
        .select('campId')
        .where((where) => where.and({ campId, userId })),
    )
    .execute();
  return parts.length > 0;
}
