import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeReturning } from '@/api/gate';
import { Chips } from '@/components/ui/Chips';
import { FailureNote } from '@/components/ui/Note';
import { useAction } from '@/hooks/useAction';
import type { Desk } from '@/hooks/useScanDesk';

const PLANS = ['away', 'gone'] as const;

export function ReturnChoice({
  returning,
  onChange,
}: {
  returning: boolean;
  onChange(returning: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('scanner.plan.label')}
      options={PLANS}
      labelOf={(plan) => t(`scanner.plan.${plan}`)}
      value={returning ? 'away' : 'gone'}
      onChange={(plan) => onChange(plan === 'away')}
    />
  );
}

interface Props {
  desk: Desk;
  scanId: string;
  returning: boolean;
}

/** Corrects a leaving that is recorded, for the person and for those of the household who left with them. */
export function ChangeOfPlan({ desk, scanId, returning }: Props): ReactNode {
  const { run, error } = useAction(
    async (isReturning: boolean) => {
      // The scan itself is last in the list, so its chip moves only once everyone's plan has.
      for (const { id, parentId, outcome, isUndone } of desk.attempts) {
        if (
          ![id, parentId].includes(scanId) ||
          isUndone ||
          outcome.result !== 'ok' ||
          !('returning' in outcome)
        )
          continue;
        await changeReturning(outcome.id, isReturning);
        desk.amend(id, {
          outcome: { ...outcome, returning: isReturning, presence: isReturning ? 'away' : 'gone' },
        });
      }
    },
    { refresh: ['gate'] },
  );
  return (
    <>
      <ReturnChoice returning={returning} onChange={run} />
      <FailureNote error={error} />
    </>
  );
}
