import { UNDO_MINUTES } from '@/types/passes';
import { dayInZone, hasEnded } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import type { Backend, Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import { eraseEmptiedHouseholds, listAwaitingErasure, listCamps } from '../../models/erasure';
import { eraseHistoryText } from '../../models/moves';
import {
  accountColumns,
  listRegistrations,
  lockRegistrations,
  nameColumns,
  phoneColumns,
  type PlainChanges,
} from '../../models/registrations';
import { lockSeatsOfPeople } from '../../models/seats';
import type { RegistrationRow } from '../../models/tables/registrations';
import { collectorsOf } from '../gate/collectors';
import { type Actor, BY_SYSTEM } from '../moves/actor';
import { moveRegistrations } from '../moves/registrations';
import { announcePassengers } from '../travel/announcements';
import { listBoardings, releaseUnusedSeats } from '../travel/cascades';
import { passPlacesOn } from './merging';
import { changeRegistrations, idsOf, isAwaited } from './registrationChanges';

/** Long enough to undo a leaving that was scanned by mistake. */
const LEAVING_GRACE_MS = UNDO_MINUTES * 60_000;

const ERASED: PlainChanges = {
  ...accountColumns(null),
  ...nameColumns(''),
  ...phoneColumns(null),
  birthDate: null,
  group: '',
  notes: '',
  holdReason: null,
  leftWith: null,
  collectors: null,
  mergedIntoId: null,
  erasureAskedAt: null,
};

const placeIdOf = (row: RegistrationRow): string => row.mergedIntoId ?? row.id;

/** Scans take no camp's lock, so this keeps anyone from arriving or boarding between the look and the erasure. */
async function holdStill({ db }: Work, rows: RegistrationRow[]): Promise<void> {
  await lockRegistrations(
    db,
    rows.flatMap(({ mergedIntoId }) => mergedIntoId ?? []),
  );
  await lockSeatsOfPeople(db, rows.map(placeIdOf));
}

/** The ids of those for whom a camp answers now: on site, due back or in a car. */
async function findInCare(reader: Reader, rows: RegistrationRow[]): Promise<Set<string>> {
  const now = reader.now();
  const theirCamps = await listCamps(
    reader.db,
    rows.map(({ campId }) => campId),
  );
  const running = new Set(idsOf(theirCamps.filter((camp) => !hasEnded(camp, now))));
  const places = await listRegistrations(
    reader.db,
    'id',
    rows.filter(({ campId }) => running.has(campId)).map(placeIdOf),
  );
  const present = places.filter(({ presence, leftAt }) =>
    presence === 'gone'
      ? Date.parse(now) - Date.parse(leftAt ?? '') < LEAVING_GRACE_MS
      : presence !== 'expected',
  );
  const aboard = (await listBoardings(reader, rows.map(placeIdOf))).filter(({ isAboard }) => isAboard);
  const inCare = new Set([...idsOf(present), ...aboard.map(({ registrationId }) => registrationId)]);
  return new Set(idsOf(rows.filter((row) => inCare.has(placeIdOf(row)))));
}

/** Someone who had arrived or boarded stays as an unnamed row, so that the head count stays true. */
async function erase(work: Work, rows: RegistrationRow[], actor: Actor): Promise<void> {
  if (rows.length === 0) return;
  const boardings = await listBoardings(work, idsOf(rows));
  const travelled = new Set(boardings.map(({ registrationId }) => registrationId));
  const neverCame = rows.filter(
    (row) => isAwaited(row) && row.presence === 'expected' && !travelled.has(row.id),
  );
  const passedOn = await passPlacesOn(work, rows, actor);
  await releaseUnusedSeats(work, idsOf(rows), actor);
  await moveRegistrations(work, neverCame, 'cancelled', { actor, why: 'erased' });
  await moveRegistrations(work, passedOn, 'cancelled', { actor, why: 'merged' });
  await changeRegistrations(work, rows, { ...ERASED, erasedAt: work.now() });
  await announcePassengers(work, [...travelled]);
  await eraseHistoryText(work.db, idsOf(rows));
  await eraseEmptiedHouseholds(work.db, [...new Set(rows.map(({ householdId }) => householdId))]);
  work.scrubAfterCommit();
}

/** The family's access ends and the birth date goes. The gate keeps what it needs to look after them. */
async function defer(work: Work, rows: RegistrationRow[], actor: Actor): Promise<void> {
  await releaseUnusedSeats(work, idsOf(rows), actor);
  const today = dayInZone(work.now(), 'UTC');
  for (const row of rows) {
    const isMinor = isChild(row, today);
    // The adults whom the list takes by default may be erased in this same step.
    const collectors = isMinor ? JSON.stringify(await collectorsOf(work.db, row, today)) : null;
    const changes = { birthDate: null, isChild: Number(isMinor), collectors, erasureAskedAt: work.now() };
    await changeRegistrations(work, [row], { ...accountColumns(null), ...changes });
  }
}

/** Erases people at their family's wish, or as soon as no camp answers for them. Call with them and their camps locked. */
export async function erasePeople(work: Work, rows: RegistrationRow[], actor: Actor): Promise<void> {
  await holdStill(work, rows);
  const inCare = await findInCare(work, rows);
  await defer(
    work,
    rows.filter(({ id }) => inCare.has(id)),
    actor,
  );
  await erase(
    work,
    rows.filter(({ id }) => !inCare.has(id)),
    actor,
  );
}

async function findDue(reader: Reader, waiting: RegistrationRow[]): Promise<RegistrationRow[]> {
  const inCare = await findInCare(reader, waiting);
  return waiting.filter(({ id }) => !inCare.has(id));
}

/** Finishes an erasure that was waiting for this person, if the camp no longer answers for them. */
export async function settleErasure(work: Work, id: string): Promise<void> {
  const merged = await listRegistrations(work.db, 'mergedIntoId', [id]);
  const rows = await lockRegistrations(work.db, [id, ...idsOf(merged)]);
  const waiting = rows.filter(({ erasureAskedAt }) => erasureAskedAt !== null);
  await holdStill(work, waiting);
  await erase(work, await findDue(work, waiting), BY_SYSTEM);
}

export async function finishErasures(backend: Backend): Promise<void> {
  for (const { id, campId } of await findDue(backend, await listAwaitingErasure(backend.db))) {
    await backend.write(async (work) => {
      await camps.lock(work.db, campId);
      await settleErasure(work, id);
    });
  }
}
