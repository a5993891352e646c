import Joi from 'joi';
import type { ChatMessage } from '@/types/community';
import type { Page } from '@/types/lists';
import { LIMITS } from '@/utils/limits';
import { correctMessage, eraseMessage, getMessages, postMessage } from '../services/community/messages';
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

export const list = ({ backend, request, campId }: CampCall): Promise<Page<ChatMessage>> =>
  getMessages(backend, campId, readCursor(request.query).cursor);

export function create({ backend, request, userId, campId }: CampCall): Promise<ChatMessage> {
  const input = readMessage(request.body);
  return backend.write((work) => postMessage(work, userId, campId, input));
}

export function update({ backend, request, userId, id }: CampCall): Promise<ChatMessage> {
  const changes = readChanges(request.body);
  return backend.write((work) => correctMessage(work, userId, id, changes));
}

export const remove = ({ backend, id }: CampCall): Promise<void> =>
  backend.write((work) => eraseMessage(work, id));
