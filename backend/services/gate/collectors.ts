import type { InvalidVerdict } from '@/types/gate';
import { isChild } from '@/utils/children';
import { foldText } from '@/utils/searchText';
import { listLeavingHousehold } from '../../models/gatePeople';
import type { Db } from '../../models/tables';
import { type GateTicket, red, type Scan } from './gate';
import { hasNoPlace, type HouseholdTicket, readHouseholdTicket, showPerson } from './people';

type Leaver = Awaited<ReturnType<typeof listLeavingHousehold>>[number];

export type LeavingTicket = HouseholdTicket<Leaver>;

export const readLeavingTicket = (
  db: Db,
  ticketId: string,
  attemptKey: string | null,
): Promise<LeavingTicket | undefined> =>
  readHouseholdTicket(db, ticketId, (id) => listLeavingHousehold(db, { id, attemptKey: attemptKey ?? '' }));

/** The list as the family or the desk wrote it, or else the account holder and the household's other adults. */
function listCollectors(child: Leaver, household: Leaver[], day: string): string[] {
  if (child.collectors !== null) return JSON.parse(child.collectors) as string[];
  const isAdult = (member: Leaver): boolean => member !== child && !isChild(member, day);
  const holderIsAdult = household.every((member) => member.personType !== 'self' || isAdult(member));
  const adults = household.filter((member) => isAdult(member) && !hasNoPlace(member));
  const names = [holderIsAdult ? child.holderName : null, ...adults.map(({ personName }) => personName)];
  return [...new Set(names.flatMap((name) => name || []))];
}

/** Who may collect this registration's child. A merged one answers for itself, so its family sees only its own list. */
export async function collectorsOf(db: Db, { id }: { id: string }, day: string): Promise<string[]> {
  const household = await listLeavingHousehold(db, { id, attemptKey: '' });
  const child = household.find((member) => member.id === id);
  return child ? listCollectors(child, household, day) : [];
}

export interface Collection {
  /** What was scanned, which at a car is the seat. */
  shown: GateTicket;
  adult: string | undefined;
  /** The family has named this adult in another way than by the list. */
  isNamed?: boolean;
}

/** Either a refusal, or what to record. */
export interface Release {
  refusal?: InvalidVerdict;
  leftWith?: string;
  comment?: string;
}

/** The one rule for who may take whom off the site. */
export function decideRelease(
  { person, ownHousehold }: LeavingTicket,
  { shown, adult, isNamed }: Collection,
  { station, choices }: Scan,
): Release {
  const { today, isOrganizer } = station;
  const organizerOnly = person.organizerOnly === 1;
  if (organizerOnly && !isOrganizer) return { refusal: red('organizer_only', shown) };
  if (!isChild(person, today)) return { leftWith: adult };

  const collectors = listCollectors(person, ownHousehold, today);
  if (adult) {
    const listed = collectors.find((name) => name === adult || (foldText(name) || name) === foldText(adult));
    if (listed || (isNamed && !organizerOnly)) return { leftWith: listed ?? adult };
    if (isOrganizer && choices.why) return { leftWith: adult, comment: choices.why };
  }
  const warning = organizerOnly && { organizerOnly, notes: showPerson(person, station).notes };
  return { refusal: { ...red('needs_adult', shown), collectors, ...warning } };
}
