import { sql } from 'kysely';
import { key, linkedTo, type Migration, ownedBy, required } from './columns';

export const campsAndGate: Migration = async ({ schema }) => {
  await schema
    .createTable('camps')
    .addColumn('id', 'text', key)
    .addColumn('title', 'text', required)
    .addColumn('organizerName', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('featured', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('priceNote', 'text', required)
    .execute();

  await schema
    .createTable('campOrganizers')
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addPrimaryKeyConstraint('organizersByCamp', ['campId', 'userId'])
    .execute();
  await schema.createIndex('organizersByUser').on('campOrganizers').column('userId').execute();

  await schema
    .createTable('registrations')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('userId', 'text', linkedTo('users'))
    .addColumn('personType', 'text', required)
    .addColumn('familyMemberId', 'text', linkedTo('familyMembers'))
    .addColumn('personId', 'text')
    .addColumn('personName', 'text', required)
    .addColumn('searchName', 'text', required)
    .addColumn('nameKey', 'text', required)
    .addColumn('birthDate', 'text')
    .addColumn('notes', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('qrToken', 'text', required)
    .addColumn('checkedInAt', 'text')
    .addColumn('checkedInBy', 'text')
    .addColumn('admissionId', 'text')
    .addColumn('holdsAccount', 'integer', required)
    .addColumn('sequence', 'text', required)
    .execute();
  const indexes = {
    registrationsByAccount: ['userId', 'campId'],
    registrationsByFamilyMember: ['familyMemberId'],
    registrationsByStatus: ['campId', 'status'],
    // With searchName in it, a roster search reads the index alone until it finds a match.
    registrationsByName: ['campId', 'nameKey', 'id', 'searchName'],
    registrationsByBirth: ['campId', 'nameKey', 'birthDate'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('registrations').columns(columns).execute();
  }

  await schema
    .createTable('retiredTokens')
    .addColumn('ticketId', 'text', required)
    .addColumn('tokenHash', 'text', required)
    .addPrimaryKeyConstraint('retiredByTicket', ['ticketId', 'tokenHash'])
    .execute();

  // No foreign keys: on PostgreSQL, checking one would make every scan lock the camp's row.
  await schema
    .createTable('scans')
    .addColumn('campId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('rideId', 'text')
    .addColumn('registrationId', 'text')
    .addColumn('byUserId', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('admissionId', 'text')
    .addColumn('attemptKey', 'text')
    .addColumn('attemptRound', 'integer', required)
    .addPrimaryKeyConstraint('scansInOrder', ['campId', 'id'])
    .execute();
  await schema
    .createIndex('scansByAttempt')
    .on('scans')
    .columns(['attemptKey', 'attemptRound'])
    .unique()
    .where(sql.ref('attemptKey'), 'is not', null)
    .execute();
};
