import type {
  BulkAction,
  BulkChange,
  BulkOutcome,
  DeskEntry,
  EnrolledHousehold,
  EnrolmentPreview,
  Household,
  HouseholdContact,
  Namesake,
  NewPerson,
  Registration,
  RegistrationAction,
  RegistrationChanges,
  RegistrationDetails,
  SignUp,
} from '@/types/registrations';
import type { List } from '@/types/lists';
import { get, patch, post } from './http';

export const register = (
  campId: string,
  signUp: SignUp,
  attemptId: string,
): Promise<{ items: Registration[] }> => post(`/camps/${campId}/registrations`, { ...signUp, attemptId });

export const fetchRegistration = (id: string): Promise<RegistrationDetails> => get(`/registrations/${id}`);
export const saveRegistration = (id: string, changes: RegistrationChanges): Promise<RegistrationDetails> =>
  patch(`/registrations/${id}`, changes);
export const actOnRegistration = (
  id: string,
  action: RegistrationAction,
  reason?: string,
): Promise<Registration> => post(`/registrations/${id}/${action}`, { reason });
export const changeSeveral = (campId: string, action: BulkAction, change: BulkChange): Promise<BulkOutcome> =>
  post(`/camps/${campId}/registrations/${action}`, change);

export const fetchDuplicates = (id: string): Promise<List<Namesake>> =>
  get(`/registrations/${id}/duplicates`);
export const mergeRegistration = (id: string, intoId: string): Promise<Registration> =>
  post(`/registrations/${id}/merge`, { intoId });

export const previewPeople = (campId: string, people: NewPerson[]): Promise<EnrolmentPreview> =>
  post(`/camps/${campId}/households/preview`, { people });
export const addHousehold = (
  campId: string,
  entry: DeskEntry,
  attemptId: string,
): Promise<EnrolledHousehold> => post(`/camps/${campId}/households`, { ...entry, attemptId });
export const addToHousehold = (id: string, entry: DeskEntry, attemptId: string): Promise<EnrolledHousehold> =>
  post(`/households/${id}/people`, { ...entry, attemptId });
export const saveHousehold = (id: string, contact: HouseholdContact): Promise<Household> =>
  patch(`/households/${id}`, contact);
