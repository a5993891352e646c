import type { ScheduleItem } from '@/types/programme';

// The server sorts whole lists with these, and the app sorts again after merging changes.

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const byStart = (a: ScheduleItem, b: ScheduleItem): number =>
  compare(a.day + a.start + a.id, b.day + b.start + b.id);

type Posted = { id: string; pinned: boolean | number };

/** These ids sort in order of creation. */
export const newestFirst = (a: { id: string }, b: { id: string }): number => compare(b.id, a.id);

export const pinnedFirst = (a: Posted, b: Posted): number =>
  Number(b.pinned) - Number(a.pinned) || newestFirst(a, b);

type Numbered = { id: string; number: number };

export const byNumber = (a: Numbered, b: Numbered): number => a.number - b.number || newestFirst(b, a);
