import type { NewPerson } from '@/types/registrations';
import { listFamily } from '../../models/family';
import { listAccountPeople, nameColumns } from '../../models/registrations';
import type { Db } from '../../models/tables';
import { mayBeOnePerson } from './duplicates';
import { hasPlace } from './registrationChanges';

interface AccountPeople {
  /** The family member of this name and no other birth date. */
  findRelative(person: NewPerson): { id: string; birthDate: string } | undefined;
  /** Gives the id only if that person has no place in the camp yet, and only once. */
  claim(personId: string | undefined): string | undefined;
}

/** For tying people whom an organizer entered to an account's own. */
export async function readAccountPeople(db: Db, userId: string, campId: string): Promise<AccountPeople> {
  const family = await listFamily(db, userId);
  const placed = new Set(
    (await listAccountPeople(db, userId, campId)).filter(hasPlace).map(({ personId }) => personId),
  );
  return {
    findRelative: (person) =>
      family.find(
        (member) =>
          nameColumns(member.name).nameKey === nameColumns(person.name).nameKey &&
          mayBeOnePerson(member, person),
      ),
    claim(personId) {
      if (!personId || placed.has(personId)) return undefined;
      placed.add(personId);
      return personId;
    },
  };
}
