import type { FamilyMember, FamilyMemberInput } from '@/types/accounts';
import type { List } from '@/types/lists';
import { get, remove } from './http';
import { saveRecord, type Submission } from './saveRecord';

export const fetchFamily = (): Promise<List<FamilyMember>> => get('/family');
export const saveFamilyMember = (
  id: string | undefined,
  input: FamilyMemberInput,
  submission: Submission<FamilyMemberInput>,
): Promise<FamilyMember> => saveRecord(['/family'], id, input, submission);
export const deleteFamilyMember = (id: string): Promise<unknown> => remove(`/family/${id}`);
