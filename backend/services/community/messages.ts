import type { ChatMessage } from '@/types/community';
import type { Page } from '@/types/lists';
import type { Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import {
  eraseMessageText,
  insertMessage,
  listMessages,
  type MessageRow,
  messages,
} from '../../models/messages';
import { users } from '../../models/users';
import { found, notFound } from '../../refusal';
import { pageOf } from '../shared/lists';

function toMessage({ name, ...message }: MessageRow & { name: string | null }): ChatMessage {
  const deleted = message.text === '';
  return { ...message, deleted, userName: deleted ? '' : (name ?? '') };
}

export const getMessages = (
  reader: Reader,
  campId: string,
  cursor: string | undefined,
): Promise<Page<ChatMessage>> =>
  pageOf(reader, cursor, async (limit) =>
    (await listMessages(reader.db, campId, cursor, limit)).map(toMessage),
  );

export async function postMessage(
  work: Work,
  userId: string,
  campId: string,
  input: { text: string; attemptId?: string },
): Promise<ChatMessage> {
  // The lock keeps a message from slipping in while its author's account is being erased.
  const { name } = found(await users.lock(work.db, userId));
  const id = newOrderedId();
  const message = toMessage({
    ...(await insertMessage(work.db, {
      attemptId: null,
      ...input,
      id,
      campId,
      userId,
      createdAt: work.now(),
    })),
    name,
  });
  if (message.id === id) work.afterCommit((live) => live.toCamp(campId, 'chat.new', message));
  return message;
}

export async function correctMessage(
  work: Work,
  userId: string,
  id: string,
  changes: { text?: string },
): Promise<ChatMessage> {
  const { name } = found(await users.lock(work.db, userId));
  const { text, campId } = found(await messages.lock(work.db, id));
  if (text === '') throw notFound();
  work.afterCommit((live) => live.refreshSoon('messages', campId));
  return toMessage({ ...found(await messages.update(work.db, id, changes)), name });
}

export async function eraseMessage(work: Work, id: string): Promise<void> {
  const [erased] = await eraseMessageText(work.db, { id });
  if (erased) work.afterCommit((live) => live.toCamp(erased.campId, 'chat.deleted', erased));
}

/** One event for each camp, however much the author wrote there. */
export async function eraseMessages(work: Work, author: { userId: string }): Promise<void> {
  const campIds = new Set((await eraseMessageText(work.db, author)).map(({ campId }) => campId));
  work.afterCommit((live) => campIds.forEach((campId) => live.refreshSoon('messages', campId)));
}
