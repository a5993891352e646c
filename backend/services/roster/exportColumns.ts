import type { RosterEntry } from '@/types/roster';
import { clockInZone, dayInZone } from '@/utils/campTime';
import { whereaboutsOf } from '@/utils/roster';
import { formatTicketNumber } from '@/utils/ticketCode';
import type { ExportColumn, ExportWords } from './exportWords';

/** A day is `YYYY-MM-DD`, and a moment `YYYY-MM-DD HH:mm` on the camp's clock. */
export type CellKind = 'text' | 'number' | 'day' | 'moment';
export type Cell = string | number | null;

interface Column {
  name: ExportColumn;
  kind: CellKind;
  /** In characters. */
  width: number;
  read(entry: RosterEntry, words: ExportWords): Cell;
}

function statusOf({ status, ride, didNotBoard }: RosterEntry, words: ExportWords): string {
  if (status !== 'confirmed') return words.statuses[status];
  return ride ? words.whereabouts.onTheWay : words.statuses[didNotBoard ? 'didNotBoard' : status];
}

function presenceOf(entry: RosterEntry, words: ExportWords): Cell {
  const whereabouts = whereaboutsOf(entry);
  return whereabouts && words.whereabouts[whereabouts];
}

const otherContactsOf = ({ contacts: [, ...others] }: RosterEntry): string =>
  others.map(({ name, phone }) => `${name} ${phone}`).join(', ');

export const COLUMNS: Column[] = [
  { name: 'name', kind: 'text', width: 28, read: (entry) => entry.personName },
  { name: 'ticketNumber', kind: 'text', width: 19, read: (entry) => formatTicketNumber(entry.id) },
  { name: 'status', kind: 'text', width: 20, read: statusOf },
  { name: 'arrival', kind: 'moment', width: 18, read: (entry) => entry.checkedInAt },
  { name: 'age', kind: 'number', width: 7, read: (entry) => entry.age },
  { name: 'birthDate', kind: 'day', width: 19, read: (entry) => entry.birthDate },
  { name: 'household', kind: 'text', width: 24, read: (entry) => entry.householdName },
  { name: 'phone', kind: 'text', width: 20, read: (entry) => entry.phone },
  { name: 'notes', kind: 'text', width: 36, read: (entry) => entry.notes },
  {
    name: 'duplicate',
    kind: 'text',
    width: 18,
    read: (entry, { yes }) => (entry.likelyDuplicate ? yes : ''),
  },
  { name: 'group', kind: 'text', width: 24, read: (entry) => entry.group },
  {
    name: 'childOrAdult',
    kind: 'text',
    width: 17,
    read: (entry, words) => (entry.isChild ? words.child : words.adult),
  },
  { name: 'whereabouts', kind: 'text', width: 16, read: presenceOf },
  { name: 'leftAt', kind: 'moment', width: 18, read: (entry) => entry.leftAt },
  { name: 'leftWith', kind: 'text', width: 24, read: (entry) => entry.leftWith },
  { name: 'holdReason', kind: 'text', width: 24, read: (entry) => entry.holdReason },
  { name: 'otherContacts', kind: 'text', width: 36, read: otherContactsOf },
];

export const toCells = (entry: RosterEntry, words: ExportWords, timeZone: string): Cell[] =>
  COLUMNS.map(({ kind, read }) => {
    const cell = read(entry, words);
    return kind === 'moment' && cell ? `${dayInZone(cell, timeZone)} ${clockInZone(cell, timeZone)}` : cell;
  });

export const headingsIn = ({ headings }: ExportWords): string[] => COLUMNS.map(({ name }) => headings[name]);
