import type { Presence, Registration } from '@/types/registrations';
import { dayInZone } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import { groupBy } from '@/utils/groupBy';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listRegistrations, type PlainChanges, registrations } from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import { badInput, brokenRule, found, notFound } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import type { Actor } from '../moves/actor';
import { moveRegistration } from '../moves/registrations';
import { handOverSeats } from '../travel/cascades';
import {
  changeRegistration,
  changeRegistrations,
  idsOf,
  lockWithCamp,
  toRegistration,
} from './registrationChanges';

/** The one that is kept must be at least as present as the other, or a child on site would drop from the count. */
const LEAST_PRESENT_FIRST: Presence[] = ['expected', 'gone', 'away', 'onSite'];

/** A guard on a child outlasts the registration that asked for it. */
const guardOf = ({ organizerOnly }: RegistrationRow): PlainChanges =>
  organizerOnly ? { organizerOnly, organizerOnlyLocked: 1 } : {};

/** Leaves one place, which either code admits. Each family keeps its own note and phone. */
export async function mergeRegistration(
  work: Work,
  id: string,
  intoId: string,
  actor: Actor,
): Promise<Registration> {
  const { db } = work;
  if (id === intoId) throw badInput('merge_with_itself', 'intoId');
  const twin = await lockWithCamp(work, id);
  const kept = found(await registrations.lock(db, intoId));
  if (kept.campId !== twin.campId) throw notFound();
  if (twin.mergedIntoId === intoId) return toRegistration(kept);
  if (twin.status === 'cancelled' || kept.status === 'cancelled') throw brokenRule('cancelled');
  if (twin.erasedAt || kept.erasedAt) throw brokenRule('person_erased');
  if (LEAST_PRESENT_FIRST.indexOf(twin.presence) > LEAST_PRESENT_FIRST.indexOf(kept.presence))
    throw brokenRule('merge_other_way');

  await handOverSeats(work, id, intoId, actor);
  const earlierTwins = await listRegistrations(db, 'mergedIntoId', [id]);
  await changeRegistrations(work, earlierTwins, { mergedIntoId: intoId });
  await moveRegistration(work, twin, 'cancelled', {
    actor,
    why: 'merged',
    changes: { mergedIntoId: intoId, holdReason: null },
  });
  await settleMemberships(work, [twin, ...earlierTwins], actor);
  const today = dayInZone(work.now(), found(await camps.find(db, kept.campId)).timeZone);
  return changeRegistration(work, intoId, {
    group: kept.group || twin.group,
    isChild: kept.isChild || Number(isChild(twin, today)),
    ...guardOf(twin),
    ...([twin, ...earlierTwins].some(({ notes }) => notes) && { noteFollowedUpAt: null }),
  });
}

const isOtherFamily = (twin: RegistrationRow, place: RegistrationRow): boolean =>
  twin.userId !== null && twin.householdId !== place.householdId;

/** Call before registrations are withdrawn. One that was merged into each takes its place; answers whose was taken. */
export async function passPlacesOn(
  work: Work,
  withdrawn: RegistrationRow[],
  actor: Actor,
): Promise<RegistrationRow[]> {
  const merged = await listRegistrations(work.db, 'mergedIntoId', idsOf(withdrawn));
  await changeRegistrations(work, merged, { mergedIntoId: null });
  const twinsOf = groupBy(merged, ({ mergedIntoId }) => mergedIntoId);
  const passedOn: RegistrationRow[] = [];
  for (const place of withdrawn) {
    const [heir, ...others] = (twinsOf.get(place.id) ?? []).filter((row) => isOtherFamily(row, place));
    if (!heir) continue;
    const { status, presence, checkedInAt, checkedInBy, leftAt, leftWith } = place;
    const changes = { presence, checkedInAt, checkedInBy, leftAt, leftWith, ...guardOf(place) };
    await moveRegistration(work, heir, status, { actor, why: 'took_over', changes });
    await handOverSeats(work, place.id, heir.id, actor);
    await changeRegistrations(work, others, { mergedIntoId: heir.id });
    passedOn.push(place);
  }
  return passedOn;
}
