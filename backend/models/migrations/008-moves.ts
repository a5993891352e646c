import { type Kysely, sql } from 'kysely';
import { newOrderedId } from '../ids';
import { key, type Migration, ownedBy, required } from './columns';

async function createMoves({ schema }: Kysely<unknown>): Promise<void> {
  // No link to the camp: on PostgreSQL, checking it would make every scan lock the camp's row.
  await schema
    .createTable('moves')
    .addColumn('registrationId', 'text', ownedBy('registrations'))
    .addColumn('id', 'text', required)
    .addColumn('campId', 'text', required)
    .addColumn('seatId', 'text')
    .addColumn('rideId', 'text')
    .addColumn('fromStatus', 'text')
    .addColumn('toStatus', 'text', required)
    .addColumn('fromPresence', 'text')
    .addColumn('toPresence', 'text')
    .addColumn('why', 'text', required)
    .addColumn('comment', 'text')
    .addColumn('leftWith', 'text')
    .addColumn('byId', 'text')
    .addColumn('at', 'text', required)
    .addColumn('kind', 'text')
    .addColumn('method', 'text', required)
    .addColumn('attemptKey', 'text')
    .addPrimaryKeyConstraint('movesByPerson', ['registrationId', 'id'])
    .execute();
  await schema
    .createIndex('movesInLog')
    .on('moves')
    .columns(['campId', 'id'])
    .where(sql.ref('kind'), 'is not', null)
    .execute();
}

/** Each history starts from the state that the record is in today. */
async function startHistories(db: Kysely<unknown>): Promise<void> {
  const [order, at] = [newOrderedId(), new Date().toISOString()];
  await sql`
    insert into moves ("registrationId", id, "campId", "toStatus", "toPresence", why, "byId", at, method)
    select id, ${order} || id, "campId", status, presence, 'migrated', "checkedInBy", coalesce("checkedInAt", ${at}), 'name'
    from registrations`.execute(db);
  await sql`
    insert into moves ("registrationId", id, "campId", "seatId", "rideId", "toStatus", why, "byId", at, method)
    select "registrationId", ${newOrderedId()} || seats.id, "campId", seats.id, "rideId", status, 'migrated',
      "boardedBy", coalesce("boardedAt", ${at}), 'name'
    from seats join rides on rides.id = "rideId"`.execute(db);
}

async function reshapeScans(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex('scansByAttempt').execute();
  const scans = db.schema.alterTable('scans');
  await scans.renameColumn('byUserId', 'byId').execute();
  for (const name of ['admissionId', 'attemptKey', 'attemptRound']) await scans.dropColumn(name).execute();
  for (const name of ['attemptKey', 'rollCallId']) await scans.addColumn(name, 'text').execute();
  await db.schema
    .createIndex('scansByAttempt')
    .on('scans')
    .column('attemptKey')
    .unique()
    .where(sql.ref('attemptKey'), 'is not', null)
    .execute();
}

async function createPasses({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('gatePasses')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('tokenHash', 'text', required)
    .addColumn('linkId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('group', 'text')
    .addColumn('pairedAt', 'text', required)
    .addColumn('lastSeenAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .addUniqueConstraint('passesByToken', ['tokenHash'])
    .execute();
  await schema.createIndex('passesByCamp').on('gatePasses').column('campId').execute();
}

async function createRollCalls({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('rollCalls')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('title', 'text', required)
    .addColumn('childrenOnly', 'integer', required)
    .addColumn('startedAt', 'text', required)
    .addColumn('endedAt', 'text')
    .execute();
  await schema.createIndex('rollCallsByCamp').on('rollCalls').column('campId').execute();
  await schema
    .createTable('rollCallMarks')
    .addColumn('rollCallId', 'text', ownedBy('rollCalls'))
    .addColumn('registrationId', 'text', ownedBy('registrations'))
    .addColumn('seenAt', 'text')
    .addColumn('byId', 'text')
    .addColumn('attemptKey', 'text')
    .addPrimaryKeyConstraint('marksByPerson', ['registrationId', 'rollCallId'])
    .execute();
}

export const moves: Migration = async (db) => {
  for (const step of [createMoves, startHistories, reshapeScans, createPasses, createRollCalls])
    await step(db);
};
