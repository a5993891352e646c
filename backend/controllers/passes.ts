import Joi from 'joi';
import type { List } from '@/types/lists';
import type { GateLink, GatePass, PairedPass, Pairing, PassHome } from '@/types/passes';
import { LIMITS } from '@/utils/limits';
import type { PassCall } from '../middlewares/gateGuards';
import {
  endPass,
  getPasses,
  getPassHome,
  issueGateLink,
  pairDevice,
  revokePass,
} from '../services/gate/passes';
import { wholeList } from '../services/shared/lists';
import type { Call, CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { linkCode } from './linkCode';

const readLinkOrder = inputReader(
  Joi.object<{ group?: string }>({ group: field.optionalText(LIMITS.title) }),
);

const readPairing = inputReader(
  Joi.object<Pairing>({
    code: linkCode.required(),
    name: field.text(LIMITS.name).required(),
    attemptId: field.attemptId,
  }),
);

export const link = ({ backend, request, campId, userId }: CampCall): Promise<GateLink> =>
  issueGateLink(backend, campId, userId, readLinkOrder(request.body).group);

export const pair = ({ backend, request }: Call): Promise<PairedPass> =>
  pairDevice(backend, readPairing(request.body));

export const home = ({ backend, pass, station }: PassCall): Promise<PassHome> =>
  getPassHome(backend, pass, station);

export const giveUp = ({ backend, pass }: PassCall): Promise<unknown> =>
  backend.write((work) => endPass(work, pass.id));

export const list = async ({ backend, campId }: CampCall): Promise<List<GatePass>> =>
  wholeList(backend, await getPasses(backend, campId));

export const revoke = ({ backend, id }: CampCall): Promise<void> =>
  backend.write((work) => revokePass(work, id));
