import { createRemoteJWKSet, decodeJwt, errors, type JWK, type JWTPayload, jwtVerify } from 'jose';
import type { CodeGrant, ProviderConfig } from '@/types/accounts';
import { LIMITS } from '@/utils/limits';
import type { ProviderSettings } from '../../config/settings';
import { notFound } from '../../refusal';
import { failedSignIn } from './failedSignIn';
import type { Identity } from './identity';
import { nameFromAddress } from './nameFromAddress';

export interface OutsideProvider {
  name: string;
  config(): Promise<ProviderConfig>;
  /** Trades a code for an ID token, which takes the client secret. */
  exchange(grant: CodeGrant): Promise<string>;
  verify(idToken: string): Promise<Identity>;
}

interface Discovered extends Record<
  'issuer' | 'authorization_endpoint' | 'token_endpoint' | 'jwks_uri',
  string
> {
  keys: ReturnType<typeof createRemoteJWKSet>;
}

type TokenAnswer = Partial<Record<'id_token' | 'error' | 'error_description', string>>;

const NAMES: Record<string, string> = {
  'accounts.google.com': 'Google',
  'login.microsoftonline.com': 'Microsoft',
};

const withoutLastSlash = (url: string): string => url.replace(/\/$/, '');

/** Microsoft's issuer for all tenants is a template, which each token fills in with its own tenant. */
const forTenant = (issuer: string, tenant: unknown): string =>
  issuer.replace('{tenantid}', () => String(tenant));

async function ask<Answer>(url: string, request?: RequestInit): Promise<Answer> {
  try {
    return (await (await fetch(url, { ...request, signal: AbortSignal.timeout(8000) })).json()) as Answer;
  } catch (error) {
    throw failedSignIn('provider_unreachable', error);
  }
}

async function discover(issuer: string): Promise<Discovered> {
  const base = withoutLastSlash(issuer);
  const document = await ask<Omit<Discovered, 'keys'>>(`${base}/.well-known/openid-configuration`);
  const tenant = new URL(base).pathname.split('/')[1];
  if (withoutLastSlash(forTenant(String(document.issuer), tenant)) !== base)
    throw failedSignIn('provider_unreachable', `The provider at OIDC_ISSUER calls itself ${document.issuer}`);
  return { ...document, keys: createRemoteJWKSet(new URL(document.jwks_uri)) };
}

function toIdentity(issuer: string, claims: JWTPayload): Identity {
  const text = (claim: string): string => (typeof claims[claim] === 'string' ? claims[claim] : '');
  // Microsoft says `xms_edov` where others say `email_verified`, and some send either as a string.
  const isVouchedFor = [claims.email_verified, claims.xms_edov].some((claim) =>
    /^(true|1)$/.test(String(claim)),
  );
  const email = (text('email') || text('preferred_username')).toLowerCase();
  return {
    issuer,
    providerSub: String(claims.sub),
    name: text('name').slice(0, LIMITS.name) || nameFromAddress(email),
    email,
    emailVerified: isVouchedFor && text('email') !== '',
  };
}

async function checkToken(idToken: string, provider: Discovered, clientId: string): Promise<Identity> {
  const { tid } = decodeJwt(idToken);
  const issuer = forTenant(provider.issuer, tid);
  const { payload, protectedHeader } = await jwtVerify(idToken, provider.keys, {
    // Google may leave out the scheme.
    issuer: [issuer, issuer.replace(/^https?:\/\//, '')],
    audience: clientId,
    requiredClaims: ['sub', 'exp'],
    clockTolerance: 5,
  });
  // Each of Microsoft's keys names the issuer for which it may sign.
  const keys: (JWK & { issuer?: string })[] = provider.keys.jwks()?.keys ?? [];
  const keyIssuer = keys.find(({ kid }) => kid === protectedHeader.kid)?.issuer;
  if (keyIssuer && forTenant(keyIssuer, tid) !== issuer)
    throw new errors.JWTInvalid('The signing key belongs to another issuer');
  return toIdentity(issuer, payload);
}

/** jose reports a key set that it cannot fetch with its base error or a timeout. */
const blamesToken = (error: unknown): boolean =>
  error instanceof errors.JOSEError && !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT'].includes(error.code);

export function createOutsideProvider({ issuer, clientId, clientSecret }: ProviderSettings): OutsideProvider {
  const { hostname } = new URL(issuer);
  const name = NAMES[hostname] ?? hostname;

  // Asked on first use, so that a server at a camp with no internet still starts and scans.
  let discovery: Promise<Discovered> | undefined;
  const discovered = (): Promise<Discovered> =>
    (discovery ??= discover(issuer).catch((error: unknown) => {
      discovery = undefined;
      throw error;
    }));

  return {
    name,

    async config() {
      const provider = await discovered();
      return {
        mode: 'oidc',
        clientId,
        authorizationEndpoint: provider.authorization_endpoint,
        tokenEndpoint: provider.token_endpoint,
        prompt: name === 'Google' ? 'select_account' : 'login',
        exchangesOnServer: clientSecret !== undefined,
      };
    },

    async exchange({ code, verifier, redirectUri }) {
      if (clientSecret === undefined) throw notFound();
      const body = new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        redirect_uri: redirectUri,
        client_id: clientId,
        client_secret: clientSecret,
      });
      const answer = await ask<TokenAnswer>((await discovered()).token_endpoint, { method: 'POST', body });
      if (answer.id_token) return answer.id_token;
      throw failedSignIn(
        'invalid_id_token',
        `The provider gave no ID token: ${answer.error}, ${answer.error_description}`,
      );
    },

    async verify(idToken) {
      return checkToken(idToken, await discovered(), clientId).catch((error: unknown) => {
        throw failedSignIn(blamesToken(error) ? 'invalid_id_token' : 'provider_unreachable', error);
      });
    },
  };
}
