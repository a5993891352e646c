import type { ChatMessage, Reveal } from './community';
import type { Arrivals } from './roster';
import type { PushMessage } from './travel';

/** Names a kind of list. It is the first part of the list's key in the app's cache. */
export type Topic =
  | 'me'
  | 'family'
  | 'camps'
  | 'timeZones'
  | 'organizers'
  | 'tickets'
  | 'gate'
  | 'scans'
  | 'passes'
  | 'rollCalls'
  | 'accounts'
  | 'vehicles'
  | 'rides'
  | 'rideNotices'
  | 'members'
  | 'schedule'
  | 'announcements'
  | 'songs'
  | 'albums'
  | 'teams'
  | 'reveal'
  | 'polls'
  | 'messages';

/** Tells a client to fetch something again. */
export interface Change {
  topic: Topic;
  campId?: string;
}

/** Every event that the server sends, with its payload. */
export interface LiveEvents {
  changed: Change;
  push: PushMessage;
  'chat.new': ChatMessage;
  'chat.deleted': { id: string; campId: string };
  'poll.tally': { campId: string; pollId: string; tally: number[] };
  'reveal.state': Reveal;
  'camp.places': { campId: string; placesLeft: number };
  'gate.count': Arrivals & { campId: string };
}

export type LiveEventName = keyof LiveEvents;

export interface JoinAnswer {
  ok: boolean;
}
