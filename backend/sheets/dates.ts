import type { DateOrder } from '@/types/imports';
import { addDays, LOCALES } from '@/utils/campTime';
import { withoutAccents } from '@/utils/searchText';

const MONTHS = Object.values(LOCALES).flatMap((locale) =>
  Array.from({ length: 12 }, (_, index) => ({
    number: index + 1,
    name: withoutAccents(new Date(2000, index).toLocaleString(locale, { month: 'long' })),
  })),
);
const TIME_OF_DAY = /[ t,]+\d\d?:\d\d.*$/;
const LAST_SERIAL = 2_958_465;

/** A spreadsheet's count of days as a calendar day, with no time zone in between. */
export const dayOfSerial = (serial: number, date1904: boolean = false): string =>
  serial < 1 || serial > LAST_SERIAL
    ? String(serial)
    : addDays(date1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial));

function monthNamed(word: string): number | undefined {
  const numbers = new Set(MONTHS.filter(({ name }) => name.startsWith(word)).map(({ number }) => number));
  return numbers.size === 1 ? [...numbers][0] : undefined;
}

/** The day that a birth date names if the day comes first, and if the month does. Mostly these are one day. */
export function readingsOf(written: string, today: string): Record<DateOrder, string> {
  const text = withoutAccents(written)
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  // The last, since a French Tuesday is "mar." too.
  const month = text
    .match(/[a-z]{3,}/g)
    ?.map(monthNamed)
    .findLast(Boolean);

  function day(year: string, ...monthAndDay: (string | number)[]): string {
    const rest = monthAndDay.map((part) => String(part).padStart(2, '0')).join('-');
    // Nobody is born in the future, which settles a year of two digits.
    const century = year.length !== 2 ? '' : `20${year}-${rest}` <= today ? '20' : '19';
    return `${century}${year}-${rest}`;
  }
  const only = (reading: string): Record<DateOrder, string> => ({ dmy: reading, mdy: reading });

  if (/^\d{5}$/.test(text)) return only(dayOfSerial(Number(text)));
  if (month && numbers.length === 2)
    return only(first.length === 4 ? day(first, month, second) : day(second, month, first));
  if (numbers.length !== 3) return only(written);
  if (first.length === 4) return only(day(first, second, third));
  return { dmy: day(third, second, first), mdy: day(third, first, second) };
}
