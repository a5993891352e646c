import { sql } from 'kysely';
import type { Db } from './tables';
import { isPostgres, listTables, RELAY_TABLE } from './upkeep';

// The database itself refuses, by triggers. That holds for every query of every server from the moment of the
// commit, and costs a scan nothing at other times.

const REFUSAL = 'handed_over';
const EVENTS = ['insert', 'update', 'delete'];

// People can still sign in to see their tickets.
const STILL_WRITTEN = ['meta', 'sessions', 'knownDevices', RELAY_TABLE];

export const isRefusedWrite = (error: unknown): boolean =>
  error instanceof Error && error.message === REFUSAL;

async function listTriggers(db: Db): Promise<{ name: string; table: string; event: string }[]> {
  const tables = (await listTables(db)).filter((table) => !STILL_WRITTEN.includes(table));
  return tables.flatMap((table) =>
    EVENTS.map((event) => ({ name: `refuse_${event}_${table}`, table, event })),
  );
}

export async function refuseWrites(db: Db): Promise<void> {
  if (isPostgres(db)) {
    await sql`create function refuse_write() returns trigger language plpgsql
      as $$ begin raise exception ${sql.lit(REFUSAL)}; end $$`.execute(db);
  }
  const action = isPostgres(db)
    ? sql`execute function refuse_write()`
    : sql`begin select raise(abort, ${sql.lit(REFUSAL)}); end`;
  for (const { name, table, event } of await listTriggers(db))
    await sql`create trigger ${sql.id(name)} after ${sql.raw(event)} on ${sql.table(table)} for each row ${action}`.execute(
      db,
    );
}

export async function allowWrites(db: Db): Promise<void> {
  if (isPostgres(db)) await sql`drop function if exists refuse_write cascade`.execute(db);
  else
    for (const { name } of await listTriggers(db))
      await sql`drop trigger if exists ${sql.id(name)}`.execute(db);
}
