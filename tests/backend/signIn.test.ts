import { generateKeyPair, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { runTimedJobs } from '@/backend/services/operations/timedJobs';
import { caller, signIn } from '../support/client';
import { serverWithProvider } from '../support/provider';
import { inDays } from '../support/scenes';
import { onBothDatabases } from '../support/server';

describe('with a provider', () => {
  const scene = serverWithProvider();

  test.each([
    ['expired', () => scene.signToken({ exp: Math.floor(Date.now() / 1000) - 60 })],
    ['unsigned', () => new UnsecuredJWT(scene.claims()).encode()],
    ['wrong-issuer', () => scene.signToken({ iss: 'https://other.example' })],
    ['wrong-audience', () => scene.signToken({ aud: 'another-app' })],
    ['wrongly signed', async () => scene.signToken({}, (await generateKeyPair('RS256')).privateKey)],
    ['demo', () => 'organizer'],
  ])('a %s token is refused', async (_kind, makeToken) => {
    expect(
      await caller(scene.server.url).outcome('post', '/auth/session', { idToken: await makeToken() }),
    ).toBe('401 invalid_id_token');
  });

  test('users match on subject, and only a verified address may create camps', async () => {
    const userFor = async (claims) =>
      (await signIn(scene.server, await scene.signToken({ email: 'PASTOR@example.org', ...claims }))).user;
    const pastor = await userFor({ sub: 'a', email_verified: true });
    const pretender = await userFor({ sub: 'b', email_verified: false });
    expect([pastor.canCreateCamps, pretender.canCreateCamps]).toEqual([true, false]);
    expect(pretender.id).not.toBe(pastor.id);
    expect((await userFor({ sub: 'a', email: 'new@example.org' })).id).toBe(pastor.id);
  });
});

onBothDatabases((server) => {
  test('a demo token always gives the same user, with a session of its own that is stored hashed', async () => {
    const [first, second] = await Promise.all([signIn(server, 'ruth'), signIn(server, 'ruth')]);
    expect(second.id).toBe(first.id);
    expect(
      JSON.stringify(await server.backend.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(first.token);
    await first.delete('/auth/session');
    expect([await first.outcome('get', '/me'), await second.outcome('get', '/me')]).toEqual([
      '401 no_session',
      '200',
    ]);
  });

  test('a session lasts 90 days from its last use, and is then purged', async () => {
    const user = await signIn(server);
    const outcomes = [];
    for (const day of [89, 178, 269]) {
      server.setClock(inDays(day));
      outcomes.push(await user.outcome('get', '/me'));
      await runTimedJobs(server.backend);
    }
    expect(outcomes).toEqual(['200', '200', '401 no_session']);
    expect(await server.backend.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });
});
