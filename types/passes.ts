import type { Camp } from './camps';
import type { SharedLink } from './links';
import type { RollCall } from './rollCalls';
import type { Arrivals } from './roster';
import type { Direction } from './travel';

export const PAIRING_MINUTES = 15;
/** How long a pass may undo its own scan. */
export const UNDO_MINUTES = 5;

/** `POST /camps/:id/gate-link` takes `group?`. */
export interface GateLink extends SharedLink {
  id: string;
  shortCode: string;
  expiresAt: string;
  group: string | null;
}

/** `POST /auth/gate-pass` */
export interface Pairing {
  /** The link's code, its short code, or the whole link. */
  code: string;
  name: string;
  attemptId?: string;
}

export interface OwnPass {
  id: string;
  name: string;
  group: string | null;
  expiresAt: string;
  camp: Pick<Camp, 'id' | 'title' | 'startDate' | 'endDate' | 'timeZone'>;
}

export interface PairedPass extends OwnPass {
  token: string;
}

export interface GateRide {
  id: string;
  direction: Direction;
  town: string;
  driverName: string;
  departAt: string;
  aboard: number;
  /** Those with a ticket, aboard or not. */
  expected: number;
}

/** `GET /gate-pass`: all that a pass holder's screen shows. `DELETE` gives the pass up. */
export interface PassHome extends OwnPass {
  counts: Arrivals;
  /** The open ones, newest first. */
  rollCalls: RollCall[];
  /** Those neither cancelled nor departed. */
  rides: GateRide[];
}

/** `GET /camps/:id/gate-passes`, newest first; `DELETE /gate-passes/:id` revokes one. Topic `passes`. */
export interface GatePass {
  id: string;
  name: string;
  group: string | null;
  /** The link that paired it, which revoking ends too. */
  linkId: string;
  pairedAt: string;
  lastSeenAt: string;
  scans: number;
  revokedAt: string | null;
}

/** Both come with a 401, and as the message of a refused connection. */
export type PassEnd = 'pass_revoked' | 'pass_expired';

export type PassRefusal = PassEnd | 'camp_is_over' | 'too_many_passes';
