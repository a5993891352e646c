import { io } from 'socket.io-client';
import { SERVER_URL } from '@/device/serverUrl';
import { useReachability } from '@/stores/reachability';
import type { JoinAnswer, LiveEventName, LiveEvents } from '@/types/events';
import { heedRefusal, isStillHeld } from './credentials';

export interface LiveConnection {
  open(): void;
  close(): void;
  /** Drops a connection that may be dead, and tries again without waiting out the backoff. */
  reopen(): void;
  join(campId: string): Promise<JoinAnswer>;
  /** Follows one camp's places, or none. */
  watch(campId: string | null): void;
  on<Name extends LiveEventName>(event: Name, handler: (payload: LiveEvents[Name]) => void): () => void;
}

const MAX_BACKOFF_MS = 10_000;

export function createLiveConnection(token: string): LiveConnection {
  const socket = io(SERVER_URL, {
    auth: { token },
    autoConnect: false,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: 15_000,
    reconnectionDelayMax: MAX_BACKOFF_MS,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onLost(): void {
    useReachability.setState({ server: 'unreachable' });
    // Socket.IO does not retry by itself once the server has turned it away.
    if (!socket.active) retry = setTimeout(() => socket.connect(), MAX_BACKOFF_MS);
  }

  socket.on('connect', () => useReachability.setState({ server: 'reachable' }));
  socket.on('connect_error', ({ message }) => {
    void heedRefusal(token, message);
    if (isStillHeld(token)) onLost();
  });
  socket.on('disconnect', (reason) => {
    // The server drops a socket when its session ends, and a new handshake says so.
    if (reason === 'io server disconnect') socket.connect();
    else if (reason !== 'io client disconnect') onLost();
  });

  function close(): void {
    clearTimeout(retry);
    if (socket.connected) useReachability.setState({ server: 'unknown' });
    socket.disconnect();
  }

  return {
    open: () => void socket.connect(),
    close,
    reopen() {
      close();
      socket.connect();
    },
    join: (campId) => socket.emitWithAck('join', `camp:${campId}`),
    watch: (campId) => void socket.emit('watch', campId),
    on(event, handler) {
      socket.on<string>(event, handler);
      return () => void socket.off<string>(event, handler);
    },
  };
}
