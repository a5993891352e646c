import Joi from 'joi';
import {
  type Language,
  LANGUAGES,
  type Profile,
  type Session,
  type SignInConfig,
  type User,
} from '@/types/accounts';
import { LIMITS } from '@/utils/limits';
import { deleteAccount } from '../services/accounts/erasure';
import { getUser, updateProfile } from '../services/accounts/profile';
import { closeSession, openSession } from '../services/accounts/sessions';
import type { Call, UserCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const readSignIn = inputReader(
  Joi.object<{ idToken: string; language: Language }>({
    idToken: field.text(16_000).required(),
    language: field.oneOf(LANGUAGES).default('en'),
  }),
);

const readProfile = patchReader(
  Joi.object<Profile>({
    name: field.text(LIMITS.name),
    phone: field.phone.allow('', null),
    church: field.optionalText(LIMITS.title),
    language: field.oneOf(LANGUAGES),
  }),
);

export const signInConfig = ({ backend }: Call): Promise<SignInConfig> => backend.identity.config();

export async function signIn({ backend, request }: Call): Promise<Session> {
  const { idToken, language } = readSignIn(request.body);
  return openSession(backend, idToken, language);
}

export const signOut = ({ backend, sessionId }: UserCall): Promise<void> =>
  backend.write((work) => closeSession(work, sessionId));

export const show = ({ backend, userId }: UserCall): Promise<User> => getUser(backend, userId);

export async function update({ backend, request, userId }: UserCall): Promise<User> {
  const changes = readProfile(request.body);
  await backend.write((work) => updateProfile(work, userId, changes));
  return getUser(backend, userId);
}

export const remove = ({ backend, userId }: UserCall): Promise<void> =>
  backend.write((work) => deleteAccount(work, userId));
