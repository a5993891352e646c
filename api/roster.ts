import type { Language } from '@/types/accounts';
import type { GroupArrival, GroupDeparture, GroupOutcome } from '@/types/gate';
import type { List, Page } from '@/types/lists';
import type { History } from '@/types/moves';
import type {
  Arrivals,
  ExportFormat,
  GroupCounts,
  RosterEntry,
  RosterFilter,
  WholeRoster,
} from '@/types/roster';
import { get, http, patch, post } from './http';

/** Sends a list as `only=a&only=b`. */
const FILTERED = { paramsSerializer: { indexes: null } };
const WHOLE = { ...FILTERED, timeout: 120_000 };

export const fetchArrivals = (campId: string): Promise<Arrivals> => get(`/camps/${campId}/arrivals`);
export const fetchGroupCounts = (campId: string): Promise<List<GroupCounts>> =>
  get(`/camps/${campId}/roster/counts`);
export const fetchRosterEntry = (id: string): Promise<RosterEntry> =>
  get(`/registrations/${id}/roster-entry`);
export const fetchHistory = (id: string): Promise<History> => get(`/registrations/${id}/history`);

export async function fetchRoster(
  campId: string,
  filter: RosterFilter,
  cursor?: string,
): Promise<Page<RosterEntry>> {
  const params = { ...filter, cursor, counts: false };
  return (await http.get<Page<RosterEntry>>(`/camps/${campId}/roster`, { ...FILTERED, params })).data;
}

export const fetchWholeRoster = async (
  campId: string,
  params: RosterFilter,
  signal?: AbortSignal,
): Promise<WholeRoster> =>
  (await http.get<WholeRoster>(`/camps/${campId}/roster.json`, { ...WHOLE, params, signal })).data;

export async function fetchRosterFile(
  campId: string,
  format: ExportFormat,
  params: RosterFilter & { language: Language },
): Promise<ArrayBuffer> {
  const { data } = await http.get<ArrayBuffer>(`/camps/${campId}/roster.${format}`, {
    ...WHOLE,
    params,
    responseType: 'arraybuffer',
    // A refusal comes as JSON.
    transformResponse: (bytes: ArrayBuffer, headers) =>
      String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(bytes)) : bytes,
  });
  return data;
}

export const checkInSeveral = (
  campId: string,
  arrival: GroupArrival,
  attemptId: string,
): Promise<GroupOutcome> => post(`/camps/${campId}/checkins`, { ...arrival, attemptId });
export const checkOutSeveral = (
  campId: string,
  departure: GroupDeparture,
  attemptId: string,
): Promise<GroupOutcome> => post(`/camps/${campId}/checkouts`, { ...departure, attemptId });

export const saveCapacity = (campId: string, capacity: number): Promise<unknown> =>
  patch(`/camps/${campId}`, { capacity });
