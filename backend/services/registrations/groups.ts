import type { BulkChange, BulkOutcome } from '@/types/registrations';
import { groupBy } from '@/utils/groupBy';
import { foldText } from '@/utils/searchText';
import type { Work } from '../../context';
import { listGroups } from '../../models/registrations';
import type { Db } from '../../models/tables';
import { changeRegistrations } from './registrationChanges';
import { changeSelection } from './selection';

/** Makes a function that spells a group as the camp does already, so that "sao jose" and "São José" count as one. */
export async function groupSpeller(
  db: Db,
  campId: string,
  leaving: { group: string }[] = [],
): Promise<(group: string) => string> {
  const spellings = new Map<string, string>();
  const spell = (group: string): string => {
    const key = foldText(group) || group;
    const spelling = spellings.get(key) ?? group;
    spellings.set(key, spelling);
    return spelling;
  };
  // A group that everyone leaves keeps no claim to its spelling, so that a mistake can be corrected.
  const leavers = groupBy(leaving, ({ group }) => group);
  for (const { group, size } of await listGroups(db, campId))
    if (Number(size) > (leavers.get(group)?.length ?? 0)) spell(group);
  return spell;
}

export const setGroup = (work: Work, campId: string, change: BulkChange): Promise<BulkOutcome> =>
  changeSelection(
    work,
    campId,
    change,
    ({ erasedAt }) => erasedAt === null,
    async (rows) => {
      const spell = await groupSpeller(work.db, campId, rows);
      await changeRegistrations(work, rows, { group: spell(change.group ?? '') });
    },
  );
