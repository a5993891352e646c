import type { Poll, PollInput } from '@/types/community';
import type { Backend, Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import { countVotes, listPolls, type PollFilter, polls, upsertVote } from '../../models/polls';
import type { Tables } from '../../models/tables';
import { users } from '../../models/users';
import { badInput, brokenRule, found } from '../../refusal';

const TALLY_DELAY_MS = 300;

const hasTimedOut = ({ closesAt }: Tables['polls'], now: string): boolean =>
  closesAt !== null && closesAt <= now;
const isOpen = (poll: Tables['polls'], now: string): boolean =>
  poll.state === 'open' && !hasTimedOut(poll, now);
const optionsOf = (poll: Tables['polls']): string[] => JSON.parse(poll.options) as string[];

export async function getPolls(
  { db, now }: Reader,
  userId: string | null,
  filter: PollFilter,
): Promise<Poll[]> {
  const counts = new Map(
    (await countVotes(db, filter)).map(({ pollId, optionIndex, count }) => [
      `${pollId} ${optionIndex}`,
      Number(count),
    ]),
  );
  return (await listPolls(db, filter, userId)).map((poll) => {
    const options = optionsOf(poll);
    return {
      ...poll,
      options,
      state: isOpen(poll, now()) ? 'open' : 'closed',
      tally: options.map((_, index) => counts.get(`${poll.id} ${index}`) ?? 0),
    };
  });
}

async function announcePoll(work: Work, userId: string, { id, campId }: Tables['polls']): Promise<Poll> {
  work.afterCommit((live) => live.refreshSoon('polls', campId));
  return found((await getPolls(work, userId, { id }))[0]);
}

export const createPoll = async (
  work: Work,
  userId: string,
  campId: string,
  input: PollInput,
): Promise<Poll> =>
  announcePoll(
    work,
    userId,
    await polls.insert(work.db, {
      ...input,
      id: newOrderedId(),
      campId,
      options: JSON.stringify(input.options),
    }),
  );

export async function changePoll(
  work: Work,
  userId: string,
  id: string,
  changes: Partial<PollInput>,
): Promise<Poll> {
  const before = found(await polls.lock(work.db, id));
  const options = changes.options ? JSON.stringify(changes.options) : before.options;
  // A vote is an option's position, so other options would change what people said.
  if (options !== before.options && (await countVotes(work.db, { id })).length > 0)
    throw brokenRule('poll_has_votes', 'options');
  const reopened = changes.state === 'open' && hasTimedOut(before, work.now()) && { closesAt: null };
  return announcePoll(
    work,
    userId,
    found(await polls.update(work.db, id, { ...reopened, ...changes, options })),
  );
}

export async function removePoll(work: Work, id: string): Promise<void> {
  const { campId } = found(await polls.remove(work.db, id));
  work.afterCommit((live) => live.refreshSoon('polls', campId));
}

export async function castVote(
  backend: Backend,
  userId: string,
  id: string,
  optionIndex: number,
): Promise<Poll> {
  await backend.write(async ({ db, now }) => {
    // The account may be going at this moment.
    found(await users.lock(db, userId));
    const poll = found(await polls.lock(db, id));
    if (!isOpen(poll, now())) throw brokenRule('poll_closed');
    const lastIndex = optionsOf(poll).length - 1;
    if (optionIndex > lastIndex) throw badInput('too_big', 'optionIndex', lastIndex);
    await upsertVote(db, { pollId: id, userId, optionIndex });
  });
  // One event for a burst of votes, or traffic would grow as voters times listeners.
  backend.live.soon(`tally ${id}`, TALLY_DELAY_MS, async () => {
    for (const { campId, tally } of await getPolls(backend, null, { id }))
      backend.live.toCamp(campId, 'poll.tally', { campId, pollId: id, tally });
  });
  return found((await getPolls(backend, userId, { id }))[0]);
}
