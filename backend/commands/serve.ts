import type { Settings } from '../config/settings';
import { readMeta, writeMeta } from '../models/meta';
import { type RunningServer, startServer } from '../server';
import { hasCreator } from '../services/accounts/directory';
import { HANDED_OVER_NOTICE, handedOverAt } from '../services/operations/handover';
import { watchData } from '../services/operations/watchData';
import { startTimedJobs } from '../services/operations/timedJobs';
import { showCreatorLink } from './links';
import { showLink } from './terminal';

function describeLan({ backend, otherUrls, fingerprint }: RunningServer): string[] {
  return [
    ...showLink('Phones on this network open this address in their browser:', backend.publicUrl()),
    ...otherUrls.map((url) => `If they cannot reach it, start again with PUBLIC_URL=${url}`),
    'Each browser warns once about the certificate. Go on if its SHA-256 fingerprint is',
    `  ${fingerprint}`,
  ];
}

async function describeNextStep({ backend }: RunningServer): Promise<string[]> {
  if (await handedOverAt(backend)) return [HANDED_OVER_NOTICE];
  const { signIn } = backend.settings;
  return signIn.mode === 'real' && signIn.builtIn && !(await hasCreator(backend))
    ? showCreatorLink(backend)
    : [];
}

async function describeStart(server: RunningServer): Promise<string[]> {
  const { dataDir, backupDir, signIn, lan, publicUrl } = server.backend.settings;
  const isDemo = signIn.mode === 'demo';
  const isAlone = !isDemo && !lan && !publicUrl;
  return [
    `Data: ${dataDir}`,
    ...(backupDir ? [`Backups: ${backupDir}`] : []),
    `Church Camp Organizer${isDemo ? ' (demo)' : ''} is ready at ${server.url}`,
    ...(isAlone
      ? ['For links that open on phones, start with camp --lan, or set PUBLIC_URL behind a proxy.']
      : []),
    ...(lan ? describeLan(server) : []),
    ...(await describeNextStep(server)),
  ];
}

/** Other commands print links too, and cannot know which port or switches this server was given. */
async function rememberAddress({ backend }: RunningServer): Promise<void> {
  const url = backend.publicUrl();
  if ((await readMeta(backend.db, 'servedAt')) !== url)
    await backend.write(({ db }) => writeMeta(db, 'servedAt', url));
}

/** Serves until it is told to stop. */
export async function serve(settings: Settings): Promise<string[]> {
  const server = await startServer(settings);
  // The listeners stay, because under npm one Ctrl+C arrives twice.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await rememberAddress(server);
  const chores = [startTimedJobs(server.backend), await watchData(server.backend, server.reconnectPhones)];
  process.stdout.write(`${(await describeStart(server)).join('\n')}\n`);

  await stopAsked;
  for (const stop of chores) stop();
  await server.close();
  return [];
}
