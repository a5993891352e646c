import { useQuery } from '@tanstack/react-query';
import { fetchReveal } from '@/api/community';
import { cache } from '@/stores/cache';
import { COUNTDOWN_MS, type Reveal } from '@/types/community';
import type { Loadable } from './lists';

export interface TimedReveal extends Reveal {
  /** The end of the countdown by this device's own clock, however wrong that is. */
  endsAt: number;
}

const onArrival = (reveal: Reveal): TimedReveal => ({
  ...reveal,
  endsAt:
    Date.now() +
    Date.parse(reveal.startedAt ?? reveal.serverTime) +
    COUNTDOWN_MS -
    Date.parse(reveal.serverTime),
});

/** Keeps a state, unless a newer one has overtaken it on the way. */
export function keepReveal(reveal: Reveal): TimedReveal {
  const queryKey = ['reveal', reveal.campId];
  const known = cache.getQueryData<TimedReveal>(queryKey);
  const newest = known && known.serverTime > reveal.serverTime ? known : onArrival(reveal);
  cache.setQueryData(queryKey, newest);
  return newest;
}

export const useReveal = (campId: string): Loadable<TimedReveal> =>
  useQuery({ queryKey: ['reveal', campId], queryFn: async () => keepReveal(await fetchReveal(campId)) });
