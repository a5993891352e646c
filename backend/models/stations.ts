import { prepared } from './prepared';
import type { Db } from './tables';

const campsFor = (db: Db, userId: string) =>
  db
    .selectFrom('camps')
    .leftJoin('campOrganizers', (join) =>
      join.onRef('campOrganizers.campId', '=', 'camps.id').on('userId', '=', userId),
    )
    .select(['camps.id', 'status', 'timeZone', 'endDate', 'userId as organizerId']);

/** The camp, with the user's id as `organizerId` if they organize it. */
export const findCampStation = prepared((db, { campId, userId }: { campId: string; userId: string }) =>
  campsFor(db, userId).where('camps.id', '=', campId),
);

/** The same for a ride's camp, with its driver. */
export const findRideStation = prepared((db, { rideId, userId }: { rideId: string; userId: string }) =>
  campsFor(db, userId)
    .innerJoin('rides', 'rides.campId', 'camps.id')
    .select('driverId')
    .where('rides.id', '=', rideId),
);

/** A session, once for each camp that its user organizes and that has not ended before `since`, or once with none. */
export const listSessionCamps = prepared((db, { id, since }: { id: string; since: string }) => {
  const posts = db
    .selectFrom('campOrganizers')
    .innerJoin('camps', 'camps.id', 'campId')
    .select(['userId', 'campId', 'timeZone', 'endDate'])
    .where('endDate', '>=', since);
  return db
    .selectFrom('sessions')
    .leftJoin(posts.as('posts'), 'posts.userId', 'sessions.userId')
    .selectAll('sessions')
    .select(['campId', 'timeZone', 'endDate'])
    .where('sessions.id', '=', id);
});
