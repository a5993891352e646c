import { key, type Migration, ownedBy, required } from './columns';

export const imports: Migration = async ({ schema }) => {
  await schema
    .createTable('imports')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('at', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('registrationIds', 'text', required)
    .execute();
};
