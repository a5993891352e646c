import { useQuery } from '@tanstack/react-query';
import { fetchRegistration } from '@/api/registrations';
import type { RegistrationDetails } from '@/types/registrations';
import type { Loadable } from './lists';

/** Not kept once its sheet closes: an old list of who may collect a child must never be edited. */
export const useRegistration = (id: string): Loadable<RegistrationDetails> =>
  useQuery({ queryKey: ['tickets', 'details', id], queryFn: () => fetchRegistration(id), gcTime: 0 });
