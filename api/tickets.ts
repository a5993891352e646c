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
import { get, post } from './http';

export const fetchTickets = (): Promise<List<Ticket>> => get('/tickets');

export const fetchLatestLink = (householdId: string): Promise<{ latest: Handout | null }> =>
  get(`/households/${householdId}/link`);
export const createTicketLink = (householdId: string): Promise<SharedLink> =>
  post(`/households/${householdId}/link`);
export const previewTicketLink = (code: string): Promise<LinkedHousehold> =>
  post('/ticket-links/preview', { code });
export const addTicketLink = (addition: LinkAddition, attemptId: string): Promise<List<Ticket>> =>
  post('/ticket-links/add', { ...addition, attemptId });

export const countBadges = (campId: string, filter: BadgeFilter): Promise<BadgeCounts> =>
  post(`/camps/${campId}/badges/preview`, filter);
export const issueBadges = (campId: string, filter: BadgeFilter, attemptId: string): Promise<List<Badge>> =>
  post(`/camps/${campId}/badges`, { ...filter, attemptId });
export const fetchHandouts = (campId: string, cursor?: string): Promise<Page<Handout>> =>
  get(`/camps/${campId}/handouts`, { cursor });
