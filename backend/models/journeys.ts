import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Direction } from '@/types/travel';
import type { Db, Tables } from './tables';

// What travel says of a person. The expressions are for queries on `registrations`.

const person = expressionBuilder<Tables, 'registrations'>();
const query = expressionBuilder<Tables>();

// As an expression, so that SQLite starts from the few travellers and not from the camp's status index.
const isAwaited = person(sql`registrations.status || ''`, 'in', ['pending', 'confirmed']);

const seatsOnRides = query.selectFrom('rides').innerJoin('seats', 'seats.rideId', 'rides.id');

const driversOfRides = query
  .selectFrom('rides')
  .innerJoin('registrations as driver', (join) =>
    join
      .onRef('driver.userId', '=', 'rides.driverId')
      .onRef('driver.campId', '=', 'rides.campId')
      .on('driver.personType', '=', 'self'),
  );

const driverRegistration = sql<string>`coalesce(driver."mergedIntoId", driver.id)`.as('registrationId');

/** Given `people`, it starts from them and not from all of the camp's rides. */
function departures(campId: string, people?: string[]) {
  const isToCamp = sql<SqlBool>`${people ? sql`rides."campId" || ''` : sql.ref('rides.campId')} = ${campId}
    and rides.direction = 'toCamp'`;
  const passengers = seatsOnRides
    .select(['seats.registrationId', 'rides.id', 'seats.boardedAt', sql.lit<number>(0).as('isDriver')])
    .where(isToCamp)
    .where('seats.status', '=', 'boarded');
  const drivers = driversOfRides
    .select([
      driverRegistration,
      'rides.id',
      'rides.departedAt as boardedAt',
      sql.lit<number>(1).as('isDriver'),
    ])
    .where(isToCamp)
    .where('rides.state', '=', 'departed');
  if (!people) return passengers.unionAll(drivers).as('journey');
  return passengers
    .where('seats.registrationId', 'in', people)
    .unionAll(
      drivers.where((where) => where('driver.id', 'in', people).or('driver.mergedIntoId', 'in', people)),
    )
    .as('journey');
}

/** Has boarded for the camp, or drives a car that has departed for it, and is not checked in. */
export const isOnTheWay = (campId: string): Expression<SqlBool> =>
  person.and([
    isAwaited,
    person('registrations.id', 'in', query.selectFrom(departures(campId)).select('registrationId')),
  ]);

/** Holds a boarding ticket in this direction, or drives. */
export const hasRide = (campId: string, direction: Direction): Expression<SqlBool> =>
  person(
    'registrations.id',
    'in',
    seatsOnRides
      .select('seats.registrationId')
      .where('rides.campId', '=', campId)
      .where('rides.direction', '=', direction)
      .where('seats.status', 'in', ['confirmed', 'boarded'])
      .unionAll(
        driversOfRides
          .select(driverRegistration)
          .where('rides.campId', '=', campId)
          .where('rides.direction', '=', direction)
          .where('rides.state', '!=', 'cancelled'),
      ),
  );

const seatsToCamp = person
  .selectFrom('seats as own')
  .select('own.id')
  .whereRef('own.registrationId', '=', 'registrations.id')
  .where('own.direction', '=', 'toCamp');

/** Their car left for the camp without them, and they have neither arrived nor found another seat. */
export const didNotBoard = person.and([
  isAwaited,
  person.exists(seatsToCamp.where('own.endedBy', '=', 'departure')),
  person.not(person.exists(seatsToCamp.where('own.status', 'in', ['confirmed', 'boarded']))),
]);

export interface JourneyRow {
  registrationId: string;
  /** The ride's. */
  id: string;
  town: string;
  boardedAt: string;
  driverName: string;
  driverPhone: string | null;
  isDriver: boolean;
}

/** The journeys of those among these people who are on the way. Where someone has two, the latest comes last. */
export async function listJourneys(db: Db, campId: string, registrationIds: string[]): Promise<JourneyRow[]> {
  if (registrationIds.length === 0) return [];
  const rows = await db
    .selectFrom(departures(campId, registrationIds))
    .innerJoin('registrations', 'registrations.id', 'journey.registrationId')
    .innerJoin('rides', 'rides.id', 'journey.id')
    .leftJoin('users', 'users.id', 'rides.driverId')
    .selectAll('journey')
    .select(['town', 'users.name as driverName', 'users.phone as driverPhone'])
    .where(isAwaited)
    .orderBy('journey.boardedAt')
    .$narrowType<{ boardedAt: string }>()
    .execute();
  return rows.map((row) => ({ ...row, driverName: row.driverName ?? '', isDriver: row.isDriver === 1 }));
}
