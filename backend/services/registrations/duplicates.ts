import type { Namesake, NewPerson } from '@/types/registrations';
import { listByNameKeys } from '../../models/duplicates';
import { personColumns } from '../../models/registrations';
import type { Db } from '../../models/tables';

/** For each person, those of the camp with that name and no other birth date, the cancelled too. */
export async function findNamesakes(db: Db, campId: string, people: NewPerson[]): Promise<Namesake[][]> {
  const sought = people.map(({ name, birthDate }) => personColumns(name, birthDate ?? null));
  const byName = new Map<string, Namesake[]>(sought.map(({ nameKey }) => [nameKey, []]));
  // The erased have no name.
  byName.delete('');
  for (const { nameKey, ...namesake } of await listByNameKeys(db, campId, [...byName.keys()]))
    byName.get(nameKey)?.push(namesake);
  return sought.map(({ nameKey, birthDate }) =>
    (byName.get(nameKey) ?? []).filter(
      (other) => !birthDate || !other.birthDate || other.birthDate === birthDate,
    ),
  );
}
