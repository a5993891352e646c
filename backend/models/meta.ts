import { key, required } from './migrations/columns';
import type { Db } from './tables';
import { listTables } from './upkeep';

/** This table holds the database's version, so it comes before any migration. */
export async function ensureMetaTable(db: Db): Promise<void> {
  await db.schema
    .createTable('meta')
    .ifNotExists()
    .addColumn('key', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
}

export const readMeta = async (db: Db, name: string): Promise<string | undefined> =>
  (await db.selectFrom('meta').select('value').where('key', '=', name).executeTakeFirst())?.value;

/** With no value, the entry is removed. */
export async function writeMeta(db: Db, name: string, value: string | undefined): Promise<void> {
  if (value === undefined) {
    await db.deleteFrom('meta').where('key', '=', name).execute();
    return;
  }
  await db
    .insertInto('meta')
    .values({ key: name, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}

/** Writes the value unless someone else has changed it from `seen`, and says whether it did. */
export async function replaceMeta(
  db: Db,
  name: string,
  seen: string | undefined,
  value: string,
): Promise<boolean> {
  const written = await db
    .insertInto('meta')
    .values({ key: name, value })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ value })
        .where('meta.value', '=', seen ?? ''),
    )
    .returning('key')
    .executeTakeFirst();
  return written !== undefined;
}

/** The count of migrations that the database has run. */
export const readFormat = async (db: Db): Promise<number> =>
  (await listTables(db)).includes('meta') ? Number((await readMeta(db, 'version')) ?? 0) : 0;
