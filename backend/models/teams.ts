import type { PointEntry } from '@/types/community';
import { rowsOf } from './rows';
import type { Db, Tables } from './tables';

export const teams = rowsOf('teams');
export const reveals = rowsOf('reveals');

export const listTeamsWithPoints = (
  db: Db,
  campId: string,
): Promise<(Tables['teams'] & { points: unknown })[]> =>
  db
    .selectFrom('teams')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('pointEntries')
        .select(({ fn }) => fn.sum('delta').as('sum'))
        .whereRef('teamId', '=', 'teams.id')
        .as('points'),
    )
    .where('campId', '=', campId)
    .orderBy('id')
    .execute();

/** Gives the first entry back when the attempt is a repeat. */
export const insertPointEntry = (db: Db, entry: PointEntry): Promise<PointEntry> =>
  db
    .insertInto('pointEntries')
    .values(entry)
    .onConflict((conflict) =>
      conflict.columns(['teamId', 'byUserId', 'attemptId']).doUpdateSet({ attemptId: entry.attemptId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** Newest first. */
export const listPointEntries = (
  db: Db,
  campId: string,
  before: string | undefined,
  limit: number,
): Promise<PointEntry[]> =>
  db
    .selectFrom('pointEntries')
    .selectAll()
    .where('campId', '=', campId)
    .$call((query) => (before ? query.where('id', '<', before) : query))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
