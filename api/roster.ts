import type { Language } from '@/types/accounts';
import type { Arrivals, RosterFilter, RosterPage } from '@/types/roster';
import { get, http } from './http';

export const fetchArrivals = (campId: string): Promise<Arrivals> => get(`/camps/${campId}/arrivals`);
export const fetchRoster = (campId: string, filter: RosterFilter, cursor?: string): Promise<RosterPage> =>
  get(`/camps/${campId}/roster`, { ...filter, cursor });

export const fetchRosterCsv = async (campId: string, language: Language): Promise<ArrayBuffer> =>
  (
    await http.get<ArrayBuffer>(`/camps/${campId}/roster.csv`, {
      params: { language },
      responseType: 'arraybuffer',
      timeout: 120_000,
    })
  ).data;
