import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '@/backend/config/database';
import { migrations } from '@/backend/models/migrations';
import { hasPostgres, postgresVariables } from '../support/server';

const RELEASED_FORMAT = 5;

/** Fills the required columns that the row leaves out. */
async function insert(db, table, row) {
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  const blanks = columns.filter(({ isNullable }) => !isNullable).map(({ name }) => [name, '0']);
  await db
    .insertInto(table)
    .values({ ...Object.fromEntries(blanks), ...row })
    .execute();
}

test.for(['SQLite', 'PostgreSQL'])(
  'on %s, whoever had registered or organized counts as joined',
  async (kind, { skip }) => {
    skip(kind === 'PostgreSQL' && !hasPostgres);
    const database = openDatabase({
      databaseUrl: kind === 'SQLite' ? ':memory:' : (await postgresVariables()).DATABASE_URL,
    });
    onTestFinished(() => database.db.destroy());

    await database.transact(async (db) => {
      for (const migration of migrations.slice(0, RELEASED_FORMAT)) await migration(db);
      for (const id of ['Onlooker', 'Organizer', 'Parent'])
        await insert(db, 'users', { id, providerSub: id, name: `Zoé ${id}` });
      await insert(db, 'camps', { id: 'CAMP' });
      await insert(db, 'campOrganizers', { campId: 'CAMP', userId: 'Organizer' });
      await insert(db, 'registrations', {
        campId: 'CAMP',
        userId: 'Parent',
        personId: 'Parent',
        status: 'confirmed',
      });
      for (const migration of migrations.slice(RELEASED_FORMAT)) await migration(db);
    });

    expect(await database.db.selectFrom('users').selectAll().orderBy('id').execute()).toMatchObject([
      { searchName: 'zoe onlooker', hasJoined: 0 },
      { searchName: 'zoe organizer', hasJoined: 1 },
      { searchName: 'zoe parent', hasJoined: 1 },
    ]);
  },
);
