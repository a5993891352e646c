import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type Language, LANGUAGES } from '@/types/accounts';
import type { Ticket } from '@/types/tickets';
import { readLinkCode } from '@/utils/linkCode';

const ENDINGS = ['link_unknown', 'link_replaced', 'link_withdrawn', 'link_used'] as const;
const TIMEOUT_MS = 15_000;

export interface PageState {
  language: Language;
  tickets: Ticket[];
  problem?: (typeof ENDINGS)[number] | 'no_answer';
  isOnlineOnly?: boolean;
}

export const linkCode = readLinkCode(location.hash);

const [browserLanguage = 'en'] = navigator.languages.flatMap((tag) =>
  LANGUAGES.filter((ours) => tag.startsWith(ours)),
);

export const store = createStore<PageState>()(
  persist((): PageState => ({ language: browserLanguage, tickets: [] }), {
    name: `ticket-link-${linkCode}`,
    partialize: ({ language, tickets }) => ({ language, tickets }),
  }),
);

async function askServer(): Promise<{ items?: Ticket[]; reason?: string }> {
  if (!linkCode) return { reason: 'link_unknown' };
  const response = await fetch('/ticket-links/open', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ code: linkCode }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return response.json();
}

/** Says whether the link is still worth asking about. */
export async function refreshTickets(): Promise<boolean> {
  const answer = await askServer().catch(() => undefined);
  const ending = ENDINGS.find((reason) => reason === answer?.reason);
  if (answer?.items) store.setState({ tickets: answer.items, problem: undefined });
  // When a relative adds the tickets to an account, the codes on this phone still get its owner in.
  else if (ending && ending !== 'link_used') store.setState({ tickets: [], problem: ending });
  else store.setState({ problem: ending ?? 'no_answer' });
  return !ending;
}
