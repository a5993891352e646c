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

const listGuardedTables = async (db: Db): Promise<string[]> =>
  (await listTables(db)).filter((table) => !STILL_WRITTEN.includes(table));

async function listTriggers(db: Db): Promise<{ name: string; table: string; event: string }[]> {
  return (await listGuardedTables(db)).flatMap((table) =>
    EVENTS.map((event) => ({ name: `refuse_${event}_${table}`, table, event })),
  );
}

/** Steps back and tries again whenever a writer is in the way, so that no call is ended as a deadlock. */
async function waitForWriters(db: Db): Promise<void> {
  const tables = sql.join((await listGuardedTables(db)).map((table) => sql.table(table)));
  await sql`do $$ begin
    set local lock_timeout = '100ms';
    loop begin
      lock table ${tables} in share row exclusive mode;
      exit;
    exception when lock_not_available then end; end loop;
    set local lock_timeout to default;
  end $$`.execute(db);
}

export async function refuseWrites(db: Db): Promise<void> {
  if (isPostgres(db)) {
    await waitForWriters(db);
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
