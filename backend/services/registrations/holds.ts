import type { BulkChange, BulkOutcome, Registration } from '@/types/registrations';
import type { Work } from '../../context';
import { updateHouseholds } from '../../models/households';
import { listRegistrations, registrations } from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import { brokenRule, found } from '../../refusal';
import { settleMemberships } from '../camps/membership';
import type { Actor } from '../moves/actor';
import { moveRegistrations } from '../moves/registrations';
import { announcePassengers } from '../travel/announcements';
import { changeRegistrations, idsOf, isAwaited, lockWithCamp, toRegistration } from './registrationChanges';
import { changeSelection } from './selection';

interface Decision {
  actor: Actor;
  reason?: string;
}

const householdsOf = (rows: RegistrationRow[]): string[] => rows.map(({ householdId }) => householdId);

const DECISIONS = {
  hold: {
    fits: isAwaited,
    apply: (work: Work, rows: RegistrationRow[], { actor, reason }: Decision): Promise<unknown> =>
      moveRegistrations(work, rows, 'pending', {
        actor,
        why: 'held',
        comment: reason,
        changes: { holdReason: reason || null },
      }),
  },
  release: {
    // Someone who was let in anyway keeps the reason until it is settled.
    fits: (row: RegistrationRow): boolean =>
      isAwaited(row) || (row.status === 'checkedIn' && row.holdReason !== null),
    async apply(work: Work, rows: RegistrationRow[], { actor }: Decision): Promise<void> {
      await moveRegistrations(work, rows.filter(isAwaited), 'confirmed', { actor, why: 'released' });
      await changeRegistrations(work, rows, { holdReason: null });
      await updateHouseholds(work.db, householdsOf(rows), { hold: 0, holdReason: null });
    },
  },
};

export type HoldAction = keyof typeof DECISIONS;

async function decide(
  work: Work,
  action: HoldAction,
  rows: RegistrationRow[],
  decision: Decision,
): Promise<void> {
  await DECISIONS[action].apply(work, rows, decision);
  await announcePassengers(work, idsOf(rows));
  const merged = await listRegistrations(work.db, 'mergedIntoId', idsOf(rows));
  await settleMemberships(work, [...rows, ...merged], decision.actor);
}

export async function setHold(
  work: Work,
  action: HoldAction,
  id: string,
  decision: Decision,
): Promise<Registration> {
  const row = await lockWithCamp(work, id);
  if (!DECISIONS[action].fits(row))
    throw brokenRule(row.status === 'cancelled' ? 'cancelled' : 'already_checked_in');
  await decide(work, action, [row], decision);
  return toRegistration(found(await registrations.find(work.db, id)));
}

/** A hold on whole households also holds whoever they register later. */
export const setHolds = (
  work: Work,
  action: HoldAction,
  campId: string,
  change: BulkChange,
  actor: Actor,
): Promise<BulkOutcome> =>
  changeSelection(work, campId, change, DECISIONS[action].fits, async (rows) => {
    await decide(work, action, rows, { actor, reason: change.reason });
    if (action === 'hold' && change.wholeHouseholds)
      await updateHouseholds(work.db, householdsOf(rows), { hold: 1, holdReason: change.reason || null });
  });

/** For a registration that ends, where registering again would undo what an organizer decided. */
export const holdHousehold = ({ db }: Work, { householdId, holdReason }: RegistrationRow): Promise<void> =>
  updateHouseholds(db, [householdId], { hold: 1, holdReason });
