import Joi from 'joi';
import type { HouseholdMember, LookUp } from '@/types/gate';
import type { List } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import type { StationCall } from '../middlewares/gateGuards';
import { listCompanions, lookUp } from '../services/gate/lookUp';
import { wholeList } from '../services/shared/lists';
import * as field from './fields';
import { inputReader } from './input';

const readSearch = inputReader(
  Joi.object<{ q?: string; rideId?: string }>({
    q: field.optionalText(LIMITS.search),
    rideId: field.id.empty(''),
  }),
);

export function search({ backend, request, station }: StationCall): Promise<LookUp> {
  const { q = '', rideId } = readSearch(request.query);
  return lookUp(backend, station, q, rideId);
}

export const household = async ({ backend, station, id }: StationCall): Promise<List<HouseholdMember>> =>
  wholeList(backend, await listCompanions(backend, station, id));
