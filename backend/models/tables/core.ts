export interface CoreTables {
  meta: { key: string; value: string };
  syncScopes: { scope: string; stampMs: number };
  removals: { scope: string; id: string; removedAt: string };
}
