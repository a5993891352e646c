import { createHash } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import appJson from '@/app.json';
import { logger } from '@/backend/config/logger';
import { createOutsideProvider } from '@/backend/services/accounts/outsideProvider';
import { signUpMember } from '../support/church';
import { caller, signIn } from '../support/client';
import { google, microsoft, PERSONAL_TENANT, serverWithStandIn } from '../support/standInProviders';

const VERIFIER = 'v'.repeat(43);

afterEach(() => vi.restoreAllMocks());

const redirectOf = async (url, request) =>
  (await fetch(url, { ...request, redirect: 'manual' })).headers.get('location');

describe.each([
  ['Google', google],
  ['Microsoft', microsoft],
])('with a provider like %s', (_name, vendor) => {
  const scene = serverWithStandIn(vendor);

  test('the phone app gets its code through the server, which trades it once and keeps the secret', async () => {
    const anyone = caller(scene.server.url);
    const config = await anyone.get('/auth/provider');
    expect(JSON.stringify([config, await anyone.get('/auth/config')])).not.toContain('kept');
    const redirectUri = `${scene.server.url}/auth/provider/return`;
    const query = new URLSearchParams({
      redirect_uri: redirectUri,
      state: 'ours',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    });
    const login = { method: 'POST', body: new URLSearchParams({ login: 'pastor' }) };
    const inApp = await redirectOf(await redirectOf(`${config.authorizationEndpoint}?${query}`, login));
    expect(inApp).toMatch(new RegExp(`^${appJson.expo.scheme}://sign-in\\?code=.+&state=ours$`));

    const grant = { code: new URL(inApp).searchParams.get('code'), verifier: VERIFIER, redirectUri };
    const { user } = await signIn(scene.server, (await anyone.post('/auth/provider/token', grant)).idToken);
    expect(user).toMatchObject({
      name: 'Name of pastor',
      canCreateCamps: true,
      hasJoined: true,
      hasPassword: false,
    });

    const warn = vi.spyOn(logger, 'warn');
    expect(await anyone.outcome('post', '/auth/provider/token', grant)).toBe('401 invalid_id_token');
    expect(warn.mock.calls[0][0].cause).toContain('invalid_grant');
  });

  test('one address makes two accounts, with a password and through the provider', async () => {
    const member = await signUpMember(scene.server);
    const { user } = await signIn(scene.server, await scene.signToken('twin', { email: member.email }));
    expect(user).toMatchObject({ email: member.email, hasJoined: false });
    expect(user.id).not.toBe(member.id);
  });

  test('the log says what was wrong with a token, and holds none of it', async () => {
    const warn = vi.spyOn(logger, 'warn');
    const idToken = await scene.signToken('ruth', { aud: 'another-app' });
    expect(await caller(scene.server.url).outcome('post', '/auth/session', { idToken })).toBe(
      '401 invalid_id_token',
    );
    expect(warn.mock.calls[0][0].cause).toContain('"aud"');
    expect(JSON.stringify(warn.mock.calls)).not.toContain('ruth');
  });
});

describe('Microsoft’s claims', () => {
  const scene = serverWithStandIn(microsoft);

  test.each([
    [{ xms_edov: true }, true],
    [{ xms_edov: '1' }, true],
    [{ xms_edov: false }, false],
    [{ xms_edov: undefined }, false],
    [{ email: undefined }, false],
  ])('with %o the pastor’s address makes a creator: %s', async (claims, canCreateCamps) => {
    const { user } = await signIn(scene.server, await scene.signToken('pastor', claims));
    expect(user).toMatchObject({ email: 'pastor@example.org', canCreateCamps });
  });

  test('issuer, tenant and signing key must agree, and a subject counts only within its tenant', async () => {
    const { server, signToken, origin } = scene;
    for (const idToken of [
      await signToken('ruth', { tid: PERSONAL_TENANT }),
      await signToken('ruth', {}, 'personal'),
    ])
      expect(await caller(server.url).outcome('post', '/auth/session', { idToken })).toBe(
        '401 invalid_id_token',
      );
    const personal = { tid: PERSONAL_TENANT, iss: `${origin}/${PERSONAL_TENANT}/v2.0` };
    const atHome = await signIn(server, await signToken('ruth', personal, 'personal'));
    expect((await signIn(server, await signToken('ruth'))).id).not.toBe(atHome.id);
  });
});

describe('with the provider out of reach', () => {
  const scene = serverWithStandIn(google);

  test('it alone fails, and passwords still work', async () => {
    scene.stop();
    const anyone = caller(scene.server.url);
    expect(await anyone.outcome('get', '/auth/provider')).toBe('503 provider_unreachable');
    expect(await anyone.get('/auth/config')).toEqual({ mode: 'local', providerName: '127.0.0.1' });
    expect((await signUpMember(scene.server)).user.hasPassword).toBe(true);
  });
});

test.each([
  ['https://accounts.google.com', 'Google', 'select_account'],
  ['https://login.microsoftonline.com/common/v2.0', 'Microsoft', 'login'],
])('%s is called %s, and asked for %s', async (issuer, name, prompt) => {
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ issuer, jwks_uri: issuer }));
  const provider = createOutsideProvider({ issuer, clientId: 'camp-app' });
  expect([provider.name, (await provider.config()).prompt]).toEqual([name, prompt]);
});
