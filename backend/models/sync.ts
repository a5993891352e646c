import { sql } from 'kysely';
import type { Db, Tables } from './tables';

export type SyncedTable = 'schedule' | 'announcements' | 'songs';

/** A camp's rows that changed after `since`, with those that belong to no camp. */
export async function listChangedRows<Name extends SyncedTable>(
  db: Db,
  table: Name,
  campId: string | null,
  since: string,
): Promise<Tables[Name][]> {
  const query = sql<Tables[Name]>`select * from ${sql.table(table)}
    where ("campId" = ${campId} or "campId" is null) and "updatedAt" > ${since}`;
  return (await query.execute(db)).rows;
}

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

export async function readStamp(db: Db, scope: string): Promise<string> {
  const row = await db
    .selectFrom('syncScopes')
    .select('stampMs')
    .where('scope', '=', scope)
    .executeTakeFirst();
  return new Date(row?.stampMs ?? 0).toISOString();
}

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
