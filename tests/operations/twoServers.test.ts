import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { claimRound } from '@/backend/services/operations/timedJobs';
import { startCaddy } from '../support/caddy';
import { allPages, caller, inParallel, listen, tally, times } from '../support/client';
import { newComputer } from '../support/computers';
import { add, formWith, PHOTO } from '../support/content';
import { gatePass } from '../support/passes';
import { freePort, runSql } from '../support/postgres';
import { startProcess, withClockOff } from '../support/process';
import { caddyPath } from '../support/programs';
import { createCamp, registeredFamily } from '../support/scenes';
import { hasPostgres, postgresVariables, tempFolder } from '../support/server';

describe.skipIf(!hasPostgres)('two servers on one PostgreSQL', () => {
  let servers, variables;
  const onBoth = ({ token }) => servers.map(({ url }) => caller(url, token));

  // They start together on an empty database, and their clocks disagree.
  beforeAll(async () => {
    variables = { DATA_DIR: tempFolder(), ...(await postgresVariables()) };
    servers = await Promise.all(
      [{}, withClockOff(-30_000)].map((clock) => startProcess({ ...variables, ...clock })),
    );
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  test('list in one order what was written through either, and serve each other’s photos', async () => {
    const scene = await createCamp(servers[0]);
    const writers = onBoth(scene.organizer);
    for (const turn of times(6)) await writers[turn % 2].post(`${scene.path}/messages`, { text: `${turn}` });
    expect((await writers[0].items(`${scene.path}/messages`)).map(({ text }) => text).join('')).toBe(
      '543210',
    );
    const photo = await writers[0].post(`/albums/${(await add(scene, 'albums')).id}/photos`, formWith(PHOTO));
    expect(await writers[1].outcome('get', photo.url)).toBe('200');
  });

  test('a reveal reaches phones on both, once, and so does a burst of long messages', async () => {
    const scene = await createCamp(servers[0]);
    const { organizer, camp, path } = scene;
    const member = await registeredFamily(servers[1], camp);
    const phones = await Promise.all(onBoth(member).map((user) => listen(user, camp.id)));
    await organizer.post(`${path}/reveal`, { winnerTeamId: (await add(scene, 'teams')).id });
    await Promise.all(times(12).map(() => add(scene, 'messages', { text: '愛'.repeat(1000) })));
    for (const { named, socket } of phones) {
      await expect.poll(() => named('chat.new')).toHaveLength(12);
      expect(named('reveal.state').filter(({ state }) => state === 'countdown')).toHaveLength(1);
      socket.close();
    }
  });

  test('a pass revoked on one is out on both, also after their connections to the database were cut', async () => {
    const ours = 'from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
    await runSql(variables.DATABASE_URL, `select pg_terminate_backend(pid, 5000) ${ours}`);
    const listeners = async () =>
      (await runSql(variables.DATABASE_URL, `select 1 ${ours} and query like 'LISTEN%'`)).rowCount;
    await expect.poll(listeners).toBe(2);

    const { organizer, camp, path } = await createCamp(servers[0]);
    const [{ code }] = (await registeredFamily(servers[0], camp)).tickets;
    const pass = await gatePass(servers[1], { organizer, camp, path });
    const phones = await Promise.all(onBoth(pass).map((holder) => listen(holder)));
    for (const holder of onBoth(pass)) expect(await holder.outcome('get', '/gate-pass')).toBe('200');

    await organizer.delete(`/gate-passes/${pass.id}`);
    for (const holder of onBoth(pass))
      expect(await holder.outcome('post', '/checkin', { code })).toBe('401 pass_revoked');
    await expect.poll(() => phones.map(({ socket }) => socket.connected)).toEqual([false, false]);
  });

  test('each round of timed jobs goes to one of them', async () => {
    const computer = newComputer(await postgresVariables());
    const pair = await Promise.all([computer.serve(), computer.serve()]);
    async function claimsAfter(minutes) {
      for (const server of pair) server.setClock(Date.now() + minutes * 60_000);
      return (await Promise.all(pair.map(({ backend }) => claimRound(backend)))).filter(Boolean).length;
    }
    expect(await inParallel(1, [0, 0, 2, 4, -60], claimsAfter)).toEqual([1, 0, 1, 1, 1]);
  });

  test.skipIf(!caddyPath)(
    'behind Caddy, one killed in mid-rush loses no green and lets nobody in twice',
    async () => {
      const front = { url: `http://127.0.0.1:${await freePort()}` };
      await startCaddy(front.url, servers);
      const { organizer, camp, path } = await createCamp(front);
      const { tickets } = await registeredFamily(front, camp, ...times(100).map(String));

      /** As the app does: the same attempt again, until there is a verdict. */
      async function scan(attempt, triesLeft = 5) {
        const { status, body } = await organizer.call('post', '/checkin', attempt);
        return status >= 500 && triesLeft > 0
          ? scan(attempt, triesLeft - 1)
          : `${attempt.code} ${body.result}`;
      }
      const atTwoGates = tickets.flatMap(({ id, code }) =>
        ['north', 'south'].map((gate) => ({ code, attemptId: gate + id })),
      );
      const verdicts = await inParallel(16, atTwoGates, (attempt, index) => {
        if (index === 80) void servers[0].stop('SIGKILL');
        return scan(attempt);
      });

      expect(tally(verdicts)).toEqual(
        tally(tickets.flatMap(({ code }) => [`${code} ok`, `${code} already`])),
      );
      expect(await allPages(organizer, `${path}/roster?status=checkedIn`)).toHaveLength(100);
      expect(tally((await allPages(organizer, `${path}/scans`)).map(({ result }) => result)).ok).toBe(100);
    },
  );
});
