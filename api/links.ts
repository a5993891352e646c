import type { User } from '@/types/accounts';
import type { LinkPreview, SharedLink } from '@/types/links';
import { get, post } from './http';

export const previewLink = (code: string): Promise<LinkPreview> => post('/auth/link', { code });
export const acceptLink = (code: string, attemptId: string): Promise<User> =>
  post('/me/join', { code, attemptId });

export const fetchJoinLink = (): Promise<SharedLink> => get('/join-link');
export const replaceJoinLink = (attemptId: string): Promise<SharedLink> => post('/join-link', { attemptId });

export const inviteCreator = (attemptId: string): Promise<SharedLink> => post('/creator-link', { attemptId });
export const inviteOrganizer = (campId: string, attemptId: string): Promise<SharedLink> =>
  post(`/camps/${campId}/organizer-link`, { attemptId });
export const issueResetLink = (userId: string, attemptId: string): Promise<SharedLink> =>
  post(`/users/${userId}/reset-link`, { attemptId });
