import { logger } from '../../config/logger';

/** Runs `task` again and again, with a pause before each run. Returns what stops it. */
export function repeat(pauseMs: number, task: () => Promise<void>): () => void {
  let isFailing = false;
  // An outage is logged once, however long it lasts.
  function report(err: unknown): void {
    if (!isFailing) logger.warn({ err }, 'Work in the background failed');
    isFailing = true;
  }
  const timer = setTimeout(() => {
    task()
      .then(() => (isFailing = false), report)
      .finally(() => timer.refresh());
  }, pauseMs);
  return () => clearTimeout(timer);
}
