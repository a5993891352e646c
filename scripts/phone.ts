import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { defaultDataDir, readSettings } from '@/backend/config/settings';
import { startServer } from '@/backend/server';
import { EXPO_VARIABLES } from './expo';

// Anyone on the Wi-Fi can sign in to this server, so no setting may point it at other data.
const settings = readSettings({ PORT: process.env.PORT ?? '4601', DATA_DIR: defaultDataDir('phone-demo') });
const server = await startServer({ ...settings, host: '0.0.0.0' });
const { port } = new URL(server.url);
process.stdout.write(`Data: ${settings.dataDir}\nThe demo server is open to this network on port ${port}.\n`);

const env = { ...process.env, ...EXPO_VARIABLES, EXPO_PUBLIC_DEMO_PORT: port };
await once(
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env,
  }),
  'exit',
);
await server.close();
