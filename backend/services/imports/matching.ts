import type { ImportedPerson } from '@/types/imports';
import type { Namesake } from '@/types/registrations';
import { foldText } from '@/utils/searchText';
import { readCode } from '@/utils/ticketCode';
import { listByTicketNumbers } from '../../models/imports';
import type { Db } from '../../models/tables';
import type { ListedPerson } from '../../sheets/people';
import { findNamesakes } from '../registrations/duplicates';
import { formHouseholds, phoneKey } from './households';

export interface MatchedHousehold {
  /** The camp's household that some of them are in already. */
  id?: string;
  name: string;
  people: ImportedPerson[];
}

interface Candidate extends ListedPerson {
  ticket?: Pick<Namesake, 'id' | 'householdId'>;
  namesakes: Namesake[];
}

function ticketIdOf({ ticketNumber }: ListedPerson): string | undefined {
  const reading = ticketNumber ? readCode(ticketNumber) : undefined;
  return reading?.type === 'number' ? reading.ticketId : undefined;
}

/** A household column may hold a mere number, which names nobody. */
const nameOf = (members: Candidate[]): string =>
  members.find(({ household }) => /\p{L}/u.test(household))?.household ??
  (members.find(({ isChild }) => !isChild) ?? members[0])?.personName ??
  '';

/** Makes a test of whether someone in the camp belongs to this household: by its name, its phones, or its head. */
function belongingTo(members: Candidate[]): (other: Namesake) => boolean {
  const keysOf = (keyOf: (member: Candidate) => string): Set<string> =>
    new Set(members.map(keyOf).filter(Boolean));
  const labels = keysOf(({ household }) => foldText(household));
  const phones = keysOf(({ phone }) => phoneKey(phone));
  const names = keysOf(({ personName }) => foldText(personName));
  return ({ householdName, householdPhone }) => {
    const [name, phone] = [foldText(householdName), phoneKey(householdPhone)];
    return labels.has(name) || (phone && phones.size > 0 ? phones.has(phone) : names.has(name));
  };
}

/** Sorts a list into households, and tells who of it the camp has already, the cancelled too. */
export async function matchWithCamp(
  db: Db,
  campId: string,
  people: ListedPerson[],
): Promise<MatchedHousehold[]> {
  const namesakes = await findNamesakes(
    db,
    campId,
    people.map(({ personName, birthDate }) => ({ name: personName, birthDate })),
  );
  const ticketIds = people.map(ticketIdOf);
  const tickets = await listByTicketNumbers(
    db,
    ticketIds.flatMap((id) => id ?? []),
  );
  const ticketsHere = new Map(
    tickets.filter((ticket) => ticket.campId === campId).map((ticket) => [ticket.id, ticket]),
  );
  const candidates = people.map((person, index): Candidate => ({
    ...person,
    ticket: ticketsHere.get(ticketIds[index] ?? ''),
    namesakes: namesakes[index] ?? [],
  }));

  // Without birth dates, one person of the camp answers for one row only.
  const claimed = new Set<string>();
  const firstRows = new Map<string, ImportedPerson>();

  return formHouseholds(candidates).map((members) => {
    const household: MatchedHousehold = { name: nameOf(members), people: [] };
    const householdRow = members[0]?.row ?? 0;
    let belongs: ReturnType<typeof belongingTo> | undefined;

    for (const {
      row,
      personName,
      birthDate,
      isChild,
      phone,
      group,
      notes,
      ticket,
      namesakes: others,
    } of members) {
      const identity = `${foldText(personName)} ${birthDate ?? householdRow}`;
      const earlier = firstRows.get(identity);
      const match =
        ticket ??
        others.find((other) => birthDate && other.birthDate === birthDate) ??
        others.find(
          (other) => !earlier && !claimed.has(other.id) && (belongs ??= belongingTo(members))(other),
        );
      const outcome = (match ?? earlier) ? 'known' : 'new';
      const person: ImportedPerson = {
        row,
        personName,
        birthDate,
        isChild,
        phone,
        group,
        notes,
        householdRow,
        householdName: household.name,
        outcome,
      };
      household.people.push(person);
      household.id ??= match?.householdId;
      if (match) claimed.add(match.id);
      if (!earlier) firstRows.set(identity, person);
      // A form is often sent again for the sake of an allergy that was forgotten.
      else if (!earlier.notes.includes(notes)) earlier.notes = `${earlier.notes}\n${notes}`.trim();
    }
    return household;
  });
}
