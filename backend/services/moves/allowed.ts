import type { RegistrationWhy, SeatWhy } from '@/types/moves';
import type { Presence, RegistrationStatus } from '@/types/registrations';
import type { SeatStatus } from '@/types/travel';

/** From any state on the left to any on the right. */
type Paths<State> = [from: State[], to: State[]];

/** What a rule leaves out, its move leaves as it is. */
interface Rule {
  status?: Paths<RegistrationStatus>;
  presence?: Paths<Presence>;
}

const AWAITED: RegistrationStatus[] = ['pending', 'confirmed'];
const ACTIVE: RegistrationStatus[] = [...AWAITED, 'checkedIn'];
const OUT: Presence[] = ['away', 'gone'];
const OFF_SITE: Presence[] = ['expected', ...OUT];
const ANYWHERE: Presence[] = ['onSite', ...OFF_SITE];

const ending = (from: RegistrationStatus[], where: Presence[]): Rule => ({
  status: [from, ['cancelled']],
  presence: [where, ['expected']],
});
const entering = (...from: RegistrationStatus[]): Rule => ({
  status: [from, ['checkedIn']],
  presence: [OFF_SITE, ['onSite']],
});
/** Someone whose arrival was missed counts as arrived once they leave, but a hold stays. */
const goingHome: Rule = { status: [ACTIVE, ACTIVE], presence: [['expected', 'onSite', 'away'], ['gone']] };

const REGISTRATION_MOVES: Record<RegistrationWhy, Rule> = {
  held: { status: [['confirmed'], ['pending']] },
  released: { status: [['pending'], ['confirmed']] },
  cancelled: ending(ACTIVE, ANYWHERE),
  erased: ending(AWAITED, OFF_SITE),
  merged: { status: [ACTIVE, [...ACTIVE, 'cancelled']], presence: [ANYWHERE, ANYWHERE] },
  took_over: { status: [['cancelled'], ACTIVE], presence: [['expected'], ANYWHERE] },
  arrived: entering('confirmed'),
  from_paper: entering('confirmed', 'checkedIn'),
  let_in: entering('pending'),
  returned: entering('checkedIn'),
  arrival_undone: { status: [['checkedIn'], [...ACTIVE, 'cancelled']], presence: [['onSite'], OFF_SITE] },
  left: { status: [ACTIVE, ACTIVE], presence: [['expected', 'onSite'], OUT] },
  rode_home: goingHome,
  drove_home: goingHome,
  plan_changed: { presence: [OUT, OUT] },
  leaving_undone: { status: [ACTIVE, ACTIVE], presence: [OUT, ['expected', 'onSite', 'away']] },
};

const OFFERS: SeatStatus[] = ['invited', 'requested'];
const UNUSED: SeatStatus[] = [...OFFERS, 'confirmed'];
/** Travel refuses to end a seat while its passenger is aboard, but not once the journey is over. */
const WITH_PAST_JOURNEYS: SeatStatus[] = [...UNUSED, 'boarded'];

const SEAT_MOVES: Record<SeatWhy, Paths<SeatStatus>> = {
  invited: [['declined'], ['invited']],
  requested: [['declined'], ['requested']],
  seated: [['declined', ...OFFERS], ['confirmed']],
  accepted: [OFFERS, ['confirmed']],
  declined: [UNUSED, ['declined']],
  removed: [UNUSED, ['declined']],
  expired: [OFFERS, ['declined']],
  ride_cancelled: [WITH_PAST_JOURNEYS, ['declined']],
  registration_cancelled: [WITH_PAST_JOURNEYS, ['declined']],
  did_not_board: [['confirmed'], ['declined']],
  departure_undone: [['declined'], UNUSED],
  merged: [
    [...WITH_PAST_JOURNEYS, 'declined'],
    [...WITH_PAST_JOURNEYS, 'declined'],
  ],
  boarded: [['confirmed'], ['boarded']],
  boarding_undone: [['boarded'], ['confirmed', 'declined']],
};

const follows = <State>(paths: Paths<State> | undefined, from: State, to: State): boolean =>
  paths ? paths[0].includes(from) && paths[1].includes(to) : from === to;

type State = { status: RegistrationStatus; presence: Presence };

export function mayMoveRegistration(why: RegistrationWhy, from: State, to: State): boolean {
  const { status, presence } = REGISTRATION_MOVES[why];
  return follows(status, from.status, to.status) && follows(presence, from.presence, to.presence);
}

export const mayMoveSeat = (why: SeatWhy, from: SeatStatus, to: SeatStatus): boolean =>
  follows(SEAT_MOVES[why], from, to);
