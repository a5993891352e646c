import type { Work } from '../../context';
import { listOrganizerPosts } from '../../models/organizers';
import { listHousehold } from '../../models/registrations';
import { cancelUpcomingRides } from '../travel/rideChanges';

/** A hold is not leaving: a driver who has yet to pay keeps their passengers. */
const hasLeft = async ({ db }: Work, campId: string, userId: string): Promise<boolean> =>
  (await listHousehold(db, { userId, campId })).every(({ status }) => status === 'cancelled') &&
  (await listOrganizerPosts(db, { campId, userId })).length === 0;

/** Call after anything that may have changed an account's role in a camp. */
export async function settleMembership(work: Work, campId: string, userId: string | null): Promise<void> {
  if (!userId) return;
  if (await hasLeft(work, campId, userId))
    await cancelUpcomingRides(work, { 'rides.campId': campId, 'rides.driverId': userId });
  work.afterCommit(async (live) => {
    await live.reviewAccess(campId, userId);
    live.toUser(userId, 'changed', { topic: 'camps' });
  });
}
