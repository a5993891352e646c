import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import { PRESENCES } from '@/types/registrations';
import type { Arrivals, RosterFilter, Whereabouts } from '@/types/roster';
import { toArrivals } from '@/utils/roster';
import { searchTerms } from '@/utils/searchText';
import { likelyDuplicate } from './duplicates';
import { didNotBoard } from './journeys';
import { type NamePlace, sortsAfter } from './nameOrder';
import { prepared } from './prepared';
import {
  hasNameOrPhone,
  hasPlace,
  isTravelling,
  needsFollowUp,
  passesFilter,
  type RosterScope,
} from './rosterFilters';
import type { Db, Tables } from './tables';
import type { RegistrationRow } from './tables/registrations';

const query = expressionBuilder<Tables>();

/** For a query on `registrations`: the person's own name holds every word of the text. */
export const matchesSearch = (text: string): Expression<SqlBool> =>
  hasNameOrPhone('registrations', { terms: searchTerms(text) });

/** The index of statuses and groups answers this filter by itself. */
const isByStatus = ({ q, status, group, only = [] }: RosterFilter): boolean =>
  !q && only.every((trait) => trait === 'noGroup') && Boolean(status || group || only.length);

const byName = (db: Db, scope: RosterScope, filter: RosterFilter) =>
  db
    .selectFrom('registrations')
    .select('id')
    .where(passesFilter(scope, filter))
    // Sorting by an expression keeps SQLite from going through every name and its row in search of a rare status.
    .orderBy(isByStatus(filter) ? sql`"nameKey" || ''` : 'nameKey')
    .orderBy('id');

export const listRosterPlaces = (
  db: Db,
  scope: RosterScope,
  filter: RosterFilter,
  after: NamePlace | undefined,
  limit: number,
): Promise<NamePlace[]> =>
  byName(db, scope, filter).select('nameKey').where(sortsAfter(after)).limit(limit).execute();

/** Everyone at one moment, by name. They come as one text, which is read several times faster than a row each. */
export async function listRosterIds(db: Db, scope: RosterScope, filter: RosterFilter): Promise<string[]> {
  const { ids } = await db
    .selectFrom(byName(db, scope, filter).as('sorted'))
    .select(sql<string | null>`string_agg(id, ' ')`.as('ids'))
    .executeTakeFirstOrThrow();
  return ids?.split(' ') ?? [];
}

const withContacts = (db: Db) =>
  db
    .selectFrom('registrations')
    .innerJoin('households', 'households.id', 'householdId')
    .select(['personName', 'notes', 'registrations.phone'])
    .select(['households.name as householdName', 'households.phone as householdPhone']);

export interface ContactRow extends Pick<RegistrationRow, 'personName' | 'notes' | 'phone'> {
  householdName: string;
  householdPhone: string | null;
}

const OWN_COLUMNS = [
  'birthDate',
  'isChild',
  'group',
  'householdId',
  'status',
  'checkedInAt',
  'presence',
  'leftAt',
  'leftWith',
  'organizerOnly',
] as const;

export type RosterRow = ContactRow &
  Pick<RegistrationRow, (typeof OWN_COLUMNS)[number] | 'id' | 'holdReason' | 'userId'> &
  Record<'likelyDuplicate' | 'didNotBoard' | 'needsFollowUp', SqlBool>;

export const listRosterRows = (db: Db, ids: string[]): Promise<RosterRow[]> =>
  withContacts(db)
    .select([...OWN_COLUMNS, 'registrations.id', 'registrations.holdReason', 'households.userId'])
    .select([
      likelyDuplicate.as('likelyDuplicate'),
      didNotBoard.as('didNotBoard'),
      needsFollowUp.as('needsFollowUp'),
    ])
    .where('registrations.id', 'in', ids)
    .execute();

export const listMergedRows = (
  db: Db,
  keptIds: string[],
): Promise<(ContactRow & { mergedIntoId: string | null })[]> =>
  withContacts(db).select('mergedIntoId').where('mergedIntoId', 'in', keptIds).orderBy('sequence').execute();

const readCounts = prepared((db, { campId }: { campId: string }) => {
  const people = query.selectFrom('registrations').select(({ fn }) => fn.countAll().as('count'));
  const inCamp = people.where('campId', '=', campId);
  return db.selectNoFrom([
    inCamp.where('status', '=', 'checkedIn').as('arrived'),
    people.where(isTravelling(campId)).as('onTheWay'),
    ...PRESENCES.map((presence) => inCamp.where(hasPlace).where('presence', '=', presence).as(presence)),
  ]);
});

/** It runs every second of a rush, so it reads indexes alone. */
export async function countArrivals(db: Db, campId: string): Promise<Arrivals> {
  const [row] = await readCounts(db, { campId });
  const at = (place: Whereabouts): number => Number(row?.[place]);
  return toArrivals(Number(row?.arrived), (place) => at(place) - (place === 'expected' ? at('onTheWay') : 0));
}

export interface GroupTally extends Pick<RegistrationRow, 'group' | 'status'> {
  /** `expected` takes in those on the way. */
  where: Whereabouts;
  count: number;
}

export async function tallyGroups(db: Db, campId: string): Promise<GroupTally[]> {
  const groups = db
    .selectFrom('registrations')
    .select(({ fn }) => ['status', 'presence as where', 'group', fn.countAll().as('count')])
    .groupBy(['status', 'presence', 'group']);
  const everyone = await groups.where('campId', '=', campId).where(hasPlace).execute();
  const travelling = await groups.where(isTravelling(campId)).execute();
  const tallies = [...everyone, ...travelling.map((row) => ({ ...row, where: 'onTheWay' as const }))];
  return tallies.map((row) => ({ ...row, count: Number(row.count) }));
}
