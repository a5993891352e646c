import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { logger } from '@/backend/config/logger';
import { inHashingTurn } from '@/backend/services/accounts/passwordHashes';
import { getJoinLink, inviteCreator } from '@/backend/services/links/accountLinks';
import {
  codeOf,
  inRealCamps,
  newAddress,
  PASSWORD,
  REAL_CAMP,
  signUpMember,
  staffedCamp,
} from '../support/church';
import { caller, listen, signIn, tally, times } from '../support/client';
import { hasPostgres, postgresVariables, serverForTests, startTestServer } from '../support/server';

const inSeconds = (seconds) => Date.now() + seconds * 1000;
const tryPassword = (server, body) => caller(server.url).outcome('post', '/auth/local/token', body);
const trySession = (server, idToken) => caller(server.url).outcome('post', '/auth/session', { idToken });
const tokenFor = async (server, email, password = PASSWORD) =>
  (await caller(server.url).post('/auth/local/token', { email, password })).idToken;

inRealCamps((server) => {
  test('an address and a password sign in however a keyboard writes them', async () => {
    const code = codeOf(await getJoinLink(server.backend));
    const account = { email: 'Zoe@Example.org', password: 'café au lait', code };
    const first = await signIn(
      server,
      (await caller(server.url).post('/auth/local/accounts', account)).idToken,
    );
    const again = await signIn(server, await tokenFor(server, ' ZOE@example.ORG ', 'cafe\u0301 au lait'));
    expect(again.user).toMatchObject({
      id: first.id,
      email: 'zoe@example.org',
      hasJoined: true,
      canCreateCamps: false,
    });
    expect(
      JSON.stringify(await server.backend.db.selectFrom('passwords').selectAll().execute()),
    ).not.toContain('lait');
  });

  test('of two who sign up with one address at once, one gets it and the other keeps their link', async () => {
    const email = newAddress();
    const links = [await inviteCreator(server.backend), await inviteCreator(server.backend)];
    const anyone = caller(server.url);
    const each = (path, body) =>
      Promise.all(links.map((link) => anyone.outcome('post', path, { ...body, code: codeOf(link) })));
    expect(tally(await each('/auth/local/accounts', { email, password: PASSWORD }))).toEqual({
      200: 1,
      '409 email_taken': 1,
    });
    expect(tally(await each('/auth/link'))).toEqual({ 200: 1, '409 link_used': 1 });
  });

  test('a change of password ends the other sessions, their sockets and ID tokens in flight', async () => {
    const here = await signUpMember(server);
    const there = await signIn(server, here.idToken);
    const { socket } = await listen(there);
    const change = (currentPassword, password) =>
      here.outcome('put', '/me/password', { currentPassword, password });
    expect(await change('a wrong guess', 'manna at dawn')).toBe('400 wrong_current_password');
    expect(await change(PASSWORD, 'manna')).toBe('400 password_too_short');
    expect(await change(PASSWORD, 'manna at dawn')).toBe('200');

    await expect.poll(() => socket.connected).toBe(false);
    expect([await here.outcome('get', '/me'), await there.outcome('get', '/me')]).toEqual([
      '200',
      '401 no_session',
    ]);
    expect(await trySession(server, here.idToken)).toBe('401 invalid_id_token');
    expect(await tryPassword(server, { email: here.email, password: PASSWORD })).toBe('401 wrong_password');
    expect(await tryPassword(server, { email: here.email, password: 'manna at dawn' })).toBe('200');
  });

  test('guessing slows to one a minute, and keeps nobody out of a device that they use', async () => {
    const { email } = await signUpMember(server);
    const own = { email, password: PASSWORD, deviceId: 'her phone' };
    await tryPassword(server, own);
    const guesses = times(12).map((n) =>
      tryPassword(server, { email, password: `guess ${n}`, deviceId: `new ${n}` }),
    );
    expect(tally(await Promise.all(guesses))).toEqual({ '401 wrong_password': 5, '429 rate_limited': 7 });
    expect(await tryPassword(server, { email, password: PASSWORD })).toBe('429 rate_limited');
    expect(await tryPassword(server, own)).toBe('200');
    // A minute on, and then with the clock set back.
    for (const seconds of [60, -3600]) {
      server.setClock(inSeconds(seconds));
      expect(await tryPassword(server, { email, password: PASSWORD })).toBe('200');
    }
  });
});

