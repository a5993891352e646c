export interface VehicleInput {
  model: string;
  plate: string;
  /** The driver's seat is one of them. */
  seats: number;
}

export interface Vehicle extends VehicleInput {
  id: string;
  ownerId: string;
}

export const DIRECTIONS = ['toCamp', 'fromCamp'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface RideInput {
  vehicleId: string;
  departAt: string;
  pickupLabel: string;
  pickupLat: number;
  pickupLng: number;
  direction: Direction;
}

export const PASSENGER_TYPES = ['family', 'member'] as const;

export interface Passenger {
  passengerType: (typeof PASSENGER_TYPES)[number];
  familyMemberId?: string | null;
  userId?: string | null;
}

export type SeatStatus = 'invited' | 'requested' | 'confirmed' | 'declined' | 'boarded';

/** Who or what made a seat `declined`. */
export type SeatEnd = 'passenger' | 'driver' | 'expiry' | 'ride' | 'registration';

export interface Seat extends Required<Passenger> {
  id: string;
  rideId: string;
  personName: string;
  status: SeatStatus;
  endedBy: SeatEnd | null;
  boardedAt: string | null;
  householdName: string;
  phone: string | null;
  /** The passenger is the caller or one of their family. */
  mine: boolean;
}

export type SeatAction = 'accept' | 'decline' | 'reissue' | 'undo-boarding';

/** Seen only by the driver, invited and confirmed passengers, and organizers. */
export interface RideParticulars {
  pickupLabel: string;
  pickupLat: number | null;
  pickupLng: number | null;
  vehicleModel: string | null;
  plate: string | null;
  driverPhone: string | null;
}

export interface Ride extends Partial<RideParticulars> {
  id: string;
  campId: string;
  vehicleId: string | null;
  driverId: string | null;
  driverName: string;
  departAt: string;
  town: string;
  direction: Direction;
  status: 'open' | 'full' | 'departed' | 'cancelled';
  /** A ride counts as departed once its time has passed, even if the driver has not said so. */
  markedDeparted: boolean;
  seatsFree: number;
  /** Every active seat for the driver and organizers, and the caller's own household's seats. */
  seats: Seat[];
}

export interface Place {
  label: string;
  lat: number;
  lng: number;
}

export interface Member {
  id: string;
  name: string;
}

export interface PushMessage {
  kind: 'invited' | 'requested' | 'confirmed' | 'declined' | 'removed' | 'ride_changed' | 'ride_cancelled';
  campId: string;
  rideId: string;
}

export type TravelRefusal =
  | 'seat_limit'
  | 'already_seated'
  | 'not_registered'
  | 'driver_is_passenger'
  | 'ride_departed'
  | 'ride_cancelled'
  | 'ride_has_passengers'
  | 'departure_in_past'
  | 'seat_ended'
  | 'seat_not_confirmed'
  | 'already_boarded';
