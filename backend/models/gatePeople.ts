import { expressionBuilder, type SqlBool, sql } from 'kysely';
import { didNotBoard } from './journeys';
import { prepared } from './prepared';
import { listRegistrations } from './registrations';
import type { Db, Tables } from './tables';
import type { RegistrationRow } from './tables/registrations';

// What a scan reads of a person. Each gate gets all of it with one query, and locks nothing.

const COLUMNS = [
  'id',
  'campId',
  'householdId',
  'userId',
  'personType',
  'personName',
  'birthDate',
  'isChild',
  'group',
  'notes',
  'qrToken',
  'status',
  'holdReason',
  'presence',
  'checkedInAt',
  'checkedInBy',
  'admissionId',
  'leftAt',
  'leftWith',
  'collectors',
  'organizerOnly',
  'mergedIntoId',
  'erasureAskedAt',
  'erasedAt',
] as const;

export interface PersonAtGate extends Pick<RegistrationRow, (typeof COLUMNS)[number]> {
  hasTwins: SqlBool;
  /** The registrations that were merged into this one. They are rare, so `addTwins` reads them afterwards. */
  twins?: RegistrationRow[];
}

export interface MemberAtGate extends PersonAtGate {
  didNotBoard: SqlBool;
}

const person = expressionBuilder<Tables, 'registrations'>();

const hasTwins = person.exists(
  person
    .selectFrom('registrations as twin')
    .select('mergedIntoId')
    .whereRef('twin.mergedIntoId', '=', 'registrations.id'),
);

export async function addTwins(db: Db, found: PersonAtGate[]): Promise<void> {
  for (const kept of found)
    if (kept.hasTwins) kept.twins = await listRegistrations(db, 'mergedIntoId', [kept.id]);
}

const holderName = person
  .selectFrom('households')
  .select('name')
  .whereRef('households.id', '=', 'registrations.householdId')
  .where('households.userId', 'is not', null);

const people = (db: Db) => db.selectFrom('registrations').select([...COLUMNS, hasTwins.as('hasTwins')]);

const householdOf = (db: Db, id: string) =>
  people(db)
    .select(didNotBoard.as('didNotBoard'))
    .where('householdId', '=', db.selectFrom('registrations').select('householdId').where('id', '=', id))
    .orderBy('sequence');

/** The person with this id and all who share their household. */
export const listArrivingHousehold = prepared((db, { id }: { id: string }) => householdOf(db, id));

/** The same, with the account holder's name, and whether this attempt has moved each of them before. */
export const listLeavingHousehold = prepared((db, { id, attemptKey }: { id: string; attemptKey: string }) =>
  householdOf(db, id).select(({ exists, selectFrom }) => [
    holderName.as('holderName'),
    exists(
      selectFrom('moves')
        .select('moves.id')
        .whereRef('registrationId', '=', 'registrations.id')
        .where('attemptKey', '=', attemptKey),
    ).as('wasTried'),
  ]),
);

export const listMembers = (db: Db, ids: string[]): Promise<MemberAtGate[]> =>
  people(db).select(didNotBoard.as('didNotBoard')).where('id', 'in', ids).orderBy('sequence').execute();

export const findPersonToCount = prepared((db, { id, rollCallId }: { id: string; rollCallId: string }) =>
  people(db)
    .leftJoin('rollCallMarks', (join) =>
      join.onRef('registrationId', '=', 'registrations.id').on('rollCallId', '=', rollCallId),
    )
    .select(['seenAt', 'byId as seenBy', 'attemptKey'])
    .select(({ exists }) =>
      exists(
        db.selectFrom('rollCalls').select('id').where('id', '=', rollCallId).where('endedAt', 'is', null),
      ).as('isOpen'),
    )
    .where('registrations.id', '=', id),
);

export interface Search {
  campId: string;
  /** Narrows the search to one group. */
  group: string | null;
  terms: string[];
  /** Whom the query names as a ticket number. They come first. */
  numberOf: string;
  limit: number;
}

export function searchPeople(
  db: Db,
  search: Search,
): Promise<(MemberAtGate & { householdName: string | null })[]> {
  const { campId, group, terms, numberOf, limit } = search;
  const byName = person.and(terms.map((term) => person('searchName', 'like', `%${term}%`)));
  const rank = sql`case when id = ${numberOf} then 0 when status = 'cancelled' then 3 when status = 'checkedIn' then 2 else 1 end`;
  const best = db
    .selectFrom('registrations')
    .select('id')
    .where('campId', '=', campId)
    .where(byName.or('id', '=', numberOf))
    .where('mergedIntoId', 'is', null)
    .where('erasedAt', 'is', null)
    .$call((query) => (group === null ? query : query.where('group', '=', group)))
    .orderBy(rank)
    .orderBy('nameKey')
    .limit(limit);
  return people(db)
    .select(({ selectFrom }) => [
      didNotBoard.as('didNotBoard'),
      selectFrom('households')
        .select('name')
        .whereRef('households.id', '=', 'householdId')
        .as('householdName'),
    ])
    .where('id', 'in', best)
    .orderBy(rank)
    .orderBy('nameKey')
    .execute();
}
