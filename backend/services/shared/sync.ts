import type { List } from '@/types/lists';
import { byNumber, byStart, pinnedFirst } from '@/utils/listOrder';
import type { Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import { rowsOf } from '../../models/rows';
import {
  changedRowsOf,
  insertRemoval,
  listRemovedIds,
  raiseStamp,
  type SyncedTable,
} from '../../models/sync';
import type { Tables } from '../../models/tables';
import { found } from '../../refusal';
import { readSyncPoint } from './syncPoints';

export interface SyncedList<Row> {
  /** Changes whenever the list does. */
  version(reader: Reader, campId: string | null): Promise<string>;
  changesSince(reader: Reader, campId: string | null, updatedSince: string | undefined): Promise<List<Row>>;
  add(work: Work, fields: Omit<Row, 'id' | 'updatedAt'>): Promise<Row>;
  change(work: Work, id: string, changes: Partial<Row>): Promise<Row>;
  remove(work: Work, id: string): Promise<Row>;
}

/** A list that phones keep. Each change is stamped under its scope's lock, so stamps commit in their own order. */
function syncedList<Name extends SyncedTable>(
  topic: Name,
  order: (a: Tables[Name], b: Tables[Name]) => number,
): SyncedList<Tables[Name]> {
  const rows = rowsOf(topic);
  const listChangedRows = changedRowsOf(topic);
  // A songbook mixes a camp's songs with the shared ones, so all songs share one scope.
  const scopeOf = (campId: string | null): string => (topic === 'songs' ? topic : `${topic} ${campId}`);

  function stampChange(work: Work, campId: string | null): Promise<string> {
    work.afterCommit((live) => live.refreshSoon(topic, campId));
    return raiseStamp(work.db, scopeOf(campId), work.now());
  }

  return {
    version: async (reader, campId) => (await readSyncPoint(reader, scopeOf(campId))).syncedAt,
    async changesSince(reader, campId, updatedSince) {
      const { db } = reader;
      const scope = scopeOf(campId);
      const { syncedAt, trust } = await readSyncPoint(reader, scope);
      const since = trust(updatedSince);
      // What nearly every phone hears after a reconnect.
      if (since === syncedAt) return { items: [], removedIds: [], syncedAt, whole: false };
      const items = (await listChangedRows(db, { campId, since })).sort(order);
      return {
        items,
        removedIds: since ? await listRemovedIds(db, scope, since) : [],
        syncedAt,
        whole: !since,
      };
    },
    async add(work, fields) {
      const row = { ...fields, id: newOrderedId() } as Tables[Name];
      return rows.insert(work.db, { ...row, updatedAt: await stampChange(work, row.campId) });
    },
    async change(work, id, changes) {
      const { campId } = found(await rows.lock(work.db, id));
      return found(
        await rows.update(work.db, id, { ...changes, updatedAt: await stampChange(work, campId) }),
      );
    },
    async remove(work, id) {
      const row = found(await rows.remove(work.db, id));
      await insertRemoval(work.db, scopeOf(row.campId), id, await stampChange(work, row.campId));
      return row;
    },
  };
}

export const scheduleList = syncedList('schedule', byStart);
export const announcementList = syncedList('announcements', pinnedFirst);
export const songList = syncedList('songs', byNumber);
