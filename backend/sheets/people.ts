import type Joi from 'joi';
import {
  DATE_ORDERS,
  type DateOrder,
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportedPerson,
  type ImportField,
  type ImportReport,
  type RowProblem,
} from '@/types/imports';
import { isChild } from '@/utils/children';
import { LIMITS } from '@/utils/limits';
import { foldText } from '@/utils/searchText';
import * as field from '../controllers/fields';
import { toProblem } from '../controllers/input';
import { badInput } from '../refusal';
import { EXPORT_WORDS } from '../services/roster/exportWords';
import { readingsOf } from './dates';
import { findHeader, namesPeople } from './headings';
import { type Table, tooLarge } from './tables';

export interface ListedPerson extends Omit<ImportedPerson, 'householdRow' | 'householdName' | 'outcome'> {
  household: string;
  email: string;
  ticketNumber: string;
}

export type SheetReading = Omit<ImportReport, 'people'> & { people: ListedPerson[] };

/** A row's values for a field, from left to right, without the blank ones. */
type Row = { number: number; values(field: ImportField): string[] };

const RULES = {
  // A total under the list is no person.
  name: field.text(LIMITS.name).pattern(/\p{L}/u),
  household: field.text(LIMITS.name).allow(''),
  group: field.text(LIMITS.title).allow(''),
  notes: field.text(LIMITS.notes).allow(''),
  phone: field.phone.allow(''),
} satisfies Partial<Record<ImportField, Joi.Schema>>;

const CANCELLED = new Set(Object.values(EXPORT_WORDS).map(({ statuses }) => foldText(statuses.cancelled)));
const NOTHING = /^([\p{Pd}.?]+|n\/a)$/iu;
const NONE = /^(no|none|nil|nao|nao (tem|tenho|possui)|nenhuma?|nada|non|aucune?|neant|rien|ras)$/;
const SHOWN_LENGTH = 60;

