import { key, linkedTo, type Migration, ownedBy, required } from './columns';

export const tickets: Migration = async ({ schema }) => {
  await schema
    .createTable('handouts')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('kind', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('byUserId', 'text', linkedTo('users'))
    .addColumn('ticketCount', 'integer', required)
    .addColumn('householdId', 'text', linkedTo('households'))
    .addColumn('group', 'text')
    .execute();
  await schema.createIndex('handoutsByCamp').on('handouts').columns(['campId', 'id']).execute();
  await schema.createIndex('handoutsByHousehold').on('handouts').column('householdId').execute();

  await schema
    .createTable('printedBadges')
    .addColumn('registrationId', 'text', (column) => ownedBy('registrations')(column).primaryKey())
    .addColumn('look', 'text', required)
    .execute();
};
