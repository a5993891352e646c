import type { Language } from '@/types/accounts';
import type { List, Page } from '@/types/lists';
import type {
  Member,
  Passenger,
  Place,
  Ride,
  RideInput,
  Seat,
  SeatAction,
  Vehicle,
  VehicleInput,
} from '@/types/travel';
import { get, patch, post, remove } from './http';

export const fetchVehicles = (): Promise<List<Vehicle>> => get('/vehicles');
export const saveVehicle = (id: string | undefined, input: VehicleInput): Promise<Vehicle> =>
  id ? patch(`/vehicles/${id}`, input) : post('/vehicles', input);
export const deleteVehicle = (id: string): Promise<unknown> => remove(`/vehicles/${id}`);

export const fetchRides = (campId: string): Promise<List<Ride>> => get(`/camps/${campId}/rides`);
export const saveRide = (campId: string, id: string | undefined, input: Partial<RideInput>): Promise<Ride> =>
  id ? patch(`/rides/${id}`, input) : post(`/camps/${campId}/rides`, input);
export const actOnRide = (id: string, action: 'cancel' | 'depart'): Promise<Ride> =>
  post(`/rides/${id}/${action}`);

export const addSeat = (rideId: string, passenger: Passenger): Promise<Seat> =>
  post(`/rides/${rideId}/seats`, passenger);
export const actOnSeat = (id: string, action: SeatAction): Promise<Seat> => post(`/seats/${id}/${action}`);

export const fetchMembers = (campId: string, q: string, cursor?: string): Promise<Page<Member>> =>
  get(`/camps/${campId}/members`, { q, cursor });
export const fetchPlaces = (q: string, language: Language): Promise<List<Place>> =>
  get('/places', { q, language });
