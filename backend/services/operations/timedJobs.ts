import { logger } from '../../config/logger';
import type { Backend } from '../../context';
import { readMeta, replaceMeta } from '../../models/meta';

type Job = (backend: Backend) => Promise<unknown>;

/** Each runs about once a minute, so it must be quick when it has nothing to do. */
const JOBS: Job[] = [];

const ROUND_MS = 60_000;
const LOOK_EVERY_MS = 10_000;

/** Runs every job now. One that fails does not stop the next. */
export async function runTimedJobs(backend: Backend): Promise<void> {
  for (const job of JOBS)
    await job(backend).catch((err: unknown) => logger.error({ err, job: job.name }, 'A timed job failed'));
}

/** Of the servers that share a database, one gets each round. */
export async function claimRound(backend: Backend): Promise<boolean> {
  const [now, last] = [backend.now(), await readMeta(backend.db, 'jobsRanAt')];
  // A round in the future means that the clock was set back.
  if (last && Math.abs(Date.parse(now) - Date.parse(last)) < ROUND_MS) return false;
  return backend.write(({ db }) => replaceMeta(db, 'jobsRanAt', last, now));
}

/** Returns what stops them. */
export function startTimedJobs(backend: Backend): () => void {
  const timer = setInterval(() => {
    claimRound(backend)
      .then((isOurs) => (isOurs ? runTimedJobs(backend) : undefined))
      .catch((err: unknown) => logger.warn({ err }, 'Timed jobs could not start'));
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
