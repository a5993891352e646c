import type { ScheduleItem } from '@/types/programme';
import { addDays } from '@/utils/campTime';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { badInput } from '../../refusal';
import { scheduleList } from '../shared/sync';

/** A campfire from 22:00 to 00:30 ends the next morning, but 10:00 to 09:00 is a slip. */
export function checkHours(item: ScheduleItem): ScheduleItem {
  const runsOvernight = item.start >= '12:00' && item.end < '12:00';
  if (item.end < item.start && !runsOvernight) throw badInput('ends_before_start', 'end');
  return item;
}

/** Moves every item of a camp, as when the camp itself has moved. */
export async function shiftSchedule(work: Work, campId: string, days: number): Promise<void> {
  await camps.lock(work.db, campId);
  for (const { id, day } of (await scheduleList.changesSince(work, campId, undefined)).items)
    await scheduleList.change(work, id, { day: addDays(day, days) });
}
