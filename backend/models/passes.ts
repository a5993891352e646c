import { sql } from 'kysely';
import { prepared } from './prepared';
import { rowsOf } from './rows';
import type { Db } from './tables';
import type { PassRow } from './tables/gate';

export const passes = rowsOf('gatePasses');

export const findPassByToken = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('gatePasses')
    .innerJoin('camps', 'camps.id', 'campId')
    .select(['gatePasses.id', 'name', 'group', 'lastSeenAt', 'revokedAt'])
    .select(['campId', 'title', 'startDate', 'endDate', 'timeZone'])
    .where('tokenHash', '=', tokenHash),
);

/** Newest first. */
export const listPasses = (db: Db, campId: string): Promise<PassRow[]> =>
  db
    .selectFrom('gatePasses')
    .selectAll()
    .where('campId', '=', campId)
    .orderBy('pairedAt', 'desc')
    .orderBy('id')
    .execute();

/** The accounts and passes that these ids name. */
export const listActors = (db: Db, ids: string[]): Promise<{ id: string; name: string; isPass: number }[]> =>
  db
    .selectFrom('users')
    .select(['id', 'name', sql.lit<number>(0).as('isPass')])
    .where('id', 'in', ids)
    .unionAll(
      db
        .selectFrom('gatePasses')
        .select(['id', 'name', sql.lit<number>(1).as('isPass')])
        .where('id', 'in', ids),
    )
    .execute();
