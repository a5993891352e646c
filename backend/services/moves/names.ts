import { listActors } from '../../models/passes';
import type { Db } from '../../models/tables';

type Signed = { byId: string | null };

export interface Signature {
  byName: string | null;
  byPass: boolean;
}

/** Looks up who made these entries. The name is empty for a deleted account, and null for the server itself. */
export async function signaturesOf(db: Db, entries: Signed[]): Promise<(entry: Signed) => Signature> {
  const ids = [...new Set(entries.flatMap(({ byId }) => byId ?? []))];
  const actors = new Map((ids.length > 0 ? await listActors(db, ids) : []).map((actor) => [actor.id, actor]));
  return ({ byId }) => ({
    byName: byId === null ? null : (actors.get(byId)?.name ?? ''),
    byPass: byId !== null && actors.get(byId)?.isPass === 1,
  });
}

export const nameOfActor = async (db: Db, id: string | null | undefined): Promise<string> =>
  (id && (await listActors(db, [id]))[0]?.name) ?? '';
