import Joi from 'joi';
import { CODE_METHODS } from '@/types/gate';
import { LIMITS } from '@/utils/limits';
import * as field from './fields';
import { inputReader } from './input';

/** The fields that every scan has. Any text is a fair `code`: what is no ticket gets a red, not a 400. */
export const scanFields = {
  code: Joi.string().allow('').max(LIMITS.scannedText).required(),
  attemptId: field.attemptId,
  method: field.oneOf(CODE_METHODS),
};

export const readAttempt = inputReader(Joi.object<{ attemptId?: string }>({ attemptId: field.attemptId }));
