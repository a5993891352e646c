import Sqlite from 'better-sqlite3';
import { TOWNS_FILE } from '../config/paths';

export interface Town {
  id: number;
  name: string;
  region: string;
  country: string;
  lat: number;
  lng: number;
  population: number;
}

// A read-only file that the build makes. As objects in memory, the towns would cost 150 MB.
let file: Sqlite.Database | undefined;
const query = (sql: string, values: object): Town[] =>
  (file ??= new Sqlite(TOWNS_FILE, { readonly: true })).prepare<object, Town>(sql).all(values);

/** `match` is an FTS5 expression. Ids put the largest towns first. */
export const searchTowns = (match: string, limit: number): Town[] =>
  query(
    'select * from towns where id in (select rowid from words(:match) order by rowid limit :limit) order by id',
    { match, limit },
  );

export const findNearestTown = (lat: number, lng: number, withinDegrees: number): Town | undefined =>
  query(
    `select *, pow(lat - :lat, 2) + pow(min(abs(lng - :lng), 360 - abs(lng - :lng)) * cos(radians(:lat)), 2) as distance
     from towns where lat between :lat - :withinDegrees and :lat + :withinDegrees and distance <= pow(:withinDegrees, 2)
     order by distance limit 1`,
    { lat, lng, withinDegrees },
  )[0];
