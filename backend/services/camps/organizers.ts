import type { Organizer } from '@/types/camps';
import { hasEnded } from '@/utils/campTime';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { deleteOrganizer, insertOrganizer, listOrganizers } from '../../models/organizers';
import { hasOtherAccounts } from '../../models/registrations';
import { findUserByVerifiedEmail } from '../../models/users';
import { brokenRule, found } from '../../refusal';
import { settleMembership } from './membership';

export async function addOrganizer(work: Work, campId: string, email: string): Promise<Organizer> {
  const user = await findUserByVerifiedEmail(work.db, email);
  if (!user) throw brokenRule('unknown_address', 'email');
  await insertOrganizer(work.db, { campId, userId: user.id });
  await settleMembership(work, campId, user.id);
  return { id: user.id, name: user.name, email };
}

export async function stepDown(work: Work, campId: string, userId: string): Promise<void> {
  const { db } = work;
  const camp = found(await camps.lock(db, campId));
  await deleteOrganizer(db, { campId, userId });
  if ((await listOrganizers(db, campId)).length === 0 && !hasEnded(camp, work.now())) {
    if (await hasOtherAccounts(db, campId, userId)) throw brokenRule('last_organizer');
    // Nobody is left to run its gate, so nobody may register for it.
    if (camp.status === 'open') await camps.update(db, campId, { status: 'closed' });
  }
  await settleMembership(work, campId, userId);
}

export async function removeOrganizer(work: Work, campId: string, email: string): Promise<void> {
  const organizers = await listOrganizers(work.db, campId);
  await stepDown(work, campId, found(organizers.find((organizer) => organizer.email === email)).id);
}
