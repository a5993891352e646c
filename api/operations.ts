import type { BackupStatus, Health } from '@/types/operations';
import { get } from './http';

export const fetchHealth = (): Promise<Health> => get('/health');
export const fetchBackupStatus = (): Promise<BackupStatus> => get('/backups');
