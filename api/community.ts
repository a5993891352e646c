import type { ChatMessage, PointEntry, PointsInput, Poll, Reveal } from '@/types/community';
import type { Page } from '@/types/lists';
import type { AsTyped } from '@/types/refusals';
import { get, post, put } from './http';

export const addPoints = (teamId: string, input: AsTyped<PointsInput>): Promise<PointEntry> =>
  post(`/teams/${teamId}/points`, input);
export const fetchPoints = (campId: string, cursor?: string): Promise<Page<PointEntry>> =>
  get(`/camps/${campId}/points`, { cursor });

export const fetchReveal = (campId: string): Promise<Reveal> => get(`/camps/${campId}/reveal`);
export const startReveal = (campId: string, winnerTeamId?: string): Promise<Reveal> =>
  post(`/camps/${campId}/reveal`, { winnerTeamId });
export const resetReveal = (campId: string): Promise<Reveal> => post(`/camps/${campId}/reveal/reset`);

export const sendVote = (pollId: string, optionIndex: number): Promise<Poll> =>
  put(`/polls/${pollId}/vote`, { optionIndex });

export const fetchMessages = (campId: string, cursor?: string): Promise<Page<ChatMessage>> =>
  get(`/camps/${campId}/messages`, { cursor });
export const postMessage = (
  campId: string,
  input: { text: string; attemptId: string },
): Promise<ChatMessage> => post(`/camps/${campId}/messages`, input);
