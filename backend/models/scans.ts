import type { NotNull } from 'kysely';
import type { MoveWhy } from '@/types/moves';
import { prepared } from './prepared';
import type { Db } from './tables';
import type { MoveRow, ScanRow } from './tables/gate';

// The log is append-only. It stores ids and joins names on reading, so deleting a person never edits it.

export const scanEntryOf = (scan: ScanRow): ScanRow => ({
  id: scan.id,
  campId: scan.campId,
  kind: scan.kind,
  rideId: scan.rideId,
  rollCallId: scan.rollCallId,
  registrationId: scan.registrationId,
  byId: scan.byId,
  at: scan.at,
  method: scan.method,
  result: scan.result,
  reason: scan.reason,
  attemptKey: scan.attemptKey,
});

/** Of entries with the same `attemptKey`, only the first is kept. */
export const appendScan = prepared((db, scan: ScanRow) =>
  db
    .insertInto('scans')
    .values(scanEntryOf(scan))
    .onConflict((conflict) => conflict.doNothing()),
);

export interface LogPage {
  campId: string;
  before: string | undefined;
  limit: number;
}

type Named<Row> = Row & { personName: string | null };

/** Newest first. */
export const listScans = (
  db: Db,
  { campId, before, limit }: LogPage,
): Promise<(Named<ScanRow> & { title: string | null })[]> =>
  db
    .selectFrom('scans')
    .leftJoin('registrations', 'registrations.id', 'registrationId')
    .leftJoin('rollCalls', 'rollCalls.id', 'rollCallId')
    .selectAll('scans')
    .select(['personName', 'title'])
    .where('scans.campId', '=', campId)
    .$call((query) => (before ? query.where('scans.id', '<', before) : query))
    .orderBy('scans.id', 'desc')
    .limit(limit)
    .execute();

export const listLoggedMoves = (
  db: Db,
  { campId, before, limit }: LogPage,
): Promise<Named<MoveRow & Pick<ScanRow, 'kind'>>[]> =>
  db
    .selectFrom('moves')
    .leftJoin('registrations', 'registrations.id', 'registrationId')
    .selectAll('moves')
    .select('personName')
    .where('moves.campId', '=', campId)
    .where('kind', 'is not', null)
    .$call((query) => (before ? query.where('moves.id', '<', before) : query))
    .orderBy('moves.id', 'desc')
    .limit(limit)
    .$narrowType<{ kind: NotNull }>()
    .execute();

/** One for each green. Boarding a ride home also logs a leaving, which is no second scan. */
const GREENS: MoveWhy[] = ['arrived', 'returned', 'left', 'boarded'];

/** How many scans each actor has made in a camp, whatever their verdicts. */
export async function countScans(db: Db, campId: string): Promise<Map<string | null, number>> {
  const all = db
    .selectFrom('moves')
    .select('byId')
    .where('campId', '=', campId)
    .where('kind', 'is not', null)
    .where('why', 'in', GREENS)
    .unionAll(
      db.selectFrom('scans').select('byId').where('campId', '=', campId).where('result', '!=', 'undone'),
    );
  const rows = await db
    .selectFrom(all.as('entries'))
    .select(({ fn }) => ['byId', fn.countAll().as('count')])
    .groupBy('byId')
    .execute();
  return new Map(rows.map(({ byId, count }) => [byId, Number(count)]));
}
