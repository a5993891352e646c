import type { FoundPerson, InvalidReason, InvalidVerdict } from '@/types/gate';
import type { Person, Station } from '@/types/scanner';
import { hasPassed } from './gateModes';

/** What looking someone up shows. It changes nothing, and says beforehand what a scan would. */
export type Finding =
  { result: 'found'; person: Person } | { result: 'passed'; person: Person; at: string } | InvalidVerdict;

const refused = (reason: InvalidReason, { id, personName }: Person): InvalidVerdict => ({
  result: 'invalid',
  reason,
  id,
  personName,
});

export function findingOnSeat(
  person: Person,
  { status, boardedAt, isHeld }: NonNullable<FoundPerson['seat']>,
): Finding {
  if (boardedAt) return { result: 'passed', person, at: boardedAt };
  if (isHeld) return refused('pending', person);
  return status === 'confirmed' ? { result: 'found', person } : refused('seat_not_confirmed', person);
}

export function findingOn({ kind, id: rideId }: Station, found: FoundPerson): Finding {
  const { id, personName, age, householdName, status, presence, seat } = found;
  const person = { id, personName, age, householdName };
  if (status === 'cancelled') return refused(status, person);
  if (kind === 'boarding') {
    if (!seat) return refused('seat_not_confirmed', person);
    return seat.rideId === rideId
      ? findingOnSeat({ ...person, id: seat.id }, seat)
      : refused('wrong_ride', person);
  }
  if (kind === 'rollCall' && presence !== 'onSite') return { ...refused('not_on_site', person), presence };
  if (kind === 'checkin' && status === 'pending') return refused(status, person);
  const passedAt =
    kind !== 'rollCall' && hasPassed(kind, found) && (kind === 'checkin' ? found.checkedInAt : found.leftAt);
  return passedAt ? { result: 'passed', person, at: passedAt } : { result: 'found', person };
}
