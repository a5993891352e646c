import type { HouseholdMember, LookUp, ScanChoices, ScanEntry, Verdict } from '@/types/gate';
import type { List, Page } from '@/types/lists';
import type { Claim, Station } from '@/types/scanner';
import { CallFailure } from './failure';
import { callAtGate, get } from './http';

/** For each kind of ticket: where its code is sent, and the calls on its record. */
const TICKET_CALLS = {
  checkin: { byCode: '/checkin', records: 'registrations', byName: 'checkin' },
  checkout: { byCode: '/checkout', records: 'registrations', byName: 'checkout' },
  boarding: { byCode: '/boarding', records: 'seats', byName: 'board' },
};

function scanCall({ kind, id, campId }: Station, claim: Claim): [url: string, body?: object] {
  const code = claim.type === 'code' && { code: claim.text, method: claim.method };
  const personId = claim.type === 'person' && claim.person.id;
  if (kind === 'rollCall') return [`/roll-calls/${id}/marks`, code || { registrationId: personId }];
  const { byCode, records, byName } = TICKET_CALLS[kind];
  if (!code) return [`/${records}/${personId}/${byName}`];
  return [byCode, kind === 'boarding' ? { ...code, rideId: id } : { ...code, campId }];
}

/** A red verdict comes as a 409, and is an answer like any other. */
export async function askVerdict(
  station: Station,
  claim: Claim,
  choices: ScanChoices & { attemptId: string },
): Promise<Verdict> {
  const [url, body] = scanCall(station, claim);
  const verdict = await callAtGate<Verdict | undefined>('post', url, {
    data: { ...body, ...choices },
    validateStatus: (status) => [200, 409].includes(status),
  });
  if (!verdict?.result) throw new CallFailure({ reason: 'no_answer', ...(verdict as object | undefined) });
  return verdict;
}

export const undoScan = ({ kind, id }: Station, personId: string, attemptId: string): Promise<unknown> =>
  kind === 'rollCall'
    ? callAtGate('delete', `/roll-calls/${id}/marks/${personId}`)
    : callAtGate('post', `/${TICKET_CALLS[kind].records}/${personId}/undo-${kind}`, { data: { attemptId } });

export const changeReturning = (id: string, returning: boolean): Promise<unknown> =>
  callAtGate('patch', `/registrations/${id}/checkout`, { data: { returning } });

export const lookUpPeople = ({ campId, kind, id }: Station, q: string): Promise<LookUp> =>
  callAtGate('get', `/camps/${campId}/lookup`, {
    params: { q, rideId: kind === 'boarding' ? id : undefined },
  });

export const fetchHousehold = (id: string): Promise<List<HouseholdMember>> =>
  callAtGate('get', `/registrations/${id}/household`);

export const pingServer = (): Promise<unknown> => get('/health');

export const fetchScans = (campId: string, cursor?: string): Promise<Page<ScanEntry>> =>
  get(`/camps/${campId}/scans`, { cursor });
