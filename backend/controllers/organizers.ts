import Joi from 'joi';
import type { Organizer } from '@/types/camps';
import type { SharedLink } from '@/types/links';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { addOrganizer, getOrganizers, removeOrganizer } from '../services/camps/organizers';
import { inviteOrganizer } from '../services/links/accountLinks';
import { wholeList } from '../services/shared/lists';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readAddress = inputReader(Joi.object<{ email: string }>({ email: field.email.required() }));

const readOrganizer = inputReader(
  Joi.object<{ idOrEmail: string }>({ idOrEmail: field.text(LIMITS.email).required() }),
);

export const list = async ({ backend, campId }: CampCall): Promise<List<Organizer>> =>
  wholeList(backend, await getOrganizers(backend, backend.settings, campId));

export function add({ backend, request, campId }: CampCall): Promise<Organizer> {
  const { email } = readAddress(request.body);
  return backend.write((work) => addOrganizer(work, backend.settings, campId, email));
}

export const invite = ({ backend, userId, campId }: CampCall): Promise<SharedLink> =>
  inviteOrganizer(backend, userId, campId);

export function remove({ backend, request, campId, userId }: CampCall): Promise<void> {
  const { idOrEmail } = readOrganizer(request.params);
  return backend.write((work) => removeOrganizer(work, backend.settings, { campId, userId }, idOrEmail));
}
