import { sql } from 'kysely';
import { key, type Migration, ownedBy, required } from './columns';

export const rideNotices: Migration = async (db) => {
  const { schema } = db;
  await schema.alterTable('rides').addColumn('departedAt', 'text').execute();
  await schema
    .alterTable('rides')
    .addColumn('updatedAt', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  const now = new Date();
  await sql`update rides set "updatedAt" = ${now.toISOString()}`.execute(db);
  await sql`insert into "syncScopes" (scope, "stampMs")
    select distinct 'rides ' || "campId", ${sql.lit(now.getTime())} from rides`.execute(db);
  await sql`update rides set "departedAt" = "departAt" where state = 'departed'`.execute(db);

  await schema.alterTable('seats').addColumn('bookingId', 'text').execute();
  await schema
    .alterTable('seats')
    .addColumn('familyAgreed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // Until now, nobody held a seat that their family had not asked for or accepted.
  await sql`update seats set "bookingId" = "registrationId",
    "familyAgreed" = case when status in ('invited', 'declined') then 0 else 1 end`.execute(db);
  await schema.createIndex('seatsByBooking').on('seats').column('bookingId').execute();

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
