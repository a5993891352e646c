import type { Camp, CampInput } from '@/types/camps';
import type { List } from '@/types/lists';
import type { AsTyped } from '@/types/refusals';
import { get } from './http';
import { saveRecord, type Submission } from './saveRecord';

export const fetchCamps = (): Promise<List<Camp>> => get('/camps');
export const saveCamp = (
  id: string | undefined,
  input: AsTyped<CampInput>,
  submission: Submission<AsTyped<CampInput>>,
): Promise<Camp> => saveRecord(['/camps'], id, input, submission);
export const fetchTimeZones = (): Promise<List<{ id: string }>> => get('/time-zones');
