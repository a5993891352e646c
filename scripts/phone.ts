import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { defaultDataDir, readSettings } from '@/backend/config/settings';
import { startServer } from '@/backend/server';

// Anyone on the Wi-Fi can sign in to this server, so no setting may point it at other data.
const settings = readSettings({ PORT: process.env.PORT ?? '4601', DATA_DIR: defaultDataDir('phone-demo') });
const server = await startServer({ ...settings, host: '0.0.0.0' });
const { port } = new URL(server.url);
process.stdout.write(`Data: ${settings.dataDir}\nThe demo server is open to this network on port ${port}.\n`);

// Not offline: Expo Go on an iPhone opens only a project whose computer is signed in to the same Expo account.
const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEMO_PORT: port };
await once(
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env,
  }),
  'exit',
);
await server.close();
