import type { JoinAnswer } from '@/types/events';
import { logger } from '../config/logger';
import type { Backend } from '../context';
import { findSession } from '../models/sessions';
import { getReveal } from '../services/teams/reveal';
import { resumeSession } from '../services/accounts/sessions';
import { type LiveServer, type LiveSocket, rooms, seatInCamp } from './rooms';

async function joinCamp(backend: Backend, socket: LiveSocket, room: unknown): Promise<boolean> {
  const campId = typeof room === 'string' ? /^camp:(\w+)$/.exec(room)?.[1] : undefined;
  if (!campId || !(await seatInCamp(backend.db, socket, campId))) return false;
  // A cancellation between that check and the join would have found nobody to remove, so check again.
  if (!(await seatInCamp(backend.db, socket, campId))) return false;
  socket.emit('reveal.state', await getReveal(backend, campId));
  return true;
}

export function acceptConnections(io: LiveServer, backend: Backend): void {
  io.use((socket, next) => {
    resumeSession(backend, socket.handshake.auth.token).then(
      (session) => {
        if (session) socket.data = session;
        next(session ? undefined : new Error('no_session'));
      },
      () => next(new Error('storage_unavailable')),
    );
  });

  io.on('connection', (socket) => {
    const { sessionId, userId } = socket.data;
    // Closing the transport makes the client reconnect and join again.
    const giveUp = (err: unknown): void => {
      logger.warn({ err }, 'A live connection could not be checked');
      socket.conn.close();
    };

    void socket.join([rooms.session(sessionId), rooms.user(userId)]);
    // A sign-out during the handshake found no socket to drop.
    findSession(backend.db, sessionId).then((session) => session ?? socket.disconnect(true), giveUp);

    socket.on('join', (room: unknown, answer: unknown) => {
      joinCamp(backend, socket, room).then((ok) => {
        if (typeof answer === 'function') answer({ ok } satisfies JoinAnswer);
      }, giveUp);
    });
  });
}
