import type { Album, Photo } from '@/types/programme';
import type { Backend, Reader, Work } from '../../context';
import { albums, type AlbumView, listAlbumViews, listPhotos, photos } from '../../models/albums';
import { newOrderedId } from '../../models/ids';
import type { Tables } from '../../models/tables';
import { developPhoto } from '../../photos/develop';
import { found } from '../../refusal';
import { showsMemories } from '../camps/camps';
import { keepMedia, removeMedia } from '../shared/media';

export type PhotoSize = 'full' | 'thumb';

export const photoFile = (id: string, size: PhotoSize): string => `${id}-${size}.jpg`;

const toPhoto = ({ id, albumId, width, height }: Tables['photos']): Photo => ({
  id,
  albumId,
  width,
  height,
  url: `/photos/${id}/full`,
  thumbUrl: `/photos/${id}/thumb`,
});

const toAlbum = ({ id, campId, campTitle, title, photoCount, coverId }: AlbumView): Album => ({
  id,
  campId,
  campTitle,
  title,
  photoCount: Number(photoCount),
  coverUrl: coverId && `/photos/${coverId}/thumb`,
});

export const getAlbums = async ({ db }: Reader, campId: string): Promise<Album[]> =>
  (await listAlbumViews(db, { campId })).map(toAlbum);

export const getPhotos = async ({ db }: Reader, albumId: string): Promise<Photo[]> =>
  (await listPhotos(db, albumId)).map(toPhoto);

export const getMemories = async ({ db, now }: Reader): Promise<Album[]> =>
  (await listAlbumViews(db, {})).filter((album) => album.coverId && showsMemories(album, now())).map(toAlbum);

const refreshAlbums = (work: Work, campId: string): void =>
  work.afterCommit((live) => live.refreshSoon('albums', campId));

async function announceAlbum(work: Work, { id, campId }: Tables['albums']): Promise<Album> {
  refreshAlbums(work, campId);
  return toAlbum(found((await listAlbumViews(work.db, { 'albums.id': id }))[0]));
}

export const createAlbum = async (work: Work, campId: string, title: string): Promise<Album> =>
  announceAlbum(work, await albums.insert(work.db, { id: newOrderedId(), campId, title }));

export const changeAlbum = async (work: Work, id: string, changes: { title?: string }): Promise<Album> =>
  announceAlbum(work, found(await albums.update(work.db, id, changes)));

const removePhotoFiles = (backend: Backend, gone: { id: string }[]): Promise<void> =>
  removeMedia(
    backend,
    gone.flatMap(({ id }) => [photoFile(id, 'full'), photoFile(id, 'thumb')]),
  );

export async function removeAlbum(backend: Backend, id: string): Promise<void> {
  const gone = await backend.write(async (work) => {
    refreshAlbums(work, found(await albums.lock(work.db, id)).campId);
    const held = await listPhotos(work.db, id);
    await albums.remove(work.db, id);
    return held;
  });
  await removePhotoFiles(backend, gone);
}

export async function addPhoto(backend: Backend, albumId: string, upload: string): Promise<Photo> {
  const { full, thumb, width, height } = await developPhoto(upload);
  const id = newOrderedId();
  return keepMedia(
    backend,
    { [photoFile(id, 'full')]: full, [photoFile(id, 'thumb')]: thumb },
    async (work) => {
      const { campId } = found(await albums.lock(work.db, albumId));
      refreshAlbums(work, campId);
      return toPhoto(await photos.insert(work.db, { id, albumId, campId, width, height }));
    },
  );
}

export async function removePhoto(backend: Backend, id: string): Promise<void> {
  const photo = found(await backend.write(({ db }) => photos.remove(db, id)));
  backend.live.refreshSoon('albums', photo.campId);
  await removePhotoFiles(backend, [photo]);
}
