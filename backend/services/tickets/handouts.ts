import type { Page } from '@/types/lists';
import type { Handout } from '@/types/tickets';
import type { Reader, Work } from '../../context';
import { handouts, listHandouts } from '../../models/handouts';
import { newOrderedId } from '../../models/ids';
import type { HandoutRow } from '../../models/tables/tickets';
import { pageOf } from '../shared/lists';

export async function logHandout({ db, now }: Work, entry: Omit<HandoutRow, 'id' | 'at'>): Promise<void> {
  await handouts.insert(db, { id: newOrderedId(), at: now(), ...entry });
}

export const getHandouts = (reader: Reader, campId: string, cursor?: string): Promise<Page<Handout>> =>
  pageOf(reader, cursor, (limit) => listHandouts(reader.db, { 'handouts.campId': campId }, limit, cursor));

export const getLatestLinkHandout = async ({ db }: Reader, householdId: string): Promise<Handout | null> =>
  (await listHandouts(db, { householdId, kind: 'link' }, 1))[0] ?? null;
