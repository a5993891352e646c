import * as lookups from '../controllers/lookups';
import * as notices from '../controllers/rideNotices';
import * as rides from '../controllers/rides';
import * as seats from '../controllers/seats';
import * as vehicles from '../controllers/vehicles';
import { campMember, campOrganizer, campViewer, signedIn } from '../middlewares/guards';
import {
  passengerOrDriver,
  passengerOrOrganizer,
  passengerOrStaff,
  rideDriver,
} from '../middlewares/travelGuards';
import { type Route, route } from './route';

export const travelRoutes: Route[] = [
  route('get', '/vehicles', signedIn, vehicles.list),
  route('post', '/vehicles', signedIn, vehicles.create),
  route('patch', '/vehicles/:id', signedIn, vehicles.update),
  route('delete', '/vehicles/:id', signedIn, vehicles.remove),
  route('get', '/places', signedIn, lookups.places),
  route('get', '/camps/:id/members', campMember(), lookups.members),
  // The service refuses a visitor who has no ride of their own.
  route('get', '/camps/:id/rides', campViewer(), rides.list),
  route('post', '/camps/:id/rides', campMember(), rides.create),
  route('patch', '/rides/:id', rideDriver, rides.update),
  route('post', '/rides/:id/cancel', rideDriver, rides.cancel),
  route('post', '/rides/:id/depart', rideDriver, rides.depart),
  route('post', '/rides/:id/undo-departure', rideDriver, rides.stay),
  route('post', '/rides/:id/passengers', campOrganizer('rides'), seats.assign),
  route('post', '/rides/:id/seats', campMember('rides'), seats.create),
  route('post', '/seats/:id/accept', passengerOrDriver, seats.accept),
  route('post', '/seats/:id/decline', passengerOrStaff, seats.decline),
  route('post', '/seats/:id/reissue', passengerOrOrganizer, seats.reissue),
  route('get', '/ride-notices', signedIn, notices.list),
  route('post', '/ride-notices/seen', signedIn, notices.seen),
];
