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

const MAX_TARGETS = 100_000;

/** A leaky bucket for each target, in this server's memory, so that guessing causes no writes. */
export function limitGuesses({ free, thenEverySeconds }: Allowance): Guess {
  const costMs = thenEverySeconds * 1000;
  const byInstallation = new WeakMap<Db, LRUCache<string, number>>();

  return async ({ db, now }, target, attempt) => {
    const paidOffAt =
      byInstallation.get(db) ?? new LRUCache({ maxSize: MAX_TARGETS, sizeCalculation: () => 1 });
    byInstallation.set(db, paidOffAt);
    const nowMs = Date.parse(now());
    const owedMs = Math.max(0, (paidOffAt.get(target) ?? 0) - nowMs);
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
