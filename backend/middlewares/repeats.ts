import Joi from 'joi';
import type { Backend } from '../context';
import type { Call } from '../controllers/call';
import * as field from '../controllers/fields';
import { inputReader } from '../controllers/input';
import { fingerprint } from '../models/ids';
import { Refusal } from '../refusal';
import { runOnce } from '../services/shared/attempts';

const readAttempt = inputReader(Joi.object<{ attemptId?: string }>({ attemptId: field.attemptId }));

const inKeyOrder = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** `callerId` is how a guard names a caller who has no account. */
export type NamedCall = Call & { userId?: string; callerId?: string };

/**
 * Makes a controller safe to repeat after a lost reply. Its first write counts once for a caller, path and
 * `attemptId`: a repeat gets that write's result again, and a repeat with another body is told what was saved.
 */
export const repeatable =
  <Passed extends NamedCall>(controller: (call: Passed) => Promise<unknown>) =>
  async (call: Passed): Promise<unknown> => {
    const { backend, request, userId, callerId = userId } = call;
    let writes = 0;
    let isChanged = false;

    const write: Backend['write'] = async (job) => {
      // Read here, because an upload's fields are known only once its controller has received it.
      const attemptId = writes++ === 0 && callerId && readAttempt(request.body).attemptId;
      if (!attemptId) return backend.write(job);
      const attempt = JSON.stringify([callerId, request.path, attemptId]);
      const asked = fingerprint(JSON.stringify([request.query, request.body], inKeyOrder));
      const outcome = await backend.write((work) => runOnce(work, attempt, asked, job));
      isChanged = outcome.asked !== asked;
      return outcome.result;
    };

    const answer = await controller({ ...call, backend: { ...backend, write } });
    if (isChanged) throw new Refusal(409, { reason: 'attempt_changed', saved: answer });
    return answer;
  };
