import { rowsOf } from './rows';
import type { Db } from './tables';
import type { LinkRow } from './tables/accounts';

export const links = rowsOf('links');

export type LinkFilter =
  Pick<LinkRow, 'id'> | (Pick<LinkRow, 'kind'> & Partial<Pick<LinkRow, 'campId' | 'subject' | 'issuedBy'>>);

export const findLinkByShortHash = (db: Db, shortHash: string): Promise<LinkRow | undefined> =>
  db.selectFrom('links').selectAll().where('shortHash', '=', shortHash).executeTakeFirst();

/** Ends those of the matching links that still work. */
export async function endLiveLinks(
  db: Db,
  filter: LinkFilter,
  endedAs: NonNullable<LinkRow['endedAs']>,
  now: string,
): Promise<void> {
  await db
    .updateTable('links')
    .set({ endedAs, expiresAt: now })
    .where((where) => where.and(filter))
    .where('endedAs', 'is', null)
    .where((where) => where('expiresAt', 'is', null).or('expiresAt', '>', now))
    .execute();
}
