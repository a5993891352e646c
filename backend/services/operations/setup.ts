import { existsSync } from 'node:fs';
import type { Kysely } from 'kysely';
import { filesIn } from '../../config/files';
import { mediaFolder, restoreMark } from '../../config/paths';
import { IN_MEMORY, type Settings, StartupError } from '../../config/settings';
import type { Backend, Work } from '../../context';
import { addSampleData } from '../../demo';
import { newToken } from '../../models/ids';
import { ensureMetaTable, readFormat, readMeta, writeMeta } from '../../models/meta';
import { migrations } from '../../models/migrations';
import { ensureRelayTable, lockMigrations } from '../../models/upkeep';
import { addAutomaticBackup } from './automaticBackups';
import { despiteHandover } from './handover';
import { resumeIds } from './orderedIds';

const WRONG_MODE = {
  demo: 'This database holds a real camp, so the demo will not open it. Use the camp command, or another DATA_DIR or DATABASE_URL.',
  real: 'This database was made by the demo. Use another DATA_DIR or DATABASE_URL for a real camp.',
};

export function refuseNewerFormat(format: number): void {
  if (format <= migrations.length) return;
  throw new StartupError(
    `This database is from a newer release (format ${format}; this release reads up to ${migrations.length}). Upgrade to open it.`,
  );
}

/** Returns whether the database was new. Of two servers that start together, the second finds the work done. */
export async function migrate(work: Work): Promise<boolean> {
  const { db } = work;
  await lockMigrations(db);
  const format = await readFormat(db);
  if (format >= migrations.length) return false;

  await ensureMetaTable(db);
  await ensureRelayTable(db);
  await despiteHandover(work, async () => {
    for (const migration of migrations.slice(format)) await migration(db as unknown as Kysely<unknown>);
  });
  await writeMeta(db, 'version', String(migrations.length));
  return format === 0;
}

async function checkStoredData(backend: Backend, format: number): Promise<void> {
  const { signIn, backupDir } = backend.settings;
  refuseNewerFormat(format);
  const isDemoData = (await readMeta(backend.db, 'mode')) === 'demo';
  if (isDemoData !== (signIn.mode === 'demo')) throw new StartupError(WRONG_MODE[signIn.mode]);
  if (format === migrations.length || !backupDir) return;
  await addAutomaticBackup(backend, backupDir).catch((error: Error) => {
    throw new StartupError(
      `The backup before this upgrade, into BACKUP_DIR ${backupDir}, failed: ${error.message} (BACKUP_DIR=off starts without backups.)`,
    );
  });
}

/** A camp that started afresh here would look healthy, and turn every ticket away. */
async function refuseLostDatabase(settings: Settings): Promise<void> {
  const isKept = settings.signIn.mode === 'real' && settings.databaseUrl !== IN_MEMORY;
  if (!isKept || (await filesIn(mediaFolder(settings))).length === 0) return;
  throw new StartupError(
    `DATA_DIR ${settings.dataDir} holds media, but the database is empty. Check DATABASE_URL, restore a backup, or use a new DATA_DIR.`,
  );
}

/** Migrations share one transaction, so a failed or refused start leaves the database as it was. */
export async function prepareDatabase(backend: Backend): Promise<void> {
  const { settings } = backend;
  if (existsSync(restoreMark(settings)))
    throw new StartupError(
      `A restore into DATA_DIR ${settings.dataDir} was cut short, or is still running. Run it again to its end.`,
    );
  const format = await readFormat(backend.db);
  await (format > 0 ? checkStoredData(backend, format) : refuseLostDatabase(settings));

  const isNew = await backend.write(async (work) => {
    if (!(await migrate(work))) return false;
    await writeMeta(work.db, 'mode', settings.signIn.mode);
    await writeMeta(work.db, 'linkSecret', newToken());
    return true;
  });
  await resumeIds(backend);
  if (isNew && settings.sampleData) await addSampleData(backend);
}