/** An apostrophe is how an export, or a typist, keeps a spreadsheet from reading text as a number. */
const tidy = (cell: string): string =>
  cell
    .trim()
    .replace(/^'(?=[\d=+\-@(])|^="(.*)"$/, '$1')
    .replace(NOTHING, '');
const oneLine = (text: string = ''): string => text.replace(/\s+/g, ' ');

/** A form makes everyone answer, and hundreds of notes that say "None" would bury the allergies. */
const answersIn = ({ values }: Row, name: ImportField): string[] =>
  values(name).filter((answer) => !NONE.test(foldText(answer)));

/** The number in "555 0101 (mum)". A cell with two is left for the organizer to settle. */
const withoutLabel = (cell: string): string =>
  /^\D*?([+(]*\d[\d ()./-]{4,}\d)([ ,(]\D*)?$/.exec(cell.length > LIMITS.name ? '' : cell)?.[1] ?? cell;

const isDay = (text: string): boolean => !field.day.validate(text).error;

/** Beside "Prénom", "Nom" is the last name, and beside "Sobrenome", "Nome" is the first. */
function nameIn({ values }: Row): string {
  const [[first = ''], [name = ''], [last = '']] = [values('firstName'), values('name'), values('lastName')];
  return oneLine(first && name && last ? name : `${first} ${name} ${last}`);
}

function isChildIn({ values }: Row, today: string): boolean | null {
  for (const said of values('childOrAdult').map(foldText)) {
    if (/^(adult|maior|majeur|senior)/.test(said)) return false;
    if (
      /^(child|kid|minor|teen|baby|crianca|menor|ado|bebe|enfant|mineur)|school|month|meses|mois/.test(said)
    )
      return true;
    const age = /^\d+(?!.*\d)/.exec(said)?.[0];
    if (age && age.length < 3)
      return isChild({ birthDate: `${Number(today.slice(0, 4)) - Number(age)}-01-01` }, today);
  }
  return null;
}

/** A date that can be read one way only settles its column, unless another settles it the other way. */
function orderShownBy(readings: Record<DateOrder, string>[]): DateOrder | undefined {
  const shown = DATE_ORDERS.filter((order) =>
    readings.some((days) => isDay(days[order]) && !(isDay(days.dmy) && isDay(days.mdy))),
  );
  return shown.length === 1 ? shown[0] : undefined;
}

function readPerson(
  row: Row,
  dateOrder: DateOrder | undefined,
  today: string,
  problems: RowProblem[],
): ListedPerson {
  const first = (name: ImportField): string => oneLine(row.values(name)[0]);
  function refuse(name: ImportField, value: string, problem: Pick<RowProblem, 'reason' | 'limit'>): null {
    problems.push({ ...problem, row: row.number, field: name, value: value.trim().slice(0, SHOWN_LENGTH) });
    return null;
  }
  function checked(name: keyof typeof RULES, text: string = first(name)): string {
    const { error, value } = RULES[name].validate(text);
    return error?.details[0] ? (refuse(name, text, toProblem(error.details[0])) ?? '') : (value as string);
  }
  function birthDateOf(written: string): string | null {
    const readings = readingsOf(written, today);
    const [day, other] = new Set(
      (dateOrder ? [dateOrder] : DATE_ORDERS).map((order) => readings[order]).filter(isDay),
    );
    if (!day) return refuse('birthDate', written, { reason: 'invalid_date' });
    if (other) return refuse('birthDate', written, { reason: 'ambiguous_date' });
    return day > today ? refuse('birthDate', written, { reason: 'birth_date_in_future' }) : day;
  }

  const personName = checked('name', nameIn(row));
  const birthDate = first('birthDate') ? birthDateOf(first('birthDate')) : null;
  return {
    row: row.number,
    personName,
    birthDate,
    isChild: birthDate ? isChild({ birthDate }, today) : isChildIn(row, today),
    phone: checked('phone', withoutLabel(oneLine(answersIn(row, 'phone')[0]))) || null,
    group: checked('group'),
    notes: checked('notes', answersIn(row, 'notes').join('\n')),
    household: checked('household'),
    email: first('email').includes('@') ? first('email').toLowerCase() : '',
    ticketNumber: first('ticketNumber').slice(0, SHOWN_LENGTH),
  };
}

/** Reads the people of the sheet that looks most like a list of them. */
export function readPeople(tables: Table[], choices: ImportChoices, today: string): SheetReading {
  const [sheet, ...others] = tables
    .map(({ rows, ...table }) => ({
      ...table,
      header: findHeader(rows),
      filled: rows.flatMap((cells, index) =>
        cells.some(tidy) ? { index, cells: cells.slice(0, IMPORT_LIMITS.columns).map(tidy) } : [],
      ),
    }))
    .filter(({ filled }) => filled.length > 0)
    .sort((a, b) => b.header.score - a.header.score);
  const headings = sheet?.filled.find(({ index }) => index === sheet.header.index)?.cells ?? [];
  // A long list repeats its header on every page.
  const body =
    sheet?.filled.filter(
      ({ index, cells }) => index > sheet.header.index && cells.join() !== headings.join(),
    ) ?? [];
  if (!sheet || body.length === 0) throw badInput('empty_sheet', 'file');
  if (body.length > IMPORT_LIMITS.people) throw tooLarge('too_many_rows', IMPORT_LIMITS.people);

  const columns = Array.from(
    { length: Math.max(headings.length, ...body.map(({ cells }) => cells.length)) },
    (_, index) => ({
      heading: headings[index]?.slice(0, SHOWN_LENGTH) ?? '',
      sample: body.find(({ cells }) => cells[index])?.cells[index]?.slice(0, SHOWN_LENGTH) ?? '',
      use: (choices.columns ?? sheet.header.uses)[index] ?? 'ignored',
    }),
  );
  const uses = columns.map(({ use }) => use);
  const reading: SheetReading = {
    columns,
    people: [],
    problems: [],
    encoding: sheet.encoding,
    otherSheets: others.map(({ name }) => name),
  };
  if (!namesPeople(uses))
    return {
      ...reading,
      problems: [
        { row: Math.max(1, sheet.header.index + 1), field: 'name', reason: 'no_name_column', value: '' },
      ],
    };

  const rows = body
    .map(({ index, cells }): Row => ({
      number: index + 1,
      values: (name) => cells.filter((cell, column) => cell && uses[column] === name),
    }))
    // An export lists the cancelled and the erased too.
    .filter(
      (row) =>
        !CANCELLED.has(foldText(row.values('status')[0] ?? '')) &&
        (nameIn(row).trim() || row.values('ticketNumber').length === 0),
    );
  const dateOrder =
    choices.dateOrder ??
    orderShownBy(
      rows
        .map((row) => readingsOf(row.values('birthDate')[0] ?? '', today))
        .filter(({ dmy, mdy }) => dmy !== mdy),
    );
  const childRows = new Set(choices.childRows);
  for (const row of rows) {
    const person = readPerson(row, dateOrder, today, reading.problems);
    if (childRows.has(row.number)) person.isChild ??= true;
    if (person.personName) reading.people.push(person);
  }
  return reading;
}
