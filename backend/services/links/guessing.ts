import { LRUCache } from 'lru-cache';
import type { Backend } from '../../context';
import type { Db } from '../../models/tables';
import { Refusal } from '../../refusal';

interface Allowance {
  /** Wrong guesses in a row before any wait. */
  free: number;
  thenEverySeconds: number;
}

/** `attempt` answers undefined for a wrong guess. */
type Guess = <Found>(
  backend: Backend,
  target: string,
  attempt: () => Promise<Found | undefined>,
) => Promise<Found | undefined>;

// Not `max`, which would take all of that memory at once.
const CAPACITY = { maxSize: 100_000, sizeCalculation: () => 1 };

/** A leaky bucket for each target, in this server's memory, so that guessing causes no writes. */
export function limitGuesses({ free, thenEverySeconds }: Allowance): Guess {
  const costMs = thenEverySeconds * 1000;
  const byInstallation = new WeakMap<Db, LRUCache<string, number>>();

  return async ({ db, now }, target, attempt) => {
    const paidOffAt = byInstallation.get(db) ?? new LRUCache(CAPACITY);
    byInstallation.set(db, paidOffAt);
    const nowMs = Date.parse(now());
    const aheadMs = (paidOffAt.get(target) ?? 0) - nowMs;
    // More than the bucket holds means that the clock was set back.
    const owedMs = aheadMs > free * costMs ? 0 : Math.max(0, aheadMs);
    if (owedMs > (free - 1) * costMs) throw new Refusal(429, { reason: 'rate_limited' });
    // Charged first, or guesses sent all at once would each find the bucket empty.
    paidOffAt.set(target, nowMs + owedMs + costMs);
    let wasWrong = false;
    try {
      const result = await attempt();
      wasWrong = result === undefined;
      return result;
    } finally {
      if (!wasWrong) paidOffAt.set(target, (paidOffAt.get(target) ?? 0) - costMs);
    }
  };
}
