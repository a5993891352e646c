import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresIntrospector, sql } from 'kysely';
import { orderedIdAt } from './ids';
import type { Db, Tables } from './tables';

/** Holds, for a moment, those messages between servers that are too long for a notification. */
export const RELAY_TABLE = 'socket_io_attachments';

const MIGRATION_LOCK = 0x63616d70;

// Every column that holds an id from `newOrderedId` and is sorted by.
const ORDERED_COLUMNS: { [Name in keyof Tables]?: keyof Tables[Name] & string } = {
  scans: 'id',
  moves: 'id',
  rollCalls: 'id',
  handouts: 'id',
  imports: 'id',
  registrations: 'sequence',
  messages: 'id',
  announcements: 'id',
  schedule: 'id',
  songs: 'id',
  albums: 'id',
  photos: 'id',
  polls: 'id',
  teams: 'id',
  pointEntries: 'id',
};

export const isPostgres = (db: Db): boolean => db.introspection instanceof PostgresIntrospector;

export async function listTables(db: Db): Promise<string[]> {
  const query = isPostgres(db)
    ? sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql<{ name: string }>`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Lasts until the transaction ends. It is asked for again and again, since a query that waited would time out. */
export async function lockMigrations(db: Db): Promise<void> {
  const ask = sql<{ isOurs: boolean }>`select pg_try_advisory_xact_lock(${MIGRATION_LOCK}) as "isOurs"`;
  while (isPostgres(db) && !(await ask.execute(db)).rows[0]?.isOurs) await sleep(200);
}

export async function ensureRelayTable(db: Db): Promise<void> {
  if (!isPostgres(db)) return;
  await sql`create unlogged table if not exists ${sql.table(RELAY_TABLE)}
    (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
}

export async function readPostgresClock(db: Db): Promise<number> {
  const { rows } = await sql<{ time: Date }>`select clock_timestamp() as time`.execute(db);
  return Number(rows[0]?.time);
}

export async function findLastOrderedId(db: Db): Promise<string | undefined> {
  const lasts = Object.entries(ORDERED_COLUMNS).map(
    ([table, column]) => sql`select max(${sql.ref(column)}) as id from ${sql.table(table)}`,
  );
  const query = sql<{
    id: string | null;
  }>`select max(id) as id from (${sql.join(lasts, sql` union all `)}) as lasts`;
  return (await query.execute(db)).rows[0]?.id ?? undefined;
}

const gateMoves = (db: Db) => db.selectFrom('moves').where('kind', 'is not', null);

export const findLastGateMoveId = async (db: Db): Promise<string | undefined> =>
  (await gateMoves(db).select('id').orderBy('id', 'desc').limit(1).executeTakeFirst())?.id;

/** Goes by when they were recorded, since an organizer can state an earlier time of arrival. */
export async function countGateMovesSince(db: Db, time: string): Promise<number> {
  const { count } = await gateMoves(db)
    .select(({ fn }) => fn.countAll().as('count'))
    .where('id', '>', orderedIdAt(time))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export const hasAccounts = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
