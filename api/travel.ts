import type { Language } from '@/types/accounts';
import type { List, Page } from '@/types/lists';
import type {
  Member,
  Passenger,
  Place,
  Ride,
  RideAction,
  RideInput,
  RideNotice,
  Seat,
  SeatAction,
  Vehicle,
  VehicleInput,
} from '@/types/travel';
import { LIMITS } from '@/utils/limits';
import { get, post, remove } from './http';
import { saveRecord, type Submission } from './saveRecord';

export const fetchVehicles = (): Promise<List<Vehicle>> => get('/vehicles');
export const saveVehicle = (
  id: string | undefined,
  input: VehicleInput,
  submission: Submission<VehicleInput>,
): Promise<Vehicle> => saveRecord(['/vehicles'], id, input, submission);
export const deleteVehicle = (id: string): Promise<unknown> => remove(`/vehicles/${id}`);

export const fetchRides = (campId: string, updatedSince?: string): Promise<List<Ride>> =>
  get(`/camps/${campId}/rides`, { updatedSince });
export const saveRide = (
  campId: string,
  id: string | undefined,
  input: Partial<RideInput>,
  submission: Submission<RideInput>,
): Promise<Ride> => saveRecord([`/camps/${campId}/rides`, '/rides'], id, input, submission);
export const actOnRide = (id: string, action: RideAction): Promise<Ride> => post(`/rides/${id}/${action}`);

export const addSeat = (rideId: string, passenger: Passenger, attemptId: string): Promise<Seat> =>
  post(`/rides/${rideId}/seats`, { ...passenger, attemptId });
export const seatPassenger = (rideId: string, registrationId: string, attemptId: string): Promise<Seat> =>
  post(`/rides/${rideId}/passengers`, { registrationId, attemptId });
export const actOnSeat = (id: string, action: SeatAction): Promise<Seat> => post(`/seats/${id}/${action}`);

export const fetchNotices = (): Promise<List<RideNotice>> => get('/ride-notices');
export const markNoticesSeen = (ids: string[]): Promise<unknown> =>
  post('/ride-notices/seen', { ids: ids.slice(0, LIMITS.listItems) });

export const fetchMembers = (campId: string, q: string, cursor?: string): Promise<Page<Member>> =>
  get(`/camps/${campId}/members`, { q, cursor });
export const fetchPlaces = (q: string, language: Language, campId: string): Promise<List<Place>> =>
  get('/places', { q, language, campId });
