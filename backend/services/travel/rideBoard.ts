import { LRUCache } from 'lru-cache';
import { groupBy } from '@/utils/groupBy';
import { hasTicket } from '@/utils/seats';
import type { Reader, Work } from '../../context';
import { listRideViews, type RideFilter, type RideView } from '../../models/rides';
import { countSeats, type SeatCount } from '../../models/seats';
import { raiseStamp, readStamp } from '../../models/sync';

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
const boards = new LRUCache<string, { stamp: string; rides: PostedRide[] }>({ max: 8 });

export const outdateBoard = ({ db, now }: Work, campId: string): Promise<unknown> =>
  raiseStamp(db, scopeOf(campId), now());

/** A camp's rides, read once for all who ask. The stamp is in the database, so any server can tell that they changed. */
export async function readBoard(reader: Reader, campId: string): Promise<PostedRide[]> {
  // Read first: a change that lands during the other reads then outdates them.
  const stamp = await readStamp(reader.db, scopeOf(campId));
  const known = boards.get(campId);
  if (known?.stamp === stamp) return known.rides;
  const rides = await listPostedRides(reader, { 'rides.campId': campId });
  boards.set(campId, { stamp, rides });
  return rides;
}
