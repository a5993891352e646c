import { key, type Migration, required } from './columns';

export const attempts: Migration = async ({ schema }) => {
  await schema
    .createTable('attempts')
    .addColumn('id', 'text', key)
    .addColumn('at', 'text', required)
    .addColumn('outcome', 'text', required)
    .execute();
};
