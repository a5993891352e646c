import Joi from 'joi';
import {
  type Credentials,
  type IdToken,
  type NewAccount,
  PASSWORD_LENGTH,
  type PasswordChange,
  type PasswordReset,
} from '@/types/accounts';
import { changePassword, resetPassword, signUp } from '../services/accounts/passwords';
import { signInWithPassword } from '../services/accounts/passwordSignIn';
import type { Call, UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { linkCode } from './linkCode';

// Taken as typed: a space is part of a password.
const password = Joi.string().max(PASSWORD_LENGTH.max).required();
const email = field.email.required();
const deviceId = field.attemptId;
const chosenByLink = { password, deviceId, code: linkCode.required(), attemptId: field.attemptId };

const readCredentials = inputReader(Joi.object<Credentials>({ email, password, deviceId }));
const readNewAccount = inputReader(Joi.object<NewAccount>({ email, ...chosenByLink }));
const readReset = inputReader(Joi.object<PasswordReset>(chosenByLink));
const readChange = inputReader(Joi.object<PasswordChange>({ currentPassword: password, password, deviceId }));

export const createAccount = async ({ backend, request }: Call): Promise<IdToken> => ({
  idToken: await signUp(backend, readNewAccount(request.body)),
});

export const signIn = async ({ backend, request }: Call): Promise<IdToken> => ({
  idToken: await signInWithPassword(backend, readCredentials(request.body)),
});

export const reset = async ({ backend, request }: Call): Promise<IdToken> => ({
  idToken: await resetPassword(backend, readReset(request.body)),
});

export const change = ({ backend, request, userId, sessionId }: UserCall): Promise<void> =>
  changePassword(backend, { userId, sessionId }, readChange(request.body));
