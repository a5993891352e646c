import { checkInByCode, checkInByName } from '@/api/gate';
import { fetchRoster } from '@/api/roster';
import type { Station } from '@/stores/scanDesk';
import type { Camp } from '@/types/camps';

export const campStation = ({ id, timeZone }: Camp): Station => ({
  kind: 'checkin',
  timeZone,
  admitByCode: (scan) => checkInByCode(id, scan),
  admitByName: checkInByName,
  findByNumber: async (ticketId) =>
    (await fetchRoster(id, { q: ticketId })).items.find((entry) => entry.id === ticketId),
});
