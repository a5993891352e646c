import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const onPath = (...names) =>
  names.flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
const versionsIn = (folder) =>
  existsSync(folder) ? readdirSync(folder).map((version) => path.join(folder, version, 'bin/initdb')) : [];

export const chromiumPath = [
  ...onPath('chromium', 'chromium-browser', 'google-chrome'),
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
].find(existsSync);

export const initdbPath = [...onPath('initdb'), ...versionsIn('/usr/lib/postgresql')].find(existsSync);
export const caddyPath = onPath('caddy').find(existsSync);
export const stracePath = onPath('strace').find(existsSync);
export const libreOfficePath = onPath('soffice').find(existsSync);
export const pdftoppmPath = onPath('pdftoppm').find(existsSync);
export const webKitDriverPath = onPath('Xvfb').some(existsSync) && onPath('WebKitWebDriver').find(existsSync);
