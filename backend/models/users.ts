import type { Db } from './tables';
import type { UserRow } from './tables/core';

export const findUser = (db: Db, id: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

/** Puts an account's changes in single file. Lock order: user, camp, then the camp's rows. */
export const lockUser = (db: Db, id: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export const findUserByVerifiedEmail = (db: Db, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('emailVerified', '=', 1)
    .orderBy('createdAt', 'desc')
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

export async function updateUser(db: Db, id: string, changes: Partial<UserRow>): Promise<void> {
  await db.updateTable('users').set(changes).where('id', '=', id).execute();
}

export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
