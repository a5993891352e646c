import { prepared } from './prepared';

/** A row for each registration, repeated for each of its seats that ever had a ticket. */
const listTicketRowsBy = (column: 'own.userId' | 'own.householdId') =>
  prepared((db, { holderId }: { holderId: string }) =>
    db
      .selectFrom('registrations as own')
      .innerJoin('camps', 'camps.id', 'own.campId')
      .innerJoin('registrations as kept', (join) =>
        join.on('kept.id', '=', ({ fn }) => fn.coalesce('own.mergedIntoId', 'own.id')),
      )
      .leftJoin('seats', (join) => join.onRef('bookingId', '=', 'own.id').on('ticketToken', 'is not', null))
      .leftJoin('rides', 'rides.id', 'rideId')
      .leftJoin('vehicles', 'vehicles.id', 'vehicleId')
      .leftJoin('users as drivers', 'drivers.id', 'driverId')
      .select(['own.id', 'own.campId', 'own.personId', 'own.familyMemberId', 'own.personName', 'own.notes'])
      .select(['own.qrToken', 'own.holdReason', 'own.mergedIntoId', 'own.birthDate', 'own.isChild'])
      .select(['kept.status', 'kept.checkedInAt', 'kept.presence', 'kept.leftAt', 'kept.leftWith'])
      .select(['title as campTitle', 'startDate', 'endDate', 'timeZone'])
      .select(['seats.id as seatId', 'seats.status as seatStatus', 'ticketToken', 'boardedAt', 'endedBy'])
      .select(['rideId', 'rides.direction', 'departAt', 'pickupLabel'])
      .select(['model as vehicleModel', 'plate', 'drivers.name as driverName'])
      .where(column, '=', holderId)
      .where('own.erasedAt', 'is', null)
      .where('own.erasureAskedAt', 'is', null)
      .orderBy('startDate')
      .orderBy('own.campId')
      .orderBy('own.sequence')
      .orderBy('departAt'),
  );

export const listAccountTicketRows = listTicketRowsBy('own.userId');
export const listHouseholdTicketRows = listTicketRowsBy('own.householdId');

export type TicketRow = Awaited<ReturnType<typeof listAccountTicketRows>>[number];
