import { sql } from 'kysely';
import { key, linkedTo, type Migration, ownedBy, required } from './columns';

export const travel: Migration = async ({ schema }) => {
  await schema
    .createTable('vehicles')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', ownedBy('users'))
    .addColumn('model', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('seats', 'integer', required)
    .execute();
  await schema.createIndex('vehiclesByOwner').on('vehicles').column('ownerId').execute();

  await schema
    .createTable('rides')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('vehicleId', 'text', linkedTo('vehicles'))
    .addColumn('driverId', 'text', linkedTo('users'))
    .addColumn('departAt', 'text', required)
    .addColumn('pickupLabel', 'text', required)
    .addColumn('pickupLat', 'double precision')
    .addColumn('pickupLng', 'double precision')
    .addColumn('town', 'text', required)
    .addColumn('direction', 'text', required)
    .addColumn('state', 'text', required)
    .execute();
  await schema.createIndex('ridesByCamp').on('rides').columns(['campId', 'departAt']).execute();
  await schema.createIndex('ridesByDriver').on('rides').column('driverId').execute();

  await schema
    .createTable('seats')
    .addColumn('id', 'text', key)
    .addColumn('rideId', 'text', ownedBy('rides'))
    .addColumn('registrationId', 'text', ownedBy('registrations'))
    .addColumn('direction', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('endedBy', 'text')
    .addColumn('ticketToken', 'text')
    .addColumn('boardedAt', 'text')
    .addColumn('boardedBy', 'text')
    .addColumn('admissionId', 'text')
    .addUniqueConstraint('seatsByPerson', ['registrationId', 'rideId'])
    .execute();
  await schema.createIndex('seatsByRide').on('seats').column('rideId').execute();
  await schema
    .createIndex('oneSeatEachWay')
    .on('seats')
    .columns(['registrationId', 'direction'])
    .unique()
    .where(sql.ref('endedBy'), 'is', null)
    .execute();
};
