import { isExists } from 'date-fns/isExists';
import Joi from 'joi';
import { LIMITS } from '@/utils/limits';
import { refuseAs } from './input';

// Control characters other than tab and line ends. PostgreSQL cannot store NUL at all.
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;
// Unicode's stream-safe format allows 30 marks on one letter, and no language needs more.
const PILED_ACCENTS = /[\p{M}\p{Grapheme_Extend}]{31}/u;
const MAX_UNITS_PER_CHARACTER = 4;

/** Text that must not be blank. Its length counts characters, so an emoji is one. */
export const text = (limit: number): Joi.StringSchema =>
  Joi.string()
    .trim()
    .custom((value: string, helpers) => {
      // Normalising a long run of accents takes seconds, so what cannot fit is refused first.
      if (value.length > limit * MAX_UNITS_PER_CHARACTER) return refuseAs(helpers, 'too_long', limit);
      if (PILED_ACCENTS.test(value)) return refuseAs(helpers, 'invalid_value');
      if (CONTROL_CHARACTER.test(value)) return refuseAs(helpers, 'control_character');
      const clean = value
        .toWellFormed()
        .normalize('NFC')
        .replace(/\r\n?|[\v\f]/g, '\n');
      return clean.length > limit && [...clean].length > limit ? refuseAs(helpers, 'too_long', limit) : clean;
    });

/** Text that may be blank. Null reads as blank. */
export const optionalText = (limit: number): Joi.Schema =>
  Joi.alternatives().conditional(Joi.valid(null).required(), {
    then: Joi.any().custom(() => ''),
    otherwise: text(limit).allow(''),
  });

export const oneOf = (choices: readonly string[]): Joi.StringSchema =>
  Joi.string()
    .trim()
    .valid(...choices)
    .insensitive();

const IN_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;
const typedNumber = (
  Joi.extend({
    type: 'number',
    base: Joi.number(),
    prepare: (value: unknown) =>
      typeof value === 'string' && IN_THOUSANDS.test(value.trim())
        ? { value: value.replace(/[^\d+-]/g, '') }
        : { value },
  }) as Joi.Root
).number();

/** A whole number has no decimals, so "1.000", "1,000" and "1 000" can only mean a thousand. */
export const wholeNumber = (min: number, max: number): Joi.NumberSchema =>
  typedNumber.integer().min(min).max(max);

export const id = text(64);
export const latitude = Joi.number().min(-90).max(90);
export const longitude = Joi.number().min(-180).max(180);
export const email = text(LIMITS.email).lowercase().email({ tlds: false });

/** Only ever hashed or compared, so any string will do. */
export const attemptId = Joi.string().max(LIMITS.attemptId).empty(Joi.valid('', null));

export const storedAttemptId = text(LIMITS.attemptId).empty(Joi.valid('', null));

/** `#RRGGBB`, also from "rrggbb" or "#rgb". */
export const colour = Joi.string()
  .trim()
  .replace(/^#?(\w)(\w)(\w)$/, '$1$1$2$2$3$3')
  .replace(/^#?(\w{6})$/, '#$1')
  .pattern(/^#[0-9a-f]{6}$/i);

export const phone = text(LIMITS.phone).custom((value: string, helpers) => {
  // Numbers pasted from a contact card carry invisible direction marks.
  const visible = value.replace(/\p{Cf}/gu, '');
  return /^[\d\s+()./\p{Pd}]+$/u.test(visible) && /\d/.test(visible)
    ? visible
    : refuseAs(helpers, 'invalid_phone');
});

/** A calendar day with the year first. 01/02/2015 is refused: it is two different days to our users. */
export const day = Joi.string()
  .trim()
  .custom((value: string, helpers) => {
    const [, year = '', month = '', date = ''] = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(value) ?? [];
    const real = year >= '1900' && year < '2200' && isExists(Number(year), Number(month) - 1, Number(date));
    return real
      ? `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`
      : refuseAs(helpers, 'invalid_date');
  });

/** A time of day as `HH:mm`, also from "9:05" or "9h05". */
export const timeOfDay = Joi.string()
  .trim()
  .custom((value: string, helpers) => {
    const [, hours, minutes] = /^([01]?\d|2[0-3])[:h.]([0-5]\d)(?::00)?$/i.exec(value) ?? [];
    return hours ? `${hours.padStart(2, '0')}:${minutes}` : refuseAs(helpers, 'invalid_time');
  });

/** An ISO time, given back in UTC. Without an offset it could be any of 24 moments, so it is refused. */
export const instant = Joi.string()
  .trim()
  .custom((value: string, helpers) => {
    const shaped = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/i.test(value);
    const time = shaped && !day.validate(value.slice(0, 10)).error ? Date.parse(value) : NaN;
    return Number.isNaN(time) ? refuseAs(helpers, 'invalid_time') : new Date(time).toISOString();
  });

export const timeZone = text(64).custom((value: string, helpers) => {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: value }).resolvedOptions().timeZone;
    // Mend the letter case, but keep a current name that Intl would swap for an older one.
    return known.toLowerCase() === value.toLowerCase() ? known : value;
  } catch {
    return refuseAs(helpers, 'invalid_time_zone');
  }
});
