import type { GateKind, HouseholdMember } from '@/types/gate';
import type { Presence } from '@/types/registrations';
import type { Mode } from '@/types/scanner';

/** More than this is a club under its leader's name, and nobody sees them all at a glance. */
export const LARGEST_FAMILY = 8;

export const isSameMode = (one: Mode, other: Mode): boolean => one.kind === other.kind && one.id === other.id;

export const hasPassed = (kind: GateKind, { presence }: { presence: Presence }): boolean =>
  kind === 'checkout' ? presence === 'away' || presence === 'gone' : presence === 'onSite';

/** Someone whose arrival was missed may still leave, and so may someone on hold. */
export const mayPass = (kind: GateKind, member: HouseholdMember): boolean =>
  !hasPassed(kind, member) && (kind === 'checkout' || member.status !== 'pending');

/** As far as the record shows, this person travels with the rest of their household. */
export function isAlong(kind: GateKind, member: HouseholdMember): boolean {
  const { presence, didNotBoard, organizerOnly } = member;
  if (kind === 'checkout') return presence === 'onSite' && !organizerOnly;
  return mayPass(kind, member) && presence !== 'gone' && !didNotBoard;
}

/** Those of the rest of a household whom one tap may take through. The others need a tap each. */
export const passingTogether = (kind: GateKind, others: HouseholdMember[]): HouseholdMember[] =>
  others.length < LARGEST_FAMILY ? others.filter((member) => isAlong(kind, member)) : [];
