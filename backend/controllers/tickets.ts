import Joi from 'joi';
import type { SharedLink } from '@/types/links';
import type { List, Page } from '@/types/lists';
import type {
  Badge,
  BadgeCounts,
  BadgeFilter,
  Handout,
  LinkAddition,
  LinkedHousehold,
  Ticket,
} from '@/types/tickets';
import { LIMITS } from '@/utils/limits';
import { linkUrl } from '../services/links/links';
import { wholeList } from '../services/shared/lists';
import { countBadges, getBadges, recordPrinting } from '../services/tickets/badges';
import { getHandouts, getLatestLinkHandout } from '../services/tickets/handouts';
import * as ticketLinks from '../services/tickets/ticketLinks';
import { getTickets } from '../services/tickets/tickets';
import type { Call, CampCall, UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { linkCode } from './linkCode';
import { readCursor } from './listQueries';

const readLink = inputReader(Joi.object<{ code: string }>({ code: linkCode.required() }));

const readAddition = inputReader(
  Joi.object<LinkAddition>({
    code: linkCode.required(),
    selfId: field.id.empty(Joi.valid('', null)),
    birthDates: Joi.object().max(LIMITS.familySize).pattern(field.id, field.day.empty('')),
  }),
);

const readBadgeFilter = inputReader(
  Joi.object<BadgeFilter>({
    group: field.text(LIMITS.title).allow('').empty(null),
    householdId: field.id.empty(null),
    ids: Joi.array().items(field.id).min(1),
    onlyUnprinted: Joi.boolean(),
  }),
);

export const list = async ({ backend, userId }: UserCall): Promise<List<Ticket>> =>
  wholeList(backend, await getTickets(backend, userId));

export async function createLink({ backend, campId, id, userId }: CampCall): Promise<SharedLink> {
  const code = await backend.write((work) => ticketLinks.issueTicketLink(work, campId, id, userId));
  return { url: linkUrl(backend, '/app/t/', code) };
}

export const showLink = async ({ backend, id }: CampCall): Promise<{ latest: Handout | null }> => ({
  latest: await getLatestLinkHandout(backend, id),
});

export const openLink = async ({ backend, request }: Call): Promise<List<Ticket>> =>
  wholeList(backend, await ticketLinks.openTicketLink(backend, readLink(request.body).code));

export const previewLink = ({ backend, request }: UserCall): Promise<LinkedHousehold> =>
  ticketLinks.previewTicketLink(backend, readLink(request.body).code);

export async function addLink(call: UserCall): Promise<List<Ticket>> {
  const addition = readAddition(call.request.body);
  await call.backend.write((work) => ticketLinks.addLinkToAccount(work, call.userId, addition));
  return list(call);
}

export const previewBadges = ({ backend, request, campId }: CampCall): Promise<BadgeCounts> =>
  countBadges(backend, campId, readBadgeFilter(request.body));

export async function printBadges({ backend, request, campId, userId }: CampCall): Promise<List<Badge>> {
  const filter = readBadgeFilter(request.body);
  const ids = await backend.write((work) => recordPrinting(work, campId, userId, filter));
  return wholeList(backend, await getBadges(backend, campId, ids));
}

export const listHandouts = ({ backend, request, campId }: CampCall): Promise<Page<Handout>> =>
  getHandouts(backend, campId, readCursor(request.query).cursor);
