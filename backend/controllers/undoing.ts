import Joi from 'joi';
import type { Whereabouts } from '@/types/gate';
import type { Seat } from '@/types/travel';
import type { StationCall } from '../middlewares/gateGuards';
import { showWhereabouts } from '../services/gate/people';
import { changePlan, undoArrival, undoBoarding, undoLeaving } from '../services/gate/undoing';
import { getSeat } from '../services/travel/rideViews';
import { inputReader } from './input';

const readPlan = inputReader(Joi.object<{ returning: boolean }>({ returning: Joi.boolean().required() }));

const answerAfter =
  (change: typeof undoArrival) =>
  ({ backend, station, actor, id }: StationCall): Promise<Whereabouts> =>
    backend.write(async (work) => showWhereabouts(await change(work, actor, id), station));

export const arrival = answerAfter(undoArrival);
export const leaving = answerAfter(undoLeaving);

export function plan(call: StationCall): Promise<Whereabouts> {
  const { returning } = readPlan(call.request.body);
  return answerAfter((work, actor, id) => changePlan(work, actor, id, returning))(call);
}

export async function boarding(call: StationCall): Promise<Seat | Whereabouts> {
  const passenger = await answerAfter(undoBoarding)(call);
  return call.actor.kind === 'pass' ? passenger : getSeat(call.backend, call.actor.id, call.id);
}
