import { Server } from 'socket.io';
import type { LiveEventName, LiveEvents, Topic } from '@/types/events';
import { logger } from '../config/logger';
import { countArrivals } from '../models/roster';
import type { Db } from '../models/tables';
import { type LiveServer, rooms, seatInCamp } from './rooms';

type Send = <Name extends LiveEventName>(id: string, event: Name, payload: LiveEvents[Name]) => void;

/** How services reach connected phones. */
export interface Live {
  toUser: Send;
  toCamp: Send;
  toOrganizers: Send;
  /** Runs `task` after the delay. Calls with the same key while it waits are folded into that run. */
  soon(key: string, delayMs: number, task: () => Promise<unknown>): void;
  /** Tells a camp, or with no camp everyone, to fetch a list again. A burst of changes makes one event. */
  refreshSoon(topic: Topic, campId: string | null, audience?: 'toCamp' | 'toOrganizers'): void;
  recountArrivals(campId: string): void;
  /** Checks again who may listen to a camp: one user, or all who do. */
  reviewAccess(campId: string, userId?: string): Promise<void>;
  dropSession(sessionId: string): void;
  dropUser(userId: string): void;
  stop(): void;
}

const RECOUNT_DELAY_MS = 1000;
const REFRESH_DELAY_MS = 500;

/** Clients only ever send the name of a room, so their messages are small. */
export const createSocketServer = (): LiveServer =>
  new Server({ serveClient: false, maxHttpBufferSize: 10_000, pingInterval: 15_000, pingTimeout: 15_000 });

export function createLive(io: LiveServer, db: Db): Live {
  const timers = new Map<string, NodeJS.Timeout>();
  let stopped = false;

  const sender =
    (roomOf: (id: string) => string): Send =>
    (id, event, payload) => {
      // Socket.IO encodes a message even when its room is empty, as a ticket owner's often is.
      if (io.sockets.adapter.rooms.has(roomOf(id))) io.to(roomOf(id)).emit<string>(event, payload);
    };

  const live: Live = {
    toUser: sender(rooms.user),
    toCamp: sender(rooms.camp),
    toOrganizers: sender(rooms.organizers),

    soon(key, delayMs, task) {
      if (stopped || timers.has(key)) return;
      const run = (): void => {
        timers.delete(key);
        task().catch((err: unknown) => logger.error({ err }, 'A delayed live update failed'));
      };
      timers.set(key, setTimeout(run, delayMs));
    },

    refreshSoon: (topic, campId, audience = 'toCamp') =>
      live.soon(`${topic} ${campId} ${audience}`, REFRESH_DELAY_MS, async () =>
        campId ? live[audience](campId, 'changed', { topic, campId }) : io.emit('changed', { topic }),
      ),

    recountArrivals: (campId) =>
      live.soon(`arrivals ${campId}`, RECOUNT_DELAY_MS, async () =>
        live.toOrganizers(campId, 'gate.count', { campId, ...(await countArrivals(db, campId)) }),
      ),

    async reviewAccess(campId, userId) {
      for (const socket of await io.in(userId ? rooms.user(userId) : rooms.camp(campId)).fetchSockets()) {
        if (socket.rooms.has(rooms.camp(campId))) await seatInCamp(db, socket, campId);
      }
    },

    dropSession: (sessionId) => io.in(rooms.session(sessionId)).disconnectSockets(true),
    dropUser: (userId) => io.in(rooms.user(userId)).disconnectSockets(true),

    stop() {
      stopped = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
  return live;
}
