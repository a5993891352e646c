import type { GatePerson, HouseholdMember, InvalidVerdict, Whereabouts } from '@/types/gate';
import { ageOn } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import {
  addTwins,
  listArrivingHousehold,
  listMembers,
  type MemberAtGate,
  type PersonAtGate,
} from '../../models/gatePeople';
import type { Db } from '../../models/tables';
import type { RegistrationRow } from '../../models/tables/registrations';
import { toRegistration } from '../registrations/registrationChanges';
import { type GateTicket, red } from './gate';
import type { Station } from './stations';

// What the gate's staff are told of a person is decided here: a pass learns that there is a note, never the note.

export interface PersonTicket<Person = PersonAtGate> extends GateTicket {
  person: Person;
}

export interface HouseholdTicket<Member = MemberAtGate> extends PersonTicket<Member> {
  /** The person's own household, themselves included. */
  ownHousehold: Member[];
  /** The others of the household whose ticket was shown, which differs for a merged one. */
  companions: MemberAtGate[];
}

/** A merged registration's own token stands for the one that was kept. */
export async function readPersonTicket<Person extends PersonAtGate>(
  db: Db,
  ticketId: string,
  read: (id: string) => Promise<Person[]>,
): Promise<(PersonTicket<Person> & { ownHousehold: Person[]; shownWith: Person[] }) | undefined> {
  const shownWith = await read(ticketId);
  const shown = shownWith.find(({ id }) => id === ticketId);
  if (!shown) return undefined;
  const keptId = shown.erasedAt ? null : shown.mergedIntoId;
  const ownHousehold = keptId ? await read(keptId) : shownWith;
  const person = ownHousehold.find(({ id }) => id === keptId) ?? shown;
  await addTwins(db, [person]);
  const { id, campId, personName } = person;
  return {
    id,
    campId,
    scopeId: campId,
    token: shown.qrToken,
    registrationId: id,
    personName,
    person,
    ownHousehold,
    shownWith,
  };
}

export const hasNoPlace = ({ status, erasedAt }: PersonAtGate): boolean =>
  status === 'cancelled' || erasedAt !== null;

export async function readHouseholdTicket<Member extends MemberAtGate>(
  db: Db,
  ticketId: string,
  read: (id: string) => Promise<Member[]>,
): Promise<HouseholdTicket<Member> | undefined> {
  const ticket = await readPersonTicket(db, ticketId, read);
  if (!ticket) return undefined;
  const { shownWith } = ticket;
  const keptElsewhere = shownWith.flatMap(({ mergedIntoId, erasedAt }) =>
    mergedIntoId && !erasedAt && !shownWith.some(({ id }) => id === mergedIntoId) ? mergedIntoId : [],
  );
  const members =
    keptElsewhere.length > 0 ? [...shownWith, ...(await listMembers(db, keptElsewhere))] : shownWith;
  const companions = members.filter((member) => member.id !== ticket.id && !hasNoPlace(member));
  await addTwins(db, companions);
  return Object.assign(ticket, { companions });
}

export const readArrivingTicket = (db: Db, ticketId: string): Promise<HouseholdTicket | undefined> =>
  readHouseholdTicket(db, ticketId, (id) => listArrivingHousehold(db, { id }));

const notesOn = ({ notes, twins }: PersonAtGate): string =>
  twins ? [...new Set([notes, ...twins.map((twin) => twin.notes)])].filter(Boolean).join('\n') : notes;

export function showPerson(person: PersonAtGate, { today, isOrganizer }: Station): GatePerson {
  const notes = notesOn(person);
  return {
    id: person.id,
    personName: person.personName,
    status: person.status,
    presence: person.presence,
    age: ageOn(today, person.birthDate),
    isChild: isChild(person, today),
    hasNote: notes !== '',
    notes: isOrganizer ? notes : undefined,
  };
}

export const showCompanions = ({ companions }: HouseholdTicket, station: Station): HouseholdMember[] =>
  companions.map((member) =>
    Object.assign(showPerson(member, station), {
      didNotBoard: Boolean(member.didNotBoard),
      organizerOnly: member.organizerOnly === 1,
    }),
  );

export const showWithHousehold = (
  ticket: HouseholdTicket,
  station: Station,
): GatePerson & { household: HouseholdMember[] } =>
  Object.assign(showPerson(ticket.person, station), { household: showCompanions(ticket, station) });

export const onHold = (
  ticket: GateTicket,
  reason: string | null,
  { isOrganizer }: Station,
): InvalidVerdict => ({
  ...red('pending', ticket),
  holdReason: (isOrganizer && reason) || undefined,
});

export function showWhereabouts(row: RegistrationRow, { isOrganizer }: Station): Whereabouts {
  const { id, personName, status, presence } = row;
  return { ...(isOrganizer && toRegistration(row)), id, personName, status, presence };
}
