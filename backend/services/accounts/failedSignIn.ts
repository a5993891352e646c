import { logger } from '../../config/logger';
import { Refusal } from '../../refusal';

const STATUSES = { invalid_id_token: 401, wrong_password: 401, provider_unreachable: 503 };

/** The caller gets the reason. The cause goes to the log, and must hold no address, password or token. */
export function failedSignIn(reason: keyof typeof STATUSES, cause: unknown): Refusal {
  // A failed fetch says what went wrong only in its own cause.
  const deeper = cause instanceof Error && cause.cause instanceof Error ? ` (${cause.cause.message})` : '';
  logger.warn({ reason, cause: `${String(cause)}${deeper}` }, 'A sign-in failed');
  return new Refusal(STATUSES[reason], { reason });
}
