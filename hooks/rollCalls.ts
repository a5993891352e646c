import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { fetchRollCall, fetchRollCalls } from '@/api/rollCalls';
import type { RollCall, RollCallCounts, RollCallDetails } from '@/types/rollCalls';
import type { Mode } from '@/types/scanner';
import { listQuery, type Loadable } from './lists';
import { followChange } from './useBackgroundSync';
import { useLiveEvent } from './useLiveEvent';

export const useRollCalls = (campId: string): Loadable<RollCall[]> =>
  useQuery(listQuery(['rollCalls', campId], () => fetchRollCalls(campId)));

/** Who is unseen also changes as people arrive and leave. */
export function useRecountOnScan(campId: string, isWanted: boolean): void {
  useLiveEvent('gate.count', (count) => {
    if (isWanted && count.campId === campId) void followChange({ topic: 'rollCalls', campId });
  });
}

export function useRollCall(campId: string, id: string): Loadable<RollCallDetails> {
  const rollCall = useQuery({
    queryKey: ['rollCalls', campId, id],
    queryFn: () => fetchRollCall(id),
    gcTime: 0,
  });
  useRecountOnScan(campId, !rollCall.data?.endedAt);
  return rollCall;
}

export const rollCallMode = ({ id, title }: RollCall): Mode => ({ kind: 'rollCall', id, title });

export const describeCount = (t: TFunction, { seen, unseen }: RollCallCounts): string =>
  t('scanner.rollCall.count', { seen, total: seen + unseen });
