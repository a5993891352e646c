import type { FamilyMember, FamilyMemberInput } from '@/types/accounts';
import type { List } from '@/types/lists';
import { get, patch, post, remove } from './http';

export const fetchFamily = (): Promise<List<FamilyMember>> => get('/family');
export const saveFamilyMember = (id: string | undefined, input: FamilyMemberInput): Promise<FamilyMember> =>
  id ? patch(`/family/${id}`, input) : post('/family', input);
export const deleteFamilyMember = (id: string): Promise<unknown> => remove(`/family/${id}`);
