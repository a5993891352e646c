import type { SeatWhy } from '@/types/moves';
import type { NoticeKind, SeatEnd } from '@/types/travel';
import type { Work } from '../../context';
import { dropSeatNotices } from '../../models/rideNotices';
import { findSeatView, type SeatView } from '../../models/seats';
import { found, Refusal } from '../../refusal';
import { type Actor, BY_SYSTEM } from '../moves/actor';
import { moveSeat } from '../moves/seats';
import { announceToCamp } from './announcements';
import { notify, notifyDriver } from './notices';
import { hasLapsed, hasReachedCamp, isAboard } from './rideStages';

type Ending = Exclude<SeatEnd, 'expiry'>;

const ENDINGS: Record<Ending, [SeatWhy, NoticeKind]> = {
  passenger: ['declined', 'declined'],
  driver: ['removed', 'removed'],
  organizer: ['removed', 'unseated'],
  departure: ['did_not_board', 'did_not_board'],
  ride: ['ride_cancelled', 'ride_cancelled'],
  registration: ['registration_cancelled', 'declined'],
};

/** Stores what the clock has already decided, and gives the seats as they then are. */
export async function expireOffers(work: Work, seats: SeatView[]): Promise<SeatView[]> {
  const changes = { endedBy: 'expiry' } as const;
  for (const seat of seats.filter((each) => hasLapsed(each, work.now()))) {
    await moveSeat(work, seat, 'declined', { actor: BY_SYSTEM, why: 'expired', changes });
    await dropSeatNotices(work.db, seat.id);
    Object.assign(seat, changes, { status: 'declined' });
  }
  return seats;
}

/** Frees a seat, and tells whoever it concerns. */
export async function endSeat(work: Work, seat: SeatView, endedBy: Ending, actor: Actor): Promise<void> {
  if (hasLapsed(seat, work.now())) return void (await expireOffers(work, [seat]));
  const [why, kind] = ENDINGS[endedBy];
  await moveSeat(work, seat, 'declined', { actor, why, changes: { endedBy } });
  await announceToCamp(work, seat.campId, seat.rideId);
  const isOldNews = seat.status === 'boarded' || (endedBy === 'departure' && hasReachedCamp(seat));
  if (!isOldNews) await (endedBy === 'registration' ? notifyDriver : notify)(work, seat, kind, actor);
}

export function refuseIfAboard({ now }: Work, seats: SeatView[]): void {
  const names = seats.filter((seat) => isAboard(seat, now())).map(({ personName }) => personName);
  if (names.length > 0) throw new Refusal(409, { reason: 'passengers_aboard', names });
}

/** For a boarding that was just undone: no ticket stays valid for a car that has left or is cancelled. */
export async function endSeatIfRideIsOver(work: Work, id: string, actor: Actor): Promise<void> {
  const seat = found(await findSeatView(work.db, id));
  if (seat.status === 'confirmed' && seat.rideState !== 'planned')
    await endSeat(work, seat, seat.rideState === 'departed' ? 'departure' : 'ride', actor);
}
