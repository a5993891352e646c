import Joi from 'joi';
import { type Language, LANGUAGES } from '@/types/accounts';
import { LIMITS } from '@/utils/limits';
import { getUser } from '../services/accounts/profile';
import type { UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

// A list by name has a name in its cursor.
const LONGEST_CURSOR = 5000;

export const readCursor = inputReader(
  Joi.object<{ cursor?: string }>({ cursor: field.text(LONGEST_CURSOR).empty('') }),
);

export const readUpdatedSince = inputReader(
  Joi.object<{ updatedSince?: string }>({ updatedSince: field.instant.empty('') }),
);

export const readSearch = inputReader(Joi.object<{ q?: string }>({ q: field.optionalText(LIMITS.search) }));

const readLanguage = inputReader(Joi.object<{ language?: Language }>({ language: field.oneOf(LANGUAGES) }));

/** The language that the query asks for, or else the profile's. */
export const languageOf = async ({ backend, request, userId }: UserCall): Promise<Language> =>
  readLanguage(request.query).language ?? (await getUser(backend, userId)).language;
