import type { Reader } from '../../context';
import { readSyncTimes } from '../../models/sync';

export interface SyncPoint {
  syncedAt: string;
  /** An earlier `syncedAt` if the changes since then can be told, and otherwise empty. */
  trust(updatedSince: string | undefined): string;
}

/** Read it before the list: a change that lands in between is then sent twice, and never missed. */
export async function readSyncPoint({ db }: Reader, scope: string): Promise<SyncPoint> {
  const [times] = await readSyncTimes(db, { scope });
  const syncedAt = new Date(times?.stampMs ?? 0).toISOString();
  // A time from before a restore, or later than the scope's own, may cover changes that this database never had.
  const restoredAt = times?.restoredAt ?? '';
  return { syncedAt, trust: (since) => (since && since >= restoredAt && since <= syncedAt ? since : '') };
}
