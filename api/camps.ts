import type { Camp, CampInput, Organizer } from '@/types/camps';
import type { List } from '@/types/lists';
import type { AsTyped } from '@/types/refusals';
import type { PersonToRegister, Registration, RegistrationAction } from '@/types/registrations';
import type { Ticket } from '@/types/tickets';
import { get, patch, post, remove } from './http';

export const fetchCamps = (): Promise<List<Camp>> => get('/camps');
export const saveCamp = (id: string | undefined, input: AsTyped<CampInput>): Promise<Camp> =>
  id ? patch(`/camps/${id}`, input) : post('/camps', input);
export const fetchTimeZones = (): Promise<List<{ id: string }>> => get('/time-zones');

export const fetchOrganizers = (campId: string): Promise<List<Organizer>> =>
  get(`/camps/${campId}/organizers`);
export const addOrganizer = (campId: string, email: string): Promise<Organizer> =>
  post(`/camps/${campId}/organizers`, { email });
export const removeOrganizer = (campId: string, email: string): Promise<unknown> =>
  remove(`/camps/${campId}/organizers/${encodeURIComponent(email)}`);

export const register = (campId: string, people: PersonToRegister[]): Promise<{ items: Registration[] }> =>
  post(`/camps/${campId}/registrations`, { people });
export const actOnRegistration = (id: string, action: RegistrationAction): Promise<Registration> =>
  post(`/registrations/${id}/${action}`);

export const fetchTickets = (): Promise<List<Ticket>> => get('/tickets');
