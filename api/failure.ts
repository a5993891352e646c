import type { RefusalBody } from '@/types/refusals';

/** The server's refusal, or `no_answer` when nothing came back that our server wrote. */
export type FailureBody = Omit<RefusalBody, 'reason'> & { reason: RefusalBody['reason'] | 'no_answer' };

export class CallFailure extends Error {
  readonly body: FailureBody;

  constructor(body: FailureBody) {
    super(body.reason);
    this.body = body;
  }
}

export const failedWith = (error: unknown, ...reasons: FailureBody['reason'][]): boolean =>
  error instanceof CallFailure && reasons.includes(error.body.reason);

/** The server gave no ruling, so the same call is worth making again. */
export const isUnanswered = (error: unknown): boolean =>
  failedWith(error, 'no_answer', 'storage_unavailable', 'server_error', 'rate_limited');
