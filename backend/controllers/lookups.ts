import Joi from 'joi';
import type { List, Page } from '@/types/lists';
import type { Member, Place } from '@/types/travel';
import { wholeList } from '../services/shared/lists';
import { getMembers } from '../services/travel/members';
import { locateCamp, searchPlaces } from '../services/travel/places';
import type { CampCall, UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { languageOf, readCursor, readSearch } from './listQueries';

const readCamp = inputReader(Joi.object<{ campId?: string }>({ campId: field.id.empty('') }));

export async function places(call: UserCall): Promise<List<Place>> {
  const { backend, request, userId } = call;
  const { campId } = readCamp(request.query);
  const origin = campId === undefined ? undefined : await locateCamp(backend, userId, campId);
  return wholeList(backend, searchPlaces(readSearch(request.query).q ?? '', await languageOf(call), origin));
}

export const members = ({ backend, request: { query }, campId }: CampCall): Promise<Page<Member>> =>
  getMembers(backend, campId, { ...readSearch(query), ...readCursor(query) });
