import type { ScanEntry, ScanRequest, Verdict } from '@/types/gate';
import type { Page } from '@/types/lists';
import { CallFailure } from './failure';
import { get, http } from './http';

/** A red verdict comes as a 409, and is an answer like any other. */
async function askVerdict(path: string, body: object): Promise<Verdict> {
  const { data } = await http.post<Verdict | undefined>(path, body, {
    validateStatus: (status) => [200, 409].includes(status),
  });
  if (!data?.result) throw new CallFailure({ reason: 'no_answer' });
  return data;
}

export const checkInByCode = (campId: string, scan: ScanRequest): Promise<Verdict> =>
  askVerdict('/checkin', { ...scan, campId });
export const checkInByName = (id: string, attemptId: string): Promise<Verdict> =>
  askVerdict(`/registrations/${id}/checkin`, { attemptId });

export const boardByCode = (rideId: string, scan: ScanRequest): Promise<Verdict> =>
  askVerdict('/boarding', { ...scan, rideId });
export const boardByName = (id: string, attemptId: string): Promise<Verdict> =>
  askVerdict(`/seats/${id}/board`, { attemptId });

export const fetchScans = (campId: string, cursor?: string): Promise<Page<ScanEntry>> =>
  get(`/camps/${campId}/scans`, { cursor });
