import type { List } from '@/types/lists';
import type { RollCall, RollCallAction, RollCallDetails, RollCallInput } from '@/types/rollCalls';
import { callAtGate, get, post, remove } from './http';

export const fetchRollCalls = (campId: string): Promise<List<RollCall>> => get(`/camps/${campId}/roll-calls`);
export const fetchRollCall = (id: string): Promise<RollCallDetails> => callAtGate('get', `/roll-calls/${id}`);

export const startRollCall = (campId: string, input: RollCallInput, attemptId: string): Promise<RollCall> =>
  post(`/camps/${campId}/roll-calls`, { ...input, attemptId });
export const actOnRollCall = (id: string, action: RollCallAction): Promise<unknown> =>
  post(`/roll-calls/${id}/${action}`);
export const deleteRollCall = (id: string): Promise<unknown> => remove(`/roll-calls/${id}`);
