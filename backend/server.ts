import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { ownUrls } from './config/address';
import { loadCertificate } from './config/certificate';
import { messageClassesOf } from './config/messageClasses';
import { postgresUrl, type Settings } from './config/settings';
import { claimDataFolder, closeStorage, explainStartFailure, openStorage } from './config/startup';
import { type Backend, createBackend } from './context';
import { createHttpApp } from './httpApp';
import { countConnection } from './rightOfWay';
import { prepareDatabase } from './services/operations/setup';
import { acceptConnections } from './socket/connections';
import { createLive, createSocketServer } from './socket/live';
import { createRelay, reconnectPhones } from './socket/relay';
import type { LiveServer } from './socket/rooms';

export interface RunningServer {
  url: string;
  /** Where else it answers, on a computer that is on several networks. */
  otherUrls: string[];
  /** Of its own certificate, if it has one. */
  fingerprint: string | undefined;
  backend: Backend;
  reconnectPhones(): void;
  close(): Promise<void>;
}

const CLOSING_TIME_MS = 20_000;

const TIME_LIMITS = {
  // Caddy keeps an idle connection for 120 s. If we closed it first, a call that it had just sent would get a 502.
  keepAliveTimeout: 130_000,
  // The app gives an upload 600 s.
  requestTimeout: 630_000,
};

/** Calls in flight finish first. Their connections would then stay open for the next call. */
async function stopListening(http: Server, io: LiveServer): Promise<void> {
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  await Promise.race([io.close(), sleep(CLOSING_TIME_MS, undefined, { ref: false })]);
  clearInterval(sweep);
  http.closeAllConnections();
}

export async function startServer(settings: Settings, now?: () => string): Promise<RunningServer> {
  const releaseFolder = claimDataFolder(settings);
  const database = openStorage(settings);
  const certificate = settings.lan ? await loadCertificate(settings) : undefined;
  const io = createSocketServer();
  const { live, ...relay } = createRelay(io, createLive(io, database.db));
  let { port } = settings;
  const publicUrl = (): string => settings.publicUrl ?? ownUrls(settings, port)[0];
  const backend = createBackend(database, { settings, live, now, publicUrl });
  const app = createHttpApp(backend);
  const options = { ...TIME_LIMITS, ...messageClassesOf(app) };
  const http = certificate
    ? createSecureServer({ ...options, key: certificate.pem, cert: certificate.pem }, app)
    : createServer(options, app);
  io.attach(http.on('connection', countConnection));
  acceptConnections(io, backend);

  async function close(): Promise<void> {
    live.stop();
    await stopListening(http, io);
    await closeStorage(database, relay.leave());
    releaseFolder();
  }

  try {
    await prepareDatabase(backend);
    const sharedDatabase = postgresUrl(settings);
    if (sharedDatabase) relay.join(sharedDatabase);
    await once(http.listen(port, settings.host), 'listening');
  } catch (error) {
    await close();
    throw explainStartFailure(error, settings);
  }

  ({ port } = http.address() as AddressInfo);
  const [url, ...otherUrls] = ownUrls(settings, port);
  return {
    url,
    otherUrls,
    fingerprint: certificate?.fingerprint,
    backend,
    reconnectPhones: () => reconnectPhones(io),
    close,
  };
}
