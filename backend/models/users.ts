import { rowsOf } from './rows';
import type { Db } from './tables';
import type { UserRow } from './tables/accounts';

/** Locking a user puts that account's changes in single file. Lock order: user, camp, then the camp's rows. */
export const users = rowsOf('users');

export const findUserByVerifiedEmail = (db: Db, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('emailVerified', '=', 1)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();

export const findUserByIdentity = (
  db: Db,
  { issuer, providerSub }: Pick<UserRow, 'issuer' | 'providerSub'>,
): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and({ issuer, providerSub }))
    .executeTakeFirst();

/** Adds the user, or refreshes the address of the one with this identity. Returns the id. */
export async function upsertUser(db: Db, user: UserRow): Promise<string> {
  const { email, emailVerified } = user;
  const { id } = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'providerSub']).doUpdateSet({ email, emailVerified }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
