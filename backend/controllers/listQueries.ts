import Joi from 'joi';
import * as field from './fields';
import { inputReader } from './input';

export const readCursor = inputReader(Joi.object<{ cursor?: string }>({ cursor: field.id.empty('') }));

export const readUpdatedSince = inputReader(
  Joi.object<{ updatedSince?: string }>({ updatedSince: field.instant.empty('') }),
);
