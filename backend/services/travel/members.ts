import type { Page } from '@/types/lists';
import type { Member } from '@/types/travel';
import type { Reader } from '../../context';
import { listMembers } from '../../models/members';
import { pageByName } from '../shared/pagesByName';

export async function getMembers(
  reader: Reader,
  campId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Member>> {
  const page = await pageByName(reader, cursor, (after, limit) =>
    listMembers(reader.db, campId, q, after, limit),
  );
  return { ...page, items: page.items.map(({ id, name, church }) => ({ id, name, church })) };
}
