import type { List } from '@/types/lists';
import type { Reader, Work } from '../context';
import { insertRemoval, listRemovedIds, raiseStamp, readStamp } from '../models/sync';

/** The `updatedAt` for a change in a synced list. Stamps are committed in the order they are given. */
export const stampChange = ({ db, now }: Work, scope: string): Promise<string> =>
  raiseStamp(db, scope, now());

export async function recordRemoval(work: Work, scope: string, id: string): Promise<void> {
  await insertRemoval(work.db, scope, id, await stampChange(work, scope));
}

/** What changed in a scope after `updatedSince`. `fetchItems` gets undefined when the whole list is due. */
export async function changesSince<Item>(
  { db }: Reader,
  scope: string,
  updatedSince: string | undefined,
  fetchItems: (since: string | undefined) => Promise<Item[]>,
): Promise<List<Item>> {
  // Read first: a change that lands during the other reads is then sent twice, and never missed.
  const syncedAt = await readStamp(db, scope);
  // A later time than the scope's own was not handed out by this database.
  const since = updatedSince !== undefined && updatedSince <= syncedAt ? updatedSince : undefined;
  const items = await fetchItems(since);
  const removedIds = since === undefined ? [] : await listRemovedIds(db, scope, since);
  return { items, removedIds, syncedAt, whole: since === undefined };
}
