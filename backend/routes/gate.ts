import * as checkin from '../controllers/checkin';
import * as desk from '../controllers/desk';
import { campOrganizer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const gateRoutes: Route[] = [
  // The camp is named in the body or in the code, so the admission service checks the organizer's right.
  route('post', '/checkin', signedIn, checkin.byCode),
  route('post', '/registrations/:id/checkin', campOrganizer('registrations'), checkin.byName),
  route('post', '/registrations/:id/undo-checkin', campOrganizer('registrations'), checkin.undo),
  route('get', '/camps/:id/arrivals', campOrganizer(), desk.arrivals),
  route('get', '/camps/:id/roster', campOrganizer(), desk.roster),
  route('get', '/camps/:id/roster.csv', campOrganizer(), desk.exportRoster),
  route('get', '/camps/:id/scans', campOrganizer(), desk.scans),
];
