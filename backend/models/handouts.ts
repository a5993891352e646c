import type { Handout } from '@/types/tickets';
import { rowsOf } from './rows';
import type { Db } from './tables';

export const handouts = rowsOf('handouts');

type HandoutFilter = { 'handouts.campId': string } | { householdId: string; kind: Handout['kind'] };

/** Newest first. */
export const listHandouts = (
  db: Db,
  filter: HandoutFilter,
  limit: number,
  beforeId?: string,
): Promise<Handout[]> =>
  db
    .selectFrom('handouts')
    .leftJoin('users', 'users.id', 'byUserId')
    .leftJoin('households', 'households.id', 'householdId')
    .select(['handouts.id', 'kind', 'at', 'ticketCount', 'group'])
    .select(['users.name as byName', 'households.name as householdName'])
    .where((where) => where.and(filter))
    .$if(beforeId !== undefined, (query) => query.where('handouts.id', '<', beforeId ?? ''))
    .orderBy('handouts.id', 'desc')
    .limit(limit)
    .execute();
