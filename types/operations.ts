export type OperationsRefusal = 'storage_unavailable' | 'handed_over';

/** `GET /health` */
export interface Health {
  ok: true;
  mode: 'demo' | 'real';
  /** Since when this server has been read-only, because its data is on another computer. */
  handedOverAt: string | null;
}

/** `GET /backups` */
export interface BackupStatus {
  /** Whether this server backs up by itself. */
  isOn: boolean;
  succeededAt: string | null;
  /** Set while the last try was a failure. */
  failedAt: string | null;
  keptDays: number;
}
