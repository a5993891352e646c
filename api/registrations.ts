import type { PersonToRegister, Registration, RegistrationAction } from '@/types/registrations';
import { post } from './http';

export const register = (campId: string, people: PersonToRegister[]): Promise<{ items: Registration[] }> =>
  post(`/camps/${campId}/registrations`, { people });
export const actOnRegistration = (id: string, action: RegistrationAction): Promise<Registration> =>
  post(`/registrations/${id}/${action}`);
