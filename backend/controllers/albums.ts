import Joi from 'joi';
import type { List } from '@/types/lists';
import type { Album } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { changeAlbum, createAlbum, getAlbums, getMemories, removeAlbum } from '../services/albums/albums';
import { wholeList } from '../services/shared/lists';
import type { Call, CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const schema = Joi.object<{ title: string }>({ title: field.text(LIMITS.title).required() });
const readAlbum = inputReader(schema);
const readChanges = patchReader(schema);

export const memories = async ({ backend }: Call): Promise<List<Album>> =>
  wholeList(backend, await getMemories(backend));

export const list = async ({ backend, campId }: CampCall): Promise<List<Album>> =>
  wholeList(backend, await getAlbums(backend, campId));

export function create({ backend, request, campId }: CampCall): Promise<Album> {
  const { title } = readAlbum(request.body);
  return backend.write((work) => createAlbum(work, campId, title));
}

export function update({ backend, request, id }: CampCall): Promise<Album> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeAlbum(work, id, changes));
}

export const remove = ({ backend, id }: CampCall): Promise<void> => removeAlbum(backend, id);
