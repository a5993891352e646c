import { undoScan } from '@/api/gate';
import { refetchLists } from '@/stores/cache';
import type { Attempt } from '@/stores/scanDesk';
import { UNDO_MINUTES } from '@/types/passes';
import { type Action, useAction } from './useAction';
import { useNow } from './useNow';
import type { Desk } from './useScanDesk';

/** Takes back a green of this scanner. It is undefined when there is none to take back, or it is too old. */
export function useUndoScan({ amend }: Desk, attempt: Attempt | undefined): Action<void> | undefined {
  const now = useNow(10_000);
  const { run, ...status } = useAction(
    async ({ scan, personId }: { scan: Attempt; personId: string }, attemptId) => {
      await undoScan(scan.station, personId, attemptId);
      amend(scan.id, { isUndone: true });
      await refetchLists(['gate', scan.station.campId, 'household']);
    },
  );
  if (attempt?.outcome.result !== 'ok' || attempt.isUndone || now - attempt.at > UNDO_MINUTES * 60_000)
    return undefined;
  const personId = attempt.outcome.id;
  return { ...status, run: () => run({ scan: attempt, personId }) };
}
