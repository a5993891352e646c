import { ownUrls } from '../config/address';
import type { Settings } from '../config/settings';
import { closeStorage, explainStartFailure, openStorage } from '../config/startup';
import { type Backend, createBackend } from '../context';
import { readFormat, readMeta } from '../models/meta';
import { createLive, createSocketServer } from '../socket/live';

/** Opens the data for one command, whether or not a server is running on it. */
export async function withBackend<Result>(
  settings: Settings,
  task: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const database = openStorage(settings);
  try {
    const format = await readFormat(database.db).catch((error: unknown) => {
      throw explainStartFailure(error, settings);
    });
    const lastServedAt = format > 0 ? await readMeta(database.db, 'servedAt') : undefined;
    const url = settings.publicUrl ?? lastServedAt ?? ownUrls(settings, settings.port)[0];
    const live = createLive(createSocketServer(), database.db);
    return await task(createBackend(database, { settings, live, publicUrl: () => url }));
  } finally {
    await closeStorage(database);
  }
}
