import type { ScanEntry, Verdict } from '@/types/gate';
import type { Page } from '@/types/lists';
import type { Reader, Work } from '../../context';
import { fingerprint, newOrderedId } from '../../models/ids';
import { appendScan, listLoggedMoves, listScans, type LogPage } from '../../models/scans';
import type { Db } from '../../models/tables';
import type { MoveRow, ScanRow } from '../../models/tables/gate';
import { announceLog } from '../moves/cause';
import { signaturesOf } from '../moves/names';
import { pageOf } from '../shared/lists';
import type { Gate, GateTicket, Scan } from './gate';

/** The entry of a scan that moves nobody. It starts as a green. */
export const newScanEntry = (
  { now }: Reader,
  { kind, rollCallId }: Pick<Gate<never>, 'kind' | 'rollCallId'>,
  { station, method }: Pick<Scan, 'station' | 'method'>,
  registrationId: string | undefined,
): ScanRow => ({
  id: newOrderedId(),
  campId: station.campId,
  kind,
  rideId: station.rideId,
  rollCallId: rollCallId ?? null,
  registrationId: registrationId ?? null,
  byId: station.actor.id,
  at: now(),
  method,
  result: 'ok',
  reason: null,
  attemptKey: null,
});

/** A retry is judged afresh, and is logged again only if its verdict differs. */
export async function logRefusal<Ticket extends GateTicket>(
  work: Work,
  gate: Gate<Ticket>,
  scan: Scan,
  verdict: Exclude<Verdict, { result: 'ok' }>,
  ticket?: Ticket,
): Promise<void> {
  await appendScan(work.db, {
    ...newScanEntry(work, gate, scan, ticket?.registrationId),
    result: verdict.result,
    reason: verdict.result === 'invalid' ? verdict.reason : null,
    attemptKey: scan.attemptKey && fingerprint(scan.attemptKey + verdict.reason),
  });
  announceLog(work, scan.station.campId);
}

function resultOf({ why, toStatus }: MoveRow): ScanEntry['result'] {
  if (why === 'plan_changed') return 'changed';
  return why.endsWith('_undone') || toStatus === 'cancelled' || toStatus === 'declined' ? 'undone' : 'ok';
}

async function listEntries(db: Db, page: LogPage): Promise<ScanEntry[]> {
  const [moves, scans] = [await listLoggedMoves(db, page), await listScans(db, page)];
  const signatureOf = await signaturesOf(db, [...moves, ...scans]);
  const common = (row: (typeof moves | typeof scans)[number]) => {
    const { id, kind, at, method, registrationId, rideId, personName } = row;
    return { id, kind, at, method, registrationId, rideId, personName, ...signatureOf(row) };
  };
  const entries: ScanEntry[] = [
    ...moves.map((move) => ({
      ...common(move),
      result: resultOf(move),
      reason: null,
      why: move.why,
      presence: move.toPresence,
      arrivalMissed: move.kind === 'checkout' && move.fromPresence === 'expected' && move.why !== 'merged',
      leftWith: move.leftWith,
      comment: move.comment,
    })),
    ...scans.map((scan) => ({
      ...common(scan),
      result: scan.result,
      reason: scan.reason,
      why: null,
      presence: null,
      arrivalMissed: false,
      leftWith: null,
      comment: scan.title,
    })),
  ];
  return entries.sort((a, b) => (a.id < b.id ? 1 : -1)).slice(0, page.limit);
}

/** Every scan, and every move that changed who has arrived, has boarded or is on site. Newest first. */
export const getScanLog = (
  reader: Reader,
  campId: string,
  before: string | undefined,
): Promise<Page<ScanEntry>> =>
  pageOf(reader, before, (limit) => listEntries(reader.db, { campId, before, limit }));
