import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { logger } from '@/backend/config/logger';
import { uploadsFolder } from '@/backend/config/paths';
import { inParallel, times } from '../support/client';
import { add, formWith } from '../support/content';
import { rushWithKills } from '../support/crashes';
import { freezableLink, runSql } from '../support/postgres';
import { startProcess } from '../support/process';
import { stracePath } from '../support/programs';
import { createCamp, registeredFamily } from '../support/scenes';
import { hasPostgres, postgresVariables, startTestServer, tempFolder } from '../support/server';

logger.level = 'silent';

test('a hard kill in mid-rush loses no green and lets nobody in twice', async () => {
  const { greens, ...damage } = await rushWithKills(tempFolder(), 4);
  expect(greens).toBeGreaterThan(40);
  expect(damage).toEqual({ lost: 0, inTwice: 0 });
});

// A kill leaves the system's cache intact, so only the system calls show that a green would outlive a power cut.
test.skipIf(!stracePath)('a green is synced to disk before its answer is sent', async () => {
  const trace = `${tempFolder()}/calls`;
  const options = ['-D', '-y', '-o', trace, '-e', 'trace=pwrite64,fsync,fdatasync,write,writev'];
  const server = await startProcess(
    { DATA_DIR: tempFolder() },
    { command: [stracePath, ...options, process.execPath, 'dist/server/main.js'] },
  );
  onTestFinished(() => server.stop());
  const { camp, scan } = await createCamp(server);
  const { tickets } = await registeredFamily(server, camp, 'Ana', 'Bia', 'Caio');
  for (const { code } of tickets) expect(await scan(code)).toMatchObject({ result: 'ok' });
  await server.stop('SIGKILL');

  const kinds = {
    written: /^pwrite64\(.*sqlite-wal>/,
    synced: /^f(data)?sync\(.*sqlite-wal>/,
    answered: /"HTTP\/1.1 200/,
  };
  const steps = readFileSync(trace, 'utf8')
    .split('\n')
    .flatMap((line) => Object.keys(kinds).filter((kind) => kinds[kind].test(line)))
    .filter((kind, index, all) => kind !== all[index - 1]);
  const beforeGreens = steps
    .join(' ')
    .split('answered')
    .slice(-1 - tickets.length, -1);
  expect(beforeGreens).toEqual(tickets.map(() => expect.stringMatching(/written synced $/)));
});

/** Scans a crowd while storage fails, then again once it is back. */
async function expectNoFalseGreen(server, { breakAt, mend }) {
  const { camp, organizer, path } = await createCamp(server);
  const { tickets } = await registeredFamily(server, camp, ...times(100).map(String));
  const scan = ({ id, code }) => organizer.outcome('post', '/checkin', { code, attemptId: id });
  const outcomes = await inParallel(8, tickets, async (ticket, index) => {
    await breakAt(index);
    return scan(ticket);
  });
  expect([...new Set(outcomes)].sort()).toEqual(['200', '503 storage_unavailable']);

  await mend();
  const arrived = (await organizer.items(`${path}/roster?status=checkedIn`)).map(({ id }) => id);
  expect(arrived).toEqual(
    expect.arrayContaining(tickets.filter((_, index) => outcomes[index] === '200').map(({ id }) => id)),
  );
  expect(await inParallel(8, tickets, scan)).toEqual(tickets.map(() => '200'));
}

test('a full database gives a clear error and never a green, and service resumes', async () => {
  const server = await startTestServer({ DATABASE_URL: '' });
  onTestFinished(server.close);
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.backend.db);
  await expectNoFalseGreen(server, {
    breakAt: (index) => index === 10 && allowPages(1),
    mend: () => allowPages(1e6),
  });
});

test.runIf(process.platform === 'linux')('a disk that refuses the commit itself does the same', async () => {
  const server = await startProcess({ DATA_DIR: tempFolder() });
  onTestFinished(() => server.stop());
  const limitFileSize = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  await expectNoFalseGreen(server, {
    breakAt: (index) => index === 20 && limitFileSize(1),
    mend: () => limitFileSize('unlimited'),
  });
});

test.skipIf(!hasPostgres)('dropped PostgreSQL connections do the same', async () => {
  const variables = await postgresVariables();
  const server = await startTestServer(variables);
  onTestFinished(server.close);
  const dropAll =
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  await expectNoFalseGreen(server, {
    breakAt: (index) =>
      index < 60 && index % 10 === 0 && runSql(variables.DATABASE_URL, dropAll).catch(() => undefined),
    mend: () => expect.poll(async () => (await fetch(`${server.url}/health`)).status).toBe(200),
  });
});

test.skipIf(!hasPostgres)(
  'a frozen PostgreSQL gives 503s, service resumes, and SIGTERM still ends the server',
  async () => {
    const link = await freezableLink((await postgresVariables()).DATABASE_URL);
    onTestFinished(link.close);
    const server = await startProcess({ DATA_DIR: tempFolder(), DATABASE_URL: link.url });
    onTestFinished(() => server.stop('SIGKILL'));
    const { camp, organizer } = await createCamp(server);
    const [{ id, code }] = (await registeredFamily(server, camp)).tickets;
    const scanAndCheck = () =>
      Promise.all([
        organizer.outcome('post', '/checkin', { code, attemptId: id }),
        organizer.outcome('get', '/health'),
      ]);

    link.setFrozen(true);
    expect(await scanAndCheck()).toEqual(['503 storage_unavailable', '503 storage_unavailable']);
    link.setFrozen(false);
    await expect.poll(scanAndCheck).toEqual(['200', '200']);
    link.setFrozen(true);
    expect((await server.stop()).code).toBe(0);
  },
);

test('SIGTERM finishes a scan that is in flight, and then ends cleanly', async () => {
  const server = await startProcess({ DATA_DIR: tempFolder() });
  const { camp, organizer } = await createCamp(server);
  const [{ code }] = (await registeredFamily(server, camp)).tickets;
  const scan = request(`${server.url}/checkin`, {
    method: 'POST',
    headers: { ...organizer.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(scan, 'continue');
  const ended = server.stop();
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused')).toBe('refused');
  const [response] = await once(scan.end(JSON.stringify({ code })), 'response');
  expect(await json(response)).toMatchObject({ result: 'ok' });
  expect((await ended).code).toBe(0);
});

test('Ctrl+C, which a terminal sends to every process, lets a photo finish developing', async () => {
  const DATA_DIR = tempFolder();
  const server = await startProcess({ DATA_DIR }, { detached: true });
  const scene = await createCamp(server);
  const album = await add(scene, 'albums');
  const blank = { width: 8000, height: 8000, channels: 3, background: 'grey' };
  const slowPhoto = await sharp({ create: blank }).png({ progressive: true }).toBuffer();
  const upload = scene.organizer.outcome('post', `/albums/${album.id}/photos`, formWith(slowPhoto));
  await expect
    .poll(() => readdirSync(uploadsFolder({ dataDir: DATA_DIR })), { interval: 10 })
    .toHaveLength(1);
  process.kill(-server.pid, 'SIGINT');
  expect([await upload, (await server.ended).code]).toEqual(['200', 0]);
});
