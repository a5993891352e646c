import { cache } from '@/stores/cache';
import { useLiveEvent } from './useLiveEvent';

/** Follows the gate. A fetch under way is left to finish, or on a slow link a rush would restart it for ever. */
export function useRefreshOnScan(campId: string, list: string): void {
  useLiveEvent('gate.count', async (count) => {
    if (count.campId !== campId) return;
    const queryKey = ['gate', campId, list];
    const refresh = (): Promise<void> => cache.invalidateQueries({ queryKey }, { cancelRefetch: false });
    if (cache.isFetching({ queryKey })) await refresh();
    await refresh();
  });
}
