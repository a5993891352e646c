import type { Profile } from '@/types/accounts';
import type { Work } from '../../context';
import { contactColumns, updateAccountHouseholds } from '../../models/households';
import { nameColumns } from '../../models/registrations';
import type { UserRow } from '../../models/tables/accounts';
import { announceRegistration, changePersonRegistrations } from './registrationChanges';

/** Carries a changed profile over to what the account's camps hold of it. */
export async function copyProfileToCamps(
  work: Work,
  before: UserRow,
  { name, phone }: Omit<Profile, 'language'>,
): Promise<void> {
  const userId = before.id;
  if (name === before.name && phone === before.phone) return;
  for (const household of await updateAccountHouseholds(work.db, userId, contactColumns(name, phone)))
    announceRegistration(work, household);
  if (name !== before.name)
    await changePersonRegistrations(work, { userId, personId: userId }, nameColumns(name));
}
