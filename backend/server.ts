import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ownUrls } from './config/address';
import type { Settings } from './config/settings';
import { explainStartFailure, openStorage } from './config/startup';
import { type Backend, createBackend } from './context';
import { createHttpApp } from './httpApp';
import { prepareDatabase } from './services/operations/setup';
import { acceptConnections } from './socket/connections';
import { createLive, createSocketServer } from './socket/live';

export interface RunningServer {
  url: string;
  backend: Backend;
  close(): Promise<void>;
}

const CLOSING_TIME_MS = 20_000;

const systemClock = (): string => new Date().toISOString();

export async function startServer(
  settings: Settings,
  now: () => string = systemClock,
): Promise<RunningServer> {
  const database = openStorage(settings);
  const io = createSocketServer();
  const live = createLive(io, database.db);
  const ownUrl = (): string => ownUrls(settings, (http.address() as AddressInfo).port)[0];
  const backend = createBackend(database, {
    settings,
    live,
    now,
    publicUrl: () => settings.publicUrl ?? ownUrl(),
  });
  const http = createServer(createHttpApp(backend));
  // Longer than the pause between two people at the gate, so that a scan seldom opens a new connection.
  http.keepAliveTimeout = 65_000;
  io.attach(http);
  acceptConnections(io, backend);

  async function close(): Promise<void> {
    live.stop();
    // Calls in flight finish first. Their connections would then stay open for the next call.
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), CLOSING_TIME_MS);
    http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    await io.close();
    [sweep, deadline].forEach(clearTimeout);
    await database.db.destroy();
  }

  try {
    await prepareDatabase(backend);
    await once(http.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await close();
    throw explainStartFailure(error, settings);
  }

  return { url: ownUrl(), backend, close };
}
