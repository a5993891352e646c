import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { TLSSocket } from 'node:tls';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { loadCertificate } from '@/backend/config/certificate';
import { uploadsFolder } from '@/backend/config/paths';
import { readSettings } from '@/backend/config/settings';
import { caller } from '../support/client';
import { freePort } from '../support/postgres';
import { runServer, startProcess, withClockOff } from '../support/process';
import { createCamp, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

const closedPort = await freePort();
const PROVIDER = { OIDC_ISSUER: `http://127.0.0.1:${closedPort}`, OIDC_CLIENT_ID: 'app', BACKUP_DIR: 'off' };

async function expectRefusal(variables, words) {
  const { code, output } = await runServer({ DATA_DIR: tempFolder(), ...variables }).ended;
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
  expect(output).not.toContain('secret');
}

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://camp:secret@127.0.0.1' }, 'DATABASE_URL'],
  [{ DATABASE_URL: `postgres://camp:secret@127.0.0.1:${closedPort}/camp` }, 'DATABASE_URL'],
  [{ DATA_DIR: 'package.json' }, 'DATA_DIR'],
])('%o stops start-up with one line that says "%s"', expectRefusal);

test('a PostgreSQL whose certificate fails under sslmode=require has that cause named', async () => {
  const { pem } = await loadCertificate(readSettings({ DATA_DIR: tempFolder() }));
  // PostgreSQL agrees to TLS with this one letter, and the handshake follows.
  const database = createServer((socket) =>
    socket.once('data', () =>
      socket.write('S', () =>
        new TLSSocket(socket, { isServer: true, key: pem, cert: pem }).on('error', () => undefined),
      ),
    ),
  );
  await once(database.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void database.close());
  const DATABASE_URL = `postgres://camp:secret@127.0.0.1:${database.address().port}/camp?sslmode=require`;
  await expectRefusal({ DATABASE_URL, NODE_NO_WARNINGS: '1' }, 'sslmode=require checks the certificate');
});

test('a second start by mistake is refused and leaves uploads alone; a start after a crash clears them', async () => {
  const DATA_DIR = tempFolder();
  const first = await startProcess({ DATA_DIR, ...PROVIDER });
  onTestFinished(() => first.stop());
  const upload = `${uploadsFolder({ dataDir: DATA_DIR })}/half a photo`;
  writeFileSync(upload, '');
  await expectRefusal({ DATA_DIR, ...PROVIDER }, 'already running');
  expect(existsSync(upload)).toBe(true);

  await first.stop('SIGKILL');
  await (await startProcess({ DATA_DIR, ...PROVIDER })).stop();
  expect(existsSync(upload)).toBe(false);
});

test('with the clock set back an hour, new scans and messages still come first', async () => {
  const DATA_DIR = tempFolder();
  const before = await startProcess({ DATA_DIR });
  onTestFinished(() => before.stop());
  const { camp, organizer, path, scan } = await createCamp(before);
  const [ana, bia] = (await registeredFamily(before, camp, 'Ana', 'Bia')).tickets;
  await scan(ana.code);
  await organizer.post(`${path}/messages`, { text: 'Earlier' });
  await before.stop('SIGKILL');

  const after = await startProcess({ DATA_DIR, ...withClockOff(-3_600_000) });
  onTestFinished(() => after.stop());
  const gate = caller(after.url, organizer.token);
  await gate.post('/checkin', { code: bia.code });
  await gate.post(`${path}/messages`, { text: 'Later' });
  expect(await gate.items(`${path}/scans`)).toMatchObject([{ personName: 'Bia' }, { personName: 'Ana' }]);
  expect(await gate.items(`${path}/messages`)).toMatchObject([{ text: 'Later' }, { text: 'Earlier' }]);
});

test('a real camp whose media is there without its database does not start empty', async () => {
  const DATA_DIR = tempFolder();
  mkdirSync(`${DATA_DIR}/media`);
  writeFileSync(`${DATA_DIR}/media/1-full.jpg`, '');
  await expectRefusal({ DATA_DIR, ...PROVIDER }, 'the database is empty');
});

test('a port in use is named', async () => {
  const first = await startProcess({ DATA_DIR: tempFolder() });
  onTestFinished(() => first.stop());
  await expectRefusal({ PORT: new URL(first.url).port }, 'PORT');
});

test.each([
  ['the demo refuses a real camp’s database', PROVIDER, {}, 'holds a real camp'],
  ['a real camp refuses the demo’s database', {}, PROVIDER, 'made by the demo'],
])('%s', async (_case, first, second, words) => {
  const DATA_DIR = tempFolder();
  await (await startProcess({ DATA_DIR, ...first })).stop();
  await expectRefusal({ DATA_DIR, ...second }, words);
});

test('a database from a newer release is refused untouched', async () => {
  const DATA_DIR = tempFolder();
  const file = `${DATA_DIR}/camp.sqlite`;
  await (await startProcess({ DATA_DIR })).stop();
  new Sqlite(file).exec("update meta set value = '999' where key = 'version'").close();
  const before = readFileSync(file);
  await expectRefusal({ DATA_DIR }, 'newer release');
  expect(readFileSync(file).equals(before)).toBe(true);
});
