import { logger } from '../../config/logger';

/** Runs `task` again and again, with a pause before each run. Returns what stops it. */
export function repeat(pauseMs: number, task: () => Promise<void>): () => void {
  const timer = setTimeout(() => {
    task()
      .catch((err: unknown) => logger.warn({ err }, 'Work in the background failed'))
      .finally(() => timer.refresh());
  }, pauseMs);
  return () => clearTimeout(timer);
}
