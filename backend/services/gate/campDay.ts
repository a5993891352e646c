import { dayInZone } from '@/utils/campTime';

const MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const latest = new Map<string, { minute: string; day: string }>();

/** The calendar day in a camp's zone. It is worked out once a minute, since that costs as much as a query. */
export function campDay(now: string, timeZone: string): string {
  const minute = now.slice(0, MINUTE_LENGTH);
  const known = latest.get(timeZone);
  if (known?.minute === minute) return known.day;
  const day = dayInZone(now, timeZone);
  latest.set(timeZone, { minute, day });
  return day;
}
