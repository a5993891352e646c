import type { FamilyMember, FamilyMemberInput } from '@/types/accounts';
import { dayInZone } from '@/utils/campTime';
import { LIMITS } from '@/utils/limits';
import type { Reader, Work } from '../../context';
import { familyMembers, findFamilyMember, listFamily } from '../../models/family';
import { newId } from '../../models/ids';
import { nameColumns } from '../../models/registrations';
import { users } from '../../models/users';
import { badInput, brokenRule, found } from '../../refusal';
import { changePersonRegistrations } from '../registrations/registrationChanges';

// A birth date has no zone, so it is in the future only when that day has begun nowhere.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export function checkBirthDate(
  { now }: Reader,
  birthDate: string | null | undefined,
  field: string = 'birthDate',
): void {
  if (birthDate && birthDate > dayInZone(now(), EARLIEST_ZONE)) throw badInput('birth_date_in_future', field);
}

export const getFamily = ({ db }: Reader, ownerId: string): Promise<FamilyMember[]> =>
  listFamily(db, ownerId);

export const announceFamily = (work: Work, ownerId: string): void =>
  work.afterCommit((live) => live.toUser(ownerId, 'changed', { topic: 'family' }));

export async function addFamilyMember(
  work: Work,
  ownerId: string,
  input: FamilyMemberInput,
): Promise<FamilyMember> {
  checkBirthDate(work, input.birthDate);
  found(await users.lock(work.db, ownerId));
  const family = await listFamily(work.db, ownerId);
  if (family.length >= LIMITS.familySize) throw brokenRule('too_many', undefined, LIMITS.familySize);
  const member = { id: newId(), ownerId, ...input };
  await familyMembers.insert(work.db, member);
  announceFamily(work, ownerId);
  return member;
}

export async function changeFamilyMember(
  work: Work,
  ownerId: string,
  id: string,
  changes: Partial<FamilyMemberInput>,
): Promise<FamilyMember> {
  await users.lock(work.db, ownerId);
  const before = found(await findFamilyMember(work.db, ownerId, id));
  const member = { ...before, ...changes };
  checkBirthDate(work, member.birthDate);
  await familyMembers.update(work.db, id, changes);
  await changePersonRegistrations(
    work,
    { userId: ownerId, personId: id },
    { ...(member.name !== before.name && nameColumns(member.name)), birthDate: member.birthDate },
  );
  announceFamily(work, ownerId);
  return member;
}
