import type { NoticeKind, RideNotice } from '@/types/travel';
import { addDays } from '@/utils/campTime';
import { isActiveSeat } from '@/utils/seats';
import type { Reader, Work } from '../../context';
import { newId } from '../../models/ids';
import { listOrganizerPosts } from '../../models/organizers';
import { dropNotices, dropSeatNotices, keepNotice, listNotices } from '../../models/rideNotices';
import type { SeatView } from '../../models/seats';
import type { RideRow } from '../../models/tables/travel';
import type { Actor } from '../moves/actor';
import { announceRide } from './announcements';

/** The organizers stand in for a passenger who has no account. */
const passengerSide = async ({ db }: Work, { ownerId, campId }: SeatView): Promise<string[]> =>
  ownerId ? [ownerId] : (await listOrganizerPosts(db, { campId })).map(({ userId }) => userId);

async function send(
  work: Work,
  seat: SeatView,
  kind: NoticeKind,
  actor: Actor,
  to: (string | null)[],
): Promise<void> {
  const { id: seatId, campId, rideId } = seat;
  // A new time leaves a request open, but any other news makes what was said of the seat before untrue.
  if (kind !== 'ride_changed') await dropSeatNotices(work.db, seatId);
  for (const userId of new Set(to)) {
    if (!userId || userId === actor.id) continue;
    await keepNotice(work.db, { id: newId(), userId, seatId, kind, at: work.now() });
    work.afterCommit((live) => live.toUser(userId, 'push', { kind, campId, rideId }));
  }
}

/** Tells both sides of a seat, less whoever acted: now if their app is open, and otherwise when they open it. */
export const notify = async (work: Work, seat: SeatView, kind: NoticeKind, actor: Actor): Promise<void> =>
  send(work, seat, kind, actor, [seat.driverId, ...(await passengerSide(work, seat))]);

export const notifyDriver = (work: Work, seat: SeatView, kind: NoticeKind, actor: Actor): Promise<void> =>
  send(work, seat, kind, actor, [seat.driverId]);

/** A save that changes nothing tells nobody. */
export const changesAnything = <Row extends object>(row: Row, changes: Partial<Row>): boolean =>
  Object.entries(changes).some(([column, value]) => row[column as keyof Row] !== value);

export async function notifyOfChange(
  work: Work,
  ride: RideRow,
  seats: SeatView[],
  actor: Actor,
): Promise<void> {
  await announceRide(work, ride, seats);
  for (const seat of seats.filter(isActiveSeat)) await notify(work, seat, 'ride_changed', actor);
}

/** Notices outlast their camp by a day or two, for the ride home. */
export const getNotices = ({ db, now }: Reader, userId: string): Promise<RideNotice[]> =>
  listNotices(db, { userId, endedSince: addDays(now().slice(0, 10), -2) });

export const markSeen = ({ db }: Work, userId: string, ids: string[]): Promise<void> =>
  dropNotices(db, userId, ids);
