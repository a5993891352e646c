import { sendVote } from '@/api/community';
import { failedWith, isUnanswered } from '@/api/failure';
import { i18n } from '@/locales';
import type { Poll } from '@/types/community';
import { inSingleFile } from '@/utils/singleFile';
import { patchListItem, refetchLists } from './cache';
import { showNotice } from './notice';
import { persistedStore } from './persisted';

interface Vote {
  pollId: string;
  optionIndex: number;
  /** The poll was closed or gone by the time the vote arrived. */
  wasLate?: boolean;
}

/** The votes that the server has not counted: at most one per poll, the latest. */
export const useUncountedVotes = persistedStore<{ votes: Vote[] }>('votes', { votes: [] });

const changeVotes = (change: (votes: Vote[]) => Vote[]): void =>
  void useUncountedVotes.setState(({ votes }) => ({ votes: change(votes) }));

async function deliver(vote: Vote): Promise<void> {
  try {
    const poll = await sendVote(vote.pollId, vote.optionIndex);
    patchListItem<Poll>(['polls', poll.campId], poll);
    changeVotes((votes) => votes.filter((other) => other !== vote));
  } catch (error) {
    if (isUnanswered(error) || failedWith(error, 'no_session')) return;
    changeVotes((votes) => votes.map((other) => (other === vote ? { ...vote, wasLate: true } : other)));
    showNotice(i18n.t('polls.tooLate'));
  }
  // Only a fetch writes the list to the device.
  void refetchLists(['polls']);
}

// One at a time, so that the last choice is also the last to arrive.
const inTurn = inSingleFile();

export const sendWaitingVotes = (): Promise<void> =>
  inTurn(async () => {
    for (const vote of useUncountedVotes.getState().votes) if (!vote.wasLate) await deliver(vote);
  });

export function queueVote(pollId: string, optionIndex: number): void {
  changeVotes((votes) => [...votes.filter((vote) => vote.pollId !== pollId), { pollId, optionIndex }]);
  void sendWaitingVotes();
}
