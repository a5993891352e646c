import type { Camp, CampInput } from '@/types/camps';
import type { List } from '@/types/lists';
import type { AsTyped } from '@/types/refusals';
import { get, patch, post } from './http';

export const fetchCamps = (): Promise<List<Camp>> => get('/camps');
export const saveCamp = (id: string | undefined, input: AsTyped<CampInput>): Promise<Camp> =>
  id ? patch(`/camps/${id}`, input) : post('/camps', input);
export const fetchTimeZones = (): Promise<List<{ id: string }>> => get('/time-zones');
