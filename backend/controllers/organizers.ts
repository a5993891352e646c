import Joi from 'joi';
import type { Organizer } from '@/types/camps';
import type { List } from '@/types/lists';
import { listOrganizers } from '../models/organizers';
import { wholeList } from '../services/shared/lists';
import { addOrganizer, removeOrganizer } from '../services/camps/organizers';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readAddress = inputReader(Joi.object<{ email: string }>({ email: field.email.required() }));

export const list = async ({ backend, campId }: CampCall): Promise<List<Organizer>> =>
  wholeList(backend, await listOrganizers(backend.db, campId));

export function add({ backend, request, campId }: CampCall): Promise<Organizer> {
  const { email } = readAddress(request.body);
  return backend.write((work) => addOrganizer(work, campId, email));
}

export function remove({ backend, request, campId }: CampCall): Promise<void> {
  const { email } = readAddress(request.params);
  return backend.write((work) => removeOrganizer(work, campId, email));
}
