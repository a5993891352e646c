import { useQuery } from '@tanstack/react-query';
import { fetchCamps, fetchTimeZones } from '@/api/camps';
import { fetchOrganizers } from '@/api/organizers';
import { fetchTickets } from '@/api/tickets';
import { keepOnDevice } from '@/stores/cache';
import type { Camp, Organizer } from '@/types/camps';
import type { CampTicket, Ticket } from '@/types/tickets';
import { listQuery, type Loadable, mapLoaded } from './lists';
import { useListItem } from './useListItem';

export const campsQuery = listQuery(['camps'], fetchCamps, keepOnDevice);
export const ticketsQuery = listQuery(['tickets'], fetchTickets, keepOnDevice);

export const useCamps = (): Loadable<Camp[]> => useQuery(campsQuery);
export const useCamp = (campId: string): Loadable<Camp> => useListItem(campsQuery, campId);
export const useTickets = (): Loadable<Ticket[]> => useQuery(ticketsQuery);

/** The household's registrations for a camp, less the cancelled. */
export const usePlaces = (campId: string): Loadable<CampTicket[]> =>
  mapLoaded(useTickets(), (tickets) =>
    tickets.filter(
      (ticket): ticket is CampTicket =>
        ticket.kind === 'checkin' && ticket.campId === campId && ticket.status !== 'cancelled',
    ),
  );

export const useOrganizers = (campId: string): Loadable<Organizer[]> =>
  useQuery(listQuery(['organizers', campId], () => fetchOrganizers(campId)));

export const useTimeZones = (): Loadable<{ id: string }[]> =>
  useQuery(listQuery(['timeZones'], fetchTimeZones));
