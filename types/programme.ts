import type { Language } from './accounts';

/** A record of a list that answers only what changed. */
export interface Synced {
  id: string;
  campId: string;
  updatedAt: string;
}

export interface ScheduleItemInput {
  day: string;
  start: string;
  /** Before `start` when the item runs past midnight. */
  end: string;
  title: string;
  place: string;
}

export type ScheduleItem = ScheduleItemInput & Synced;

export interface AnnouncementInput {
  title: string;
  body: string;
  pinned: boolean;
}

export interface Announcement extends AnnouncementInput, Synced {
  createdAt: string;
}

export interface SongInput {
  number: number;
  title: string;
  language: Language;
  lyricsChordPro: string;
  key: string;
}

export interface Song extends SongInput, Omit<Synced, 'campId'> {
  /** Null for a song that is in every songbook. */
  campId: string | null;
  /** A stable path. New audio gets a new one. */
  audioUrl: string | null;
}

export interface Album {
  id: string;
  campId: string;
  campTitle: string;
  title: string;
  photoCount: number;
  coverUrl: string | null;
}

export interface Photo {
  id: string;
  albumId: string;
  url: string;
  thumbUrl: string;
  width: number;
  height: number;
}

export interface ErrorReport {
  message: string;
  stack: string;
  platform: string;
}

export type MediaRefusal =
  'file_too_large' | 'too_many_pixels' | 'unreadable_photo' | 'unreadable_audio' | 'unreadable_text';
