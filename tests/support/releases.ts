import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { openPostgres } from '@/backend/config/postgres';
import { openSqlite } from '@/backend/config/sqlite';
import { ensureMetaTable, readFormat } from '@/backend/models/meta';
import { migrations } from '@/backend/models/migrations';
import { postgresVariables, startTestServer, tempFolder } from './server';

const FOLDER = 'tests/fixtures/releases';

export const RELEASES = readdirSync(FOLDER);

/** What that release would have stored on PostgreSQL: its own migrations, which never change, and the same rows. */
async function copyToPostgres(from) {
  const variables = await postgresVariables();
  const to = openPostgres(variables.DATABASE_URL).db;
  await ensureMetaTable(to);
  for (const migration of migrations.slice(0, await readFormat(from))) await migration(to);
  await to.transaction().execute(async (db) => {
    // As in a restore, foreign keys are not checked while the tables are filled.
    await sql`set local session_replication_role = replica`.execute(db);
    for (const { name } of await from.introspection.getTables()) {
      const rows = await from.selectFrom(name).selectAll().execute();
      if (rows.length > 0) await db.insertInto(name).values(rows).execute();
    }
  });
  await to.destroy();
  return variables;
}

/** Today's server on what a release stored, at the time when it was stored. `answers` are that release's own. */
export async function openRelease(release, { onPostgres, edit } = {}) {
  const read = (name) => JSON.parse(readFileSync(`${FOLDER}/${release}/${name}`, 'utf8'));
  const DATA_DIR = tempFolder();
  cpSync(`${FOLDER}/${release}/server`, DATA_DIR, { recursive: true });
  const stored = openSqlite(`${DATA_DIR}/camp.sqlite`).db;
  await edit?.(stored);
  const database = onPostgres ? await copyToPostgres(stored) : { DATABASE_URL: '' };
  await stored.destroy();
  const server = await startTestServer({ DATA_DIR, ...database });
  onTestFinished(server.close);
  const { madeAt } = read('server/backup.json');
  server.setClock(madeAt);
  return { server, madeAt, answers: read('answers.json') };
}
