import type { LinkAddition, LinkedHousehold, Ticket } from '@/types/tickets';
import { isChild } from '@/utils/children';
import { readLinkCode } from '@/utils/linkCode';
import type { Backend, Work } from '../../context';
import { camps } from '../../models/camps';
import { households } from '../../models/households';
import { fingerprint } from '../../models/ids';
import { links } from '../../models/links';
import { listHouseholdTicketRows, type TicketRow } from '../../models/tickets';
import { users } from '../../models/users';
import { brokenRule, found, Refusal } from '../../refusal';
import { lookUpLink, replaceLink, spendLink } from '../links/links';
import { adoptHousehold } from '../registrations/adoption';
import { logHandout } from './handouts';
import { toTickets } from './tickets';

/** Gives the new link's code. The household's earlier link stops working. */
export async function issueTicketLink(
  work: Work,
  campId: string,
  householdId: string,
  byUserId: string,
): Promise<string> {
  await camps.lock(work.db, campId);
  if (found(await households.find(work.db, householdId)).userId) throw brokenRule('tickets_in_account');
  const tickets = toTickets(await listHouseholdTicketRows(work.db, { holderId: householdId }));
  const ticketCount = tickets.filter(({ status }) => status !== 'cancelled').length;
  await logHandout(work, { campId, kind: 'link', byUserId, ticketCount, householdId, group: null });
  return (await replaceLink(work, { kind: 'tickets', issuedBy: byUserId, campId, subject: householdId }))
    .code;
}

async function listLinkedRows(backend: Backend, code: string): Promise<[TicketRow, ...TicketRow[]]> {
  const { subject } = await lookUpLink(backend, ['tickets'], code);
  const [first, ...others] = await listHouseholdTicketRows(backend.db, { holderId: found(subject) });
  // As after an import was taken back.
  if (!first) throw brokenRule('link_withdrawn');
  return [first, ...others];
}

export const openTicketLink = async (backend: Backend, code: string): Promise<Ticket[]> =>
  toTickets(await listLinkedRows(backend, code));

export async function previewTicketLink(backend: Backend, code: string): Promise<LinkedHousehold> {
  const rows = await listLinkedRows(backend, code);
  const [{ campId, campTitle, startDate }] = rows;
  const placed = new Map(rows.filter(({ status }) => status !== 'cancelled').map((row) => [row.id, row]));
  const people = [...placed.values()].map((row) => ({
    id: row.id,
    personName: row.personName,
    isChild: isChild(row, startDate),
    hasBirthDate: row.birthDate !== null,
  }));
  return { campId, campTitle, people };
}

/** The link is looked up in the write that uses it up, so that a repeat is answered as the first try was. */
export async function addLinkToAccount(
  work: Work,
  userId: string,
  { code, ...answers }: LinkAddition,
): Promise<void> {
  const link = await links.find(work.db, fingerprint(readLinkCode(code)));
  if (link?.kind !== 'tickets') throw new Refusal(404, { reason: 'link_unknown' });
  await users.lock(work.db, userId);
  await camps.lock(work.db, found(link.campId));
  await spendLink(work, link.id);
  await adoptHousehold(work, userId, found(link.subject), answers);
}
