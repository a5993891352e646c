import type { List, Page } from '@/types/lists';
import type { Member, Place } from '@/types/travel';
import { listMembers } from '../models/members';
import { pageOf, wholeList } from '../services/shared/lists';
import { searchPlaces } from '../services/travel/places';
import type { CampCall, UserCall } from './call';
import { languageOf, readCursor, readSearch } from './listQueries';

export const places = async (call: UserCall): Promise<List<Place>> =>
  wholeList(call.backend, searchPlaces(readSearch(call.request.query).q ?? '', await languageOf(call)));

export function members({ backend, request, campId }: CampCall): Promise<Page<Member>> {
  const { q } = readSearch(request.query);
  const { cursor } = readCursor(request.query);
  return pageOf(backend, cursor, (limit) => listMembers(backend.db, campId, q, cursor, limit));
}
