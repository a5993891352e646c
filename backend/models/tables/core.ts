import type { RosterImport } from '@/types/imports';

export interface CoreTables {
  meta: { key: string; value: string };
  syncScopes: { scope: string; stampMs: number };
  removals: { scope: string; id: string; removedAt: string };
  /** `id` is a hash of caller, call and attempt id, and `outcome` is encrypted. */
  attempts: { id: string; at: string; outcome: string };
  /** `registrationIds` is a JSON list. */
  imports: RosterImport & { registrationIds: string };
}
