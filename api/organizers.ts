import type { Organizer } from '@/types/camps';
import type { List } from '@/types/lists';
import { get, post, remove } from './http';

export const fetchOrganizers = (campId: string): Promise<List<Organizer>> =>
  get(`/camps/${campId}/organizers`);
export const addOrganizer = (campId: string, email: string): Promise<Organizer> =>
  post(`/camps/${campId}/organizers`, { email });
export const removeOrganizer = (campId: string, id: string): Promise<unknown> =>
  remove(`/camps/${campId}/organizers/${id}`);

export const deleteCamp = (campId: string): Promise<unknown> => remove(`/camps/${campId}`);
