import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express, { urlencoded } from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server';

const CLIENT = { clientId: 'camp-app', clientSecret: 'kept+on/the~server' };
const CHURCH_TENANT = 'aaaabbbb-0000-cccc-1111-dddd2222eeee';
export const PERSONAL_TENANT = '9188040d-6c67-4c5b-b112-36a304b66dad';

/** Says `email_verified`, and may leave the scheme out of `iss`. */
export const google = (origin) => ({
  configured: origin,
  issuer: origin,
  keys: [{ kid: 'usual' }],
  claimsOf: (login) => ({ iss: new URL(origin).host, email: `${login}@example.org`, email_verified: true }),
  noSecret: { error: 'invalid_request', error_description: 'client_secret is missing.' },
});

/** The endpoint for all tenants: its issuer is a template, each key names its issuer, and `email_verified` is never sent. */
export const microsoft = (origin) => ({
  configured: `${origin}/common/v2.0`,
  issuer: `${origin}/{tenantid}/v2.0`,
  keys: [
    { kid: 'usual', issuer: `${origin}/{tenantid}/v2.0` },
    { kid: 'personal', issuer: `${origin}/${PERSONAL_TENANT}/v2.0` },
  ],
  claimsOf: (login) => ({
    iss: `${origin}/${CHURCH_TENANT}/v2.0`,
    tid: CHURCH_TENANT,
    preferred_username: `${login}@example.org`,
    email: `${login}@example.org`,
    xms_edov: true,
  }),
  noSecret: {
    error: 'invalid_client',
    error_description: 'AADSTS7000218: client_assertion or client_secret is required.',
  },
});

/** Both want a web client's secret and PKCE, return only to its registered web addresses, and send no CORS headers. */
function serveProvider(app, { origin, habits, publicJwk, signToken, server }) {
  const grants = new Map();
  app.get(/\/\.well-known\/openid-configuration$/, (_request, response) =>
    response.json({
      issuer: habits.issuer,
      authorization_endpoint: `${origin}/authorize`,
      token_endpoint: `${origin}/token`,
      jwks_uri: `${origin}/keys`,
    }),
  );
  app.get('/keys', (_request, response) =>
    response.json({ keys: habits.keys.map((key) => ({ ...publicJwk, ...key })) }),
  );
  app.get('/authorize', (_request, response) =>
    response.send('<form method="post"><input name="login"><button>Next</button></form>'),
  );
  app.post('/authorize', ({ query, body }, response) => {
    if (![`${server.url}/app/sign-in`, `${server.url}/auth/provider/return`].includes(query.redirect_uri))
      return response.status(400).send('redirect_uri_mismatch');
    const code = `4/${randomUUID()}`;
    grants.set(code, { ...query, ...body });
    return response.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`);
  });
  app.post('/token', async ({ body }, response) => {
    if (body.client_id !== CLIENT.clientId || body.client_secret !== CLIENT.clientSecret)
      return response.status(400).json(habits.noSecret);
    const grant = grants.get(body.code);
    grants.delete(body.code);
    const challenge = createHash('sha256').update(body.code_verifier).digest('base64url');
    if (
      body.grant_type !== 'authorization_code' ||
      grant?.code_challenge !== challenge ||
      grant.redirect_uri !== body.redirect_uri
    )
      return response.status(400).json({ error: 'invalid_grant', error_description: 'Bad Request' });
    return response.json({
      access_token: 'unused',
      token_type: 'Bearer',
      id_token: await signToken(grant.login),
    });
  });
}

/** A stand-in on loopback, and a real camp that offers it beside passwords. Filled before the tests run. */
export function serverWithStandIn(vendor) {
  const scene = {};
  let listener;

  beforeAll(async () => {
    const app = express().use(urlencoded());
    listener = app.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const origin = `http://127.0.0.1:${listener.address().port}`;
    const habits = vendor(origin);
    const provider = { issuer: habits.configured, ...CLIENT };
    const server = await startTestServer(
      {},
      { signIn: { mode: 'real', builtIn: true, organizerEmails: ['pastor@example.org'], provider } },
    );
    const { privateKey, publicKey } = await generateKeyPair('RS256');
    const signToken = (login, changes, kid = 'usual') =>
      new SignJWT({
        sub: login,
        name: `Name of ${login}`,
        aud: CLIENT.clientId,
        ...habits.claimsOf(login),
        ...changes,
      })
        .setProtectedHeader({ alg: 'RS256', kid })
        .setExpirationTime('1h')
        .sign(privateKey);
    Object.assign(scene, { origin, server, signToken, stop: () => listener.close().closeAllConnections() });
    serveProvider(app, { ...scene, habits, publicJwk: await exportJWK(publicKey) });
  });

  afterAll(async () => {
    scene.stop();
    await scene.server.close();
  });
  return scene;
}
