import {
  type GateLink,
  type GatePass,
  type PairedPass,
  type Pairing,
  PAIRING_MINUTES,
  type PassHome,
} from '@/types/passes';
import type { Backend, Reader, Work } from '../../context';
import { findRole } from '../../models/access';
import { listGateRides } from '../../models/boarding';
import { camps } from '../../models/camps';
import { fingerprint, newId, newToken } from '../../models/ids';
import { listPasses, passes } from '../../models/passes';
import { countArrivals } from '../../models/roster';
import { countScans } from '../../models/scans';
import type { PassRow } from '../../models/tables/gate';
import { brokenRule, found } from '../../refusal';
import { endLinks, issueLink, linkUrl, lockLink, lookUpLink } from '../links/links';
import { groupSpeller } from '../registrations/groups';
import { type ActivePass, passesHaveExpired, passExpiry, passTokenFrom } from './passTokens';
import { getRollCalls } from './rollCalls';
import type { Station } from './stations';

const MOST_PASSES = 500;

const announcePasses = (work: Work, campId: string): void =>
  work.afterCommit((live) => live.refreshSoon('passes', campId, 'toOrganizers'));

export const issueGateLink = (
  backend: Backend,
  campId: string,
  issuedBy: string,
  typedGroup?: string,
): Promise<GateLink> =>
  backend.write(async (work) => {
    if (passesHaveExpired(found(await camps.find(work.db, campId)), work.now()))
      throw brokenRule('camp_is_over');
    const group = typedGroup ? (await groupSpeller(work.db, campId))(typedGroup) : null;
    const order = { issuedBy, campId, subject: group, minutes: PAIRING_MINUTES, withShortCode: true };
    const { id, code, shortCode, expiresAt } = await issueLink(work, { kind: 'gate', ...order });
    return {
      id,
      url: linkUrl(backend, '/app/gate', code),
      shortCode: found(shortCode),
      expiresAt: found(expiresAt),
      group,
    };
  });

export async function issuePass(
  work: Work,
  linkId: string,
  campId: string,
  pairing: Pairing,
): Promise<PairedPass> {
  const { db } = work;
  const { title, startDate, endDate, timeZone } = found(await camps.lock(db, campId));
  const { issuedBy, subject: group } = await lockLink(work, linkId);
  if (!issuedBy || (await findRole(db, campId, issuedBy)) !== 'organizer') throw brokenRule('link_withdrawn');

  // The token follows from the attempt, so a repeat gets it again although only its hash is kept.
  const { name, attemptId = newToken() } = pairing;
  const tokenOf = (id: string): string => passTokenFrom(JSON.stringify([id, linkId, name, attemptId]));
  const others = await listPasses(db, campId);
  const earlier = others.find((pass) => pass.tokenHash === fingerprint(tokenOf(pass.id)) && !pass.revokedAt);
  const id = earlier?.id ?? newId();
  if (!earlier) {
    if (others.length >= MOST_PASSES) throw brokenRule('too_many_passes', undefined, MOST_PASSES);
    const times = { pairedAt: work.now(), lastSeenAt: work.now(), revokedAt: null };
    await passes.insert(db, {
      id,
      campId,
      tokenHash: fingerprint(tokenOf(id)),
      linkId,
      name,
      group,
      ...times,
    });
    announcePasses(work, campId);
  }
  const camp = { id: campId, title, startDate, endDate, timeZone };
  return { id, token: tokenOf(id), name, group, expiresAt: passExpiry(camp), camp };
}

export async function pairDevice(backend: Backend, pairing: Pairing): Promise<PairedPass> {
  const link = await lookUpLink(backend, ['gate'], pairing.code);
  return backend.write((work) => issuePass(work, link.id, found(link.campId), pairing));
}

export async function getPassHome(
  reader: Reader,
  { id, name, group, camp }: ActivePass,
  station: Station,
): Promise<PassHome> {
  return {
    id,
    name,
    group,
    camp,
    expiresAt: passExpiry(camp),
    counts: await countArrivals(reader.db, camp.id),
    rollCalls: await getRollCalls(reader, station),
    rides: await listGateRides(reader.db, camp.id),
  };
}

export async function getPasses({ db }: Reader, campId: string): Promise<GatePass[]> {
  const rows = await listPasses(db, campId);
  const counts = rows.length > 0 ? await countScans(db, campId) : undefined;
  return rows.map(({ id, name, group, linkId, pairedAt, lastSeenAt, revokedAt }) => ({
    id,
    name,
    group,
    linkId,
    pairedAt,
    lastSeenAt,
    scans: counts?.get(id) ?? 0,
    revokedAt,
  }));
}

/** The row stays, so that the log still names it. */
export async function endPass(work: Work, id: string): Promise<PassRow> {
  const pass = found(await passes.lock(work.db, id));
  await passes.update(work.db, id, { revokedAt: pass.revokedAt ?? work.now() });
  work.afterCommit((live) => live.dropSession(id));
  announcePasses(work, pass.campId);
  return pass;
}

/** Whoever was revoked still knows the code that paired them, so it ends too. */
export async function revokePass(work: Work, id: string): Promise<void> {
  await endLinks(work, { id: (await endPass(work, id)).linkId }, 'withdrawn');
}
