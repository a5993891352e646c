import Joi from 'joi';
import { type FamilyMember, type FamilyMemberInput, RELATIONS } from '@/types/accounts';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { removeFamilyMember } from '../services/accounts/erasure';
import { addFamilyMember, changeFamilyMember, getFamily } from '../services/accounts/family';
import { wholeList } from '../services/shared/lists';
import type { UserCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const schema = Joi.object<FamilyMemberInput>({
  name: field.text(LIMITS.name).required(),
  birthDate: field.day.required(),
  relation: field.oneOf(RELATIONS).required(),
});
const readMember = inputReader(schema);
const readChanges = patchReader(schema);

export const list = async ({ backend, userId }: UserCall): Promise<List<FamilyMember>> =>
  wholeList(backend, await getFamily(backend, userId));

export function create({ backend, request, userId }: UserCall): Promise<FamilyMember> {
  const input = readMember(request.body);
  return backend.write((work) => addFamilyMember(work, userId, input));
}

export function update({ backend, request, userId, id }: UserCall): Promise<FamilyMember> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeFamilyMember(work, userId, id, changes));
}

export const remove = ({ backend, userId, id }: UserCall): Promise<void> =>
  backend.write((work) => removeFamilyMember(work, userId, id));
