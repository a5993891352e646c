import { sql } from 'kysely';
import type { Member } from '@/types/travel';
import { matchesSearch } from './roster';
import type { Db } from './tables';

/** Account holders who are registered themselves. Children are never listed to other members. */
export function listMembers(
  db: Db,
  campId: string,
  q: string | undefined,
  afterId: string | undefined,
  limit: number,
): Promise<Member[]> {
  const members = db
    .selectFrom('registrations')
    .where('campId', '=', campId)
    .where('personType', '=', 'self');
  const cursor = members
    .select(['nameKey', 'id'])
    .where('userId', '=', afterId ?? '')
    .orderBy('sequence', 'desc')
    .limit(1);
  return members
    .select(({ ref }) => [ref('userId').$notNull().as('id'), 'personName as name'])
    .where('status', 'in', ['confirmed', 'checkedIn'])
    .where('userId', 'is not', null)
    .$call((query) => (q ? query.where(matchesSearch(q)) : query))
    .$call((query) =>
      afterId ? query.where(sql<boolean>`("nameKey", registrations.id) > ${cursor}`) : query,
    )
    .orderBy('nameKey')
    .orderBy('registrations.id')
    .limit(limit)
    .execute();
}
