import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { findRole } from '../models/access';
import type { Db } from '../models/tables';
import type { ActiveSession } from '../services/accounts/sessions';

export type LiveServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, ActiveSession>;
export type LiveSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, ActiveSession>;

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
  const role = await findRole(db, campId, socket.data.userId);
  const isMember = role === 'member' || role === 'organizer';
  await socket[isMember ? 'join' : 'leave'](rooms.camp(campId));
  await socket[role === 'organizer' ? 'join' : 'leave'](rooms.organizers(campId));
  return isMember;
}
