import type { Direction } from '@/types/travel';
import { inBatches, insertAll } from './batches';
import { prepared, preparedChange } from './prepared';
import type { Db } from './tables';
import type { MoveRow } from './tables/gate';
import type { RegistrationRow } from './tables/registrations';
import type { SeatRow } from './tables/travel';

// The only queries that write a status or a presence. Use them through `services/moves`.

/** The columns that a scan may change. */
export type Standing = Pick<
  RegistrationRow,
  'status' | 'presence' | 'checkedInAt' | 'checkedInBy' | 'admissionId' | 'leftAt' | 'leftWith'
>;

/** What a scan decided by. It is recorded only if the row still says the same. */
export type JudgedRegistration = Standing &
  Pick<
    RegistrationRow,
    'id' | 'campId' | 'userId' | 'householdId' | 'qrToken' | 'collectors' | 'organizerOnly'
  >;

export type SeatStanding = Pick<SeatRow, 'status' | 'boardedAt' | 'boardedBy' | 'admissionId'>;

export interface MovingSeat extends SeatRow {
  campId: string;
  driverId: string | null;
  ownerId: string | null;
}

export interface JudgedSeat extends MovingSeat {
  personStatus: RegistrationRow['status'];
}

const entryOf = (move: MoveRow): MoveRow => ({
  registrationId: move.registrationId,
  id: move.id,
  campId: move.campId,
  seatId: move.seatId,
  rideId: move.rideId,
  fromStatus: move.fromStatus,
  toStatus: move.toStatus,
  fromPresence: move.fromPresence,
  toPresence: move.toPresence,
  why: move.why,
  comment: move.comment,
  leftWith: move.leftWith,
  byId: move.byId,
  at: move.at,
  kind: move.kind,
  method: move.method,
  attemptKey: move.attemptKey,
});

export const moveUnchangedRegistration = preparedChange(
  'moves',
  (db, before: JudgedRegistration, after: Standing, move: MoveRow) => {
    const { status, presence, checkedInAt, checkedInBy, admissionId, leftAt, leftWith } = after;
    const change = db
      .updateTable('registrations')
      .set({ status, presence, checkedInAt, checkedInBy, admissionId, leftAt, leftWith })
      .where('id', '=', before.id)
      .where('status', '=', before.status)
      .where('presence', '=', before.presence)
      .where('qrToken', '=', before.qrToken)
      .where('organizerOnly', '=', before.organizerOnly)
      .where('admissionId', 'is not distinct from', before.admissionId)
      .where('collectors', 'is not distinct from', before.collectors);
    return { change, entry: entryOf(move) };
  },
);

export const moveUnchangedSeat = preparedChange(
  'moves',
  (db, before: JudgedSeat, { status, boardedAt, boardedBy, admissionId }: SeatStanding, move: MoveRow) => {
    // The lock makes a scan wait for a hold or an erasure that is under way, and the other way round.
    const passenger = db
      .selectFrom('registrations')
      .select('id')
      .where('id', '=', before.registrationId)
      .where('status', '=', before.personStatus)
      .forShare();
    const change = db
      .updateTable('seats')
      .set({ status, boardedAt, boardedBy, admissionId })
      .where('id', '=', before.id)
      .where('status', '=', before.status)
      .where('ticketToken', '=', before.ticketToken)
      .where('registrationId', '=', passenger);
    return { change, entry: entryOf(move) };
  },
);

export const lockMovingSeats = (db: Db, ids: string[]): Promise<MovingSeat[]> =>
  inBatches(ids, (batch) =>
    db
      .selectFrom('seats')
      .innerJoin('rides', 'rides.id', 'seats.rideId')
      .innerJoin('registrations', 'registrations.id', 'seats.bookingId')
      .selectAll('seats')
      .select(['rides.campId', 'driverId', 'userId as ownerId'])
      .where('seats.id', 'in', batch)
      .orderBy('seats.id')
      .forNoKeyUpdate('seats')
      .execute(),
  );

export async function updateMovingRegistrations(
  db: Db,
  ids: string[],
  changes: Partial<RegistrationRow>,
): Promise<void> {
  await inBatches(ids, (batch) =>
    db.updateTable('registrations').set(changes).where('id', 'in', batch).execute(),
  );
}

export async function updateMovingSeats(db: Db, ids: string[], changes: Partial<SeatRow>): Promise<void> {
  await inBatches(ids, (batch) => db.updateTable('seats').set(changes).where('id', 'in', batch).execute());
}

export const insertMoves = (db: Db, moves: MoveRow[]): Promise<void> => insertAll(db, 'moves', moves);

/** A person's moves and those of their seats, oldest first. */
export const listMoves = prepared((db, { registrationId }: { registrationId: string }) =>
  db.selectFrom('moves').selectAll().where('registrationId', '=', registrationId).orderBy('id'),
);

/** The same, with each ride's direction, and with the seats of registrations that were merged into this one. */
export const listHistory = (
  db: Db,
  registrationId: string,
): Promise<(MoveRow & { direction: Direction | null })[]> =>
  db
    .selectFrom('moves')
    .leftJoin('rides', 'rides.id', 'rideId')
    .selectAll('moves')
    .select('direction')
    .where(
      'registrationId',
      'in',
      db
        .selectFrom('registrations')
        .select('id')
        .where((row) => row.or({ id: registrationId, mergedIntoId: registrationId })),
    )
    .where((move) => move('registrationId', '=', registrationId).or('seatId', 'is not', null))
    .orderBy('moves.id')
    .execute();

/** Blanks what organizers typed about these people, and the names of the adults who collected them. */
export async function eraseHistoryText(db: Db, registrationIds: string[]): Promise<void> {
  await inBatches(registrationIds, (batch) =>
    db
      .updateTable('moves')
      .set({ comment: null, leftWith: null })
      .where('registrationId', 'in', batch)
      .where((move) => move.or([move('comment', 'is not', null), move('leftWith', 'is not', null)]))
      .execute(),
  );
}
