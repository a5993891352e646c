import Joi from 'joi';
import type { List } from '@/types/lists';
import { DIRECTIONS, type Ride, type RideInput } from '@/types/travel';
import { LIMITS } from '@/utils/limits';
import type { Work } from '../context';
import { type Actor, byUser } from '../services/moves/actor';
import { cancelRide, markDeparted, undoDeparture } from '../services/travel/departures';
import { changeRide, createRide } from '../services/travel/rides';
import { getRide, getRides } from '../services/travel/rideViews';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';
import { readUpdatedSince } from './listQueries';

const schema = Joi.object<RideInput>({
  vehicleId: field.id.required(),
  departAt: field.instant.required(),
  pickupLabel: field.text(LIMITS.pickup).required(),
  pickupLat: field.latitude.required(),
  pickupLng: field.longitude.required(),
  direction: field.oneOf(DIRECTIONS).required(),
});
const readRide = inputReader(schema);
const readChanges = patchReader(schema);

export const list = (call: CampCall): Promise<List<Ride>> =>
  getRides(call.backend, call, call.campId, readUpdatedSince(call.request.query).updatedSince);

export async function create(call: CampCall): Promise<Ride> {
  const input = readRide(call.request.body);
  return getRide(
    call.backend,
    call,
    await call.backend.write((work) => createRide(work, call.userId, call.campId, input)),
  );
}

async function rideAfter(call: CampCall, change: (work: Work) => Promise<void>): Promise<Ride> {
  await call.backend.write(change);
  return getRide(call.backend, call, call.id);
}

export function update(call: CampCall): Promise<Ride> {
  const changes = readChanges(call.request.body);
  return rideAfter(call, (work) => changeRide(work, call.userId, call.id, changes));
}

const answerRideAfter =
  (change: (work: Work, id: string, actor: Actor) => Promise<void>) =>
  (call: CampCall): Promise<Ride> =>
    rideAfter(call, (work) => change(work, call.id, byUser(call.userId)));

export const cancel = answerRideAfter(cancelRide);
export const depart = answerRideAfter(markDeparted);
export const stay = answerRideAfter(undoDeparture);
