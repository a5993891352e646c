import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { deleteRegistrations } from '../../models/erasure';
import { eraseHistoryText } from '../../models/moves';
import { lockRegistrations } from '../../models/registrations';
import { Refusal } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import type { Actor } from '../moves/actor';
import { moveRegistrations } from '../moves/registrations';
import { listBoardings, releaseSeats } from '../travel/cascades';
import { passPlacesOn } from './merging';
import { idsOf, isAwaited } from './registrationChanges';

const NAMES_SHOWN = 5;

/**
 * Takes people out of a camp as if they had never been enrolled, so that they can be imported again. It refuses,
 * with some of their names, once any has arrived, boarded or joined an account. Gives how many there were.
 */
export async function takeBackEnrolment(
  work: Work,
  campId: string,
  ids: string[],
  actor: Actor,
): Promise<number> {
  const { db } = work;
  await camps.lock(db, campId);
  const rows = await lockRegistrations(db, ids);
  const places = [
    ...rows,
    ...(await lockRegistrations(
      db,
      rows.flatMap(({ mergedIntoId }) => mergedIntoId ?? []),
    )),
  ];
  const travelled = new Set(
    (await listBoardings(work, idsOf(places))).map(({ registrationId }) => registrationId),
  );
  const inUse = [
    ...places.filter(({ id, presence }) => presence !== 'expected' || travelled.has(id)),
    ...rows.filter(({ personId }) => personId !== null),
  ];
  if (inUse.length > 0) {
    const names = [...new Set(inUse.map(({ personName }) => personName))].slice(0, NAMES_SHOWN);
    throw new Refusal(409, { reason: 'enrolment_in_use', names });
  }

  const awaited = rows.filter(isAwaited);
  const leaving = new Set(ids);
  await passPlacesOn(work, awaited, actor, ({ id }) => !leaving.has(id));
  await releaseSeats(work, ids, actor);
  await moveRegistrations(work, awaited, 'cancelled', { actor, why: 'import_taken_back' });
  await eraseHistoryText(db, ids);
  await deleteRegistrations(db, rows);
  await settleMemberships(work, rows, actor);
  return rows.length;
}
