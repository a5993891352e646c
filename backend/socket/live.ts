import { Server } from 'socket.io';
import type { LiveEventName, LiveEvents, Topic } from '@/types/events';
import { logger } from '../config/logger';
import { camps } from '../models/camps';
import { countPlacesTaken } from '../models/registrations';
import { countArrivals } from '../models/roster';
import type { Db } from '../models/tables';
import { inTurn } from '../rightOfWay';
import { createDelivery } from './crowds';
import { type LiveServer, rooms, seatInCamp } from './rooms';
import { ALL_ACCOUNTS, watchersOf } from './watchers';

type Send = <Name extends LiveEventName>(id: string, event: Name, payload: LiveEvents[Name]) => void;

/** How services reach connected phones. Each command acts on this server's sockets, and a second server repeats it. */
export interface Live {
  toUser: Send;
  toCamp: Send;
  toOrganizers: Send;
  toPasses: Send;
  /** Runs `task` after the delay. Calls with the same key while it waits are folded into that run. */
  soon(key: string, delayMs: number, task: () => Promise<unknown>): void;
  /** Tells a camp, or with no camp everyone, to fetch a list again. A burst of changes makes one event. */
  refreshSoon(topic: Topic, campId: string | null, audience?: 'toCamp' | 'toOrganizers' | 'toPasses'): void;
  recountArrivals(campId: string): void;
  /** Call when a place is taken or freed, or the capacity changes. */
  recountPlaces(campId: string): void;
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
  const deliver = createDelivery(io);
  let stopped = false;

  const sender =
    (roomOf: (id: string) => string): Send =>
    (id, event, payload) =>
      deliver(roomOf(id), event, payload);

  const live: Live = {
    toUser: sender(rooms.user),
    toCamp: sender(rooms.camp),
    toOrganizers: sender(rooms.organizers),
    toPasses: sender(rooms.passes),

    soon(key, delayMs, task) {
      if (stopped || timers.has(key)) return;
      const run = (): void => {
        timers.delete(key);
        inTurn(async () => stopped || task()).catch((err: unknown) =>
          logger.error({ err }, 'A delayed live update failed'),
        );
      };
      timers.set(key, setTimeout(run, delayMs));
    },

    refreshSoon: (topic, campId, audience = 'toCamp') =>
      live.soon(`${topic} ${campId} ${audience}`, REFRESH_DELAY_MS, async () =>
        campId
          ? live[audience](campId, 'changed', { topic, campId })
          : deliver(ALL_ACCOUNTS, 'changed', { topic }),
      ),

    recountArrivals: (campId) =>
      live.soon(`arrivals ${campId}`, RECOUNT_DELAY_MS, async () => {
        const count = { campId, ...(await countArrivals(db, campId)) };
        live.toOrganizers(campId, 'gate.count', count);
        live.toPasses(campId, 'gate.count', count);
      }),

    recountPlaces: (campId) =>
      live.soon(`places ${campId}`, REFRESH_DELAY_MS, async () => {
        if (!io.sockets.adapter.rooms.has(watchersOf(campId))) return;
        const camp = await camps.find(db, campId);
        if (!camp || camp.status === 'draft') return;
        const placesLeft = camp.capacity - (await countPlacesTaken(db, campId));
        sender(watchersOf)(campId, 'camp.places', { campId, placesLeft });
      }),

    async reviewAccess(campId, userId) {
      const room = userId ? rooms.user(userId) : rooms.camp(campId);
      for (const socket of await io.local.in(room).fetchSockets()) {
        if (socket.rooms.has(rooms.camp(campId))) await seatInCamp(db, socket, campId);
      }
    },

    dropSession: (sessionId) => io.local.in(rooms.session(sessionId)).disconnectSockets(true),
    dropUser: (userId) => io.local.in(rooms.user(userId)).disconnectSockets(true),

    stop() {
      stopped = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
  return live;
}
