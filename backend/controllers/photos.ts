import type { List } from '@/types/lists';
import type { Photo } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { addPhoto, getPhotos, photoFile, removePhoto } from '../services/albums/albums';
import { wholeList } from '../services/shared/lists';
import type { Call } from './call';
import { sendMedia, withUpload } from './files';

export const list = async ({ backend, id }: Call): Promise<List<Photo>> =>
  wholeList(backend, await getPhotos(backend, id));

export const upload = (call: Call): Promise<Photo> =>
  withUpload(call, LIMITS.photoMegabytes, (file) => addPhoto(call.backend, call.id, file));

export const remove = ({ backend, id }: Call): Promise<void> => removePhoto(backend, id);

export const full = (call: Call): Promise<void> => sendMedia(call, photoFile(call.id, 'full'));
export const thumb = (call: Call): Promise<void> => sendMedia(call, photoFile(call.id, 'thumb'));
