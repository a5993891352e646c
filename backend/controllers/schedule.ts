import Joi from 'joi';
import type { List } from '@/types/lists';
import type { ScheduleItem, ScheduleItemInput } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { checkHours, shiftSchedule } from '../services/programme/schedule';
import { scheduleList } from '../services/shared/sync';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';
import { readUpdatedSince } from './listQueries';

const schema = Joi.object<ScheduleItemInput>({
  title: field.text(LIMITS.title).required(),
  day: field.day.required(),
  start: field.timeOfDay.required(),
  end: field.timeOfDay.required(),
  place: field.optionalText(LIMITS.title).default(''),
});
const readItem = inputReader(schema);
const readChanges = patchReader(schema);
const readShift = inputReader(
  Joi.object<{ days: number }>({ days: field.wholeNumber(-LIMITS.shiftDays, LIMITS.shiftDays).required() }),
);

export const list = ({ backend, request, campId }: CampCall): Promise<List<ScheduleItem>> =>
  scheduleList.changesSince(backend, campId, readUpdatedSince(request.query).updatedSince);

export function create({ backend, request, campId }: CampCall): Promise<ScheduleItem> {
  const input = readItem(request.body);
  return backend.write(async (work) => checkHours(await scheduleList.add(work, { ...input, campId })));
}

export function update({ backend, request, id }: CampCall): Promise<ScheduleItem> {
  const changes = readChanges(request.body);
  return backend.write(async (work) => checkHours(await scheduleList.change(work, id, changes)));
}

export const remove = ({ backend, id }: CampCall): Promise<unknown> =>
  backend.write((work) => scheduleList.remove(work, id));

export function shift({ backend, request, campId }: CampCall): Promise<void> {
  const { days } = readShift(request.body);
  return backend.write((work) => shiftSchedule(work, campId, days));
}
