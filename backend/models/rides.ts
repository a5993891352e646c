import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { rowsOf } from './rows';
import type { Db, Tables } from './tables';
import type { RideRow } from './tables/travel';

export const rides = rowsOf('rides');

export interface RideView extends RideRow {
  vehicleModel: string | null;
  plate: string | null;
  vehicleSeats: number | null;
  driverName: string | null;
  driverPhone: string | null;
}

/** `since` keeps the rides that were stamped later. */
export type RideFilter = Partial<
  Record<'rides.id' | 'rides.campId' | 'rides.driverId' | 'rides.vehicleId' | 'since', string>
>;

const ride = expressionBuilder<Tables, 'rides'>();

export const passesRideFilter = ({ since, ...columns }: RideFilter): Expression<SqlBool> =>
  since ? ride.and(columns).and('rides.updatedAt', '>', since) : ride.and(columns);

export const listRideViews = (db: Db, filter: RideFilter): Promise<RideView[]> =>
  db
    .selectFrom('rides')
    .leftJoin('vehicles', 'vehicles.id', 'vehicleId')
    .leftJoin('users', 'users.id', 'driverId')
    .selectAll('rides')
    .select([
      'model as vehicleModel',
      'plate',
      'seats as vehicleSeats',
      'name as driverName',
      'phone as driverPhone',
    ])
    .where(passesRideFilter(filter))
    .orderBy('campId')
    .orderBy('departAt')
    .orderBy('rides.id')
    .execute();

export async function erasePickups(db: Db, driverId: string): Promise<void> {
  await db
    .updateTable('rides')
    .set({ pickupLabel: '', pickupLat: null, pickupLng: null })
    .where('driverId', '=', driverId)
    .execute();
}
