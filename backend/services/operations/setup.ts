import type { Kysely } from 'kysely';
import { StartupError } from '../../config/settings';
import type { Backend } from '../../context';
import { addSampleData } from '../../demo';
import { newToken } from '../../models/ids';
import { ensureMetaTable, readMeta, writeMeta } from '../../models/meta';
import { migrations } from '../../models/migrations';
import type { Db } from '../../models/tables';

const WRONG_MODE = {
  demo: 'This database holds a real camp, so the demo will not open it. Use the camp command, or another DATA_DIR or DATABASE_URL.',
  real: 'This database was made by the demo. Use another DATA_DIR or DATABASE_URL for a real camp.',
};

/** Returns whether the database was new. */
async function migrate(db: Db, mode: keyof typeof WRONG_MODE): Promise<boolean> {
  await ensureMetaTable(db);
  const version = Number((await readMeta(db, 'version')) ?? 0);
  if (version > migrations.length) {
    throw new StartupError(
      `This database is from a newer release (format ${version}; this release reads up to ${migrations.length}). Upgrade to open it.`,
    );
  }
  const isDemoData = (await readMeta(db, 'mode')) === 'demo';
  if (version > 0 && isDemoData !== (mode === 'demo')) throw new StartupError(WRONG_MODE[mode]);
  if (version === migrations.length) return false;

  for (const migration of migrations.slice(version)) await migration(db as unknown as Kysely<unknown>);
  await writeMeta(db, 'version', String(migrations.length));
  await writeMeta(db, 'mode', mode);
  if (version === 0) await writeMeta(db, 'linkSecret', newToken());
  return version === 0;
}

/** Migrations share one transaction, so a failed or refused start leaves the database as it was. */
export async function prepareDatabase(backend: Backend): Promise<void> {
  const isNew = await backend.write(({ db }) => migrate(db, backend.settings.signIn.mode));
  if (isNew && backend.settings.sampleData) await addSampleData(backend);
}
