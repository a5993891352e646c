import type { BoardingVerdict, InvalidReason } from '@/types/gate';
import type { SeatEnd } from '@/types/travel';
import { hasTicket } from '@/utils/seats';
import { findSeatAtGate } from '../../models/boarding';
import { listMoves } from '../../models/moves';
import { found } from '../../refusal';
import { nameOfActor } from '../moves/names';
import { boardJudgedSeat } from '../moves/seats';
import { recordLeaving } from './checkout';
import { decideRelease, type LeavingTicket, readLeavingTicket, type Release } from './collectors';
import { type Gate, red, type Scan } from './gate';
import { onHold } from './people';

export type SeatAtGate = Awaited<ReturnType<typeof findSeatAtGate>>[number];

interface SeatTicket extends SeatAtGate {
  /** Boarding a ride home is leaving, with its driver. */
  leaving?: { passenger: LeavingTicket; driverName: string };
}

const ENDED_SEATS: Partial<Record<SeatEnd, InvalidReason>> = {
  ride: 'ride_cancelled',
  departure: 'ride_departed',
  registration: 'cancelled',
};

/** A hold is met before the journey, and never stops a ride home. */
export const isHeldBack = ({ status, direction, personStatus }: SeatAtGate): boolean =>
  status === 'confirmed' && direction === 'toCamp' && personStatus === 'pending';

function releaseToDriver(seat: SeatTicket, scan: Scan): Release {
  if (!seat.leaving) return {};
  const { passenger, driverName } = seat.leaving;
  // Someone who was scanned out to this very driver has been released already.
  if (passenger.person.leftWith === driverName) return { leftWith: driverName };
  // A driver who seats their own child names nobody: the list alone says whether they may collect.
  const isNamed =
    seat.familyAgreed === 1 && seat.ownerId !== seat.driverId && seat.bookingId === seat.registrationId;
  return decideRelease(passenger, { shown: seat, adult: driverName, isNamed }, scan);
}

const green = ({
  id,
  registrationId,
  personName,
  boardedAt,
}: SeatTicket): BoardingVerdict & { result: 'ok' } => ({
  result: 'ok',
  id,
  registrationId,
  personName,
  boardedAt: found(boardedAt),
});

export const boardingGate: Gate<SeatTicket> = {
  kind: 'boarding',

  async read(db, id) {
    const [seat] = await findSeatAtGate(db, { id });
    if (seat?.direction !== 'fromCamp' || seat.status !== 'confirmed') return seat;
    const passenger = found(await readLeavingTicket(db, seat.registrationId, null));
    return { ...seat, leaving: { passenger, driverName: await nameOfActor(db, seat.driverId) } };
  },

  obstacle(seat, scan) {
    if (seat.rideState === 'cancelled') return red('ride_cancelled', seat);
    if (!hasTicket(seat))
      return red((seat.endedBy && ENDED_SEATS[seat.endedBy]) ?? 'seat_not_confirmed', seat);
    if (seat.erasedAt || seat.leaving?.passenger.person.status === 'cancelled') return red('cancelled', seat);
    return isHeldBack(seat)
      ? onHold(seat, seat.holdReason, scan.station)
      : releaseToDriver(seat, scan).refusal;
  },

  async recall({ db }, seat, { attemptKey }) {
    if (seat.status !== 'boarded') return undefined;
    const boarding = (await listMoves(db, seat)).find(({ id }) => id === seat.admissionId);
    if (attemptKey && boarding?.attemptKey === attemptKey) return green(seat);
    return {
      ...green(seat),
      result: 'already',
      reason: 'already_boarded',
      byName: await nameOfActor(db, seat.boardedBy),
    };
  },

  needsTransaction: ({ leaving }) => leaving !== undefined,

  async record(work, seat, scan) {
    const passenger = seat.leaving?.passenger;
    if (passenger && passenger.person.presence !== 'gone') {
      const release = releaseToDriver(seat, scan);
      await recordLeaving(work, passenger, scan, { why: 'rode_home', returning: false, release });
      seat.personStatus = passenger.person.status;
    }
    const { station, method, attemptKey } = scan;
    await boardJudgedSeat(work, seat, { actor: station.actor, why: 'boarded', method, attemptKey });
    return green(seat);
  },
};