describe('the built-in provider', () => {
  const server = serverForTests({ signIn: { ...REAL_CAMP.signIn, organizerEmails: ['pastor@example.org'] } });
  const signUpWith = (body) =>
    caller(server.url).call('post', '/auth/local/accounts', { password: PASSWORD, ...body });

  test('answers a wrong address as it does a wrong password, and logs which it was', async () => {
    const { email, id } = await signUpMember(server);
    const warn = vi.spyOn(logger, 'warn');
    onTestFinished(() => warn.mockRestore());
    const answers = [];
    for (const address of [email, newAddress()]) {
      const { status, body } = await caller(server.url).call('post', '/auth/local/token', {
        email: address,
        password: 'not it',
      });
      answers.push({ status, body });
    }
    expect(answers).toEqual(Array(2).fill({ status: 401, body: { reason: 'wrong_password' } }));
    expect(warn.mock.calls.map(([{ cause }]) => cause)).toEqual([
      `Wrong password for ${id}`,
      'No account has that address',
    ]);
  });

  test('grants nothing for a self-typed address', async () => {
    const { creator, path } = await staffedCamp(server);
    const { body } = await signUpWith({
      email: 'pastor@example.org',
      code: codeOf(await creator.get('/join-link')),
    });
    expect((await signIn(server, body.idToken)).user.canCreateCamps).toBe(false);
    expect(await creator.outcome('post', `${path}/organizers`, { email: 'pastor@example.org' })).toBe(
      '409 unknown_address',
    );
  });

  test('makes no account without a link, and a refused form leaves the link unused', async () => {
    const [email, code] = [newAddress(), codeOf(await inviteCreator(server.backend))];
    expect((await signUpWith({ email })).body).toMatchObject({ reason: 'required', field: 'code' });
    expect((await signUpWith({ email, code: 'made up' })).body.reason).toBe('link_unknown');
    expect((await signUpWith({ email, code, password: '🐟🐟🐟🐟' })).body).toEqual({
      reason: 'password_too_short',
      field: 'password',
      limit: 8,
    });
    expect((await signUpWith({ email, code })).status).toBe(200);
  });

  test('lets a sign-up whose reply was lost be sent again, though its link is used', async () => {
    const asked = {
      email: newAddress(),
      code: codeOf(await inviteCreator(server.backend)),
      attemptId: 'one',
    };
    const [first, second] = [await signUpWith(asked), await signUpWith(asked)];
    expect(decodeJwt(second.body.idToken).sub).toBe(decodeJwt(first.body.idToken).sub);
    expect((await signUpWith({ ...asked, password: 'another password' })).body.reason).toBe(
      'attempt_changed',
    );
    expect((await signUpWith({ ...asked, attemptId: 'two' })).body.reason).toBe('link_used');
  });

  test('signs ID tokens that last a minute, cannot be forged, and bring no deleted account back', async () => {
    const member = await signUpMember(server);
    const { idToken } = member;
    const forged = await new SignJWT(decodeJwt(idToken))
      .setProtectedHeader(decodeProtectedHeader(idToken))
      .sign((await generateKeyPair('ES256')).privateKey);
    for (const token of [forged, 'organizer'])
      expect(await trySession(server, token)).toBe('401 invalid_id_token');
    server.setClock(inSeconds(61));
    expect(await trySession(server, idToken)).toBe('401 invalid_id_token');
    server.setClock();
    expect(await trySession(server, idToken)).toBe('200');
    await member.delete('/me');
    expect(await trySession(server, idToken)).toBe('401 invalid_id_token');
  });

  test('with a full queue of strangers refuses more at once, while scans and known devices go on', async () => {
    const { helper, member } = await staffedCamp(server);
    const own = { email: helper.email, password: PASSWORD, deviceId: 'gate phone' };
    await tryPassword(server, own);
    const crowd = new Promise((resolve) => onTestFinished(resolve));
    void Promise.allSettled(times(60).map(() => inHashingTurn('stranger', () => crowd)));

    expect(await tryPassword(server, { email: member.email, password: PASSWORD })).toBe('429 sign_in_busy');
    expect(await tryPassword(server, own)).toBe('200');
    const [{ code }] = await member.items('/tickets');
    expect((await helper.post('/checkin', { code })).result).toBe('ok');
  });
});

describe('the demo', () => {
  const server = serverForTests();
  test('has no passwords', async () => {
    expect(await tryPassword(server, { email: newAddress(), password: PASSWORD })).toBe('404 not_found');
  });
});

test.skipIf(!hasPostgres)('two servers share one join link, and accept each other’s ID tokens', async () => {
  const variables = await postgresVariables();
  const servers = [await startTestServer(variables, REAL_CAMP), await startTestServer(variables, REAL_CAMP)];
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));
  const codes = (await Promise.all(servers.map(({ backend }) => getJoinLink(backend)))).map(codeOf);
  expect(codes[1]).toBe(codes[0]);
  const member = await signUpMember(servers[0]);
  expect((await signIn(servers[1], member.idToken)).id).toBe(member.id);
});
