import { ACCOUNT_LINK_KINDS, type AccountLinkKind, type LinkPreview, type SharedLink } from '@/types/links';
import type { Backend, Work } from '../../context';
import { camps } from '../../models/camps';
import { readMeta, writeMeta } from '../../models/meta';
import { findPassword, passwords } from '../../models/passwords';
import { users } from '../../models/users';
import { brokenRule, forbidden } from '../../refusal';
import { type IssuedLink, issueLink, type LinkOrder, linkUrl, lookUpLink, replaceLink } from './links';
import { checkIssuerStillMay, mayReset } from './rights';

const DAY = 24 * 60;
const WEEK = 7 * DAY;

const toShared = (
  backend: Backend,
  { code, shortCode, expiresAt }: IssuedLink,
  page = 'join',
): SharedLink => ({
  url: linkUrl(backend, `/app/${page}`, code),
  shortCode,
  expiresAt,
});

const invite = async (backend: Backend, order: LinkOrder): Promise<SharedLink> =>
  toShared(backend, await backend.write((work) => issueLink(work, order)));

/** One from the command line may sit in a log, so it lasts only a day. */
export const inviteCreator = (backend: Backend, issuedBy: string | null = null): Promise<SharedLink> =>
  invite(backend, { kind: 'creator', issuedBy, minutes: issuedBy ? WEEK : DAY });

export const inviteOrganizer = (backend: Backend, issuedBy: string, campId: string): Promise<SharedLink> =>
  invite(backend, { kind: 'organizer', issuedBy, campId, minutes: WEEK });

/** Unlike the others, the join link is kept readable, so that organizers can show it again. */
async function storeJoinLink(work: Work, isReplacing: boolean): Promise<string> {
  // This row is the lock under which there is only ever one.
  await writeMeta(work.db, 'joinLinkAt', work.now());
  const current = await readMeta(work.db, 'joinLink');
  if (current && !isReplacing) return current;
  const fresh = JSON.stringify(
    await replaceLink(work, { kind: 'join', issuedBy: null, withShortCode: true }),
  );
  await writeMeta(work.db, 'joinLink', fresh);
  return fresh;
}

export async function getJoinLink(backend: Backend, { isReplacing = false } = {}): Promise<SharedLink> {
  const current = isReplacing ? undefined : await readMeta(backend.db, 'joinLink');
  const stored = current ?? (await backend.write((work) => storeJoinLink(work, isReplacing)));
  return toShared(backend, JSON.parse(stored) as IssuedLink);
}

export async function issueResetLink(
  backend: Backend,
  issuedBy: string | null,
  userId: string,
): Promise<SharedLink> {
  const link = await backend.write(async (work) => {
    await users.lock(work.db, userId);
    if (!(await mayReset(work, backend.settings, issuedBy, userId))) throw forbidden();
    if (!(await passwords.find(work.db, userId))) throw brokenRule('no_password');
    return replaceLink(work, { kind: 'reset', issuedBy, subject: userId, minutes: DAY });
  });
  return toShared(backend, link, 'reset');
}

/** For the command line. Undefined when no account signs in with this address and a password. */
export async function resetLinkByEmail(backend: Backend, email: string): Promise<SharedLink | undefined> {
  const account = await findPassword(backend.db, { email: email.trim().normalize('NFC').toLowerCase() });
  return account && issueResetLink(backend, null, account.id);
}

/** What a link is for. Looking does not use it up. */
export async function previewLink(backend: Backend, code: string): Promise<LinkPreview> {
  const link = await lookUpLink(backend, ACCOUNT_LINK_KINDS, code);
  await checkIssuerStillMay(backend, backend.settings, link);
  return {
    kind: link.kind as AccountLinkKind,
    campTitle: link.campId ? (await camps.find(backend.db, link.campId))?.title : undefined,
    email: link.subject ? (await passwords.find(backend.db, link.subject))?.email : undefined,
  };
}
