import { sql } from 'kysely';
import { prepared } from './prepared';
import type { Db } from './tables';
import type { RideNoticeRow } from './tables/travel';

/** Stores nothing for an account that is being deleted at this moment. */
export async function keepNotice(db: Db, { id, userId, seatId, kind, at }: RideNoticeRow): Promise<void> {
  const notice = db
    .selectFrom('users')
    .select(['users.id as userId', ...[id, seatId, kind, at].map((value) => sql.val(value).as('value'))])
    .where('users.id', '=', userId)
    .forKeyShare();
  await db
    .insertInto('rideNotices')
    .columns(['userId', 'id', 'seatId', 'kind', 'at'])
    .expression(notice)
    .onConflict((conflict) => conflict.columns(['seatId', 'userId']).doUpdateSet({ id, kind, at }))
    .execute();
}

/** Newest first. A notice goes once its reader has no part in the ride, since they may be unable to open it. */
export const listNotices = prepared((db, { userId, endedSince }: { userId: string; endedSince: string }) =>
  db
    .selectFrom('rideNotices')
    .innerJoin('seats', 'seats.id', 'seatId')
    .innerJoin('rides', 'rides.id', 'rideId')
    .innerJoin('registrations', 'registrations.id', 'registrationId')
    .innerJoin('camps', 'camps.id', 'rides.campId')
    .select(['rideNotices.id', 'kind', 'at', 'rides.campId', 'rideId', 'personName'])
    .where('rideNotices.userId', '=', userId)
    .where('endDate', '>=', endedSince)
    .where('camps.status', '!=', 'draft')
    .where((where) =>
      where
        .case()
        .when('driverId', '=', userId)
        .then(where('rides.state', '!=', 'cancelled'))
        .else(where('registrations.status', '!=', 'cancelled'))
        .end(),
    )
    .orderBy('at', 'desc')
    .orderBy('sequence'),
);

export async function dropNotices(db: Db, userId: string, ids: string[]): Promise<void> {
  await db.deleteFrom('rideNotices').where('userId', '=', userId).where('id', 'in', ids).execute();
}

export async function dropSeatNotices(db: Db, seatId: string): Promise<void> {
  await db.deleteFrom('rideNotices').where('seatId', '=', seatId).execute();
}
