import Joi from 'joi';
import type { List } from '@/types/lists';
import type { Announcement, AnnouncementInput } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { addAnnouncement, changeAnnouncement, getAnnouncements } from '../services/community/announcements';
import { announcementList } from '../services/shared/sync';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';
import { readUpdatedSince } from './listQueries';

const schema = Joi.object<AnnouncementInput>({
  title: field.text(LIMITS.title).required(),
  body: field.optionalText(LIMITS.description).default(''),
  pinned: Joi.boolean().default(false),
});
const readAnnouncement = inputReader(schema);
const readChanges = patchReader(schema);

export const list = ({ backend, request, campId }: CampCall): Promise<List<Announcement>> =>
  getAnnouncements(backend, campId, readUpdatedSince(request.query).updatedSince);

export function create({ backend, request, campId }: CampCall): Promise<Announcement> {
  const input = readAnnouncement(request.body);
  return backend.write((work) => addAnnouncement(work, campId, input));
}

export function update({ backend, request, id }: CampCall): Promise<Announcement> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeAnnouncement(work, id, changes));
}

export const remove = ({ backend, id }: CampCall): Promise<unknown> =>
  backend.write((work) => announcementList.remove(work, id));
