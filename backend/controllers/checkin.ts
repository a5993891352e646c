import type { Response } from 'express';
import Joi from 'joi';
import type { ScanRequest, Verdict } from '@/types/gate';
import type { Registration } from '@/types/registrations';
import { admitByCode, admitByName } from '../services/admission';
import { checkinGate, undoCheckin } from '../services/checkin';
import type { CampCall, UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { readAttempt, scanFields } from './scanInput';

const readScan = inputReader(
  Joi.object<ScanRequest & { campId?: string }>({ ...scanFields, campId: field.id.empty(null) }),
);

export function answerVerdict(response: Response, verdict: Verdict): Verdict {
  response.status(verdict.result === 'ok' ? 200 : 409);
  return verdict;
}

export async function byCode({ backend, request, response, userId }: UserCall): Promise<Verdict> {
  const { campId, ...scan } = readScan(request.body);
  const verdict = await backend.write((work) =>
    admitByCode(work, checkinGate, { ...scan, userId, scopeId: campId }),
  );
  return answerVerdict(response, verdict);
}

export async function byName({ backend, request, response, userId, id }: CampCall): Promise<Verdict> {
  const { attemptId } = readAttempt(request.body);
  const verdict = await backend.write((work) =>
    admitByName(work, checkinGate, { userId, ticketId: id, attemptId }),
  );
  return answerVerdict(response, verdict);
}

export const undo = ({ backend, userId, id }: CampCall): Promise<Registration> =>
  backend.write((work) => undoCheckin(work, id, userId));
