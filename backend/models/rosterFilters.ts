import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { RosterFilter, RosterStatus, RosterTrait } from '@/types/roster';
import { ADULT_AGE } from '@/utils/children';
import { hidesCancelled, readRosterSearch, type RosterSearch } from '@/utils/roster';
import { likelyDuplicate } from './duplicates';
import { didNotBoard, hasRide, isOnTheWay } from './journeys';
import type { Tables } from './tables';

// Conditions for queries on `registrations`.

type Condition = Expression<SqlBool>;

export interface RosterScope {
  campId: string;
  /** The camp's own calendar day, which decides who is a child. */
  today: string;
}

const row = expressionBuilder<Tables, 'registrations'>();
const query = expressionBuilder<Tables>();

/** People and households have the same two columns to search. */
export const hasNameOrPhone = (
  table: 'registrations' | 'households',
  { terms, phoneDigits }: RosterSearch,
): Condition => {
  const holds = (column: string, text: string): Condition =>
    row(sql.ref(`${table}.${column}`), 'like', `%${text}%`);
  return row.or([
    ...(terms.length > 0 ? [row.and(terms.map((term) => holds('searchName', term)))] : []),
    ...(phoneDigits ? [holds('phoneDigits', phoneDigits)] : []),
  ]);
};

/** True of this registration, or of one that was merged into it. */
const withMerged = (condition: Condition): Condition =>
  row.or([
    condition,
    row(
      'registrations.id',
      'in',
      query
        .selectFrom('registrations')
        .select('mergedIntoId')
        .where('mergedIntoId', 'is not', null)
        .where(condition),
    ),
  ]);

function isFoundBy(campId: string, text: string): Condition {
  const search = readRosterSearch(text);
  const households = query
    .selectFrom('households')
    .select('households.id')
    .where('households.campId', '=', campId)
    .where(hasNameOrPhone('households', search));
  return withMerged(
    row.or([
      hasNameOrPhone('registrations', search),
      row('registrations.householdId', 'in', households),
      ...(search.ticketId ? [row('registrations.id', '=', search.ticketId)] : []),
    ]),
  );
}

export const hasPlace = row('registrations.status', 'in', ['checkedIn', 'confirmed', 'pending']);

export const isTravelling = (campId: string): Condition =>
  row('presence', '=', 'expected').and(isOnTheWay(campId));

function hasStatus(campId: string, status: RosterStatus): Condition {
  if (status === 'onTheWay') return isTravelling(campId);
  if (status === 'onSite' || status === 'away' || status === 'gone')
    return hasPlace.and('presence', '=', status);
  return row('registrations.status', '=', status);
}

const hasNote = withMerged(row('registrations.notes', '!=', ''));
const wasLetInAnyway = row('registrations.status', '=', 'checkedIn').and(
  'registrations.holdReason',
  'is not',
  null,
);

export const needsFollowUp = row.and([
  row('registrations.status', '!=', 'cancelled'),
  row('noteFollowedUpAt', 'is', null),
  row.or([hasNote, wasLetInAnyway]),
]);

export function isChildOn(today: string): Condition {
  const lastAdultBirthDate = `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
  return row.or([
    row('birthDate', '>', lastAdultBirthDate),
    row('birthDate', 'is', null).and('isChild', '=', 1),
  ]);
}

// These two spare nearly everyone a costlier test.
const leftBehind = query.selectFrom('seats').select('registrationId').where('endedBy', '=', 'departure');
const sharesName = (campId: string): Condition =>
  row(
    'nameKey',
    'in',
    query
      .selectFrom('registrations')
      .select('nameKey')
      .where('campId', '=', campId)
      .groupBy('nameKey')
      .having(({ fn }) => fn.countAll(), '>', 1),
  );

const TRAITS: Record<RosterTrait, (scope: RosterScope) => Condition> = {
  children: ({ today }) => isChildOn(today),
  notes: () => hasNote,
  followUp: () => needsFollowUp,
  duplicates: ({ campId }) => row.and([sharesName(campId), likelyDuplicate]),
  didNotBoard: () => row.and([row('registrations.id', 'in', leftBehind), didNotBoard]),
  noRideThere: ({ campId }) => row('presence', '=', 'expected').and(row.not(hasRide(campId, 'toCamp'))),
  noRideHome: ({ campId }) => row('presence', '!=', 'gone').and(row.not(hasRide(campId, 'fromCamp'))),
  noGroup: () => row('group', '=', ''),
};

export function passesFilter(scope: RosterScope, filter: RosterFilter): Condition {
  const { campId } = scope;
  const { q, status, group, only = [] } = filter;
  const conditions: Condition[] = [row('registrations.campId', '=', campId)];
  if (hidesCancelled(filter)) conditions.push(hasPlace);
  // A merged registration is a cancelled one that shows as part of another.
  else if (!status || status === 'cancelled') conditions.push(row('mergedIntoId', 'is', null));
  if (status) conditions.push(hasStatus(campId, status));
  if (group) conditions.push(row('group', '=', group));
  if (q) conditions.push(isFoundBy(campId, q));
  return row.and([...conditions, ...only.map((trait) => TRAITS[trait](scope))]);
}
