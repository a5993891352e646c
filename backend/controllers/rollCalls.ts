import Joi from 'joi';
import type { List } from '@/types/lists';
import type { RollCall, RollCallDetails, RollCallInput } from '@/types/rollCalls';
import { LIMITS } from '@/utils/limits';
import type { RollCallCall, StationCall } from '../middlewares/gateGuards';
import { undoMark } from '../services/gate/marking';
import {
  getRollCall,
  getRollCalls,
  removeRollCall,
  setRollCallEnded,
  startRollCall,
} from '../services/gate/rollCalls';
import { wholeList } from '../services/shared/lists';
import * as field from './fields';
import { inputReader } from './input';

const readRollCall = inputReader(
  Joi.object<RollCallInput>({ title: field.text(LIMITS.title).required(), childrenOnly: Joi.boolean() }),
);
const readMarked = inputReader(
  Joi.object<{ registrationId: string }>({ registrationId: field.id.required() }),
);

export const list = async ({ backend, station }: StationCall): Promise<List<RollCall>> =>
  wholeList(backend, await getRollCalls(backend, station));

export const show = ({ backend, station, rollCall }: RollCallCall): Promise<RollCallDetails> =>
  getRollCall(backend, station, rollCall);

export function start({ backend, request, station }: StationCall): Promise<RollCall> {
  const input = readRollCall(request.body);
  return backend.write((work) => startRollCall(work, station, input));
}

const setEnded =
  (isEnded: boolean) =>
  ({ backend, station, id }: StationCall): Promise<RollCall> =>
    backend.write((work) => setRollCallEnded(work, station, id, isEnded));

export const end = setEnded(true);
export const reopen = setEnded(false);

export const remove = ({ backend, id }: StationCall): Promise<void> =>
  backend.write((work) => removeRollCall(work, id));

export function unmark({ backend, request, station, id }: StationCall): Promise<void> {
  const { registrationId } = readMarked({ ...request.params });
  return backend.write((work) => undoMark(work, station, id, registrationId));
}
