import type { JoinAnswer } from '@/types/events';
import { logger } from '../config/logger';
import type { Backend } from '../context';
import { findSession } from '../models/sessions';
import { Refusal } from '../refusal';
import { inTurn } from '../rightOfWay';
import { resumeSession } from '../services/accounts/sessions';
import { isPassToken, resumePass } from '../services/gate/passTokens';
import { getReveal } from '../services/teams/reveal';
import { waitForPhonesAhead } from './crowds';
import { type Listener, type LiveServer, type LiveSocket, rooms, seatInCamp } from './rooms';
import { acceptWatching } from './watchers';

/** A pass expires by the calendar, with nothing to announce it. */
const PASS_REVIEW_MS = 60_000;

async function identify(backend: Backend, token: unknown): Promise<Listener> {
  if (isPassToken(token)) {
    const { id, camp } = await resumePass(backend, token);
    return { sessionId: id, pass: { token, campId: camp.id } };
  }
  const session = await inTurn(() => resumeSession(backend, token));
  if (!session) throw new Refusal(401, { reason: 'no_session' });
  return session;
}

/** Closing the transport makes the client reconnect and join again. */
const giveUp =
  (socket: LiveSocket) =>
  (err: unknown): void => {
    logger.warn({ err }, 'A live connection could not be checked');
    socket.conn.close();
  };

function answerJoins(socket: LiveSocket, join: (room: unknown) => Promise<boolean>): void {
  socket.on('join', (room: unknown, answer: unknown) => {
    join(room).then((ok) => {
      if (typeof answer === 'function') answer({ ok } satisfies JoinAnswer);
    }, giveUp(socket));
  });
}

async function joinCamp(backend: Backend, socket: LiveSocket, room: unknown): Promise<boolean> {
  const campId = typeof room === 'string' ? /^camp:(\w+)$/.exec(room)?.[1] : undefined;
  if (!campId || !(await seatInCamp(backend.db, socket, campId))) return false;
  // A cancellation between that check and the join would have found nobody to remove, so check again.
  if (!(await seatInCamp(backend.db, socket, campId))) return false;
  socket.emit('reveal.state', await getReveal(backend, campId));
  return true;
}

function serveAccount(backend: Backend, socket: LiveSocket, userId: string): void {
  void socket.join(rooms.user(userId));
  // A sign-out during the handshake found no socket to drop.
  findSession(backend.db, socket.data.sessionId).then(
    (session) => session ?? socket.disconnect(true),
    giveUp(socket),
  );
  acceptWatching(backend.db, socket, userId);
  answerJoins(socket, (room) =>
    waitForPhonesAhead().then(() => inTurn(() => joinCamp(backend, socket, room))),
  );
}

/** A pass joins no camp. It hears only what is sent to its camp's passes by name. */
function servePass(
  backend: Backend,
  socket: LiveSocket,
  { token, campId }: NonNullable<Listener['pass']>,
): void {
  void socket.join(rooms.passes(campId));
  const review = (): unknown =>
    resumePass(backend, token).catch((error: unknown) =>
      error instanceof Refusal ? socket.disconnect(true) : giveUp(socket)(error),
    );
  // At once too: a revocation during the handshake found no socket to drop.
  review();
  const timer = setInterval(review, PASS_REVIEW_MS);
  socket.on('disconnect', () => clearInterval(timer));
  answerJoins(socket, async () => false);
}

export function acceptConnections(io: LiveServer, backend: Backend): void {
  io.use((socket, next) => {
    identify(backend, socket.handshake.auth.token).then(
      (listener) => {
        socket.data = listener;
        next();
      },
      (error: unknown) =>
        next(new Error(error instanceof Refusal ? error.body.reason : 'storage_unavailable')),
    );
  });

  io.on('connection', (socket) => {
    const { sessionId, userId, pass } = socket.data;
    void socket.join(rooms.session(sessionId));
    if (pass) servePass(backend, socket, pass);
    else serveAccount(backend, socket, userId);
  });
}
