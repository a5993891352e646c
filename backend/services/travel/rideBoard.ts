import { LRUCache } from 'lru-cache';
import { groupBy } from '@/utils/groupBy';
import { byDeparture } from '@/utils/rideDays';
import { hasTicket } from '@/utils/seats';
import type { Reader, Work } from '../../context';
import { listRideViews, type RideFilter, rides, type RideView } from '../../models/rides';
import { countSeats, type SeatCount } from '../../models/seats';
import { raiseStamp } from '../../models/sync';
import { readSyncPoint, type SyncPoint } from '../shared/syncPoints';

/** A ride with all that is the same for every caller. */
export interface PostedRide extends RideView {
  ticketed: number;
  invited: number;
}

const total = (counts: SeatCount[]): number => counts.reduce((sum, { count }) => sum + Number(count), 0);

export async function listPostedRides({ db }: Reader, filter: RideFilter): Promise<PostedRide[]> {
  const countsByRide = groupBy(await countSeats(db, filter), ({ rideId }) => rideId);
  return (await listRideViews(db, filter)).map((ride) => {
    const counts = countsByRide.get(ride.id) ?? [];
    const invited = total(counts.filter(({ status }) => status === 'invited'));
    return Object.assign(ride, { ticketed: total(counts.filter(hasTicket)), invited });
  });
}

const scopeOf = (campId: string): string => `rides ${campId}`;
const boards = new LRUCache<string, { syncedAt: string; rides: PostedRide[] }>({ max: 8 });

export async function stampRide({ db, now }: Work, campId: string, id: string): Promise<void> {
  await rides.update(db, id, { updatedAt: await raiseStamp(db, scopeOf(campId), now()) });
}

export interface Board extends SyncPoint {
  rides: PostedRide[];
}

/** A camp's rides, each read once for all who ask. Stamps are in the database, so any server can tell what changed. */
export async function readBoard(reader: Reader, campId: string): Promise<Board> {
  const point = await readSyncPoint(reader, scopeOf(campId));
  const known = boards.get(campId);
  if (known?.syncedAt === point.syncedAt) return { ...point, rides: known.rides };

  const since = point.trust(known?.syncedAt);
  const changed = await listPostedRides(reader, { 'rides.campId': campId, since });
  const byId = new Map([...(since && known ? known.rides : []), ...changed].map((ride) => [ride.id, ride]));
  const board = { ...point, rides: [...byId.values()].sort(byDeparture) };
  boards.set(campId, board);
  return board;
}
