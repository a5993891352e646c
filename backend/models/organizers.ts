import type { Db, Tables } from './tables';
import type { UserRow } from './tables/accounts';

type Post = Tables['campOrganizers'];

export const listOrganizers = (db: Db, campId: string): Promise<UserRow[]> =>
  db
    .selectFrom('campOrganizers')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .where('campId', '=', campId)
    .orderBy('email')
    .execute();

/** Who organizes what, narrowed to a camp or a user where one is given. */
export const listOrganizerPosts = (db: Db, filter: Partial<Post>): Promise<Post[]> =>
  db
    .selectFrom('campOrganizers')
    .selectAll()
    .where((where) => where.and(filter))
    .orderBy('campId')
    .execute();

export async function insertOrganizer(db: Db, post: Post): Promise<void> {
  await db
    .insertInto('campOrganizers')
    .values(post)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteOrganizer(db: Db, { campId, userId }: Post): Promise<void> {
  await db.deleteFrom('campOrganizers').where('campId', '=', campId).where('userId', '=', userId).execute();
}
