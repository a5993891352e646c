import type { List, Page } from '@/types/lists';
import type { Member, Place } from '@/types/travel';
import { wholeList } from '../services/shared/lists';
import { getMembers } from '../services/travel/members';
import { searchPlaces } from '../services/travel/places';
import type { CampCall, UserCall } from './call';
import { languageOf, readCursor, readSearch } from './listQueries';

export const places = async (call: UserCall): Promise<List<Place>> =>
  wholeList(call.backend, searchPlaces(readSearch(call.request.query).q ?? '', await languageOf(call)));

export const members = ({ backend, request: { query }, campId }: CampCall): Promise<Page<Member>> =>
  getMembers(backend, campId, { ...readSearch(query), ...readCursor(query) });
