import type { RegistrationStatus } from '@/types/registrations';
import type { Work } from '../../context';
import { listMoves } from '../../models/moves';
import type { Db } from '../../models/tables';
import type { MoveRow } from '../../models/tables/gate';
import type { RegistrationRow } from '../../models/tables/registrations';
import type { Actor } from '../moves/actor';
import { moveRegistration } from '../moves/registrations';

/** A person's entries and exits that have not been undone, oldest first. The last one put them where they are. */
export async function listSteps(db: Db, registrationId: string): Promise<MoveRow[]> {
  const steps: MoveRow[] = [];
  for (const move of await listMoves(db, { registrationId })) {
    if (move.toPresence === move.fromPresence || move.why === 'plan_changed') continue;
    if (move.toPresence === 'expected') steps.length = 0;
    else if (move.why === 'arrival_undone' || move.why === 'leaving_undone') steps.pop();
    else steps.push(move);
  }
  return steps;
}

export const stepOfAttempt = (steps: MoveRow[], attemptKey: string | null): MoveRow | undefined =>
  attemptKey === null ? undefined : steps.find((step) => step.attemptKey === attemptKey);

function statusBefore({ status, erasedAt }: RegistrationRow, step: MoveRow | undefined): RegistrationStatus {
  // An erased person's row was kept only because they had arrived.
  if (erasedAt) return 'cancelled';
  if (step && step.fromStatus === step.toStatus) return status;
  return step?.fromStatus === 'pending' ? 'pending' : 'confirmed';
}

/** Puts someone back where they were before the last of their steps. */
export function takeBackStep(
  work: Work,
  row: RegistrationRow,
  steps: MoveRow[],
  actor: Actor,
): Promise<RegistrationRow> {
  const [step, earlier] = [steps.at(-1), steps.at(-2)];
  const presence = (!row.erasedAt && step?.fromPresence) || 'expected';
  const exit = presence === 'away' || presence === 'gone' ? earlier : undefined;
  return moveRegistration(work, row, statusBefore(row, step), {
    actor,
    why: row.presence === 'onSite' ? 'arrival_undone' : 'leaving_undone',
    changes: {
      presence,
      admissionId: earlier?.id ?? null,
      leftAt: exit?.at ?? null,
      leftWith: exit?.leftWith ?? null,
    },
  });
}
