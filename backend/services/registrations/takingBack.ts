import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { deleteRegistrations } from '../../models/erasure';
import { listRegistrations, lockRegistrations } from '../../models/registrations';
import { listSeatsOfPeople } from '../../models/seats';
import type { RegistrationRow } from '../../models/tables/registrations';
import { Refusal } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import type { Actor } from '../moves/actor';
import { releaseSeats } from '../travel/cascades';
import { announceEachHousehold } from './registrationChanges';

const NAMES_SHOWN = 5;

/** Those on whom some other record has come to depend. */
async function findInUse({ db }: Work, rows: RegistrationRow[], ids: string[]): Promise<RegistrationRow[]> {
  const leaving = new Set(ids);
  const outsideTwins = (await listRegistrations(db, 'mergedIntoId', ids)).filter(
    ({ id }) => !leaving.has(id),
  );
  const lastingSeats = (await listSeatsOfPeople(db, ids)).filter(
    ({ status, registrationId }) => status === 'boarded' || !leaving.has(registrationId),
  );
  const needed = new Set([
    ...outsideTwins.map(({ mergedIntoId }) => mergedIntoId),
    ...lastingSeats.flatMap(({ registrationId, bookingId }) => [registrationId, bookingId]),
  ]);
  return rows.filter(
    ({ id, presence, personId, mergedIntoId }) =>
      presence !== 'expected' || personId !== null || needed.has(id) || !leaving.has(mergedIntoId ?? id),
  );
}

/**
 * Takes people out of a camp as if they had never been enrolled, so that they can be imported again. It refuses,
 * with some of their names, once any has arrived, boarded, joined an account or been merged with someone else.
 */
export async function takeBackEnrolment(
  work: Work,
  campId: string,
  ids: string[],
  actor: Actor,
): Promise<void> {
  const { db } = work;
  await camps.lock(db, campId);
  const rows = await lockRegistrations(db, ids);
  const names = (await findInUse(work, rows, ids)).slice(0, NAMES_SHOWN).map(({ personName }) => personName);
  if (names.length > 0) throw new Refusal(409, { reason: 'enrolment_in_use', names });

  await releaseSeats(work, ids, actor);
  await deleteRegistrations(db, rows);
  await settleMemberships(work, rows, actor);
  announceEachHousehold(work, rows);
  work.afterCommit((live) => live.recountPlaces(campId));
}
