import Joi from 'joi';
import { PERSON_TYPES, type PersonToRegister, type Registration } from '@/types/registrations';
import { LIMITS } from '@/utils/limits';
import { cancelRegistration } from '../services/registrations/cancellation';
import { undoCheckin } from '../services/gate/checkin';
import { registerPeople, reissueCampTicket, setHold } from '../services/registrations/registrations';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const person = Joi.object<PersonToRegister>({
  personType: field.oneOf(PERSON_TYPES).required(),
  familyMemberId: Joi.when('personType', {
    is: 'family',
    then: field.id.required(),
    otherwise: Joi.any().strip(),
  }),
  notes: field.optionalText(LIMITS.notes),
});

const readPeople = inputReader(
  Joi.object<{ people: PersonToRegister[] }>({
    people: Joi.array()
      .items(person)
      .min(1)
      .max(LIMITS.familySize + 1)
      .required(),
  }),
);

export async function create({
  backend,
  request,
  userId,
  campId,
}: CampCall): Promise<{ items: Registration[] }> {
  const { people } = readPeople(request.body);
  return { items: await backend.write((work) => registerPeople(work, userId, campId, people)) };
}

export const cancel = ({ backend, id, userId, role }: CampCall): Promise<Registration> =>
  backend.write((work) => cancelRegistration(work, id, { userId, role }));

export const reissue = ({ backend, id }: CampCall): Promise<Registration> =>
  backend.write((work) => reissueCampTicket(work, id));

export const hold = ({ backend, id }: CampCall): Promise<Registration> =>
  backend.write((work) => setHold(work, id, true));

export const release = ({ backend, id }: CampCall): Promise<Registration> =>
  backend.write((work) => setHold(work, id, false));

export const undo = ({ backend, userId, id }: CampCall): Promise<Registration> =>
  backend.write((work) => undoCheckin(work, id, userId));
