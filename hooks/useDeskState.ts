import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import type { ScanDesk } from '@/stores/scanDesk';

const QUICK_ANSWER_MS = 100;

function hasCameraJustRead({ attempts: [newest] }: ScanDesk, before: ScanDesk): boolean {
  if (newest?.outcome.result !== 'waiting' || newest === before.attempts[0]) return false;
  return newest.presented.type === 'code' && newest.presented.method === 'camera';
}

/** A quick answer to the camera is drawn alone: a slow phone takes longer to draw "Checking" than the server to check. */
export function useDeskState(store: StoreApi<ScanDesk>): ScanDesk {
  const subscribe = useCallback(
    (draw: () => void) =>
      store.subscribe((desk, before) =>
        hasCameraJustRead(desk, before) ? setTimeout(draw, QUICK_ANSWER_MS) : draw(),
      ),
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
