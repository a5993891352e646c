import type { ScheduleItem } from '@/types/programme';
import { badInput } from '../../refusal';

/** A campfire from 22:00 to 00:30 ends the next morning, but 10:00 to 09:00 is a slip. */
export function checkHours(item: ScheduleItem): ScheduleItem {
  const runsOvernight = item.start >= '12:00' && item.end < '12:00';
  if (item.end < item.start && !runsOvernight) throw badInput('ends_before_start', 'end');
  return item;
}
