import type { ScheduleItem } from '@/types/programme';
import { addDays } from './campTime';
import { byStart } from './listOrder';

/** `today` and `clock` are the camp's. Last night's campfire may still be burning. */
export function isUnderWay({ day, start, end }: ScheduleItem, today: string, clock: string): boolean {
  const now = `${today} ${clock}`;
  return `${day} ${start}` <= now && now < `${end < start ? addDays(day, 1) : day} ${end}`;
}

/** What is under way, then today's next three. */
export function nowAndNext(items: ScheduleItem[], today: string, clock: string): ScheduleItem[] {
  const ordered = [...items].sort(byStart);
  const current = ordered.filter((item) => isUnderWay(item, today, clock));
  const next = ordered.filter((item) => item.day === today && item.start >= clock && !current.includes(item));
  return [...current, ...next.slice(0, 3)];
}
