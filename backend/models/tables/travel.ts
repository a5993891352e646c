import type { Direction, NoticeKind, SeatEnd, SeatStatus, Vehicle } from '@/types/travel';

export interface RideRow {
  id: string;
  campId: string;
  vehicleId: string | null;
  driverId: string | null;
  departAt: string;
  /** The pickup point is erased with the driver's account, since it may be their home. */
  pickupLabel: string;
  pickupLat: number | null;
  pickupLng: number | null;
  town: string;
  direction: Direction;
  state: 'planned' | 'departed' | 'cancelled';
  /** When the driver said so. */
  departedAt: string | null;
  /** The stamp of its last change that every member can see. */
  updatedAt: string;
}

export interface SeatRow {
  id: string;
  rideId: string;
  registrationId: string;
  /** The registration through which a family holds the seat. It differs once that one is merged into another. */
  bookingId: string;
  /** The ride's, repeated so that the database itself allows one active seat per person each way. */
  direction: Direction;
  status: SeatStatus;
  endedBy: SeatEnd | null;
  /** Null until the seat is first confirmed. */
  ticketToken: string | null;
  boardedAt: string | null;
  boardedBy: string | null;
  admissionId: string | null;
  /** 1 once the family asked for or accepted the seat, which names the driver as someone who may take a child home. */
  familyAgreed: number;
}

/** Waits until its reader has seen it. A later notice about the same seat takes its place. */
export interface RideNoticeRow {
  id: string;
  userId: string;
  seatId: string;
  kind: NoticeKind;
  at: string;
}

export interface TravelTables {
  vehicles: Vehicle;
  rides: RideRow;
  seats: SeatRow;
  rideNotices: RideNoticeRow;
}
