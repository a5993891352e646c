import type { AccountRefusal } from './accounts';
import type { CampRefusal } from './camps';
import type { CommunityRefusal } from './community';
import type { GateRefusal } from './gate';
import type { ImportRefusal } from './imports';
import type { OperationsRefusal } from './operations';
import type { MediaRefusal } from './programme';
import type { RegistrationRefusal } from './registrations';
import type { RosterRefusal } from './roster';
import type { TicketRefusal } from './tickets';
import type { TravelRefusal } from './travel';

export type InputRefusal =
  | 'required'
  | 'too_long'
  | 'too_many'
  | 'too_few'
  | 'repeated'
  | 'too_small'
  | 'too_big'
  | 'control_character'
  | 'invalid_value'
  | 'invalid_number'
  | 'invalid_date'
  | 'invalid_time'
  | 'invalid_email'
  | 'invalid_phone'
  | 'invalid_time_zone';

type GeneralRefusal =
  | 'bad_request'
  | 'no_session'
  | 'forbidden'
  | 'not_found'
  | 'attempt_changed'
  | 'too_large'
  | 'rate_limited'
  | 'server_error';

export type RefusalReason =
  | GeneralRefusal
  | InputRefusal
  | AccountRefusal
  | CampRefusal
  | RegistrationRefusal
  | TicketRefusal
  | GateRefusal
  | RosterRefusal
  | ImportRefusal
  | OperationsRefusal
  | TravelRefusal
  | MediaRefusal
  | CommunityRefusal;

export interface Problem {
  reason: RefusalReason;
  field?: string;
  /** The bound that was passed, for reasons such as `too_long`. */
  limit?: number;
  /** The people whom the refusal is about, such as those aboard a ride. */
  names?: string[];
}

export interface RefusalBody extends Problem {
  /** Further fields at fault, so that a form can mark them all at once. */
  others?: Problem[];
  /** With `attempt_changed`: the answer to the try that was saved. */
  saved?: unknown;
}

/** A request as a form holds it: numbers may still be text, which the server reads or refuses. */
export type AsTyped<Input> = {
  [Field in keyof Input]: Input[Field] extends number ? number | string : Input[Field];
};
