import { sql } from 'kysely';
import { foldText } from '@/utils/searchText';
import { key, linkedTo, type Migration, ownedBy, required } from './columns';

export const signIn: Migration = async (db) => {
  const { schema } = db;
  await schema
    .createTable('links')
    .addColumn('id', 'text', key)
    .addColumn('shortHash', 'text', (column) => column.unique())
    .addColumn('kind', 'text', required)
    .addColumn('campId', 'text', (column) => column.references('camps.id').onDelete('cascade'))
    .addColumn('subject', 'text')
    // No foreign key: emptied, it would pass for a link from the command line.
    .addColumn('issuedBy', 'text')
    .addColumn('expiresAt', 'text')
    .addColumn('endedAs', 'text')
    .execute();
  await schema.createIndex('linksBySubject').on('links').columns(['kind', 'subject']).execute();

  await schema
    .createTable('passwords')
    .addColumn('id', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('hash', 'text', required)
    .addColumn('attemptKey', 'text', (column) => column.unique())
    .execute();

  await schema
    .createTable('knownDevices')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('deviceHash', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .addPrimaryKeyConstraint('devicesByUser', ['userId', 'deviceHash'])
    .execute();

  for (const flag of ['hasJoined', 'isCreator']) {
    await schema
      .alterTable('users')
      .addColumn(flag, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await schema
    .alterTable('users')
    .addColumn('searchName', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await schema.createIndex('usersByName').on('users').columns(['searchName', 'id']).execute();
  await schema.alterTable('users').addColumn('resetAt', 'text').execute();
  await schema.alterTable('users').addColumn('resetBy', 'text').execute();
  await schema.alterTable('camps').addColumn('creatorId', 'text', linkedTo('users')).execute();

  await sql`
    update users set "hasJoined" = 1
    where id in (select "userId" from registrations)
      or id in (select "userId" from "campOrganizers")`.execute(db);
  const { rows } = await sql<{ id: string; name: string }>`select id, name from users`.execute(db);
  for (const { id, name } of rows)
    await sql`update users set "searchName" = ${foldText(name)} where id = ${id}`.execute(db);
};
