import type { Namesake, NewPerson, Registration } from '@/types/registrations';
import type { Reader, Work } from '../../context';
import { findLastSequence, listByNameKeys } from '../../models/duplicates';
import { nameColumns, registrations } from '../../models/registrations';
import type { Db } from '../../models/tables';
import { found } from '../../refusal';
import { changeRegistration } from './registrationChanges';

type Dated = Pick<NewPerson, 'birthDate'>;

/** Of two people with one name. */
export const mayBeOnePerson = (one: Dated, other: Dated): boolean =>
  !one.birthDate || !other.birthDate || one.birthDate === other.birthDate;

/** For each person, those of the camp with that name and no other birth date, the cancelled too. */
export async function findNamesakes(db: Db, campId: string, people: NewPerson[]): Promise<Namesake[][]> {
  const sought = people.map(({ name, birthDate }) => ({ ...nameColumns(name), birthDate }));
  const byName = new Map<string, Namesake[]>(sought.map(({ nameKey }) => [nameKey, []]));
  // The erased have no name.
  byName.delete('');
  for (const { nameKey, ...namesake } of await listByNameKeys(db, campId, [...byName.keys()]))
    byName.get(nameKey)?.push(namesake);
  return sought.map((person) =>
    (byName.get(person.nameKey) ?? []).filter((other) => mayBeOnePerson(person, other)),
  );
}

export async function listDuplicates({ db }: Reader, id: string): Promise<Namesake[]> {
  const { campId, personName, birthDate } = found(await registrations.find(db, id));
  const namesakes = await findNamesakes(db, campId, [{ name: personName, birthDate }]);
  return namesakes.flat().filter((other) => other.id !== id && other.status !== 'cancelled');
}

/** Clears the flag between this person and today's namesakes. A later one raises it again. */
export async function markNotDuplicate(work: Work, id: string): Promise<Registration> {
  const { campId, nameKey } = found(await registrations.lock(work.db, id));
  return changeRegistration(work, id, { distinctUpTo: await findLastSequence(work.db, campId, nameKey) });
}
