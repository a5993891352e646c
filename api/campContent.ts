import type { Poll, PollInput, Team, TeamInput } from '@/types/community';
import type { List } from '@/types/lists';
import type {
  Album,
  Announcement,
  AnnouncementInput,
  ScheduleItem,
  ScheduleItemInput,
  Song,
  SongInput,
} from '@/types/programme';
import type { AsTyped } from '@/types/refusals';
import { get, remove } from './http';
import { saveRecord, type Submission } from './saveRecord';

/** The lists that organizers keep for a camp. They all have the same four calls. */
interface Contents {
  schedule: [ScheduleItem, ScheduleItemInput];
  announcements: [Announcement, AnnouncementInput];
  songs: [Song, SongInput];
  albums: [Album, Pick<Album, 'title'>];
  teams: [Team, TeamInput];
  polls: [Poll, PollInput];
}

export type ContentName = keyof Contents;
export type Content<Name extends ContentName> = Contents[Name][0];
export type ContentInput<Name extends ContentName> = AsTyped<Contents[Name][1]>;

export const fetchContent = <Name extends ContentName>(
  name: Name,
  campId: string,
  updatedSince?: string,
): Promise<List<Content<Name>>> => get(`/camps/${campId}/${name}`, { updatedSince });

export const saveContent = <Name extends ContentName>(
  name: Name,
  campId: string,
  id: string | undefined,
  input: ContentInput<Name>,
  submission: Submission<ContentInput<Name>>,
): Promise<Content<Name>> => saveRecord([`/camps/${campId}/${name}`, `/${name}`], id, input, submission);

export const deleteContent = (name: ContentName | 'photos' | 'messages', id: string): Promise<unknown> =>
  remove(`/${name}/${id}`);
