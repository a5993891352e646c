import type { Camp, CampInput, CampStatus } from '@/types/camps';
import { hasEnded } from '@/utils/campTime';
import type { Reader, Work } from '../../context';
import { camps, listCampViews } from '../../models/camps';
import { newId } from '../../models/ids';
import { insertOrganizer, listOrganizerPosts } from '../../models/organizers';
import { countArrivals } from '../../models/roster';
import type { CampRow } from '../../models/tables/accounts';
import { badInput, brokenRule, found } from '../../refusal';

/** A camp turns past by the clock. A draft stays a draft, or it would become public by growing old. */
export const currentStatus = (
  camp: Pick<CampRow, 'status' | 'endDate' | 'timeZone'>,
  now: string,
): CampStatus => (camp.status !== 'draft' && hasEnded(camp, now) ? 'past' : camp.status);

export async function getCamps({ db, now }: Reader, userId: string, campId?: string): Promise<Camp[]> {
  const views = await listCampViews(db, userId, campId);
  const organizerIds = new Map(views.map(({ id }) => [id, [] as string[]]));
  for (const post of await listOrganizerPosts(db, { campId }))
    organizerIds.get(post.campId)?.push(post.userId);
  return views.map(({ taken, onHold, ...camp }) => ({
    ...camp,
    featured: camp.featured === 1,
    status: currentStatus(camp, now()),
    organizerIds: organizerIds.get(camp.id) ?? [],
    placesLeft: camp.capacity - Number(taken),
    mine: camp.role !== 'visitor' || Boolean(onHold),
  }));
}

export const getCamp = async (reader: Reader, userId: string, campId: string): Promise<Camp> =>
  found((await getCamps(reader, userId, campId))[0]);

function checkDates({ startDate, endDate }: CampRow): void {
  if (endDate < startDate) throw badInput('ends_before_start', 'endDate');
}

export async function createCamp(work: Work, userId: string, input: CampInput): Promise<Camp> {
  const blank = { lat: null, lng: null, description: '', priceNote: '' };
  const camp = {
    ...blank,
    ...input,
    id: newId(),
    creatorId: userId,
    featured: Number(input.featured ?? false),
  };
  checkDates(camp);
  await camps.insert(work.db, camp);
  await insertOrganizer(work.db, { campId: camp.id, userId });
  return getCamp(work, userId, camp.id);
}

export async function changeCamp(
  work: Work,
  userId: string,
  campId: string,
  changes: Partial<CampInput>,
): Promise<Camp> {
  const before = found(await camps.lock(work.db, campId));
  const camp = { ...before, ...changes, featured: Number(changes.featured ?? before.featured) };
  checkDates(camp);
  const { expected } = await countArrivals(work.db, campId);
  if (camp.capacity < expected) throw brokenRule('capacity_below_taken', 'capacity', expected);
  await camps.update(work.db, campId, camp);
  work.afterCommit(async (live) => {
    live.toCamp(campId, 'changed', { topic: 'camps' });
    live.toCamp(campId, 'changed', { topic: 'tickets' });
    if (camp.status === 'draft') await live.reviewAccess(campId);
  });
  return getCamp(work, userId, campId);
}
