import { readMeta } from '../models/meta';
import type { Call } from './call';

/** Reads from the database, so that a server which has lost it does not look healthy. */
export const checkHealth = async ({ backend }: Call): Promise<{ ok: true; mode?: string }> => ({
  ok: true,
  mode: await readMeta(backend.db, 'mode'),
});
