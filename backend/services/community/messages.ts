import type { ChatMessage } from '@/types/community';
import type { Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import { eraseMessageText, insertMessage, type MessageRow, messages } from '../../models/messages';
import { users } from '../../models/users';
import { found, notFound } from '../../refusal';

export function toMessage({ name, ...message }: MessageRow & { name: string | null }): ChatMessage {
  const deleted = message.text === '';
  return { ...message, deleted, userName: deleted ? '' : (name ?? '') };
}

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

export async function eraseMessages(work: Work, filter: { id: string } | { userId: string }): Promise<void> {
  const erased = await eraseMessageText(work.db, filter);
  work.afterCommit((live) =>
    erased.forEach((message) => live.toCamp(message.campId, 'chat.deleted', message)),
  );
}
