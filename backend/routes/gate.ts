import * as lookUp from '../controllers/gateLookUp';
import * as passes from '../controllers/passes';
import * as rollCalls from '../controllers/rollCalls';
import * as scanLog from '../controllers/scanLog';
import { boarding, checkin, checkout, mark, severalIn, severalOut } from '../controllers/scans';
import * as undo from '../controllers/undoing';
import {
  deskStaff,
  gateStaff,
  passHolder,
  rollCallStaff,
  seatStaff,
  userOrPass,
} from '../middlewares/gateGuards';
import { anyone, campOrganizer } from '../middlewares/guards';
import { type Route, route, scanRoute } from './route';

export const gateRoutes: Route[] = [
  scanRoute('post', '/checkin', userOrPass, checkin.byCode),
  scanRoute('post', '/checkout', userOrPass, checkout.byCode),
  scanRoute('post', '/boarding', userOrPass, boarding.byCode),
  scanRoute('post', '/roll-calls/:id/marks', rollCallStaff, mark),
  scanRoute('post', '/registrations/:id/checkin', gateStaff('registrations'), checkin.byName),
  scanRoute('post', '/registrations/:id/checkout', gateStaff('registrations'), checkout.byName),
  scanRoute('post', '/seats/:id/board', seatStaff, boarding.byName),

  route('post', '/registrations/:id/undo-checkin', gateStaff('registrations'), undo.arrival),
  route('post', '/registrations/:id/undo-checkout', gateStaff('registrations'), undo.leaving),
  route('patch', '/registrations/:id/checkout', gateStaff('registrations'), undo.plan),
  route('post', '/seats/:id/undo-boarding', seatStaff, undo.boarding),
  route('get', '/camps/:id/lookup', gateStaff(), lookUp.search),
  route('get', '/registrations/:id/household', gateStaff('registrations'), lookUp.household),

  route('post', '/camps/:id/checkins', deskStaff(), severalIn),
  route('post', '/camps/:id/checkouts', deskStaff(), severalOut),
  route('get', '/camps/:id/scans', campOrganizer(), scanLog.list),
  route('get', '/registrations/:id/history', campOrganizer('registrations'), scanLog.history),

  route('post', '/camps/:id/gate-link', campOrganizer(), passes.link),
  route('post', '/auth/gate-pass', anyone, passes.pair),
  route('get', '/gate-pass', passHolder, passes.home),
  route('delete', '/gate-pass', passHolder, passes.giveUp),
  route('get', '/camps/:id/gate-passes', campOrganizer(), passes.list),
  route('delete', '/gate-passes/:id', campOrganizer('gatePasses'), passes.revoke),

  route('get', '/camps/:id/roll-calls', gateStaff(), rollCalls.list),
  route('post', '/camps/:id/roll-calls', deskStaff(), rollCalls.start),
  route('get', '/roll-calls/:id', rollCallStaff, rollCalls.show),
  route('post', '/roll-calls/:id/end', deskStaff('rollCalls'), rollCalls.end),
  route('post', '/roll-calls/:id/reopen', deskStaff('rollCalls'), rollCalls.reopen),
  route('delete', '/roll-calls/:id', deskStaff('rollCalls'), rollCalls.remove),
  route('delete', '/roll-calls/:id/marks/:registrationId', rollCallStaff, rollCalls.unmark),
];
