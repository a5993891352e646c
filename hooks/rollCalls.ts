import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { fetchRollCall, fetchRollCalls } from '@/api/rollCalls';
import type { RollCall, RollCallCounts, RollCallDetails } from '@/types/rollCalls';
import type { Mode } from '@/types/scanner';
import { listQuery, type Loadable } from './lists';

export const useRollCalls = (campId: string): Loadable<RollCall[]> =>
  useQuery(listQuery(['rollCalls', campId], () => fetchRollCalls(campId)));

export const useRollCall = (campId: string, id: string): Loadable<RollCallDetails> =>
  useQuery({ queryKey: ['rollCalls', campId, id], queryFn: () => fetchRollCall(id), gcTime: 0 });

export const rollCallMode = ({ id, title }: RollCall): Mode => ({ kind: 'rollCall', id, title });

export const describeCount = (t: TFunction, { seen, unseen }: RollCallCounts): string =>
  t('scanner.rollCall.count', { seen, total: seen + unseen });
