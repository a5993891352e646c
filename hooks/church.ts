import { useQuery } from '@tanstack/react-query';
import { fetchAccounts } from '@/api/accounts';
import { fetchJoinLink } from '@/api/links';
import { useSession } from '@/stores/session';
import type { Account } from '@/types/accounts';
import type { SharedLink } from '@/types/links';
import { useCamps } from './camps';
import { type Loadable, type Paged, usePages } from './lists';

export const useIsCreator = (): boolean => useSession(({ user }) => Boolean(user?.canCreateCamps));

/** Creates camps, or organizes one. */
export function useIsStaff(): boolean {
  const camps = useCamps().data ?? [];
  return useIsCreator() || camps.some(({ role }) => role === 'organizer');
}

/** Never from memory: a creator may have replaced it since. */
export const useJoinLink = (): Loadable<SharedLink> =>
  useQuery({ queryKey: ['accounts', 'joinLink'], queryFn: fetchJoinLink, gcTime: 0 });

export const useAccounts = (search: string): Paged<Account> =>
  usePages(['accounts', 'list', search], (cursor) => fetchAccounts(search, cursor));
