import type { ScanMethod } from '@/types/gate';
import type { MoveWhy } from '@/types/moves';
import { groupBy } from '@/utils/groupBy';
import type { Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import { insertMoves } from '../../models/moves';
import type { Db } from '../../models/tables';
import type { MoveRow } from '../../models/tables/gate';
import type { Actor } from './actor';

export interface Cause<Why extends MoveWhy, Row = unknown> {
  actor: Actor;
  why: Why;
  /** What an organizer typed, such as the reason for a hold. */
  comment?: string | null;
  /** Other columns that change with the status. */
  changes?: Partial<Omit<Row, 'status'>>;
  /** Set when the move is a scan. */
  method?: ScanMethod;
  attemptKey?: string | null;
}

/** Thrown when a record has changed between a scan's reading it and moving it. The scan then starts again. */
export class Overtaken extends Error {}

/** A history entry, still without the states that it lies between. */
export const newEntry = (
  { now }: Reader,
  { campId, registrationId, toStatus }: Pick<MoveRow, 'campId' | 'registrationId' | 'toStatus'>,
  { actor, why, comment, method = 'name', attemptKey = null }: Omit<Cause<MoveWhy>, 'changes'>,
): MoveRow => ({
  registrationId,
  id: newOrderedId(),
  campId,
  seatId: null,
  rideId: null,
  fromStatus: null,
  toStatus,
  fromPresence: null,
  toPresence: null,
  why,
  comment: comment || null,
  leftWith: null,
  byId: actor.id,
  at: now(),
  kind: null,
  method,
  attemptKey,
});

export const announceLog = (work: Work, campId: string): void =>
  work.afterCommit((live) => live.refreshSoon('scans', campId, 'toOrganizers'));

/** What a move will write. One that leaves the state as it is has no entry. */
export interface Plan<Row> {
  id: string;
  changes: Partial<Row>;
  entry?: MoveRow;
}

/** Rows that change alike share a statement, so thousands take only a few. */
export async function carryOut<Row>(
  work: Work,
  plans: Plan<Row>[],
  update: (db: Db, ids: string[], changes: Partial<Row>) => Promise<void>,
): Promise<void> {
  for (const [changes, alike] of groupBy(plans, (plan) => JSON.stringify(plan.changes))) {
    await update(
      work.db,
      alike.map(({ id }) => id),
      JSON.parse(changes) as Partial<Row>,
    );
  }
  const entries = plans.flatMap(({ entry }) => entry ?? []);
  await insertMoves(work.db, entries);
  for (const { kind, campId } of entries) if (kind) announceLog(work, campId);
}
