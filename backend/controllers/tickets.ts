import type { List } from '@/types/lists';
import type { Ticket } from '@/types/tickets';
import { wholeList } from '../services/shared/lists';
import { getTickets } from '../services/tickets/tickets';
import type { UserCall } from './call';

export const list = async ({ backend, userId }: UserCall): Promise<List<Ticket>> =>
  wholeList(backend, await getTickets(backend, userId));
