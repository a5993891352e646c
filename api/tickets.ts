import type { List } from '@/types/lists';
import type { Ticket } from '@/types/tickets';
import { get } from './http';

export const fetchTickets = (): Promise<List<Ticket>> => get('/tickets');
