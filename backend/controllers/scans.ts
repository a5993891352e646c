import Joi from 'joi';
import {
  CODE_METHODS,
  type GroupArrival,
  type GroupDeparture,
  type GroupOutcome,
  type ScanRequest,
  type Verdict,
} from '@/types/gate';
import type { MarkRequest } from '@/types/rollCalls';
import { LIMITS } from '@/utils/limits';
import type { RollCallCall, StaffCall, StationCall } from '../middlewares/gateGuards';
import { scanAnywhere, scanCode, scanByName, type PlacedRequest } from '../services/gate/admission';
import { boardingGate } from '../services/gate/boarding';
import { checkinGate } from '../services/gate/checkin';
import { checkoutGate } from '../services/gate/checkout';
import type { Gate, GateTicket } from '../services/gate/gate';
import { rollCallGate } from '../services/gate/marking';
import { checkInSeveral, checkOutSeveral } from '../services/gate/several';
import type { Call } from './call';
import * as field from './fields';
import { inputReader } from './input';

const optional = (schema: Joi.Schema): Joi.Schema => schema.empty(Joi.valid('', null));

const attempt = { attemptId: field.attemptId };
// Any text is a fair code: what is no ticket gets a red, not a 400.
const code = Joi.string().allow('').max(LIMITS.scannedText);
const reading = { ...attempt, code: code.required(), method: field.oneOf(CODE_METHODS) };
const place = field.id.empty(null);
const override = { why: optional(field.text(LIMITS.notes)) };
const leaving = {
  ...override,
  returning: optional(Joi.boolean()),
  collectedBy: optional(field.text(LIMITS.name)),
};
const ids = Joi.array().items(field.id).min(1).required();

async function answer({ response }: Call, judging: Promise<Verdict>): Promise<Verdict> {
  const verdict = await judging;
  if (verdict.result !== 'ok') response.status(409);
  return verdict;
}

interface ScanControllers {
  byCode(call: StaffCall): Promise<Verdict>;
  byName(call: StationCall): Promise<Verdict>;
}

function controllersFor<Ticket extends GateTicket>(
  gate: Gate<Ticket>,
  ownFields: Joi.SchemaMap,
): ScanControllers {
  const readScan = inputReader(Joi.object<PlacedRequest>({ ...reading, campId: place, ...ownFields }));
  const readAttempt = inputReader(Joi.object<Omit<ScanRequest, 'code'>>({ ...attempt, ...ownFields }));
  return {
    byCode: (call) => answer(call, scanAnywhere(call.backend, gate, call.actor, readScan(call.request.body))),
    byName: (call) =>
      answer(call, scanByName(call.backend, gate, call.station, call.id, readAttempt(call.request.body))),
  };
}

export const checkin = controllersFor(checkinGate, { anyway: Joi.boolean() });
export const checkout = controllersFor(checkoutGate, leaving);
export const boarding = controllersFor(boardingGate, { ...override, rideId: place });

const readMark = inputReader(
  Joi.object<MarkRequest>({
    ...reading,
    registrationId: place,
    code: code.when('registrationId', { is: Joi.exist(), otherwise: Joi.required() }),
  }),
);

export function mark(call: RollCallCall): Promise<Verdict> {
  const { backend, station, rollCall } = call;
  const request = readMark(call.request.body);
  const gate = rollCallGate(rollCall);
  return answer(
    call,
    'code' in request
      ? scanCode(backend, gate, station, request)
      : scanByName(backend, gate, station, request.registrationId, request),
  );
}

const readArrival = inputReader(Joi.object<GroupArrival>({ ids, at: optional(field.instant) }));
const readDeparture = inputReader(Joi.object<GroupDeparture>({ ids, ...leaving }));

export function severalIn({ backend, request, station }: StationCall): Promise<GroupOutcome> {
  const arrival = readArrival(request.body);
  return backend.write((work) => checkInSeveral(work, station, arrival));
}

export function severalOut({ backend, request, station }: StationCall): Promise<GroupOutcome> {
  const departure = readDeparture(request.body);
  return backend.write((work) => checkOutSeveral(work, station, departure));
}
