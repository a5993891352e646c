import type { Call } from '../controllers/call';
import { type CampTable, findCampIdOf } from '../models/access';
import { findRollCall } from '../models/rollCalls';
import { seats } from '../models/seats';
import type { RollCallRow } from '../models/tables/gate';
import { forbidden, found } from '../refusal';
import type { ActivePass } from '../services/gate/passTokens';
import { identifyStaff, type Staff } from '../services/gate/staff';
import { enterCamp, enterRide, type Station } from '../services/gate/stations';
import { bearerToken } from './bearer';
import { type Guard, signedIn } from './guards';

// The only guards that know gate passes. Every other one takes a pass for no session at all.

export interface StaffCall extends Call {
  actor: Staff;
  callerId: string;
}

export interface StationCall extends StaffCall {
  campId: string;
  station: Station;
}

/** For a call that names its camp or ride in the body or in the code, so that the gate must check the right to scan. */
export const userOrPass: Guard<StaffCall> = async (call) => {
  const actor = await identifyStaff(call.backend, bearerToken(call));
  return Object.assign(call, { actor, callerId: actor.id });
};

const standingAt = (call: StaffCall, station: Station | undefined): StationCall =>
  Object.assign(call, { station: found(station), campId: found(station).campId });

/** An organizer or a pass of the camp that the route's `:id`, a row of `table`, belongs to. */
export const gateStaff =
  (table: CampTable | 'camps' = 'camps'): Guard<StationCall> =>
  async (call) => {
    const passed = await userOrPass(call);
    const campId = table === 'camps' ? call.id : found(await findCampIdOf(call.backend.db, table, call.id));
    return standingAt(passed, await enterCamp(call.backend, passed.actor, campId));
  };

/** The same for a seat, whose driver counts too. */
export const seatStaff: Guard<StationCall> = async (call) => {
  const passed = await userOrPass(call);
  const { rideId } = found(await seats.find(call.backend.db, call.id));
  return standingAt(passed, await enterRide(call.backend, passed.actor, rideId));
};

export interface RollCallCall extends StationCall {
  rollCall: RollCallRow;
}

export const rollCallStaff: Guard<RollCallCall> = async (call) => {
  const passed = await userOrPass(call);
  const rollCall = found((await findRollCall(call.backend.db, call))[0]);
  return Object.assign(standingAt(passed, await enterCamp(call.backend, passed.actor, rollCall.campId)), {
    rollCall,
  });
};

/** An organizer alone, for a call that needs their station. */
export const deskStaff =
  (table?: CampTable): Guard<StationCall> =>
  async (call) =>
    gateStaff(table)(await signedIn(call));

export interface PassCall extends StationCall {
  pass: ActivePass;
}

export const passHolder: Guard<PassCall> = async (call) => {
  const passed = await userOrPass(call);
  const pass = passed.actor;
  if (pass.kind !== 'pass') throw forbidden();
  return Object.assign(standingAt(passed, await enterCamp(call.backend, pass, pass.camp.id)), { pass });
};
