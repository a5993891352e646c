import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { filesIn, removeFrom, writeWhole } from '../../config/files';
import { mediaFolder, restoreMark } from '../../config/paths';
import { StartupError } from '../../config/settings';
import type { Backend } from '../../context';
import { readFormat, readMeta, writeMeta } from '../../models/meta';
import { raiseAllStamps } from '../../models/sync';
import { countGateMovesSince, hasAccounts, isPostgres } from '../../models/upkeep';
import { listHandovers } from './backup';
import { type Backup, copyMedia, FIRST_RELEASE_FORMAT, mediaOf } from './backupFolders';
import { despiteHandover, endHandover, handedOverAt } from './handover';
import { findObjection, type Holdings } from './restoreRules';
import { migrate, refuseNewerFormat } from './setup';
import { checkSnapshot, loadSnapshot, sqliteIn } from './snapshots';

/** It stays in the data folder until the restore is over, and no server starts meanwhile. */
interface Plan {
  madeAt: string;
  /** Fill an empty installation, replace what was handed over, or add media to a PostgreSQL loaded by hand. */
  aim: 'fill' | 'replace' | 'addMedia';
}

export interface Restored {
  keptDatabase: boolean;
  isReadOnly: boolean;
  missingFiles: number;
}

// These describe the computer, and so do not travel with the data.
const LOCAL_FACTS = ['servedAt', 'backups', 'jobsRanAt'];

function checkFit({ db }: Backend, backup: Backup): void {
  refuseNewerFormat(backup.format);
  if (existsSync(sqliteIn(backup.folder)) === isPostgres(db))
    throw new StartupError(
      `This backup was made ${isPostgres(db) ? 'without' : 'with'} DATABASE_URL. Restore it the same way.`,
    );
}

const readHoldings = async (backend: Backend, { madeAt }: Backup, format: number): Promise<Holdings> => ({
  awaited: (await handedOverAt(backend)) && (await listHandovers(backend)).at(-1),
  greensSinceCopy: format === FIRST_RELEASE_FORMAT ? 0 : await countGateMovesSince(backend.db, madeAt),
});

async function makePlan(backend: Backend, backup: Backup, takeBack: boolean): Promise<Plan> {
  const { db, settings } = backend;
  const { madeAt } = backup;
  const format = await readFormat(db);
  const holdsData = format > 0 && (await hasAccounts(db));
  if (holdsData) {
    const holdings = await readHoldings(backend, backup, format);
    const isUntouched = holdings.greensSinceCopy === 0;
    const mark = restoreMark(settings);
    const cutShort = existsSync(mark) ? (JSON.parse(await readFile(mark, 'utf8')) as Plan) : undefined;
    if (cutShort?.madeAt === madeAt && (isUntouched || cutShort.aim === 'addMedia')) return cutShort;

    // The first release's dumps were made by hand, a moment after their backup.
    const isItsDump = !holdings.awaited && (isUntouched || backup.format === FIRST_RELEASE_FORMAT);
    if (isPostgres(db) && isItsDump && !existsSync(mediaFolder(settings))) return { madeAt, aim: 'addMedia' };

    const objection = findObjection(backup, holdings, takeBack);
    if (objection) throw new StartupError(objection);
  }
  // pg_restore replaces only the tables that its dump knows.
  if (isPostgres(db) && format > backup.format)
    throw new StartupError(
      'This copy is from an older release. Upgrade its server and copy again, or restore into a new database.',
    );
  return { madeAt, aim: holdsData ? 'replace' : 'fill' };
}

/** Returns whether the data stays read-only. */
async function replaceDatabase(
  backend: Backend,
  backup: Backup,
  plan: Plan,
  takeBack: boolean,
): Promise<boolean> {
  const isUsed = (await readFormat(backend.db)) > 0;
  const facts = isUsed ? await Promise.all(LOCAL_FACTS.map((name) => readMeta(backend.db, name))) : [];
  if (plan.aim !== 'addMedia') await loadSnapshot(backend.settings, backup.folder);

  return backend.write(async (work) => {
    const { db } = work;
    const now = work.now();
    // A mere backup of a server that had handed over must not become a second gate.
    if (backup.kind === 'handover' || takeBack) await endHandover(work);
    await migrate(work);
    for (const [index, name] of LOCAL_FACTS.entries()) await writeMeta(db, name, facts[index]);
    // Phones may hold changes that the backup lacks, so each gets its lists whole once more.
    await writeMeta(db, 'restoredAt', now);
    await despiteHandover(work, () => raiseAllStamps(db, now));
    return (await handedOverAt(work)) !== undefined;
  });
}

/** A server may be running meanwhile. Run again with the same backup, a restore that was cut short carries on. */
export async function restore(backend: Backend, backup: Backup, takeBack: boolean): Promise<Restored> {
  checkFit(backend, backup);
  const plan = await makePlan(backend, backup, takeBack);
  if (plan.aim !== 'addMedia') await checkSnapshot(backend.settings, backup.folder);
  const [mark, target] = [restoreMark(backend.settings), mediaFolder(backend.settings)];
  await writeWhole(mark, JSON.stringify(plan));

  const wanted = new Set(backup.media);
  const deletedSince =
    plan.aim === 'replace' ? (await filesIn(target)).filter((name) => !wanted.has(name)) : [];
  const copied = await copyMedia(backup.media, mediaOf(backup), target);
  const isReadOnly = await replaceDatabase(backend, backup, plan, takeBack);
  await removeFrom(target, deletedSince);

  await rm(mark);
  return { keptDatabase: plan.aim === 'addMedia', isReadOnly, missingFiles: wanted.size - copied.length };
}
