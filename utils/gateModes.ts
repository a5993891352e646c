import type { GateKind, HouseholdMember } from '@/types/gate';
import type { Mode } from '@/types/scanner';

/** More than this is a club under its leader's name, and nobody sees them all at a glance. */
const LARGEST_FAMILY = 8;

export const isSameMode = (one: Mode, other: Mode): boolean => one.kind === other.kind && one.id === other.id;

/** This person may come through the gate in this direction. Someone whose arrival was missed may still leave. */
export function mayPass(kind: GateKind, { status, presence }: HouseholdMember): boolean {
  if (status === 'pending' || status === 'cancelled') return false;
  return kind === 'checkout' ? presence === 'onSite' || presence === 'expected' : presence !== 'onSite';
}

const isLikelyAlong = (kind: GateKind, { presence, didNotBoard, organizerOnly }: HouseholdMember): boolean =>
  kind === 'checkout' ? presence === 'onSite' && !organizerOnly : presence !== 'gone' && !didNotBoard;

/** Those of the rest of a household whom one tap may take through. The others need a tap each. */
export const passingTogether = (kind: GateKind, others: HouseholdMember[]): HouseholdMember[] =>
  others.length < LARGEST_FAMILY
    ? others.filter((member) => mayPass(kind, member) && isLikelyAlong(kind, member))
    : [];
