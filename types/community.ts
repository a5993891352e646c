export interface TeamInput {
  name: string;
  color: string;
}

export interface Team extends TeamInput {
  id: string;
  campId: string;
  points: number;
  rank: number;
}

export interface PointsInput {
  delta: number;
  reason: string;
  /** Makes a repeated request count once. */
  attemptId?: string | null;
}

export interface PointEntry extends Required<PointsInput> {
  id: string;
  campId: string;
  teamId: string;
  byUserId: string | null;
  createdAt: string;
}

export const COUNTDOWN_MS = 10_000;

export interface Reveal {
  id: string;
  campId: string;
  state: 'idle' | 'countdown' | 'revealed';
  startedAt: string | null;
  /** Only once revealed. */
  winnerTeamId?: string;
  /** Lets a phone with a wrong clock count from `startedAt`. */
  serverTime: string;
}

export const POLL_STATES = ['open', 'closed'] as const;

export interface PollInput {
  question: string;
  options: string[];
  state: (typeof POLL_STATES)[number];
  closesAt: string | null;
}

export interface Poll extends PollInput {
  id: string;
  campId: string;
  tally: number[];
  myVote: number | null;
}

export interface ChatMessage {
  id: string;
  campId: string;
  userId: string | null;
  userName: string;
  text: string;
  createdAt: string;
  deleted: boolean;
  attemptId: string | null;
}

export type CommunityRefusal =
  'no_teams' | 'tie_needs_winner' | 'not_a_leader' | 'reveal_started' | 'poll_closed' | 'poll_has_votes';
