import Joi from 'joi';
import { CODE_METHODS, type ScanRequest, type Verdict } from '@/types/gate';
import { LIMITS } from '@/utils/limits';
import type { Work } from '../context';
import { admitByCode, admitByName } from '../services/gate/admission';
import { boardingGate } from '../services/gate/boarding';
import { checkinGate } from '../services/gate/checkin';
import type { Gate, GateTicket } from '../services/gate/gate';
import type { UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

type StationField = 'campId' | 'rideId';

const readAttempt = inputReader(Joi.object<{ attemptId?: string }>({ attemptId: field.attemptId }));

async function answerVerdict(
  { backend, response }: UserCall,
  judge: (work: Work) => Promise<Verdict>,
): Promise<Verdict> {
  const verdict = await backend.write(judge);
  response.status(verdict.result === 'ok' ? 200 : 409);
  return verdict;
}

function controllersFor<Ticket extends GateTicket>(
  gate: Gate<Ticket>,
  stationField: StationField,
): Record<'byCode' | 'byName', (call: UserCall) => Promise<Verdict>> {
  const readScan = inputReader(
    Joi.object<ScanRequest & Partial<Record<StationField, string>>>({
      // Any text is a fair code: what is no ticket gets a red, not a 400.
      code: Joi.string().allow('').max(LIMITS.scannedText).required(),
      attemptId: field.attemptId,
      method: field.oneOf(CODE_METHODS),
      [stationField]: field.id.empty(null),
    }),
  );
  return {
    byCode(call) {
      const scan = readScan(call.request.body);
      return answerVerdict(call, (work) =>
        admitByCode(work, gate, {
          userId: call.userId,
          scopeId: scan[stationField],
          code: scan.code,
          attemptId: scan.attemptId,
          method: scan.method,
        }),
      );
    },
    byName(call) {
      const { attemptId } = readAttempt(call.request.body);
      return answerVerdict(call, (work) =>
        admitByName(work, gate, { userId: call.userId, ticketId: call.id, attemptId }),
      );
    },
  };
}

export const checkin = controllersFor(checkinGate, 'campId');
export const boarding = controllersFor(boardingGate, 'rideId');
