import { makeRedirectUri } from 'expo-auth-session';
import type { ProviderConfig } from '@/types/accounts';
import { createAuthRequest, redeemCode } from './authRequest';

/** True when the app has just been opened by the provider's redirect. A phone never leaves the app. */
export const isBackFromProvider = (): boolean => false;

/** The provider's ID token, or null when the user has left without one. */
export async function obtainIdToken(provider: ProviderConfig): Promise<string | null> {
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const request = createAuthRequest(provider, redirectUri);
  const result = await request.promptAsync(provider);
  if (result.type === 'error') throw new Error('The provider refused the sign-in');
  if (result.type !== 'success') return null;
  return redeemCode(provider, {
    code: result.params.code ?? '',
    verifier: request.codeVerifier ?? '',
    redirectUri,
  });
}
