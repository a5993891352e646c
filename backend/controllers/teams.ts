import Joi from 'joi';
import type { PointEntry, PointsInput, Team, TeamInput } from '@/types/community';
import type { List, Page } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { wholeList } from '../services/shared/lists';
import { announceReveal } from '../services/teams/reveal';
import {
  addPoints,
  changeTeam,
  createTeam,
  getPointHistory,
  getRanking,
  removeTeam,
} from '../services/teams/teams';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';
import { readCursor } from './listQueries';

const schema = Joi.object<TeamInput>({
  name: field.text(LIMITS.name).required(),
  color: field.colour.required(),
});
const readTeam = inputReader(schema);
const readChanges = patchReader(schema);
const readPoints = inputReader(
  Joi.object<PointsInput>({
    delta: field.wholeNumber(-LIMITS.points, LIMITS.points).required(),
    reason: field.optionalText(LIMITS.title).default(''),
    attemptId: field.storedAttemptId,
  }),
);

export const list = async ({ backend, campId }: CampCall): Promise<List<Team>> =>
  wholeList(backend, await getRanking(backend, campId));

export function create({ backend, request, campId }: CampCall): Promise<Team> {
  const input = readTeam(request.body);
  return backend.write((work) => createTeam(work, campId, input));
}

export function update({ backend, request, id }: CampCall): Promise<Team> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeTeam(work, id, changes));
}

export async function remove({ backend, id, campId }: CampCall): Promise<void> {
  await backend.write((work) => removeTeam(work, id));
  // A reveal goes with its winner.
  await announceReveal(backend, campId);
}

export function score({ backend, request, userId, id }: CampCall): Promise<PointEntry> {
  const input = readPoints(request.body);
  return backend.write((work) => addPoints(work, userId, id, input));
}

export const history = ({ backend, request, campId }: CampCall): Promise<Page<PointEntry>> =>
  getPointHistory(backend, campId, readCursor(request.query).cursor);
