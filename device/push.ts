import type { LiveConnection } from '@/api/socket';
import type { PushMessage } from '@/types/travel';

export interface PushGateway {
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** No vendor: messages come over the socket, so only while the app is open. */
export const socketPushGateway = (connection: LiveConnection): PushGateway => ({
  register: async () => null,
  onMessage: (handler) => connection.on('push', handler),
});
