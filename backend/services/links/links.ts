import { addMinutes } from 'date-fns/addMinutes';
import type { LinkKind } from '@/types/links';
import { readLinkCode, SHORT_CODE_LENGTH } from '@/utils/linkCode';
import { formatTicketNumber } from '@/utils/ticketCode';
import type { Backend, Work } from '../../context';
import { fingerprint, newId, newToken } from '../../models/ids';
import { endLiveLinks, findLinkByShortHash, type LinkFilter, links } from '../../models/links';
import type { LinkRow } from '../../models/tables/accounts';
import { brokenRule, Refusal } from '../../refusal';
import { limitGuesses } from './guessing';

export type Link = LinkRow;

export interface LinkOrder
  extends Pick<Link, 'kind' | 'issuedBy'>, Partial<Pick<Link, 'campId' | 'subject'>> {
  /** Without it the link lasts until it is ended. */
  minutes?: number;
  withShortCode?: boolean;
}

/** The codes are known only now: the table keeps their hashes. */
export interface IssuedLink extends Pick<Link, 'id' | 'expiresAt'> {
  code: string;
  shortCode?: string;
}

// Shared by all callers, since guessers have no session. Long codes cannot be guessed, so links always open.
const guessShortCode = limitGuesses({ free: 30, thenEverySeconds: 2 });

export async function issueLink(
  { db, now }: Work,
  { kind, issuedBy, campId = null, subject = null, minutes, withShortCode }: LinkOrder,
): Promise<IssuedLink> {
  const code = newToken();
  const short = withShortCode ? newId() : undefined;
  const { id, expiresAt } = await links.insert(db, {
    id: fingerprint(code),
    shortHash: short ? fingerprint(short) : null,
    kind,
    campId,
    subject,
    issuedBy,
    expiresAt: minutes === undefined ? null : addMinutes(now(), minutes).toISOString(),
    endedAs: null,
  });
  return { id, expiresAt, code, shortCode: short && formatTicketNumber(short) };
}

/** The code is in the fragment, which reaches no log, and which a messenger's preview cannot use up. */
export const linkUrl = (backend: Pick<Backend, 'publicUrl'>, path: string, code: string): string =>
  `${backend.publicUrl()}${path}#${code}`;

function stillWorking(link: Link | undefined, now: string): Link {
  if (!link) throw new Refusal(404, { reason: 'link_unknown' });
  if (link.endedAs) throw brokenRule(`link_${link.endedAs}`);
  if (link.expiresAt !== null && link.expiresAt <= now) throw brokenRule('link_expired');
  return link;
}

/** Finds a working link by its code, its short code or its whole address, or refuses with the reason. */
export async function lookUpLink(backend: Backend, kinds: readonly LinkKind[], typed: string): Promise<Link> {
  const code = readLinkCode(typed);
  const link =
    code.length === SHORT_CODE_LENGTH
      ? await guessShortCode(backend, 'anyone', () => findLinkByShortHash(backend.db, fingerprint(code)))
      : await links.find(backend.db, fingerprint(code));
  return stillWorking(link && kinds.includes(link.kind) ? link : undefined, backend.now());
}

/** Checks a link again in the transaction that relies on it, and keeps it from being ended meanwhile. */
export const lockLink = async ({ db, now }: Work, id: string): Promise<Link> =>
  stillWorking(await links.lock(db, id), now());

export const endLinks = (
  { db, now }: Work,
  filter: LinkFilter,
  endedAs: NonNullable<Link['endedAs']>,
): Promise<void> => endLiveLinks(db, filter, endedAs, now());

/** Uses up a one-use link. Of two who race for it, the second is told that it was used. */
export async function spendLink(work: Work, id: string): Promise<void> {
  await lockLink(work, id);
  await endLinks(work, { id }, 'used');
}

/** Issues a link in place of those of the same kind, camp and subject. Lock the subject's row first. */
export async function replaceLink(work: Work, order: LinkOrder): Promise<IssuedLink> {
  const { kind, campId = null, subject = null } = order;
  await endLinks(work, { kind, campId, subject }, 'replaced');
  return issueLink(work, order);
}
