import * as roster from '../controllers/roster';
import { campOrganizer } from '../middlewares/guards';
import { type Route, route } from './route';

export const rosterRoutes: Route[] = [
  route('get', '/camps/:id/arrivals', campOrganizer(), roster.arrivals),
  route('get', '/camps/:id/roster', campOrganizer(), roster.roster),
  route('get', '/camps/:id/roster.csv', campOrganizer(), roster.exportRoster),
];
