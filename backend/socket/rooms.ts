import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { findRole } from '../models/access';
import type { Db } from '../models/tables';
import type { ActiveSession } from '../services/accounts/sessions';

/** A pass's own id stands for its session. */
export type Listener =
  | (ActiveSession & { pass?: undefined })
  | { sessionId: string; userId?: undefined; pass: { token: string; campId: string } };

export type LiveServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Listener>;
export type LiveSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Listener>;

export const rooms = {
  session: (id: string): string => `session:${id}`,
  user: (id: string): string => `user:${id}`,
  camp: (id: string): string => `camp:${id}`,
  organizers: (campId: string): string => `organizers:${campId}`,
  passes: (campId: string): string => `passes:${campId}`,
};

/** Puts a socket in the camp's rooms that its user has a right to, and in no others. */
export async function seatInCamp(
  db: Db,
  socket: Pick<LiveSocket, 'data' | 'join' | 'leave'>,
  campId: string,
): Promise<boolean> {
  const { userId } = socket.data;
  const role = userId && (await findRole(db, campId, userId));
  const isMember = role === 'member' || role === 'organizer';
  await socket[isMember ? 'join' : 'leave'](rooms.camp(campId));
  await socket[role === 'organizer' ? 'join' : 'leave'](rooms.organizers(campId));
  return isMember;
}
