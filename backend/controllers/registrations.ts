import Joi from 'joi';
import type { List } from '@/types/lists';
import {
  type BulkChange,
  type BulkOutcome,
  type Namesake,
  PERSON_TYPES,
  type PersonToRegister,
  type Registration,
  type RegistrationChanges,
  type RegistrationDetails,
  type SignUp,
} from '@/types/registrations';
import { LIMITS } from '@/utils/limits';
import { byUser } from '../services/moves/actor';
import { cancelRegistration } from '../services/registrations/cancellation';
import { changeDetails, getDetails } from '../services/registrations/details';
import { listDuplicates, markNotDuplicate } from '../services/registrations/duplicates';
import { HOUSEHOLD_SIZE } from '../services/registrations/enrolment';
import { setGroup } from '../services/registrations/groups';
import { type HoldAction, setHold, setHolds } from '../services/registrations/holds';
import { mergeRegistration } from '../services/registrations/merging';
import { registerPeople, reissueCampTicket } from '../services/registrations/registrations';
import { wholeList } from '../services/shared/lists';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { personFields } from './personFields';

const MAX_COLLECTORS = 20;
const MAX_REASON_LENGTH = 200;

const person = Joi.object<PersonToRegister>({
  personType: field.oneOf(PERSON_TYPES).required(),
  familyMemberId: Joi.when('personType', {
    is: 'family',
    then: field.id.required(),
    otherwise: Joi.any().strip(),
  }),
  notes: personFields.notes,
});
const reason = field.optionalText(MAX_REASON_LENGTH);
const selection = { ids: Joi.array().items(field.id).min(1).required(), wholeHouseholds: Joi.boolean() };

const readSignUp = inputReader(
  Joi.object<SignUp>({
    people: Joi.array().items(person).min(1).max(HOUSEHOLD_SIZE).required(),
    phone: field.phone,
  }),
);
const readChanges = inputReader(
  Joi.object<RegistrationChanges>({
    ...personFields,
    collectors: Joi.array().items(field.optionalText(LIMITS.name)).max(MAX_COLLECTORS).allow(null),
    organizerOnly: Joi.boolean(),
    noteFollowedUp: Joi.boolean(),
  }),
);
const readReason = inputReader(Joi.object<{ reason?: string }>({ reason }));
const readHolds = inputReader(Joi.object<BulkChange>({ ...selection, reason }));
const readGroup = inputReader(Joi.object<BulkChange>({ ...selection, group: personFields.group.required() }));
const readMerge = inputReader(Joi.object<{ intoId: string }>({ intoId: field.id.required() }));

export async function create({
  backend,
  request,
  userId,
  campId,
}: CampCall): Promise<{ items: Registration[] }> {
  const { people, phone } = readSignUp(request.body);
  return { items: await backend.write((work) => registerPeople(work, userId, campId, people, phone)) };
}

export const show = ({ backend, id, userId, role }: CampCall): Promise<RegistrationDetails> =>
  getDetails(backend, id, { userId, role });

export function update({ backend, request, id, userId, role }: CampCall): Promise<RegistrationDetails> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeDetails(work, id, changes, { userId, role }));
}

export const cancel = ({ backend, id, userId, role }: CampCall): Promise<Registration> =>
  backend.write((work) => cancelRegistration(work, id, { userId, role }));

export const reissue = ({ backend, id }: CampCall): Promise<Registration> =>
  backend.write((work) => reissueCampTicket(work, id));

export const decideHold =
  (action: HoldAction) =>
  ({ backend, request, id, userId }: CampCall): Promise<Registration> => {
    const decision = { ...readReason(request.body), actor: byUser(userId) };
    return backend.write((work) => setHold(work, action, id, decision));
  };

export const decideHolds =
  (action: HoldAction) =>
  ({ backend, request, campId, userId }: CampCall): Promise<BulkOutcome> => {
    const change = readHolds(request.body);
    return backend.write((work) => setHolds(work, action, campId, change, byUser(userId)));
  };

export function group({ backend, request, campId }: CampCall): Promise<BulkOutcome> {
  const change = readGroup(request.body);
  return backend.write((work) => setGroup(work, campId, change));
}

export const duplicates = async ({ backend, id }: CampCall): Promise<List<Namesake>> =>
  wholeList(backend, await listDuplicates(backend, id));

export function merge({ backend, request, id, userId }: CampCall): Promise<Registration> {
  const { intoId } = readMerge(request.body);
  return backend.write((work) => mergeRegistration(work, id, intoId, byUser(userId)));
}

export const notDuplicate = ({ backend, id }: CampCall): Promise<Registration> =>
  backend.write((work) => markNotDuplicate(work, id));
