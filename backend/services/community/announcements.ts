import type { List } from '@/types/lists';
import type { Announcement, AnnouncementInput } from '@/types/programme';
import type { Reader, Work } from '../../context';
import type { Tables } from '../../models/tables';
import { announcementList } from '../shared/sync';

const toAnnouncement = (row: Tables['announcements']): Announcement => ({ ...row, pinned: row.pinned === 1 });

export async function getAnnouncements(
  reader: Reader,
  campId: string,
  updatedSince: string | undefined,
): Promise<List<Announcement>> {
  const changes = await announcementList.changesSince(reader, campId, updatedSince);
  return { ...changes, items: changes.items.map(toAnnouncement) };
}

export const addAnnouncement = async (
  work: Work,
  campId: string,
  { pinned, ...input }: AnnouncementInput,
): Promise<Announcement> =>
  toAnnouncement(
    await announcementList.add(work, { ...input, pinned: Number(pinned), campId, createdAt: work.now() }),
  );

export async function changeAnnouncement(
  work: Work,
  id: string,
  { pinned, ...changes }: Partial<AnnouncementInput>,
): Promise<Announcement> {
  const pinning = pinned !== undefined && { pinned: Number(pinned) };
  return toAnnouncement(await announcementList.change(work, id, { ...changes, ...pinning }));
}
