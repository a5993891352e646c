import Joi from 'joi';
import type { List } from '@/types/lists';
import type { Announcement, AnnouncementInput } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import type { Tables } from '../models/tables';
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

const toAnnouncement = (row: Tables['announcements']): Announcement => ({ ...row, pinned: row.pinned === 1 });

export async function list({ backend, request, campId }: CampCall): Promise<List<Announcement>> {
  const changes = await announcementList.changesSince(
    backend,
    campId,
    readUpdatedSince(request.query).updatedSince,
  );
  return { ...changes, items: changes.items.map(toAnnouncement) };
}

export async function create({ backend, request, campId }: CampCall): Promise<Announcement> {
  const { pinned, ...input } = readAnnouncement(request.body);
  return toAnnouncement(
    await backend.write((work) =>
      announcementList.add(work, { ...input, pinned: Number(pinned), campId, createdAt: work.now() }),
    ),
  );
}

export async function update({ backend, request, id }: CampCall): Promise<Announcement> {
  const { pinned, ...changes } = readChanges(request.body);
  const pinning = pinned !== undefined && { pinned: Number(pinned) };
  return toAnnouncement(
    await backend.write((work) => announcementList.change(work, id, { ...changes, ...pinning })),
  );
}

export const remove = ({ backend, id }: CampCall): Promise<unknown> =>
  backend.write((work) => announcementList.remove(work, id));
