import { foldText } from '@/utils/searchText';
import { listGroups } from '../../models/registrations';
import type { Db } from '../../models/tables';

/** Makes a function that spells a group as the camp does already, so that "sao jose" and "São José" count as one. */
export async function groupSpeller(db: Db, campId: string): Promise<(group: string) => string> {
  const spellings = new Map<string, string>();
  const spell = (group: string): string => {
    const key = foldText(group) || group;
    const spelling = spellings.get(key) ?? group;
    spellings.set(key, spelling);
    return spelling;
  };
  (await listGroups(db, campId)).forEach(spell);
  return spell;
}
