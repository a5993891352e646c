import { LARGEST_FAMILY } from '@/utils/gateModes';
import { groupBy } from '@/utils/groupBy';
import { foldText } from '@/utils/searchText';
import type { ListedPerson } from '../../sheets/people';

/** The last digits, which a number keeps with and without its country code or leading zero. */
export const phoneKey = (phone: string | null): string =>
  /\d{6,9}$/.exec(phone?.replace(/\D/g, '') ?? '')?.[0] ?? '';

/** By the household column, else by a phone or address that a few share, else one each. In the file's order. */
export function formHouseholds<Person extends ListedPerson>(people: Person[]): Person[][] {
  const householdOf = new Map(people.map((person) => [person, [person]]));
  function joinBy(keyOf: (person: Person) => string, among: Person[], most: number): void {
    for (const sharing of groupBy(among.filter(keyOf), keyOf).values()) {
      const joined = [...new Set(sharing.map((person) => householdOf.get(person) ?? []))].flat();
      if (joined.length <= most) for (const person of joined) householdOf.set(person, joined);
    }
  }

  // Our own export names a household after its head, so there two of them can share a name.
  joinBy(
    ({ household, ticketNumber, phone }) =>
      household && `${foldText(household)} ${ticketNumber && phoneKey(phone)}`,
    people,
    Infinity,
  );
  // More than a family share a leader's number, and one link must not hold a whole club's tickets.
  const unnamed = people.filter(({ household }) => !household);
  joinBy(({ phone }) => phoneKey(phone), unnamed, LARGEST_FAMILY);
  joinBy(({ email }) => email, unnamed, LARGEST_FAMILY);
  return [...groupBy(people, (person) => householdOf.get(person)).values()];
}
