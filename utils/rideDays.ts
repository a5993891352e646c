import type { Direction, Ride } from '@/types/travel';
import { addDays } from './campTime';

type CampDays = Record<'startDate' | 'endDate', string>;

/** A long drive, or a crew that sets up and clears away. */
const MARGIN_DAYS = 7;

/** The first day to camp and the last day home, but never a day that has passed. */
export function usualDay({ startDate, endDate }: CampDays, direction: Direction, today: string): string {
  const day = direction === 'toCamp' ? startDate : endDate;
  return day < today ? today : day;
}

/** Why a ride's day is probably a slip, if it is. */
export function oddityOfDay(
  { startDate, endDate }: CampDays,
  direction: Direction,
  day: string,
): 'before' | 'after' | undefined {
  if (day < (direction === 'toCamp' ? addDays(startDate, -MARGIN_DAYS) : startDate)) return 'before';
  return day > (direction === 'toCamp' ? endDate : addDays(endDate, MARGIN_DAYS)) ? 'after' : undefined;
}

type Listed = Pick<Ride, 'id' | 'departAt'>;

export const byDeparture = (a: Listed, b: Listed): number =>
  (a.departAt === b.departAt ? a.id < b.id : a.departAt < b.departAt) ? -1 : 1;
