import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { ProviderConfig, SignInConfig } from '@/types/accounts';
import { LIMITS } from '@/utils/limits';
import { logger } from '../../config/logger';
import type { SignInSettings } from '../../config/settings';
import { fingerprint } from '../../models/ids';
import { Refusal } from '../../refusal';

export interface Identity {
  issuer: string;
  providerSub: string;
  name: string;
  email: string;
  emailVerified: boolean;
}

export interface IdentityProvider {
  config(): Promise<SignInConfig>;
  verify(idToken: string): Promise<Identity>;
}

interface Discovered {
  issuer: string;
  config: ProviderConfig;
  keys: JWTVerifyGetKey;
}

type DiscoveryDocument = Record<'issuer' | 'authorization_endpoint' | 'token_endpoint' | 'jwks_uri', string>;

export function demoIdentity(token: string): Identity {
  const handle = token.length > LIMITS.name ? fingerprint(token) : token;
  const email = `${handle.toLowerCase()}@example.org`;
  return { issuer: 'demo', providerSub: handle, name: handle, email, emailVerified: true };
}

function unreachable(err: unknown): Refusal {
  logger.warn({ err }, 'The sign-in provider at OIDC_ISSUER gave no usable answer');
  return new Refusal(503, { reason: 'provider_unreachable' });
}

const withoutLastSlash = (url: string): string => url.replace(/\/$/, '');

async function discover(issuer: string, clientId: string): Promise<Discovered> {
  const base = withoutLastSlash(issuer);
  const answer = await fetch(`${base}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(8000),
  });
  const document = (await answer.json()) as DiscoveryDocument;
  if (withoutLastSlash(document.issuer) !== base)
    throw new Error(`The provider calls itself ${document.issuer}`);
  const { authorization_endpoint: authorizationEndpoint, token_endpoint: tokenEndpoint } = document;
  return {
    issuer: document.issuer,
    config: { mode: 'oidc', clientId, authorizationEndpoint, tokenEndpoint },
    keys: createRemoteJWKSet(new URL(document.jwks_uri)),
  };
}

function toIdentity(issuer: string, claims: JWTPayload): Identity {
  const email = typeof claims.email === 'string' ? claims.email.toLowerCase() : '';
  const name = typeof claims.name === 'string' ? claims.name : (email.split('@')[0] ?? '');
  // Some providers send this claim as a string.
  const emailVerified = email !== '' && String(claims.email_verified) === 'true';
  return { issuer, providerSub: String(claims.sub), name: name.slice(0, LIMITS.name), email, emailVerified };
}

/** jose reports a key set that it cannot fetch with its base error or a timeout. */
const blamesToken = (error: unknown): boolean =>
  error instanceof errors.JOSEError && !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT'].includes(error.code);

export function createIdentityProvider(settings: SignInSettings): IdentityProvider {
  if (settings.mode === 'demo') {
    return { config: async () => ({ mode: 'demo' }), verify: async (token) => demoIdentity(token) };
  }

  // Asked on first use, so that a server at a camp with no internet still starts and scans.
  let discovery: Promise<Discovered> | undefined;
  const provider = (): Promise<Discovered> =>
    (discovery ??= discover(settings.issuer, settings.clientId).catch((error: unknown) => {
      discovery = undefined;
      throw unreachable(error);
    }));

  return {
    config: async () => (await provider()).config,
    async verify(idToken) {
      const { issuer, keys } = await provider();
      const checks = {
        issuer,
        audience: settings.clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: 5,
      };
      try {
        return toIdentity(issuer, (await jwtVerify(idToken, keys, checks)).payload);
      } catch (error) {
        throw blamesToken(error) ? new Refusal(401, { reason: 'invalid_id_token' }) : unreachable(error);
      }
    },
  };
}
