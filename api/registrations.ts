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
  PersonToRegister,
  Registration,
  RegistrationAction,
  RegistrationChanges,
  RegistrationDetails,
  SignUp,
} from '@/types/registrations';
import type { List } from '@/types/lists';
import { CallFailure } from './failure';
import { get, patch, post } from './http';

export async function register(campId: string, signUp: SignUp, attemptId: string): Promise<void> {
  try {
    await post(`/camps/${campId}/registrations`, { ...signUp, attemptId });
  } catch (error) {
    const saved = error instanceof CallFailure && (error.body.saved as { items: Registration[] } | undefined);
    if (!saved) throw error;
    // The first try was saved after all, so what was typed since corrects it and adds to it.
    const others: PersonToRegister[] = [];
    for (const person of signUp.people) {
      const known = saved.items.find(
        ({ familyMemberId }) => familyMemberId === (person.familyMemberId ?? null),
      );
      if (known) await saveRegistration(known.id, { notes: person.notes });
      else others.push(person);
    }
    if (others.length > 0) await register(campId, { ...signUp, people: others }, `${attemptId}+`);
  }
}

export const fetchRegistration = (id: string): Promise<RegistrationDetails> => get(`/registrations/${id}`);
export const saveRegistration = (id: string, changes: RegistrationChanges): Promise<RegistrationDetails> =>
  patch(`/registrations/${id}`, changes);
export const actOnRegistration = (
  id: string,
  action: RegistrationAction,
  body?: { reason?: string; attemptId?: string },
): Promise<Registration> => post(`/registrations/${id}/${action}`, body);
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
