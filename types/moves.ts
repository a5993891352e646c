import type { List } from './lists';
import type { Presence, RegistrationStatus } from './registrations';
import type { Direction, SeatStatus } from './travel';

/** How a registration came to be. `migrated` stands for all that happened before history was kept. */
export type Origin = 'registered' | 'added' | 'imported' | 'migrated';

export type RegistrationWhy =
  | 'held'
  | 'released'
  | 'cancelled'
  | 'erased'
  | 'merged'
  | 'took_over'
  | 'arrived'
  | 'from_paper'
  | 'let_in'
  | 'returned'
  | 'arrival_undone'
  | 'left'
  | 'rode_home'
  | 'drove_home'
  | 'plan_changed'
  | 'leaving_undone';

export type SeatWhy =
  | 'invited'
  | 'requested'
  | 'seated'
  | 'accepted'
  | 'declined'
  | 'removed'
  | 'expired'
  | 'ride_cancelled'
  | 'registration_cancelled'
  | 'did_not_board'
  | 'departure_undone'
  | 'merged'
  | 'boarded'
  | 'boarding_undone';

/** Its words are at `moves.WHY`. */
export type MoveWhy = Origin | RegistrationWhy | SeatWhy;

interface HistoryEntry<Status> {
  /** Sorts in order of time, across registration and seats. */
  id: string;
  at: string;
  /** Null in the first entry. */
  from: Status | null;
  to: Status;
  why: MoveWhy;
  /** What an organizer typed, for a hold or for an adult who is not on the list. */
  comment: string | null;
  /** Empty once the account is deleted, and null when the server acted by itself. */
  byName: string | null;
  byPass: boolean;
}

export interface RegistrationMove extends HistoryEntry<RegistrationStatus> {
  /** Where the move left the person. */
  presence: Presence;
  leftWith: string | null;
}

export interface SeatMove extends HistoryEntry<SeatStatus> {
  seatId: string;
  rideId: string;
  direction: Direction;
}

/** `GET /registrations/:id/history`, oldest first. */
export interface History extends List<RegistrationMove> {
  seats: SeatMove[];
}
