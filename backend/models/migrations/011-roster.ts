import type { Migration } from './columns';

/** Wider indexes, so that counts, filters and searches read no row of the table until they have a match. */
export const roster: Migration = async ({ schema }) => {
  const indexes = {
    registrationsByStatus: ['campId', 'status', 'presence', 'group', 'nameKey', 'id'],
    registrationsByName: [
      'campId',
      'nameKey',
      'id',
      'searchName',
      'householdId',
      'phoneDigits',
      'mergedIntoId',
    ],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.dropIndex(name).execute();
    await schema.createIndex(name).on('registrations').columns(columns).execute();
  }
  await schema.dropIndex('householdsByCamp').execute();
  await schema
    .createIndex('householdsByCamp')
    .on('households')
    .columns(['campId', 'searchName', 'phoneDigits', 'id'])
    .execute();
};
