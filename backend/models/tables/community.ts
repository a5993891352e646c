import type { ChatMessage, PointEntry, Poll, Team } from '@/types/community';

export interface CommunityTables {
  teams: Omit<Team, 'points' | 'rank'>;
  pointEntries: PointEntry;
  /** `id` is the camp's. With no row the reveal is idle; the clock tells the other two states apart. */
  reveals: { id: string; winnerTeamId: string; startedAt: string };
  /** `options` is a JSON array. */
  polls: Omit<Poll, 'options' | 'tally' | 'myVote'> & { options: string };
  votes: { pollId: string; userId: string; optionIndex: number };
  /** A deleted message has no text. */
  messages: Omit<ChatMessage, 'userName' | 'deleted'>;
}
