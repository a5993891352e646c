import type { CampCall } from '../controllers/call';
import { rides } from '../models/rides';
import { findSeatView } from '../models/seats';
import { type Guard, recordGuard } from './guards';

export const rideDriver: Guard<CampCall> = recordGuard(rides.find, ({ driverId }) => [driverId]);

export const passengerOrDriver: Guard<CampCall> = recordGuard(findSeatView, ({ ownerId, driverId }) => [
  ownerId,
  driverId,
]);

export const passengerOrOrganizer: Guard<CampCall> = recordGuard(
  findSeatView,
  ({ ownerId }) => [ownerId],
  'organizer',
);

export const passengerOrStaff: Guard<CampCall> = recordGuard(
  findSeatView,
  ({ ownerId, driverId }) => [ownerId, driverId],
  'organizer',
);
