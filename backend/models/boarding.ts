import type { AdmittedTicket } from './checkin';
import { prepared } from './prepared';

/** Locks one seat and nothing else. A seat that was never confirmed has no ticket. */
export const lockBoardingTicket = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('seats')
    .innerJoin('rides', 'rides.id', 'rideId')
    .innerJoin('registrations', 'registrations.id', 'registrationId')
    .select([
      'seats.id',
      'registrationId',
      'rideId as scopeId',
      'ticketToken as token',
      'seats.status',
      'endedBy',
    ])
    .select(['seats.admissionId', 'boardedAt as admittedAt', 'boardedBy as admittedBy'])
    .select(['rides.campId', 'driverId', 'state as rideState', 'userId as ownerId', 'personId', 'personName'])
    .where('seats.id', '=', id)
    .forNoKeyUpdate('seats'),
);

export const markBoarded = prepared((db, { id, admissionId, admittedAt, admittedBy }: AdmittedTicket) =>
  db
    .updateTable('seats')
    .set({ status: 'boarded', admissionId, boardedAt: admittedAt, boardedBy: admittedBy })
    .where('id', '=', id),
);

/** The ride's camp and driver, with the user's id as `organizerId` if they organize that camp. */
export const findRideStaff = prepared((db, { rideId, userId }: { rideId: string; userId: string }) =>
  db
    .selectFrom('rides')
    .leftJoin('campOrganizers', (join) =>
      join.onRef('campOrganizers.campId', '=', 'rides.campId').on('userId', '=', userId),
    )
    .select(['rides.campId', 'driverId', 'userId as organizerId'])
    .where('id', '=', rideId),
);
