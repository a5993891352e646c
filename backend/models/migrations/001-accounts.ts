import { key, type Migration, ownedBy, required } from './columns';

export const accounts: Migration = async ({ schema }) => {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('issuer', 'text', required)
    .addColumn('providerSub', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('emailVerified', 'integer', required)
    .addColumn('profileComplete', 'integer', required)
    .addColumn('phone', 'text')
    .addColumn('church', 'text')
    .addColumn('language', 'text', required)
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('usersByIdentity', ['issuer', 'providerSub'])
    .execute();
  await schema.createIndex('usersByEmail').on('users').column('email').execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('familyMembers')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', ownedBy('users'))
    .addColumn('name', 'text', required)
    .addColumn('birthDate', 'text', required)
    .addColumn('relation', 'text', required)
    .execute();
  await schema.createIndex('familyByOwner').on('familyMembers').column('ownerId').execute();

  await schema
    .createTable('syncScopes')
    .addColumn('scope', 'text', key)
    .addColumn('stampMs', 'double precision', required)
    .execute();

  await schema
    .createTable('removals')
    .addColumn('scope', 'text', required)
    .addColumn('removedAt', 'text', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('removalsInOrder', ['scope', 'removedAt', 'id'])
    .execute();
};
