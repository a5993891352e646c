import Joi from 'joi';
import { type Poll, POLL_STATES, type PollInput } from '@/types/community';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { wholeList } from '../services/shared/lists';
import { castVote, changePoll, createPoll, getPolls, removePoll } from '../services/community/polls';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader, refuseAs } from './input';

function withoutBlankRows(rows: string[], helpers: Joi.CustomHelpers): string[] | Joi.ErrorReport {
  const options = rows.filter(Boolean);
  if (options.length > LIMITS.pollOptions) return refuseAs(helpers, 'too_many', LIMITS.pollOptions);
  return options.length < 2 ? refuseAs(helpers, 'too_few', 2) : options;
}

const schema = Joi.object<PollInput>({
  question: field.text(LIMITS.question).required(),
  options: Joi.array().items(field.text(LIMITS.title).allow('')).custom(withoutBlankRows).required(),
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

export const remove = ({ backend, id }: CampCall): Promise<void> =>
  backend.write((work) => removePoll(work, id));

export const vote = ({ backend, request, userId, id }: CampCall): Promise<Poll> =>
  castVote(backend, userId, id, readVote(request.body).optionIndex);
