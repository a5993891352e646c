import 'dotenv/config';
import { readSettings, StartupError } from './config/settings';
import { startServer } from './server';

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  const label = settings.signIn.mode === 'demo' ? ' (demo)' : '';
  process.stdout.write(
    `Data: ${settings.dataDir}\nChurch Camp Organizer${label} is ready at ${server.url}\n`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
