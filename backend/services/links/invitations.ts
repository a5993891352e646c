import { INVITATION_KINDS } from '@/types/links';
import type { Settings } from '../../config/settings';
import type { Backend, Work } from '../../context';
import { findRole } from '../../models/access';
import { camps } from '../../models/camps';
import { users } from '../../models/users';
import { found } from '../../refusal';
import { canCreateCamps } from '../accounts/standing';
import { appoint } from '../camps/organizers';
import { type Link, lockLink, lookUpLink, spendLink } from './links';
import { checkIssuerStillMay } from './rights';

/** Every invitation joins the account. One that grants nothing more, as when its sender tries it, is not used up. */
export async function acceptInvitation(
  work: Work,
  settings: Settings,
  link: Link,
  userId: string,
): Promise<void> {
  const { db } = work;
  const { id, kind, campId } = link;
  const user = found(await users.update(db, userId, { hasJoined: 1 }));
  if (campId) await camps.lock(db, campId);
  await lockLink(work, id);
  await checkIssuerStillMay(work, settings, link);
  if (kind === 'creator' && !canCreateCamps(settings, user)) {
    await spendLink(work, id);
    await users.update(db, userId, { isCreator: 1 });
  }
  if (campId && (await findRole(db, campId, userId)) !== 'organizer') {
    await spendLink(work, id);
    await appoint(work, campId, userId);
  }
  work.afterCommit((live) => live.toUser(userId, 'changed', { topic: 'me' }));
}

export async function joinByCode(backend: Backend, userId: string, code: string): Promise<void> {
  const link = await lookUpLink(backend, INVITATION_KINDS, code);
  await backend.write((work) => acceptInvitation(work, backend.settings, link, userId));
}
