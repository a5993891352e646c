import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failedWith } from '@/api/failure';
import { fetchRoster } from '@/api/roster';
import { fetchMembers, fetchPlaces, fetchRides, fetchVehicles } from '@/api/travel';
import { keepOnDevice, refetchLists } from '@/stores/cache';
import { useLanguage } from '@/stores/preferences';
import type { Topic } from '@/types/events';
import type { RosterEntry } from '@/types/roster';
import type { Member, Place, Ride, Vehicle } from '@/types/travel';
import { hasTicket } from '@/utils/seats';
import { type ListQuery, listQuery, type Loadable, type Paged, usePages } from './lists';

/** The lists that a change to a seat can touch. */
export const SEAT_TOPICS: Topic[] = ['rides', 'tickets', 'gate'];

export const ridesQuery = (campId: string): ListQuery<Ride> =>
  listQuery(['rides', campId], (updatedSince) => fetchRides(campId, updatedSince), keepOnDevice);

/** A household on hold keeps its own rides, so only the server's refusal closes these screens. */
export const useTravelAudience = (campId: string): 'members' | undefined =>
  failedWith(useQuery(ridesQuery(campId)).error, 'forbidden') ? 'members' : undefined;

export const useVehicles = (): Loadable<Vehicle[]> =>
  useQuery(listQuery(['vehicles'], fetchVehicles, keepOnDevice));

export const useMembers = (campId: string, search: string): Paged<Member> =>
  usePages(['members', campId, search], (cursor) => fetchMembers(campId, search, cursor));

export const usePeopleWithoutRide = ({ campId, direction }: Ride, q: string): Paged<RosterEntry> =>
  usePages(['gate', campId, 'withoutRide', direction, q], (cursor) =>
    fetchRoster(campId, { q, only: [direction === 'toCamp' ? 'noRideThere' : 'noRideHome'] }, cursor),
  );

export function usePlaceSearch(campId: string, search: string): Loadable<Place[]> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['places', campId, search, language],
    queryFn: async () => (search.trim() ? (await fetchPlaces(search, language, campId)).items : []),
    placeholderData: keepPreviousData,
  });
}

export const boardingCount = ({ seats }: Ride): { aboard: number; expected: number } => ({
  aboard: seats.filter(({ status }) => status === 'boarded').length,
  expected: seats.filter(hasTicket).length,
});

const GRACE_MS = 1000;
const RECHECK_MS = 30_000;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** A ride turns late by the clock, with no event. It asks until the server agrees, since their clocks may differ. */
export function useRefreshAtDeparture(campId: string, rides: Ride[]): void {
  const next = rides.find(({ status }) => status === 'open' || status === 'full')?.departAt;
  useEffect(() => {
    if (!next) return;
    let timer: ReturnType<typeof setTimeout>;
    const refresh = (): void => {
      void refetchLists(['rides', campId]);
      timer = setTimeout(refresh, RECHECK_MS);
    };
    timer = setTimeout(refresh, Math.min(Date.parse(next) - Date.now() + GRACE_MS, LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  }, [campId, next]);
}
