import Joi from 'joi';
import type {
  DeskEntry,
  EnrolledHousehold,
  EnrolmentPreview,
  Household,
  HouseholdContact,
} from '@/types/registrations';
import { LIMITS } from '@/utils/limits';
import { byUser } from '../services/moves/actor';
import { addPeople, addToHousehold, changeHousehold } from '../services/registrations/desk';
import { HOUSEHOLD_SIZE, previewEnrolment } from '../services/registrations/enrolment';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { personFields } from './personFields';

const { name, phone } = personFields;

const readContact = inputReader(Joi.object<HouseholdContact>({ name, phone }));
const readEntry = inputReader(
  Joi.object<DeskEntry>({
    name: field.optionalText(LIMITS.name),
    phone,
    people: Joi.array()
      .items(Joi.object({ ...personFields, name: name.required() }))
      .min(1)
      .max(HOUSEHOLD_SIZE)
      .required(),
    checkIn: Joi.boolean(),
  }),
);

export const preview = ({ backend, request, campId }: CampCall): Promise<EnrolmentPreview> =>
  previewEnrolment(backend, campId, readEntry(request.body).people);

export function create({ backend, request, campId, userId }: CampCall): Promise<EnrolledHousehold> {
  const entry = readEntry(request.body);
  return backend.write((work) => addPeople(work, campId, entry, byUser(userId)));
}

export function extend({ backend, request, id, userId }: CampCall): Promise<EnrolledHousehold> {
  const entry = readEntry(request.body);
  return backend.write((work) => addToHousehold(work, id, entry, byUser(userId)));
}

export function update({ backend, request, id }: CampCall): Promise<Household> {
  const changes = readContact(request.body);
  return backend.write((work) => changeHousehold(work, id, changes));
}
