import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LIMITS } from '@/utils/limits';
import { caller, inParallel, signIn, tally, times } from '../support/client';
import { startProcess } from '../support/process';
import { createCamp, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

describe('on a server with 128 MB of heap', () => {
  let server;
  beforeAll(
    async () =>
      void (server = await startProcess({
        DATA_DIR: tempFolder(),
        NODE_OPTIONS: '--max-old-space-size=128',
      })),
  );
  afterAll(() => server.stop());

  test('bodies past the limits of size, length and nesting are refused, 16 at a time', async () => {
    const { organizer, path } = await createCamp(server);
    const bodies = [
      [`{"people":"${'a'.repeat(300_000)}"}`, 413],
      [`{"people":[${'{},'.repeat(80_000)}{}]}`, 400],
      [`{"people":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
      [`{"people":[${'{"notes":'.repeat(20_000)}1${'}'.repeat(20_000)}]}`, 400],
      ['{"people":', 400],
    ];
    const headers = { ...organizer.headers, 'content-type': 'application/json' };
    for (const [body, status] of bodies) {
      const send = async () =>
        (
          await fetch(`${server.url}${path}/registrations`, {
            method: 'POST',
            headers,
            body,
            signal: AbortSignal.timeout(15_000),
          })
        ).status;
      expect(tally(await Promise.all(times(16).map(send)))).toEqual({ [status]: 16 });
    }
  });

  test('600 people behind one address, and one busy scanner, meet no rate limit', async () => {
    const { camp, path, scan } = await createCamp(server);
    const verdicts = await inParallel(32, times(600), async () => {
      const member = await registeredFamily(server, camp);
      await member.post(`${path}/messages`, { text: 'Here!' });
      return (await scan(member.tickets[0].code)).result;
    });
    expect(tally(verdicts)).toEqual({ ok: 600 });
  });

  test('error reports are capped in size and rate, and logged with nothing about their sender', async () => {
    const user = await signIn(server);
    expect(await caller(server.url).outcome('post', '/diagnostics', { message: 'a'.repeat(501) })).toBe(
      '400 too_long',
    );
    const outcomes = await inParallel(1, times(LIMITS.errorReportsPerMinute), () =>
      user.outcome('post', '/diagnostics', { message: 'Kaboom', userId: user.id }),
    );
    expect(outcomes.slice(-2)).toEqual(['200', '429 rate_limited']);
    const reports = (await server.stop()).output.split('\n').filter((line) => line.includes('Kaboom'));
    expect(reports).toHaveLength(LIMITS.errorReportsPerMinute - 1);
    expect(JSON.parse(reports[0])).toEqual({
      level: 40,
      time: expect.any(Number),
      msg: expect.any(String),
      report: { message: 'Kaboom' },
    });
  });
});
