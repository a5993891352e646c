import { key, type Migration, ownedBy, required } from './columns';

export const programme: Migration = async ({ schema }) => {
  await schema
    .createTable('schedule')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('day', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await schema
    .createTable('announcements')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('pinned', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await schema
    .createTable('songs')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', (column) => column.references('camps.id').onDelete('cascade'))
    .addColumn('number', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('audioFile', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('lyricsChordPro', 'text', required)
    .execute();

  for (const table of ['schedule', 'announcements', 'songs']) {
    await schema.createIndex(`${table}ByChange`).on(table).columns(['campId', 'updatedAt']).execute();
  }

  await schema
    .createTable('albums')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('title', 'text', required)
    .execute();
  await schema.createIndex('albumsByCamp').on('albums').column('campId').execute();

  await schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('albumId', 'text', ownedBy('albums'))
    .addColumn('campId', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .execute();
  await schema.createIndex('photosByAlbum').on('photos').columns(['albumId', 'id']).execute();
};
