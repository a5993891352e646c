import type { SeatWhy } from '@/types/moves';
import type { SeatStatus } from '@/types/travel';
import type { Reader, Work } from '../../context';
import {
  insertMoves,
  type JudgedSeat,
  lockMovingSeats,
  moveUnchangedSeat,
  type MovingSeat,
  updateMovingSeats,
} from '../../models/moves';
import type { MoveRow } from '../../models/tables/gate';
import type { SeatRow } from '../../models/tables/travel';
import { brokenRule, found } from '../../refusal';
import { announceSeat } from '../travel/announcements';
import { mayMoveSeat } from './allowed';
import { announceLog, carryOut, type Cause, newEntry, Overtaken, type Plan } from './cause';

export type SeatCause = Cause<SeatWhy, SeatRow>;

type PlacedSeat = Pick<MovingSeat, 'id' | 'campId' | 'rideId' | 'registrationId'>;

const seatEntry = (reader: Reader, seat: PlacedSeat, toStatus: SeatStatus, cause: SeatCause): MoveRow =>
  Object.assign(
    newEntry(reader, { campId: seat.campId, registrationId: seat.registrationId, toStatus }, cause),
    {
      seatId: seat.id,
      rideId: seat.rideId,
    },
  );

/** Checks the table, and works out the columns that follow from the new status. The cause's own `changes` win. */
function plan(reader: Reader, before: MovingSeat, status: SeatStatus, cause: SeatCause): Plan<SeatRow> {
  if (status === before.status) return { id: before.id, changes: { ...cause.changes, status } };
  if (!mayMoveSeat(cause.why, before.status, status))
    throw brokenRule(before.status === 'boarded' ? 'already_boarded' : 'move_not_allowed');

  const entry = seatEntry(reader, before, status, cause);
  const boards = status === 'boarded';
  entry.fromStatus = before.status;
  entry.kind = boards || before.status === 'boarded' ? 'boarding' : null;
  const changes = {
    status,
    endedBy: null,
    boardedAt: boards ? entry.at : null,
    boardedBy: boards ? entry.byId : null,
    admissionId: boards ? entry.id : null,
    ...cause.changes,
  };
  return { id: before.id, changes, entry };
}

/** Moves all of them or refuses. A move to `declined` names its `endedBy` in `changes`. */
async function moveSeats(
  work: Work,
  seats: { id: string }[],
  to: SeatStatus,
  cause: SeatCause,
): Promise<MovingSeat[]> {
  const locked = await lockMovingSeats(
    work.db,
    seats.map(({ id }) => id),
  );
  const plans = locked.map((seat) => plan(work, seat, to, cause));
  await carryOut(work, plans, updateMovingSeats);
  for (const seat of locked) announceSeat(work, seat);
  return locked.map((seat, index) => ({ ...seat, ...plans[index]?.changes }));
}

export const moveSeat = async (
  work: Work,
  seat: { id: string },
  to: SeatStatus,
  cause: SeatCause,
): Promise<MovingSeat> => found((await moveSeats(work, [seat], to, cause))[0]);

/** The same move for a scan, which needs no transaction. It brings `seat` up to date. */
export async function boardJudgedSeat(
  work: Work,
  seat: JudgedSeat,
  cause: Cause<'boarded'>,
): Promise<MoveRow> {
  const { changes, entry } = plan(work, seat, 'boarded', cause);
  if (!entry || !(await moveUnchangedSeat(work.db, seat, { ...seat, ...changes }, entry)))
    throw new Overtaken();
  announceLog(work, entry.campId);
  announceSeat(work, Object.assign(seat, changes));
  return entry;
}

/** Starts the history of seats that were just inserted. */
export const recordNewSeats = (
  work: Work,
  seats: (PlacedSeat & Pick<SeatRow, 'status'>)[],
  cause: SeatCause,
): Promise<void> =>
  insertMoves(
    work.db,
    seats.map((seat) => seatEntry(work, seat, seat.status, cause)),
  );
