import { sql } from 'kysely';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

export type SyncedTable = 'schedule' | 'announcements' | 'songs';

/** Makes the query for a camp's rows that changed after `since`, with those that belong to no camp. */
export const changedRowsOf = <Name extends SyncedTable>(
  table: Name,
): ((db: Db, values: { campId: string | null; since: string }) => Promise<Tables[Name][]>) =>
  prepared((db, { campId, since }) => ({
    compile: () =>
      sql<Tables[Name]>`select * from ${sql.table(table)}
        where ("campId" = ${campId} or "campId" is null) and "updatedAt" > ${since}`.compile(db),
  }));

/** Locks the scope until the transaction ends, and gives a time later than any that it gave before. */
export async function raiseStamp(db: Db, scope: string, now: string): Promise<string> {
  const later = sql<number>`case when "syncScopes"."stampMs" < excluded."stampMs"
    then excluded."stampMs" else "syncScopes"."stampMs" + 1 end`;
  const { stampMs } = await db
    .insertInto('syncScopes')
    .values({ scope, stampMs: Date.parse(now) })
    .onConflict((conflict) => conflict.column('scope').doUpdateSet({ stampMs: later }))
    .returning('stampMs')
    .executeTakeFirstOrThrow();
  return new Date(stampMs).toISOString();
}

export async function raiseAllStamps(db: Db, to: string): Promise<void> {
  const stampMs = Date.parse(to);
  await db.updateTable('syncScopes').set({ stampMs }).where('stampMs', '<', stampMs).execute();
}

/** A scope's last stamp, and when the database was last restored. */
export const readSyncTimes = prepared((db, { scope }: { scope: string }) =>
  db.selectNoFrom([
    db.selectFrom('syncScopes').select('stampMs').where('scope', '=', scope).as('stampMs'),
    db.selectFrom('meta').select('value').where('key', '=', 'restoredAt').as('restoredAt'),
  ]),
);

export async function insertRemoval(db: Db, scope: string, id: string, removedAt: string): Promise<void> {
  await db.insertInto('removals').values({ scope, id, removedAt }).execute();
}

export async function listRemovedIds(db: Db, scope: string, since: string): Promise<string[]> {
  const rows = await db
    .selectFrom('removals')
    .select('id')
    .where('scope', '=', scope)
    .where('removedAt', '>', since)
    .execute();
  return rows.map(({ id }) => id);
}
