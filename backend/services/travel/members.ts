import type { Page } from '@/types/lists';
import type { Member } from '@/types/travel';
import type { Reader } from '../../context';
import { listMembers } from '../../models/members';
import { pageOf } from '../shared/lists';

export const getMembers = (
  reader: Reader,
  campId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<Member>> =>
  pageOf(reader, cursor, (limit) => listMembers(reader.db, campId, q, cursor, limit));
