import { pipeline } from 'node:stream/promises';
import Joi from 'joi';
import type { Arrivals, RosterFilter, RosterPage } from '@/types/roster';
import { REGISTRATION_STATUSES } from '@/types/registrations';
import { LIMITS } from '@/utils/limits';
import { countArrivals } from '../models/roster';
import { getRoster } from '../services/roster/roster';
import { rosterCsv } from '../services/roster/rosterCsv';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { languageOf, readCursor } from './listQueries';

const readFilter = inputReader(
  Joi.object<RosterFilter>({
    q: field.optionalText(LIMITS.search),
    status: field.oneOf([...REGISTRATION_STATUSES, 'onTheWay']).empty(''),
  }),
);

export const arrivals = ({ backend, campId }: CampCall): Promise<Arrivals> =>
  countArrivals(backend.db, campId);

export const roster = ({ backend, request, campId }: CampCall): Promise<RosterPage> =>
  getRoster(backend, campId, readFilter(request.query), readCursor(request.query).cursor);

export async function exportRoster(call: CampCall): Promise<void> {
  const { backend, response, campId } = call;
  const language = await languageOf(call);
  response.attachment(`roster-${campId}.csv`);
  await pipeline(rosterCsv(backend, campId, language), response);
}
