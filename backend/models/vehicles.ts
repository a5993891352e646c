import type { Vehicle } from '@/types/travel';
import { rowsOf } from './rows';
import type { Db } from './tables';

export const vehicles = rowsOf('vehicles');

export const listVehicles = (db: Db, ownerId: string): Promise<Vehicle[]> =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('model')
    .orderBy('id')
    .execute();
