import { sql } from 'kysely';
import { key, type Migration, ownedBy, required } from './columns';

export const rideNotices: Migration = async (db) => {
  const { schema } = db;
  await schema.alterTable('rides').addColumn('departedAt', 'text').execute();
  await sql`update rides set "departedAt" = "departAt" where state = 'departed'`.execute(db);

  // Until now only a family could take a seat.
  await schema
    .alterTable('seats')
    .addColumn('familyAgreed', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();

  await schema
    .createTable('rideNotices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('seatId', 'text', ownedBy('seats'))
    .addColumn('kind', 'text', required)
    .addColumn('at', 'text', required)
    .addUniqueConstraint('noticesBySeat', ['seatId', 'userId'])
    .execute();
  await schema.createIndex('noticesByUser').on('rideNotices').column('userId').execute();
};
