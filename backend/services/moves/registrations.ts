import type { GateKind } from '@/types/gate';
import type { Origin, RegistrationWhy } from '@/types/moves';
import type { RefusalReason } from '@/types/refusals';
import type { Presence, RegistrationStatus } from '@/types/registrations';
import type { Reader, Work } from '../../context';
import {
  insertMoves,
  type JudgedRegistration,
  moveUnchangedRegistration,
  type Standing,
  updateMovingRegistrations,
} from '../../models/moves';
import { listRegistrations, lockRegistrations } from '../../models/registrations';
import type { MoveRow } from '../../models/tables/gate';
import type { RegistrationRow } from '../../models/tables/registrations';
import { brokenRule, found } from '../../refusal';
import { announceEachHousehold, announceRegistration } from '../registrations/registrationChanges';
import { mayMoveRegistration } from './allowed';
import { announceLog, carryOut, type Cause, newEntry, Overtaken, type Plan } from './cause';

export type RegistrationCause = Cause<RegistrationWhy, RegistrationRow>;

const IN_THE_WAY: Partial<Record<RegistrationStatus, RefusalReason>> = {
  cancelled: 'cancelled',
  checkedIn: 'already_checked_in',
};

export const hasLeft = ({ presence }: { presence: Presence }): boolean =>
  presence === 'away' || presence === 'gone';

function presenceAfter(before: Standing, to: RegistrationStatus): Presence {
  if (to === 'cancelled') return 'expected';
  if ((to === 'checkedIn') === (before.status === 'checkedIn')) return before.presence;
  return to === 'checkedIn' ? 'onSite' : 'expected';
}

function logKind(why: RegistrationWhy, presence: Presence): GateKind {
  if (why === 'arrival_undone') return 'checkin';
  return why === 'leaving_undone' || hasLeft({ presence }) ? 'checkout' : 'checkin';
}

/** Checks the table, and works out the columns that follow from the new state. The cause's own `changes` win. */
function plan(
  reader: Reader,
  before: JudgedRegistration,
  status: RegistrationStatus,
  cause: RegistrationCause,
): Plan<RegistrationRow> {
  const { id, campId } = before;
  const presence = cause.changes?.presence ?? presenceAfter(before, status);
  if (status === before.status && presence === before.presence)
    return { id, changes: { ...cause.changes, status } };
  if (!mayMoveRegistration(cause.why, before, { status, presence }))
    throw brokenRule(IN_THE_WAY[before.status] ?? 'move_not_allowed');

  const entry = newEntry(reader, { campId, registrationId: id, toStatus: status }, cause);
  const changes: Partial<RegistrationRow> = { status };
  const isIn = status === 'checkedIn';
  if (isIn !== (before.status === 'checkedIn')) {
    changes.checkedInAt = isIn ? entry.at : null;
    changes.checkedInBy = isIn ? entry.byId : null;
  }
  if (presence !== before.presence) {
    changes.presence = presence;
    changes.admissionId = presence === 'expected' ? null : entry.id;
    changes.leftAt = hasLeft({ presence }) ? entry.at : null;
    changes.leftWith = null;
    entry.kind = logKind(cause.why, presence);
  }
  Object.assign(changes, cause.changes);
  entry.fromStatus = before.status;
  entry.fromPresence = before.presence;
  entry.toPresence = presence;
  entry.leftWith = changes.leftWith ?? null;
  return { id, changes, entry };
}

function announcePlaces(work: Work, rows: { campId: string }[]): void {
  for (const campId of new Set(rows.map((row) => row.campId)))
    work.afterCommit((live) => live.recountPlaces(campId));
}

/** Moves all of them or refuses. The rows are read again under their locks, and come back as they now are. */
export async function moveRegistrations(
  work: Work,
  rows: { id: string }[],
  to: RegistrationStatus,
  cause: RegistrationCause,
): Promise<RegistrationRow[]> {
  const ids = [...new Set(rows.map(({ id }) => id))];
  const locked = new Map((await lockRegistrations(work.db, ids)).map((row) => [row.id, row]));
  const plans = ids.map((id) => plan(work, found(locked.get(id)), to, cause));
  await carryOut(work, plans, updateMovingRegistrations);
  const before = [...locked.values()];
  announceEachHousehold(work, [...before, ...(await listRegistrations(work.db, 'mergedIntoId', ids))]);
  announcePlaces(
    work,
    before.filter(({ status }) => (status === 'cancelled') !== (to === 'cancelled')),
  );
  return plans.map(({ id, changes }) => ({ ...found(locked.get(id)), ...changes }));
}

export const moveRegistration = async (
  work: Work,
  row: { id: string },
  to: RegistrationStatus,
  cause: RegistrationCause,
): Promise<RegistrationRow> => found((await moveRegistrations(work, [row], to, cause))[0]);

/** The same move for a scan, which takes no lock and needs no transaction. It brings `row` up to date. */
export async function moveJudgedRegistration(
  work: Work,
  row: JudgedRegistration & { twins?: RegistrationRow[] },
  to: RegistrationStatus,
  cause: Cause<RegistrationWhy, Standing>,
): Promise<MoveRow> {
  const { changes, entry } = plan(work, row, to, cause);
  const { status, presence, checkedInAt, checkedInBy, admissionId, leftAt, leftWith } = row;
  const after = { status, presence, checkedInAt, checkedInBy, admissionId, leftAt, leftWith, ...changes };
  if (!entry || !(await moveUnchangedRegistration(work.db, row, after, entry))) throw new Overtaken();
  announceLog(work, entry.campId);
  announceRegistration(work, Object.assign(row, changes));
  for (const twin of row.twins ?? []) announceRegistration(work, twin);
  return entry;
}

/** Starts the history of rows that were just inserted. */
export async function recordNewRegistrations(
  work: Work,
  rows: Pick<RegistrationRow, 'id' | 'campId' | 'status' | 'presence'>[],
  cause: Cause<Origin>,
): Promise<void> {
  announcePlaces(work, rows);
  await insertMoves(
    work.db,
    rows.map(({ id, campId, status, presence }) => ({
      ...newEntry(work, { campId, registrationId: id, toStatus: status }, cause),
      toPresence: presence,
    })),
  );
}
