import type { BackupStatus, Health } from '@/types/operations';
import { getBackupStatus } from '../services/operations/automaticBackups';
import { handedOverAt } from '../services/operations/handover';
import type { Call } from './call';

/** Reads from the database, so that a server which has lost it does not look healthy. */
export const checkHealth = async ({ backend }: Call): Promise<Health> => ({
  ok: true,
  mode: backend.settings.signIn.mode,
  handedOverAt: (await handedOverAt(backend)) ?? null,
});

export const showBackups = ({ backend }: Call): Promise<BackupStatus> => getBackupStatus(backend);
