import Joi from 'joi';
import type { Reveal } from '@/types/community';
import { announceReveal, getReveal, resetReveal, startReveal } from '../services/teams/reveal';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readPick = inputReader(Joi.object<{ winnerTeamId?: string }>({ winnerTeamId: field.id.empty(null) }));

export const show = ({ backend, campId }: CampCall): Promise<Reveal> => getReveal(backend, campId);

export async function start({ backend, request, campId }: CampCall): Promise<Reveal> {
  const { winnerTeamId } = readPick(request.body);
  await backend.write((work) => startReveal(work, campId, winnerTeamId));
  return announceReveal(backend, campId);
}

export async function reset({ backend, campId }: CampCall): Promise<Reveal> {
  await backend.write((work) => resetReveal(work, campId));
  return announceReveal(backend, campId);
}
