import { logger } from '../../config/logger';
import type { Backend } from '../../context';
import { readMeta, replaceMeta } from '../../models/meta';
import { purgeSignIns } from '../accounts/purge';
import { finishErasures } from '../registrations/erasure';
import { purgeAttempts } from '../shared/attempts';
import { backUpIfDue } from './automaticBackups';
import { handedOverAt } from './handover';
import { repeat } from './repeat';
import { sweepUploads } from './uploads';

type Job = (backend: Backend) => Promise<unknown>;

// Each runs about once a minute, so it must be quick when it has nothing to do.
const DATABASE_JOBS: Job[] = [finishErasures, purgeSignIns, purgeAttempts];
const FILE_JOBS: Job[] = [sweepUploads, backUpIfDue];

const ROUND_MS = 60_000;
const LOOK_EVERY_MS = 2000;

/** Runs every job now. One that fails does not stop the next. */
export async function runTimedJobs(backend: Backend): Promise<void> {
  for (const job of (await handedOverAt(backend)) ? FILE_JOBS : [...DATABASE_JOBS, ...FILE_JOBS])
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
export const startTimedJobs = (backend: Backend): (() => void) =>
  repeat(LOOK_EVERY_MS, async () => {
    if (await claimRound(backend)) await runTimedJobs(backend);
  });
