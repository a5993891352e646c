import type { Camp, CampInput, CampStatus } from '@/types/camps';
import { hasEnded } from '@/utils/campTime';
import type { Reader, Work } from '../../context';
import { camps, type CampView, findCampView, listCampViews } from '../../models/camps';
import { newId } from '../../models/ids';
import { insertOrganizer } from '../../models/organizers';
import { countPlacesTaken } from '../../models/registrations';
import type { CampRow } from '../../models/tables/accounts';
import { users } from '../../models/users';
import { badInput, brokenRule, found } from '../../refusal';

type Timing = Pick<CampRow, 'status' | 'endDate' | 'timeZone'>;

const ON_TICKETS = ['title', 'startDate', 'endDate', 'timeZone'] as const;

/** A camp turns past by the clock. A draft stays a draft, or it would become public by growing old. */
export const currentStatus = (camp: Timing, now: string): CampStatus =>
  camp.status !== 'draft' && hasEnded(camp, now) ? 'past' : camp.status;

/** Whether its albums are open to the whole church. Only the calendar opens them: marking a camp Past does not. */
export const showsMemories = (camp: Timing, now: string): boolean =>
  camp.status !== 'draft' && hasEnded(camp, now);

const toCamp = ({ taken, onHold, organizerIds, creatorId, ...camp }: CampView, now: string): Camp => ({
  ...camp,
  featured: camp.featured === 1,
  status: currentStatus(camp, now),
  organizerIds: organizerIds?.split(',').sort() ?? [],
  placesLeft: camp.capacity - Number(taken),
  mine: camp.role !== 'visitor' || Boolean(onHold),
});

export const getCamps = async ({ db, now }: Reader, userId: string): Promise<Camp[]> =>
  (await listCampViews(db, { userId })).map((view) => toCamp(view, now()));

export const getCamp = async ({ db, now }: Reader, userId: string, campId: string): Promise<Camp> =>
  toCamp(found((await findCampView(db, { userId, campId }))[0]), now());

/** Past is stored only for a camp that an organizer ends early, so correcting the dates of an old camp revives it. */
function statusToStore(before: CampRow, after: CampRow, now: string): CampStatus {
  if (after.status !== 'past' || !hasEnded(before, now)) return after.status;
  return before.status === 'closed' ? 'closed' : 'open';
}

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
  // Someone who is taken off ORGANIZER_EMAILS later has still organized.
  found(await users.update(work.db, userId, { hasJoined: 1 }));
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
  camp.status = statusToStore(before, camp, work.now());
  checkDates(camp);
  const taken = await countPlacesTaken(work.db, campId);
  if (camp.capacity < taken) throw brokenRule('capacity_below_taken', 'capacity', taken);
  await camps.update(work.db, campId, camp);
  work.afterCommit(async (live) => {
    live.toCamp(campId, 'changed', { topic: 'camps' });
    if (ON_TICKETS.some((name) => camp[name] !== before[name]))
      live.toCamp(campId, 'changed', { topic: 'tickets' });
    if (camp.capacity !== before.capacity) live.recountPlaces(campId);
    if (camp.status === 'draft') await live.reviewAccess(campId);
  });
  return getCamp(work, userId, campId);
}
