import type { Work } from '../../context';
import type { SeatView } from '../../models/seats';

/** Tells the passenger's family, the driver and the organizers, and nobody else. */
export function announceSeat(
  work: Work,
  { campId, ownerId, driverId }: Pick<SeatView, 'campId' | 'ownerId' | 'driverId'>,
): void {
  work.afterCommit((live) => {
    live.refreshSoon('rides', campId, 'toOrganizers');
    if (ownerId) live.toUser(ownerId, 'changed', { topic: 'tickets' });
    for (const userId of new Set([ownerId, driverId]))
      if (userId) live.toUser(userId, 'changed', { topic: 'rides', campId });
    live.recountArrivals(campId);
  });
}
