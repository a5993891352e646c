import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { giveWay, inTurn } from '../rightOfWay';
import type { LiveServer } from './rooms';

/** So many sockets are written to in one turn. */
const HANDFUL = 25;
const PHONE_INTERVAL_MS = 5;

const phones = pLimit(1);

/** The next phone goes once the reads of those before it are answered, so a slow server sets a slow pace. */
const leaveAGap = (): Promise<void> => sleep(PHONE_INTERVAL_MS).then(() => inTurn(async () => undefined));

/** Await this before an answer that makes a phone fetch its lists. In a crowd, it spaces the phones out. */
export const waitForPhonesAhead = (): Promise<void> =>
  new Promise((goOn) => {
    void phones(() => {
      goOn();
      return leaveAGap();
    });
  });

export type Deliver = (room: string, event: string, payload: unknown) => void;

/** Sends to this server's sockets in a room, so that neither the sending nor the answers hold up a scan. */
export function createDelivery(io: LiveServer): Deliver {
  const membersOf = (room: string): Set<string> | undefined => io.sockets.adapter.rooms.get(room);
  const inOrder = pLimit(1);
  /** By socket, the `changed` events that wait for it. Equal ones count once. */
  const owed = new Map<string, Map<string, { room: string; payload: unknown }>>();

  /** Whoever has left the room meanwhile has lost the right to hear. */
  function send(room: string, socketIds: string[], event: string, payload: unknown): void {
    const staying = socketIds.filter((id) => membersOf(room)?.has(id));
    if (staying.length > 0) io.local.to(staying).emit(event, payload);
  }

  async function sendByHandfuls(room: string, event: string, payload: unknown): Promise<void> {
    const waiting = [...(membersOf(room) ?? [])];
    while (waiting.length > 0) {
      await giveWay();
      send(room, waiting.splice(0, HANDFUL), event, payload);
    }
  }

  /** A map's iterator also reaches what is added meanwhile. */
  async function sendWhatIsOwed(): Promise<void> {
    for (const [id, changes] of owed) {
      if (io.sockets.sockets.has(id)) await waitForPhonesAhead();
      owed.delete(id);
      for (const { room, payload } of changes.values()) send(room, [id], 'changed', payload);
    }
  }

  /** Every phone answers `changed` with a request, so a crowd is told one by one. */
  function spread(room: string, members: Set<string>, payload: unknown): void {
    const wasIdle = owed.size === 0;
    const change = { room, payload };
    const key = JSON.stringify(change);
    for (const id of members) owed.set(id, (owed.get(id) ?? new Map()).set(key, change));
    if (wasIdle) void sendWhatIsOwed();
  }

  /** How many events each room has in the queue. A later one must not overtake them. */
  const queued = new Map<string, number>();

  async function enqueue(room: string, event: string, payload: unknown): Promise<void> {
    queued.set(room, (queued.get(room) ?? 0) + 1);
    await inOrder(sendByHandfuls, room, event, payload);
    const left = (queued.get(room) ?? 1) - 1;
    if (left > 0) queued.set(room, left);
    else queued.delete(room);
  }

  return (room, event, payload) => {
    const members = membersOf(room);
    if (!members) return;
    if (members.size <= HANDFUL && !queued.has(room)) io.local.to(room).emit(event, payload);
    else if (event === 'changed') spread(room, members, payload);
    else void enqueue(room, event, payload);
  };
}
