import type { SignInConfig } from '@/types/accounts';
import { LIMITS } from '@/utils/limits';
import type { SignInSettings } from '../../config/settings';
import type { Reader } from '../../context';
import { fingerprint } from '../../models/ids';
import { isBuiltInToken, type PasswordProof, verifyBuiltInToken } from './builtInTokens';
import { createOutsideProvider, type OutsideProvider } from './outsideProvider';

export interface Identity {
  issuer: string;
  providerSub: string;
  name: string;
  email: string;
  emailVerified: boolean;
}

export interface IdentityProvider {
  outside?: OutsideProvider;
  config(): Promise<SignInConfig>;
  verify(reader: Reader, idToken: string): Promise<Identity | PasswordProof>;
}

export function demoIdentity(token: string): Identity {
  const handle = token.length > LIMITS.name ? fingerprint(token) : token;
  const email = `${handle.toLowerCase()}@example.org`;
  return { issuer: 'demo', providerSub: handle, name: handle, email, emailVerified: true };
}

export function createIdentityProvider(settings: SignInSettings): IdentityProvider {
  if (settings.mode === 'demo')
    return { config: async () => ({ mode: 'demo' }), verify: async (_reader, token) => demoIdentity(token) };

  const outside = settings.provider && createOutsideProvider(settings.provider);
  if (outside && !settings.builtIn)
    return { outside, config: outside.config, verify: (_reader, token) => outside.verify(token) };

  return {
    outside,
    // Without asking the provider, so that passwords work at a camp with no internet.
    config: async () => ({ mode: 'local', providerName: outside?.name }),
    verify: (reader, token) =>
      outside && !isBuiltInToken(token) ? outside.verify(token) : verifyBuiltInToken(reader, token),
  };
}
