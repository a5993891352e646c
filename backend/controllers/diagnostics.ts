import Joi from 'joi';
import type { ErrorReport } from '@/types/programme';
import { LIMITS } from '@/utils/limits';
import { logger } from '../config/logger';
import type { Call } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readReport = inputReader(
  Joi.object<ErrorReport>({
    message: field.text(LIMITS.errorMessage).required(),
    stack: field.optionalText(LIMITS.errorStack),
    platform: field.oneOf(['ios', 'android', 'web']),
  }),
);

/** Logs these three fields and nothing about who sent them. */
export const reportError = async ({ request }: Call): Promise<void> =>
  logger.warn({ report: readReport(request.body) }, 'The app reported an error');
