import type { Language, Profile, Session, SignInConfig, User } from '@/types/accounts';
import { get, patch, post, remove } from './http';

export const fetchSignInConfig = (): Promise<SignInConfig> => get('/auth/config');
export const createSession = (idToken: string, language: Language): Promise<Session> =>
  post('/auth/session', { idToken, language });
export const revokeSession = (): Promise<unknown> => remove('/auth/session');

export const fetchMe = (): Promise<User> => get('/me');
export const saveProfile = (changes: Partial<Profile>): Promise<User> => patch('/me', changes);
export const deleteMe = (): Promise<unknown> => remove('/me');
