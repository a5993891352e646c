import type { List } from '@/types/lists';
import type { GateLink, GatePass, PairedPass, Pairing, PassHome } from '@/types/passes';
import { callAtGate, get, post, remove } from './http';

export const createGateLink = (campId: string, group?: string): Promise<GateLink> =>
  post(`/camps/${campId}/gate-link`, { group });
export const fetchGatePasses = (campId: string): Promise<List<GatePass>> =>
  get(`/camps/${campId}/gate-passes`);
export const revokeGatePass = (id: string): Promise<unknown> => remove(`/gate-passes/${id}`);

export const pairGatePass = (pairing: Pairing): Promise<PairedPass> => post('/auth/gate-pass', pairing);
export const fetchPassHome = (): Promise<PassHome> => callAtGate('get', '/gate-pass');
export const giveUpGatePass = (): Promise<unknown> => callAtGate('delete', '/gate-pass');
