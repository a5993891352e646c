import type { RosterImport } from '@/types/imports';
import { inBatches } from './batches';
import { rowsOf } from './rows';
import type { Db } from './tables';

export const imports = rowsOf('imports');

/** Newest first. */
export const listImports = (db: Db, campId: string): Promise<RosterImport[]> =>
  db
    .selectFrom('imports')
    .select(['id', 'campId', 'at', 'count'])
    .where('campId', '=', campId)
    .orderBy('id', 'desc')
    .execute();

export const listByTicketNumbers = (
  db: Db,
  ids: string[],
): Promise<Record<'id' | 'campId' | 'householdId', string>[]> =>
  inBatches(ids, (batch) =>
    db.selectFrom('registrations').select(['id', 'campId', 'householdId']).where('id', 'in', batch).execute(),
  );
