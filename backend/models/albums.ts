import { rowsOf } from './rows';
import type { Db, Tables } from './tables';
import type { CampRow } from './tables/accounts';

export const albums = rowsOf('albums');
export const photos = rowsOf('photos');

export type AlbumView = Tables['albums'] &
  Pick<CampRow, 'status' | 'endDate' | 'timeZone'> & {
    campTitle: string;
    photoCount: unknown;
    coverId: string | null;
  };

/** The latest camp's first. */
export const listAlbumViews = (
  db: Db,
  filter: { 'albums.id'?: string; campId?: string },
): Promise<AlbumView[]> =>
  db
    .selectFrom('albums')
    .innerJoin('camps', 'camps.id', 'campId')
    .selectAll('albums')
    .select(['camps.title as campTitle', 'status', 'endDate', 'timeZone'])
    .select(({ selectFrom }) => {
      const inAlbum = selectFrom('photos').whereRef('albumId', '=', 'albums.id');
      return [
        inAlbum.select(({ fn }) => fn.countAll().as('count')).as('photoCount'),
        inAlbum.select('photos.id').orderBy('photos.id').limit(1).as('coverId'),
      ];
    })
    .where((where) => where.and(filter))
    .orderBy('endDate', 'desc')
    .orderBy('albums.id')
    .execute();

export const listPhotos = (db: Db, albumId: string): Promise<Tables['photos'][]> =>
  db.selectFrom('photos').selectAll().where('albumId', '=', albumId).orderBy('id').execute();
