import type { BadgeFilter } from '@/types/tickets';
import { inBatches } from './batches';
import type { Db } from './tables';
import type { RegistrationRow } from './tables/registrations';
import type { PrintedBadgeRow } from './tables/tickets';

const COLUMNS = ['id', 'householdId', 'personName', 'group', 'status', 'qrToken'] as const;

export interface BadgeRow extends Pick<RegistrationRow, (typeof COLUMNS)[number]> {
  printedLook: string | null;
}

/** By group and then by name, which is how the cut badges are handed out. */
export const listBadgeRows = (
  db: Db,
  campId: string,
  { group, householdId, ids }: BadgeFilter,
  limit: number,
): Promise<BadgeRow[]> =>
  db
    .selectFrom('registrations')
    .leftJoin('printedBadges', 'registrationId', 'id')
    .select([...COLUMNS, 'look as printedLook'])
    .where((where) => where.and({ campId, group, householdId }))
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids ?? []))
    .where('status', '!=', 'cancelled')
    .where('erasedAt', 'is', null)
    .where('erasureAskedAt', 'is', null)
    .orderBy('group')
    .orderBy('nameKey')
    .orderBy('id')
    .limit(limit)
    .execute();

export async function markPrinted(db: Db, rows: PrintedBadgeRow[]): Promise<void> {
  await inBatches(rows, (batch) =>
    db
      .insertInto('printedBadges')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('registrationId').doUpdateSet(({ ref }) => ({ look: ref('excluded.look') })),
      )
      .execute(),
  );
}
