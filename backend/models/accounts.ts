import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Tables } from './tables';
import type { UserRow } from './tables/accounts';

export interface AccountFilter {
  id?: string;
  /** Only those who have a place in a camp of this organizer, and organize nothing themselves. */
  inCareOf?: string;
  terms?: string[];
  afterId?: string;
}

const { exists, not, selectFrom } = expressionBuilder<Tables, 'users'>();

const isInCareOf = (organizerId: string): Expression<SqlBool> =>
  exists(
    selectFrom('registrations')
      .innerJoin('campOrganizers', 'campOrganizers.campId', 'registrations.campId')
      .select('registrations.id')
      .whereRef('registrations.userId', '=', 'users.id')
      .where('campOrganizers.userId', '=', organizerId)
      .where((where) => where('status', '!=', 'cancelled').or('mergedIntoId', 'is not', null)),
  ).and(not(exists(selectFrom('campOrganizers').select('campId').whereRef('userId', '=', 'users.id'))));

/** By name. */
export function listAccounts(
  db: Db,
  { id, inCareOf, terms = [], afterId }: AccountFilter,
  limit: number,
): Promise<UserRow[]> {
  let query = db.selectFrom('users').selectAll().orderBy('searchName').orderBy('id').limit(limit);
  if (id !== undefined) query = query.where('id', '=', id);
  if (inCareOf !== undefined) query = query.where(isInCareOf(inCareOf));
  if (afterId !== undefined)
    query = query.where(
      sql<boolean>`("searchName", id) > (select "searchName", id from users where id = ${afterId})`,
    );
  for (const term of terms) query = query.where(sql`"searchName" || ' ' || email`, 'like', `%${term}%`);
  return query.execute();
}

export const findAnyCreator = (db: Db): Promise<{ id: string } | undefined> =>
  db.selectFrom('users').select('id').where('isCreator', '=', 1).limit(1).executeTakeFirst();
