import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, describe, inject } from 'vitest';
import { readSettings } from '@/backend/config/settings';
import { startServer } from '@/backend/server';
import { createDatabase } from './postgres';

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function tempFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'camp-test-')));
  return folders.at(-1);
}

/** The real server on a free port, with a clock that a test can move. */
export async function startTestServer(variables = {}, overrides = {}) {
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: tempFolder(),
    DATABASE_URL: ':memory:',
    ...variables,
  });
  let shiftMs = 0;
  const server = await startServer({ ...settings, sampleData: false, ...overrides }, () =>
    new Date(Date.now() + shiftMs).toISOString(),
  );
  return { ...server, setClock: (time) => void (shiftMs = time ? new Date(time) - Date.now() : 0) };
}

/** A server for the tests of one file or block. The object is filled before they run. */
export function serverForTests(overrides, variables = async () => ({})) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(await variables(), overrides)));
  afterEach(() => server.setClock());
  afterAll(() => server.close());
  return server;
}

export const hasPostgres = Boolean(inject('postgresUrl'));

export const postgresVariables = async () => ({ DATABASE_URL: await createDatabase(inject('postgresUrl')) });

/** SQLite has one writer and so hides races. Rules are tested on PostgreSQL too. */
export function onBothDatabases(define) {
  describe('on SQLite', () => define(serverForTests()));
  describe.skipIf(!hasPostgres)('on PostgreSQL', () => define(serverForTests({}, postgresVariables)));
}
