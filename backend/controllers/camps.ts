import Joi from 'joi';
import { type Camp, CAMP_STATUSES, type CampInput } from '@/types/camps';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { changeCamp, createCamp, getCamp, getCamps } from '../services/camps/camps';
import { deleteCamp } from '../services/camps/deletion';
import { wholeList } from '../services/shared/lists';
import type { CampCall, UserCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const schema = Joi.object<CampInput>({
  title: field.text(LIMITS.title).required(),
  organizerName: field.text(LIMITS.title).required(),
  place: field.text(LIMITS.title).required(),
  lat: field.latitude.allow(null),
  lng: field.longitude.allow(null),
  startDate: field.day.required(),
  endDate: field.day.required(),
  timeZone: field.timeZone.required(),
  capacity: field.wholeNumber(1, LIMITS.capacity).required(),
  status: field.oneOf(CAMP_STATUSES).required(),
  featured: Joi.boolean(),
  description: field.optionalText(LIMITS.description),
  priceNote: field.optionalText(LIMITS.notes),
});
const readCamp = inputReader(schema);
const readChanges = patchReader(schema);

export const list = async ({ backend, userId }: UserCall): Promise<List<Camp>> =>
  wholeList(backend, await getCamps(backend, userId));

export const show = ({ backend, userId, campId }: CampCall): Promise<Camp> =>
  getCamp(backend, userId, campId);

export function create({ backend, request, userId }: UserCall): Promise<Camp> {
  const input = readCamp(request.body);
  return backend.write((work) => createCamp(work, userId, input));
}

export function update({ backend, request, userId, campId }: CampCall): Promise<Camp> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeCamp(work, userId, campId, changes));
}

export const remove = ({ backend, userId, id }: UserCall): Promise<void> => deleteCamp(backend, userId, id);

/** A phone's JavaScript engine cannot list the zones itself. */
export const timeZones = async ({ backend }: UserCall): Promise<List<{ id: string }>> =>
  wholeList(
    backend,
    Intl.supportedValuesOf('timeZone').map((id) => ({ id })),
  );
