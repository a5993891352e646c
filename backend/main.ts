import 'dotenv/config';
import { backUp, restore } from './backup';
import { readSettings, type Settings, StartupError } from './config/settings';
import { startServer } from './server';
import { startTimedJobs } from './services/operations/timedJobs';

const USAGE = `Usage:
  church-camp-organizer                  serve the app
  church-camp-organizer backup FOLDER    copy the database and media into a new folder
  church-camp-organizer restore FOLDER   fill an empty DATA_DIR from such a folder

Settings come from the environment or a .env file:
  PORT, HOST, DATA_DIR, DATABASE_URL, OIDC_ISSUER, OIDC_CLIENT_ID, ORGANIZER_EMAILS`;

async function serve(settings: Settings): Promise<string> {
  const server = await startServer(settings);
  const stopJobs = startTimedJobs(server.backend);
  let closing: Promise<void> | undefined;
  // Under npm one Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (closing ??= server.close().finally(stopJobs)));
  const label = settings.signIn.mode === 'demo' ? ' (demo)' : '';
  return `Data: ${settings.dataDir}\nChurch Camp Organizer${label} is ready at ${server.url}`;
}

async function run([command, folder, ...rest]: string[]): Promise<string> {
  if (command === '--help' || command === '-h') return USAGE;
  if (command === undefined) return serve(readSettings(process.env));
  if (command === 'camp') return serve(readSettings(process.env, { real: true }));
  if (!folder || rest.length > 0 || !['backup', 'restore'].includes(command)) throw new StartupError(USAGE);
  return (command === 'backup' ? backUp : restore)(readSettings(process.env), folder);
}

try {
  process.stdout.write(`${await run(process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exitCode = 1;
}
