import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../support/postgres';
import { runServer, startProcess } from '../support/process';
import { tempFolder } from '../support/server';

const closedPort = await freePort();
const PROVIDER = { OIDC_ISSUER: `http://127.0.0.1:${closedPort}`, OIDC_CLIENT_ID: 'app' };

async function expectRefusal(variables, words) {
  const { code, output } = await runServer({ DATA_DIR: tempFolder(), ...variables }).ended;
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
  expect(output).not.toContain('secret');
}

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ HOST: '0.0.0.0' }, 'OIDC_ISSUER is missing'],
  [{ OIDC_CLIENT_ID: 'app' }, 'OIDC_ISSUER is missing'],
  [{ ORGANIZER_EMAILS: 'a@example.org' }, 'OIDC_ISSUER is missing'],
  [{ OIDC_ISSUER: PROVIDER.OIDC_ISSUER }, 'OIDC_CLIENT_ID is missing'],
  [{ ...PROVIDER, ORGANIZER_EMAILS: 'pastor' }, 'ORGANIZER_EMAILS'],
  [{ DATABASE_URL: 'mysql://camp:secret@127.0.0.1' }, 'DATABASE_URL'],
  [{ DATABASE_URL: `postgres://camp:secret@127.0.0.1:${closedPort}/camp` }, 'DATABASE_URL'],
  [{ DATA_DIR: 'package.json' }, 'DATA_DIR'],
])('%o stops start-up with one line that says "%s"', expectRefusal);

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
