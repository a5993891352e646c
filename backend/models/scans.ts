import type { ScanEntry } from '@/types/gate';
import { newOrderedId } from './ids';
import { prepared } from './prepared';
import type { Db } from './tables';
import type { ScanRow } from './tables/gate';

// The log is append-only. It stores ids and joins names on reading, so deleting a person never edits it.

const insertScan = prepared((db, scan: ScanRow) => {
  const { id, campId, kind, rideId, registrationId, byUserId, at, method, result, reason } = scan;
  const { admissionId, attemptKey, attemptRound } = scan;
  const entry = { id, campId, kind, rideId, registrationId, byUserId, at, method, result, reason };
  return db
    .insertInto('scans')
    .values({ ...entry, admissionId, attemptKey, attemptRound })
    .onConflict((conflict) => conflict.doNothing());
});

export async function appendScan(db: Db, scan: Omit<ScanRow, 'id'>): Promise<void> {
  await insertScan(db, { id: newOrderedId(), ...scan });
}

export const findLatestAttempt = prepared((db, { attemptKey }: { attemptKey: string }) =>
  db
    .selectFrom('scans')
    .select(['result', 'reason', 'admissionId', 'attemptRound'])
    .where('attemptKey', '=', attemptKey)
    .orderBy('attemptRound', 'desc'),
);

/** Newest first. */
export const listScans = (
  db: Db,
  campId: string,
  before: string | undefined,
  limit: number,
): Promise<ScanEntry[]> =>
  db
    .selectFrom('scans')
    .leftJoin('registrations', 'registrations.id', 'registrationId')
    .leftJoin('users', 'users.id', 'byUserId')
    .select([
      'scans.id',
      'kind',
      'at',
      'method',
      'result',
      'reason',
      'registrationId',
      'rideId',
      'personName',
    ])
    .select(({ fn, val }) => fn.coalesce('users.name', val('')).as('byName'))
    .where('scans.campId', '=', campId)
    .$call((query) => (before ? query.where('scans.id', '<', before) : query))
    .orderBy('scans.id', 'desc')
    .limit(limit)
    .execute();
