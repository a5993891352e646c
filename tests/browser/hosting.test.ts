import { execFileSync } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { chmodSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadCertificate } from '@/backend/config/certificate';
import { readSettings } from '@/backend/config/settings';
import { LIMITS, MEGABYTE } from '@/utils/limits';
import { startCaddy } from '../support/caddy';
import { INPUTS, TUNE } from '../support/content';
import { runFirstCamp } from '../support/firstCamp';
import { launchBrowser, openPage, press, see, seeNo } from '../support/pages';
import { freePort } from '../support/postgres';
import { runServer, startRealCamp } from '../support/process';
import { caddyPath, chromiumPath } from '../support/programs';
import { tempFolder } from '../support/server';

const HOST_NAME = 'camp.test';

/** The settings of an empty folder, to be reached under a name that only the test's browser knows. */
async function newSite() {
  const port = await freePort();
  const url = `https://${HOST_NAME}:${port}`;
  return { url, port, variables: { DATA_DIR: `${tempFolder()}/data`, HOST: '127.0.0.1', PUBLIC_URL: url } };
}

async function start(variables, options) {
  const server = await startRealCamp(variables, options);
  onTestFinished(() => server.stop());
  return server;
}

async function goPastWarning(page) {
  await expect(page.goto('/health')).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');
  await page.getByRole('button', { name: 'Advanced' }).click();
  await page.getByRole('link', { name: /Proceed to/ }).click();
  await see(page, '"ok"');
  await page.close();
}

/** From the first link to a green scan. Without a trusted certificate, people go on past the warning. */
async function firstCamp(site, { firstLink }, trusted) {
  const key = trusted && new X509Certificate(trusted).publicKey.export({ type: 'spki', format: 'der' });
  const browser = await launchBrowser([
    `--host-resolver-rules=MAP ${HOST_NAME} 127.0.0.1`,
    '--no-proxy-server',
    ...(key
      ? [`--ignore-certificate-errors-spki-list=${createHash('sha256').update(key).digest('base64')}`]
      : []),
  ]);
  onTestFinished(() => browser.close());
  const heard = [];

  async function before(page) {
    page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => heard.push(payload)));
    if (!trusted) await goPastWarning(await page.context().newPage());
  }

  const pages = await runFirstCamp({
    firstLink,
    open: (at, options) => openPage(browser, site, { at, before, ...options }),
  });
  expect(heard).toContainEqual(expect.stringContaining('"tickets"'));
  // Past a warning, Chromium logs that it will not fetch the service worker.
  const isOurs = (fault) => trusted || !fault.endsWith('when fetching the script.');
  expect(Object.values(pages).flatMap(({ faults }) => faults.filter(isOurs))).toEqual([]);
  return pages;
}

/** Lays the packed files beside the packages that they declare, and no others, as an install does. */
function installPackage() {
  const folder = tempFolder();
  const packed = execFileSync('npm', [
    'pack',
    '--ignore-scripts',
    '--offline',
    '--silent',
    `--pack-destination=${folder}`,
  ]);
  execFileSync('tar', ['-xzf', String(packed).trim()], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(`${folder}/package/package.json`));
  for (const name of Object.keys(dependencies)) {
    const link = `${folder}/node_modules/${name}`;
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link);
  }
  const program = `${folder}/package/${bin['church-camp-organizer']}`;
  chmodSync(program, 0o755);
  return { command: [program], cwd: folder };
}

/** Runs in the page: adds a song, sends it a recording of that size and fetches it back. */
async function sendRecording({ song, header, size }) {
  const headers = { authorization: `Bearer ${localStorage.getItem('session-token')}` };
  const call = async (url, options) => (await fetch(url, { headers, ...options })).json();
  const [camp] = (await call('/camps')).items;
  const { id } = await call(`/camps/${camp.id}/songs`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(song),
  });
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(header), new Uint8Array(size - header.length)]));
  const { audioUrl } = await call(`/songs/${id}/audio`, { method: 'POST', body });
  return (await (await fetch(audioUrl, { headers })).arrayBuffer()).byteLength;
}

describe.skipIf(!chromiumPath)('a real camp, from an empty folder to a green scan', () => {
  test('on a local network, past the certificate’s warning; its creator sees the first backup', async () => {
    const site = await newSite();
    const { organizer, parent } = await firstCamp(
      site,
      await start({ ...site.variables, PORT: site.port }, { args: ['--lan'] }),
    );
    await see(parent, 'Save each ticket as a picture');
    await organizer.goto('');
    await press(organizer, 'Settings', 'tab');
    await see(organizer, 'Last backup');
  });

  test.skipIf(!caddyPath)('through Caddy, with sockets and an upload of 50 MB', async () => {
    const site = await newSite();
    const server = await start(site.variables);
    const DATA_DIR = tempFolder();
    const { pem } = await loadCertificate(readSettings({ ...site.variables, DATA_DIR }));
    await startCaddy(site.url, [server], `${DATA_DIR}/lan-certificate.pem`);
    const { organizer } = await firstCamp(site, server, pem);
    const size = LIMITS.audioMegabytes * MEGABYTE;
    expect(
      await organizer.evaluate(sendRecording, {
        song: INPUTS.songs,
        header: [...TUNE.subarray(0, 100)],
        size,
      }),
    ).toBe(size);
  });

  test('from the package of npm pack; a handover then shows on open phones until it ends', async () => {
    const [site, installed, folder] = [await newSite(), installPackage(), tempFolder()];
    const server = await start({ ...site.variables, PORT: site.port }, { ...installed, args: ['--lan'] });
    const { parent } = await firstCamp(site, server);
    const run = (...args) => runServer(site.variables, { ...installed, args: ['camp', ...args] }).ended;
    await run('handover', folder);
    await see(parent, 'Read-only');
    await run('restore', folder, '--take-back');
    await seeNo(parent, 'Read-only');
  });
});
