import { MemoryStore, type Options } from 'express-rate-limit';
import type { Call } from '../controllers/call';
import { Refusal } from '../refusal';
import type { Guard } from './guards';

/** Counts by user and never by address, since a whole camp shares one. Callers with no session share one count. */
export function perMinute<Passed extends Call & { userId?: string }>(
  limit: number,
  guard: Guard<Passed>,
): Guard<Passed> {
  const counts = new MemoryStore();
  counts.init({ windowMs: 60_000 } as Options);
  return async (call) => {
    const passed = await guard(call);
    if ((await counts.increment(passed.userId ?? 'anyone')).totalHits <= limit) return passed;
    call.response.setHeader('Retry-After', 60);
    throw new Refusal(429, { reason: 'rate_limited', limit });
  };
}
