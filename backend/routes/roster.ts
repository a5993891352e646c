import * as roster from '../controllers/roster';
import { gateStaff } from '../middlewares/gateGuards';
import { campOrganizer } from '../middlewares/guards';
import { type Route, route } from './route';

export const rosterRoutes: Route[] = [
  route('get', '/camps/:id/arrivals', gateStaff(), roster.arrivals),
  route('get', '/camps/:id/roster', campOrganizer(), roster.page),
  route('get', '/camps/:id/roster/counts', campOrganizer(), roster.groupCounts),
  route('get', '/camps/:id/roster.csv', campOrganizer(), roster.file('csv')),
  route('get', '/camps/:id/roster.xlsx', campOrganizer(), roster.file('xlsx')),
  route('get', '/camps/:id/roster.json', campOrganizer(), roster.copy),
  route('get', '/registrations/:id/roster-entry', campOrganizer('registrations'), roster.entry),
];
