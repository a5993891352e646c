import { type Alarm, setAlarms } from '@/device/alarms';
import type { ScheduleItem } from '@/types/programme';
import { instantInZone } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { inSingleFile } from '@/utils/singleFile';
import { persistedStore } from './persisted';

export const LEAD_CHOICES = [5, 15, 30];
// Time enough to hand an alarm to the system before it is due.
const AT_ONCE_MS = 3000;

export interface Reminder extends Omit<Alarm, 'id'> {
  itemId: string;
  campId: string;
  leadMinutes: number;
  notificationId: string;
}

export const useReminders = persistedStore<{ reminders: Reminder[] }>('reminders', { reminders: [] });

export function reminderFor(
  { id, campId, day, start, title, place }: ScheduleItem,
  timeZone: string,
  leadMinutes: number,
): Reminder {
  const at = Date.parse(instantInZone(day, start, timeZone)) - leadMinutes * 60_000;
  const body = joinDetails(start, place);
  return {
    itemId: id,
    campId,
    leadMinutes,
    at,
    title,
    body,
    notificationId: [id, at, title, body].join(' '),
  };
}

const inTurn = inSingleFile();

/** Brings the system's alarms in line with the reminders, topping them up as earlier ones pass. */
export const syncAlarms = (): Promise<void> =>
  inTurn(() =>
    setAlarms(
      useReminders.getState().reminders.map((reminder) => ({ ...reminder, id: reminder.notificationId })),
    ),
  );

export function changeReminders(change: (reminders: Reminder[]) => Reminder[]): Promise<void> {
  useReminders.setState(({ reminders }) => ({ reminders: change(reminders) }));
  return syncAlarms();
}

/** If the item now starts within the lead, the reminder's time has passed, so it rings at once. */
function follow(reminder: Reminder, item: ScheduleItem, timeZone: string): Reminder {
  const moved = reminderFor(item, timeZone, reminder.leadMinutes);
  if (moved.notificationId === reminder.notificationId) return reminder;
  const soonest = Date.now() + AT_ONCE_MS;
  return moved.at < soonest && soonest < reminderFor(item, timeZone, 0).at
    ? { ...moved, at: soonest }
    : moved;
}

/** A reminder moves with its item, and goes when the item does. */
export const followSchedule = (campId: string, timeZone: string, items: ScheduleItem[]): Promise<void> =>
  changeReminders((reminders) =>
    reminders.flatMap((reminder) =>
      reminder.campId === campId
        ? items.filter(({ id }) => id === reminder.itemId).map((item) => follow(reminder, item, timeZone))
        : reminder,
    ),
  );
