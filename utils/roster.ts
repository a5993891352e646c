import type {
  Arrivals,
  ExportFormat,
  GroupCounts,
  RosterEntry,
  RosterFilter,
  RosterTrait,
  Whereabouts,
} from '@/types/roster';
import { safeFileName } from './fileName';
import { groupBy } from './groupBy';
import { foldText, searchTerms } from './searchText';
import { readCode } from './ticketCode';

const FEWEST_DIGITS = 3;
// A number's end is the same with or without its country and area codes.
const DIGITS_COMPARED = 8;

/** Null for someone who has no place. */
export function whereaboutsOf({ status, presence, ride }: RosterEntry): Whereabouts | null {
  if (status === 'cancelled') return null;
  return presence === 'expected' && ride ? 'onTheWay' : presence;
}

/** The ways in which what was typed in the roster's search box can be meant. */
export interface RosterSearch {
  terms: string[];
  phoneDigits?: string;
  ticketId?: string;
}

export function readRosterSearch(query: string): RosterSearch {
  const reading = readCode(query);
  const ticket = reading.type === 'code' ? reading.code : reading;
  const digits = /\p{L}/u.test(query) ? '' : query.replace(/\D/g, '');
  return {
    terms: searchTerms(query),
    phoneDigits: digits.length >= FEWEST_DIGITS ? digits.slice(-DIGITS_COMPARED) : undefined,
    ticketId: 'ticketId' in ticket ? ticket.ticketId : undefined,
  };
}

function isFound(entry: RosterEntry, { terms, phoneDigits, ticketId }: RosterSearch): boolean {
  const names = [entry.personName, entry.householdName, ...entry.contacts.map(({ name }) => name)];
  return (
    entry.id === ticketId ||
    entry.contacts.some(({ phone }) => phoneDigits && phone.replace(/\D/g, '').includes(phoneDigits)) ||
    (terms.length > 0 && names.map(foldText).some((name) => terms.every((term) => name.includes(term))))
  );
}

/** The traits that an entry shows by itself. Who has no ride, only the server knows. */
const TRAIT_TESTS: Partial<Record<RosterTrait, (entry: RosterEntry) => boolean>> = {
  children: ({ isChild }) => isChild,
  notes: ({ notes }) => notes !== '',
  followUp: ({ needsFollowUp }) => needsFollowUp,
  duplicates: ({ likelyDuplicate }) => likelyDuplicate,
  didNotBoard: ({ didNotBoard }) => didNotBoard,
  noGroup: ({ group }) => group === '',
};

/** A group or a trait is asked about those who have a place, unless the status says otherwise. */
export const hidesCancelled = ({ status, group, only = [] }: RosterFilter): boolean =>
  !status && (Boolean(group) || only.length > 0);

/** The server's filter, for the copy that a device keeps. Undefined where the copy cannot tell. */
export function filterRoster(entries: RosterEntry[], filter: RosterFilter): RosterEntry[] | undefined {
  const { q, status, group, only = [] } = filter;
  if (only.some((trait) => !TRAIT_TESTS[trait])) return undefined;
  const search = q?.trim() ? readRosterSearch(q) : undefined;
  return entries.filter(
    (entry) =>
      !(entry.status === 'cancelled' && hidesCancelled(filter)) &&
      (!status || status === entry.status || status === whereaboutsOf(entry)) &&
      (!group || group === entry.group) &&
      only.every((trait) => TRAIT_TESTS[trait]?.(entry)) &&
      (!search || isFound(entry, search)),
  );
}

/** Those with no group come last. */
export const byGroupName = (a: { group: string }, b: { group: string }): number =>
  Number(a.group === '') - Number(b.group === '') || a.group.localeCompare(b.group);

export const rosterFileName = (campTitle: string, word: string, format: ExportFormat): string =>
  safeFileName(`${campTitle} - ${word}.${format}`);

/** The counts of a camp or a group, from how many people are in each place. */
export function toArrivals(arrived: number, countIn: (place: Whereabouts) => number): Arrivals {
  const places = {
    awaited: countIn('expected'),
    onTheWay: countIn('onTheWay'),
    onSite: countIn('onSite'),
    away: countIn('away'),
    gone: countIn('gone'),
  };
  return { expected: Object.values(places).reduce((sum, count) => sum + count), arrived, ...places };
}

export const countEntries = (entries: RosterEntry[]): Arrivals =>
  toArrivals(
    entries.filter(({ status }) => status === 'checkedIn').length,
    (place) => entries.filter((entry) => whereaboutsOf(entry) === place).length,
  );

export const splitByGroup = (entries: RosterEntry[]): (GroupCounts & { entries: RosterEntry[] })[] =>
  [...groupBy(entries, ({ group }) => group)]
    .map(([group, members]) => ({ group, entries: members, ...countEntries(members) }))
    .sort(byGroupName);
