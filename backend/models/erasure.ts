import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { inBatches } from './batches';
import { contactColumns } from './households';
import type { Db, Tables } from './tables';
import type { CampRow } from './tables/accounts';
import type { RegistrationRow } from './tables/registrations';

/** Stronger than `users.lock`: it also holds back every new row that names the user, such as a vote or a message. */
export const lockUserForDeletion = (db: Db, id: string): Promise<{ id: string } | undefined> =>
  db.selectFrom('users').select('id').where('id', '=', id).forUpdate().executeTakeFirst();

export const lockAccountCamps = (db: Db, userId: string): Promise<CampRow[]> =>
  db
    .selectFrom('camps')
    .selectAll()
    .where('id', 'in', db.selectFrom('households').select('campId').where('userId', '=', userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** All of an account's registrations, or those of one of its people. */
export const lockAccountRegistrations = (
  db: Db,
  whose: { userId: string; personId?: string },
): Promise<RegistrationRow[]> =>
  db
    .selectFrom('registrations')
    .selectAll()
    .where((row) => row.and(whose))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export const listAwaitingErasure = (db: Db): Promise<RegistrationRow[]> =>
  db.selectFrom('registrations').selectAll().where('erasureAskedAt', 'is not', null).execute();

const household = expressionBuilder<Tables, 'households'>();
const members = household
  .selectFrom('registrations')
  .select('registrations.id')
  .whereRef('householdId', '=', 'households.id');

/** One of `ids`, with no account and none of `people`. */
const isDeserted = (ids: string[], people: typeof members): Expression<SqlBool> =>
  household.and([
    household('id', 'in', ids),
    household('userId', 'is', null),
    household.not(household.exists(people)),
  ]);

/** Erases the name and phone of those of the households that have no account and nobody with a name. */
export async function eraseEmptiedHouseholds(db: Db, ids: string[]): Promise<void> {
  const named = members.where('erasedAt', 'is', null);
  await inBatches(ids, (batch) =>
    db
      .updateTable('households')
      .set({ ...contactColumns(''), holdReason: null })
      .where(isDeserted(batch, named))
      .execute(),
  );
}

/** Deletes the rows, and the households with no account that they leave empty. */
export async function deleteRegistrations(db: Db, rows: RegistrationRow[]): Promise<void> {
  await inBatches(
    rows.map(({ id }) => id),
    (batch) => db.deleteFrom('registrations').where('id', 'in', batch).execute(),
  );
  await inBatches([...new Set(rows.map(({ householdId }) => householdId))], (batch) =>
    db.deleteFrom('households').where(isDeserted(batch, members)).execute(),
  );
}

export const listCamps = (db: Db, ids: string[]): Promise<CampRow[]> =>
  inBatches([...new Set(ids)], (batch) =>
    db.selectFrom('camps').selectAll().where('id', 'in', batch).execute(),
  );
