import { EventEmitter } from 'node:events';

/** The in-process stand-in for the socket. A test emits the server's events on it. */
export const liveEmitter = Object.assign(new EventEmitter(), {
  active: true,
  connect: () => liveEmitter.emit('connect'),
  disconnect: () => liveEmitter.removeAllListeners(),
  emitWithAck: async () => ({ ok: true }),
});
