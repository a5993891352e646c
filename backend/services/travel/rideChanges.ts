import type { Work } from '../../context';
import type { RideFilter } from '../../models/rides';
import type { SeatView } from '../../models/seats';
import { BY_SYSTEM } from '../moves/actor';
import { withdrawDriver } from './cascades';
import { endSeat as end } from './seatEnds';

export { announceSeat } from './announcements';
export const endSeat = (work: Work, seat: SeatView, by: 'registration'): Promise<void> =>
  end(work, seat, by, BY_SYSTEM);
export const cancelUpcomingRides = (work: Work, filter: RideFilter): Promise<void> =>
  withdrawDriver(
    work,
    { driverId: filter['rides.driverId'] ?? '', campId: filter['rides.campId'] },
    BY_SYSTEM,
  );
