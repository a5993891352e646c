import type { Language } from '@/types/accounts';

export const LOCALES: Record<Language, string> = { en: 'en-GB', pt: 'pt-BR', fr: 'fr-FR' };
const DAY_MS = 86_400_000;

const STYLES = {
  parts: { year: 'numeric', month: '2-digit', day: '2-digit' },
  clock: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(style: keyof typeof STYLES, language: Language, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${language} ${timeZone}`;
  const known =
    formatters.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], timeZone });
  formatters.set(key, known);
  return known;
}

type Instant = string | number | Date;

/** The calendar day, `YYYY-MM-DD`, that an instant falls on in a zone. */
export const dayInZone = (instant: Instant, timeZone: string): string =>
  formatter('parts', 'en', timeZone).format(new Date(instant)).split('/').reverse().join('-');

/** The time of day, `HH:mm`, of an instant in a zone. */
export const clockInZone = (instant: Instant, timeZone: string): string =>
  formatter('clock', 'en', timeZone).format(new Date(instant));

/**
 * The instant at which a zone's clocks show a day and time. Where a clock change repeats the time it is the first,
 * and where it skips the time, an hour later. It is built on `Intl` because zone libraries need polyfills on a phone.
 */
export function instantInZone(day: string, time: string, timeZone: string): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const offsetAt = (instant: number): number =>
    Date.parse(`${dayInZone(instant, timeZone)}T${clockInZone(instant, timeZone)}:00Z`) - instant;
  const before = wall - offsetAt(wall - DAY_MS);
  const after = wall - offsetAt(wall + DAY_MS);
  return new Date(
    [before, after].find((instant) => instant + offsetAt(instant) === wall) ?? before,
  ).toISOString();
}

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (day: string, count: number): string =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** A calendar day has no zone, so it is read and written as UTC and is the same day everywhere. */
export const formatDay = (
  day: string,
  language: Language,
  style: 'date' | 'dayMonth' | 'weekday' = 'date',
): string => formatter(style, language, 'UTC').format(new Date(day));

export function formatDays(
  { startDate, endDate }: { startDate: string; endDate: string },
  language: Language,
): string {
  if (startDate === endDate) return formatDay(startDate, language);
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDay(startDate, language, sameYear ? 'dayMonth' : 'date')} – ${formatDay(endDate, language)}`;
}

export const formatMoment = (instant: Instant, timeZone: string, language: Language): string =>
  `${formatDay(dayInZone(instant, timeZone), language, 'weekday')}, ${clockInZone(instant, timeZone)}`;

export const isDuring = (
  { startDate, endDate }: { startDate: string; endDate: string },
  day: string,
): boolean => startDate <= day && day <= endDate;

export const hasEnded = (camp: { endDate: string; timeZone: string }, now: Instant): boolean =>
  dayInZone(now, camp.timeZone) > camp.endDate;

export function ageOn(day: string, birthDate: string | null): number | null {
  if (!birthDate) return null;
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return Math.max(0, day.slice(5) < birthDate.slice(5) ? years - 1 : years);
}
