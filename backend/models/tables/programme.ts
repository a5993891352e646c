import type { Album, Announcement, Photo, ScheduleItem, Song } from '@/types/programme';

export interface ProgrammeTables {
  schedule: ScheduleItem;
  announcements: Omit<Announcement, 'pinned'> & { pinned: number };
  songs: Omit<Song, 'audioUrl'> & { audioFile: string | null };
  albums: Pick<Album, 'id' | 'campId' | 'title'>;
  photos: Omit<Photo, 'url' | 'thumbUrl'> & { campId: string };
}
