import Joi from 'joi';
import type { ChatMessage } from '@/types/community';
import type { Page } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { listMessages } from '../models/messages';
import { pageOf } from '../services/shared/lists';
import { correctMessage, eraseMessages, postMessage, toMessage } from '../services/community/messages';
import type { CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { readCursor } from './listQueries';

const text = field.text(LIMITS.message);
const readMessage = inputReader(
  Joi.object<{ text: string; attemptId?: string }>({
    text: text.required(),
    attemptId: field.storedAttemptId,
  }),
);
const readChanges = inputReader(Joi.object<{ text?: string }>({ text }));

export function list({ backend, request, campId }: CampCall): Promise<Page<ChatMessage>> {
  const { cursor } = readCursor(request.query);
  return pageOf(backend, cursor, async (limit) =>
    (await listMessages(backend.db, campId, cursor, limit)).map(toMessage),
  );
}

export function create({ backend, request, userId, campId }: CampCall): Promise<ChatMessage> {
  const input = readMessage(request.body);
  return backend.write((work) => postMessage(work, userId, campId, input));
}

export function update({ backend, request, userId, id }: CampCall): Promise<ChatMessage> {
  const changes = readChanges(request.body);
  return backend.write((work) => correctMessage(work, userId, id, changes));
}

export const remove = ({ backend, id }: CampCall): Promise<void> =>
  backend.write((work) => eraseMessages(work, { id }));
