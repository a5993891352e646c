/** Who makes a change: an account, a gate pass, or the server when time runs out. */
export type Actor = { kind: 'user' | 'pass'; id: string } | { kind: 'system'; id: null };

export const byUser = (id: string): Actor => ({ kind: 'user', id });

export const BY_SYSTEM: Actor = { kind: 'system', id: null };
