import { create } from 'zustand';

interface Reachability {
  /** Only words the banner: a laptop with no network still reaches a server on itself. */
  hasNetwork: boolean;
  server: 'unknown' | 'reachable' | 'unreachable';
}

export const useReachability = create<Reachability>(() => ({ hasNetwork: true, server: 'unknown' }));

export const useIsOffline = (): boolean => useReachability(({ server }) => server === 'unreachable');
