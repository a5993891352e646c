import Joi from 'joi';
import { type Passenger, PASSENGER_TYPES, type Seat, type Seating } from '@/types/travel';
import type { Work } from '../context';
import { getSeat } from '../services/travel/rideViews';
import { acceptSeat, addSeat, declineSeat, reissueSeat, seatPassenger } from '../services/travel/seats';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readPassenger = inputReader(
  Joi.object<Passenger>({
    passengerType: field.oneOf(PASSENGER_TYPES).required(),
    familyMemberId: Joi.when('passengerType', {
      is: 'family',
      then: field.id.required(),
      otherwise: Joi.any().strip(),
    }),
    userId: Joi.when('passengerType', {
      is: 'member',
      then: field.id.allow(null),
      otherwise: Joi.any().strip(),
    }),
  }),
);

export async function create({ backend, request, userId, id }: CampCall): Promise<Seat> {
  const passenger = readPassenger(request.body);
  return getSeat(backend, userId, await backend.write((work) => addSeat(work, userId, id, passenger)));
}

const readSeating = inputReader(Joi.object<Seating>({ registrationId: field.id.required() }));

export async function assign({ backend, request, userId, id }: CampCall): Promise<Seat> {
  const { registrationId } = readSeating(request.body);
  return getSeat(
    backend,
    userId,
    await backend.write((work) => seatPassenger(work, userId, id, registrationId)),
  );
}

const answerSeatAfter =
  (change: (work: Work, userId: string, id: string) => Promise<void>) =>
  async ({ backend, userId, id }: CampCall): Promise<Seat> => {
    await backend.write((work) => change(work, userId, id));
    return getSeat(backend, userId, id);
  };

export const accept = answerSeatAfter(acceptSeat);
export const decline = answerSeatAfter(declineSeat);
export const reissue = answerSeatAfter((work, _userId, id) => reissueSeat(work, id));
