import { useRef, useState } from 'react';
import { deleteContent } from '@/api/campContent';
import { fetchMessages, postMessage } from '@/api/community';
import { newAttemptId } from '@/device/attemptId';
import type { ChatMessage } from '@/types/community';
import { newestFirst } from '@/utils/listOrder';
import { useMyId } from './account';
import { mapLoaded, type Paged, usePages } from './lists';
import { useAction } from './useAction';
import { useLiveEvent } from './useLiveEvent';

export const UNSENT = 'unsent';

export interface Chat {
  /** Newest first. The one being sent has the id `UNSENT`. */
  messages: Paged<ChatMessage>;
  draft: string;
  setDraft(text: string): void;
  send(): void;
  isSending: boolean;
  sendError: Error | null;
  erase(id: string): Promise<void>;
}

type Overlay = Record<string, ChatMessage>;

/** The fetched pages, with what has happened since laid over them. */
function merge(
  fetched: ChatMessage[],
  arrived: Overlay,
  erased: Set<string>,
  unsent: ChatMessage | undefined,
): ChatMessage[] {
  const newer = Object.values(arrived)
    .filter(({ id }) => id > (fetched[0]?.id ?? ''))
    .sort(newestFirst);
  const all = [...newer, ...fetched].map((message) =>
    erased.has(message.id) ? { ...message, deleted: true, text: '', userName: '' } : message,
  );
  return unsent && !all.some(({ attemptId }) => attemptId === unsent.attemptId) ? [unsent, ...all] : all;
}

export function useChat(campId: string): Chat {
  const userId = useMyId() ?? null;
  const pages = usePages(['messages', campId], (cursor) => fetchMessages(campId, cursor));
  const [arrived, setArrived] = useState<Overlay>({});
  const [erased, setErased] = useState(new Set<string>());
  const [unsent, setUnsent] = useState<ChatMessage>();
  const [draft, setDraft] = useState('');
  const failed = useRef<{ text: string; attemptId: string }>(undefined);

  const add = (message: ChatMessage): void => setArrived((before) => ({ ...before, [message.id]: message }));
  const blank = ({ id }: { id: string }): void => setErased((before) => new Set(before).add(id));
  useLiveEvent('chat.new', (message) => message.campId === campId && add(message));
  useLiveEvent('chat.deleted', blank);

  async function deliver(typed: string): Promise<void> {
    // A failed text may have arrived after all, so it goes again under its first attempt id, and any further lines after it.
    const attempt =
      failed.current && `${typed}\n`.startsWith(`${failed.current.text}\n`)
        ? failed.current
        : { text: typed, attemptId: newAttemptId() };
    const rest = typed.slice(attempt.text.length).trim();
    setUnsent({
      ...attempt,
      id: UNSENT,
      campId,
      userId,
      userName: '',
      createdAt: new Date().toISOString(),
      deleted: false,
    });
    try {
      add(await postMessage(campId, attempt));
      failed.current = undefined;
    } catch (error) {
      failed.current = attempt;
      setDraft((typedSince) => `${typed}\n${typedSince}`.trim());
      throw error;
    } finally {
      setUnsent(undefined);
    }
    if (rest) await deliver(rest);
  }

  const sending = useAction((typed: string) => {
    setDraft('');
    return deliver(typed);
  });

  return {
    messages: { ...pages, ...mapLoaded(pages, (fetched) => merge(fetched, arrived, erased, unsent)) },
    draft,
    setDraft,
    send: () => sending.run(draft.trim()),
    isSending: sending.isBusy,
    sendError: sending.error,
    erase: (id) => deleteContent('messages', id).then(() => blank({ id })),
  };
}
