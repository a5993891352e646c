import { once } from 'node:events';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { Provider } from 'oidc-provider';
import { afterAll, beforeAll } from 'vitest';
import { freePort } from './postgres';
import { startTestServer } from './server';

const CLIENT_ID = 'camp-app';

/** A real OpenID Connect provider on loopback, and a server that trusts it. Filled before the tests run. */
export function serverWithProvider() {
  const scene = {};
  let listener;

  beforeAll(async () => {
    const issuer = `http://127.0.0.1:${await freePort()}`;
    const server = await startTestServer({
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      ORGANIZER_EMAILS: 'Pastor@Example.org',
    });
    const { privateKey } = await generateKeyPair('RS256', { extractable: true });
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: CLIENT_ID,
          token_endpoint_auth_method: 'none',
          redirect_uris: [`${server.url}/app/sign-in`],
        },
      ],
      jwks: { keys: [await exportJWK(privateKey)] },
      cookies: { keys: ['for tests'] },
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      conformIdTokenClaims: false,
      clientBasedCORS: () => true,
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_context, sub) => ({
        accountId: sub,
        claims: () => ({ sub, name: `Name of ${sub}`, email: `${sub}@example.org`, email_verified: true }),
      }),
    });
    // Its login page would fetch a font from outside.
    provider.use(async (context, next) => {
      await next();
      if (typeof context.body === 'string') context.body = context.body.replace(/@import url\(.*?\);/g, '');
    });
    listener = provider.listen(new URL(issuer).port, '127.0.0.1');
    await once(listener, 'listening');

    const claims = (changes) => ({
      iss: issuer,
      aud: CLIENT_ID,
      sub: 'someone',
      exp: Math.floor(Date.now() / 1000) + 600,
      ...changes,
    });
    const signToken = (changes, key = privateKey) =>
      new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256' }).sign(key);
    Object.assign(scene, { issuer, server, claims, signToken });
  });

  afterAll(async () => {
    listener.close().closeAllConnections();
    await scene.server.close();
  });
  return scene;
}
