import Joi from 'joi';
import { type Poll, POLL_STATES, type PollInput } from '@/types/community';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { polls } from '../models/polls';
import { wholeList } from '../services/lists';
import { castVote, changePoll, createPoll, getPolls } from '../services/polls';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const blankRow = Joi.string().trim().valid('').strip();
const schema = Joi.object<PollInput>({
  question: field.text(LIMITS.question).required(),
  options: Joi.array()
    .items(Joi.when(blankRow, { then: blankRow, otherwise: field.text(LIMITS.title) }))
    .min(2)
    .max(LIMITS.pollOptions)
    .required(),
  state: field.oneOf(POLL_STATES).default('open'),
  closesAt: field.instant.allow(null).default(null),
});
const readPoll = inputReader(schema);
const readChanges = patchReader(schema);
const readVote = inputReader(
  Joi.object<{ optionIndex: number }>({
    optionIndex: field.wholeNumber(0, LIMITS.pollOptions - 1).required(),
  }),
);

export const list = async ({ backend, userId, campId }: CampCall): Promise<List<Poll>> =>
  wholeList(backend, await getPolls(backend, userId, { campId }));

export function create({ backend, request, userId, campId }: CampCall): Promise<Poll> {
  const input = readPoll(request.body);
  return backend.write((work) => createPoll(work, userId, campId, input));
}

export function update({ backend, request, userId, id }: CampCall): Promise<Poll> {
  const changes = readChanges(request.body);
  return backend.write((work) => changePoll(work, userId, id, changes));
}

export async function remove({ backend, id, campId }: CampCall): Promise<void> {
  await backend.write(({ db }) => polls.remove(db, id));
  backend.live.refreshSoon('polls', campId);
}

export const vote = ({ backend, request, userId, id }: CampCall): Promise<Poll> =>
  castVote(backend, userId, id, readVote(request.body).optionIndex);
