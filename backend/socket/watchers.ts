import { logger } from '../config/logger';
import { findRole } from '../models/access';
import type { Db } from '../models/tables';
import { inTurn } from '../rightOfWay';
import type { LiveSocket } from './rooms';

/** Everyone who is signed in. A gate pass is not. */
export const ALL_ACCOUNTS = 'accounts';

/** Those who have a camp's page open. They need not belong to it, so they hear only what any visitor may read. */
export const watchersOf = (campId: string): string => `watchers:${campId}`;

/** What any account may follow: the shared lists, and the one camp that its last `watch` named. */
export function acceptWatching(db: Db, socket: LiveSocket, userId: string): void {
  void socket.join(ALL_ACCOUNTS);
  let watched: string | undefined;
  socket.on('watch', (campId: unknown) => {
    if (watched) void socket.leave(watchersOf(watched));
    const asked = typeof campId === 'string' && /^\w+$/.test(campId) ? campId : undefined;
    watched = asked;
    if (!asked) return;
    inTurn(() => findRole(db, asked, userId)).then(
      (role) => role && watched === asked && socket.join(watchersOf(asked)),
      (err: unknown) => logger.warn({ err }, 'A camp could not be watched'),
    );
  });
}
