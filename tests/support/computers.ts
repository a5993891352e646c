import { describe, onTestFinished } from 'vitest';
import { readSettings } from '@/backend/config/settings';
import { hasPostgres, postgresVariables, startTestServer, tempFolder } from './server';

/** A data folder and a database that commands can work on, and that can be served until the test ends. */
export function newComputer(own = {}) {
  const variables = { DATA_DIR: tempFolder(), DATABASE_URL: '', ...own };
  async function serve() {
    const server = await startTestServer(variables);
    onTestFinished(server.close);
    return server;
  }
  return { settings: readSettings(variables), serve };
}

/** Defines tests for SQLite in a file and for PostgreSQL, and hands them what makes a computer. */
export function onBothStores(define) {
  describe('on SQLite', () => define(async (own) => newComputer(own)));
  describe.skipIf(!hasPostgres)('on PostgreSQL', () =>
    define(async (own) => newComputer({ ...(await postgresVariables()), ...own })),
  );
}
