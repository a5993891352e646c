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

/** `POST /rides/:id/passengers`: an organizer seats anyone who is registered, with or without an account. */
export interface Seating {
  registrationId: string;
}

export type SeatStatus = 'invited' | 'requested' | 'confirmed' | 'declined' | 'boarded';

/** Who or what made a seat `declined`. `departure` is a confirmed passenger who did not board. */
export type SeatEnd = 'passenger' | 'driver' | 'organizer' | 'expiry' | 'departure' | 'ride' | 'registration';

export interface Seat extends Required<Passenger> {
  id: string;
  rideId: string;
  registrationId: string;
  personName: string;
  /** On the day of the ride. */
  isChild: boolean;
  status: SeatStatus;
  endedBy: SeatEnd | null;
  boardedAt: string | null;
  householdName: string;
  phone: string | null;
  /** The passenger is the caller or one of their family. */
  mine: boolean;
  /** The family asked for or accepted the seat. Until then, it has not named this driver to take a child home. */
  familyAgreed: boolean;
  /** The passenger is on hold, and so cannot board this ride to camp. */
  isHeld: boolean;
}

export type RideAction = 'cancel' | 'depart' | 'undo-departure';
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
  /** `departed` once the time has passed, since the ride then takes no requests. */
  status: 'open' | 'full' | 'departed' | 'cancelled';
  markedDeparted: boolean;
  /** The time has passed, and nothing shows that the car has left. */
  isLate: boolean;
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
  /** Tells two members of one name apart. */
  church: string | null;
}

export type NoticeKind =
  | 'invited'
  | 'requested'
  | 'confirmed'
  | 'declined'
  | 'removed'
  | 'seated'
  | 'unseated'
  | 'did_not_board'
  | 'departure_undone'
  | 'ride_changed'
  | 'ride_cancelled';

export interface PushMessage {
  kind: NoticeKind;
  campId: string;
  rideId: string;
}

/** `GET /ride-notices`: what was pushed, until `POST /ride-notices/seen` names its id. */
export interface RideNotice extends PushMessage {
  id: string;
  at: string;
  /** The passenger whom it is about. */
  personName: string;
}

export type TravelRefusal =
  | 'seat_limit'
  | 'already_seated'
  | 'not_registered'
  | 'driver_is_passenger'
  | 'ride_departed'
  | 'ride_cancelled'
  | 'ride_has_passengers'
  | 'passengers_aboard'
  | 'departure_in_past'
  | 'vehicle_busy'
  | 'driver_seated'
  | 'passenger_drives'
  | 'too_many_rides'
  | 'too_many_vehicles'
  | 'seat_ended'
  | 'seat_not_confirmed'
  | 'already_boarded';
