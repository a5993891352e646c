import type { ScanEntry } from '@/types/gate';

export interface ScanRow extends Omit<ScanEntry, 'personName' | 'byName'> {
  campId: string;
  byUserId: string;
  admissionId: string | null;
  /** A hash of caller, place, code and attempt id. */
  attemptKey: string | null;
  /** Counts how often the attempt was judged anew after an undo. */
  attemptRound: number;
}

export interface GateTables {
  scans: ScanRow;
}
