import { expressionBuilder, sql } from 'kysely';
import type { Namesake } from '@/types/registrations';
import { inBatches } from './batches';
import type { Db, Tables } from './tables';

const row = expressionBuilder<Tables, 'registrations'>();

const unresolvedNamesakes = row
  .selectFrom('registrations as other')
  .select(sql.lit(1).as('found'))
  .whereRef('other.campId', '=', 'registrations.campId')
  .whereRef('other.nameKey', '=', 'registrations.nameKey')
  .whereRef('other.id', '!=', 'registrations.id')
  .whereRef('other.sequence', '>', 'registrations.distinctUpTo')
  .whereRef('registrations.sequence', '>', 'other.distinctUpTo')
  .where('other.status', '!=', 'cancelled');

// A parent and a child often share a name.
const inOtherHouseholds = unresolvedNamesakes.whereRef(
  'other.householdId',
  '!=',
  'registrations.householdId',
);

/** For a query on `registrations`: someone else has this name and birth date, or this name where either has no date. */
export const likelyDuplicate = row.and([
  row('registrations.status', '!=', 'cancelled'),
  row('registrations.nameKey', '!=', ''),
  row.or([
    row.exists(unresolvedNamesakes.whereRef('other.birthDate', '=', 'registrations.birthDate')),
    row.exists(inOtherHouseholds.where('other.birthDate', 'is', null)),
    row.and([
      row('registrations.birthDate', 'is', null),
      row.or([
        row.exists(inOtherHouseholds),
        row.exists(unresolvedNamesakes.where('other.birthDate', 'is', null)),
      ]),
    ]),
  ]),
]);

export const listByNameKeys = (
  db: Db,
  campId: string,
  nameKeys: string[],
): Promise<(Namesake & { nameKey: string })[]> =>
  inBatches(nameKeys, (batch) =>
    db
      .selectFrom('registrations')
      .innerJoin('households', 'households.id', 'householdId')
      .select(['registrations.id', 'nameKey', 'personName', 'birthDate', 'status', 'group', 'householdId'])
      .select(['households.name as householdName', 'households.phone as householdPhone'])
      .where('registrations.campId', '=', campId)
      .where('nameKey', 'in', batch)
      .execute(),
  );

/** The `sequence` of whoever registered last under this name. */
export async function findLastSequence(db: Db, campId: string, nameKey: string): Promise<string> {
  const { last } = await db
    .selectFrom('registrations')
    .select(({ fn }) => fn.max('sequence').as('last'))
    .where('campId', '=', campId)
    .where('nameKey', '=', nameKey)
    .executeTakeFirstOrThrow();
  return last;
}
