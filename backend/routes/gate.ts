import * as registrations from '../controllers/registrations';
import * as scanLog from '../controllers/scanLog';
import { boarding, checkin } from '../controllers/scans';
import * as seats from '../controllers/seats';
import { campOrganizer, signedIn } from '../middlewares/guards';
import { driverOrOrganizer } from '../middlewares/travelGuards';
import { type Route, route, scanRoute } from './route';

export const gateRoutes: Route[] = [
  // The camp or ride is named in the body or in the code, so the admission service checks the right to scan.
  scanRoute('post', '/checkin', signedIn, checkin.byCode),
  scanRoute('post', '/boarding', signedIn, boarding.byCode),
  scanRoute('post', '/registrations/:id/checkin', campOrganizer('registrations'), checkin.byName),
  route('post', '/registrations/:id/undo-checkin', campOrganizer('registrations'), registrations.undo),
  scanRoute('post', '/seats/:id/board', driverOrOrganizer, boarding.byName),
  route('post', '/seats/:id/undo-boarding', driverOrOrganizer, seats.undo),
  route('get', '/camps/:id/scans', campOrganizer(), scanLog.list),
];
