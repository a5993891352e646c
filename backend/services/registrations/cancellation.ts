import type { CampRole } from '@/types/camps';
import type { Registration } from '@/types/registrations';
import type { Work } from '../../context';
import { listRegistrations, registrations } from '../../models/registrations';
import { brokenRule, found } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import { byUser } from '../moves/actor';
import { moveRegistration } from '../moves/registrations';
import { releaseSeats } from '../travel/cascades';
import { settleErasure } from './erasure';
import { holdHousehold } from './holds';
import { passPlacesOn } from './merging';
import { changeRegistrations, hasPlace, lockWithCamp, toRegistration } from './registrationChanges';

export interface Caller {
  userId: string;
  role: CampRole;
}

/**
 * The family cancels before check-in, an organizer at any time. Of a person whom two families registered, a family
 * withdraws its own registration, and an organizer both. Cancelling twice changes nothing.
 */
export async function cancelRegistration(work: Work, id: string, by: Caller): Promise<Registration> {
  const { db } = work;
  const actor = byUser(by.userId);
  const row = await lockWithCamp(work, id);
  if (!hasPlace(row)) return toRegistration(row);
  const place = row.mergedIntoId ? found(await registrations.lock(db, row.mergedIntoId)) : row;
  if (place.presence !== 'expected' && by.role !== 'organizer') throw brokenRule('already_checked_in');

  const isOwn = row.userId === by.userId;
  if (row.userId && (place.status === 'pending' || !isOwn)) await holdHousehold(work, row);

  const merged = await listRegistrations(db, 'mergedIntoId', [id]);
  if (isOwn && row.presence === 'expected') await passPlacesOn(work, [row], actor);
  else await changeRegistrations(work, merged, { mergedIntoId: null });
  await releaseSeats(work, [id], actor);
  await moveRegistration(work, row, 'cancelled', {
    actor,
    why: 'cancelled',
    changes: { mergedIntoId: null, holdReason: null },
  });
  await settleMemberships(work, [row, ...merged], actor);
  for (const each of [row, ...merged]) await settleErasure(work, each.id);
  return toRegistration(found(await registrations.find(db, id)));
}
