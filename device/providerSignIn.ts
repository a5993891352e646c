import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderConfig } from '@/types/accounts';
import { createAuthRequest, redeemCode } from './authRequest';
import { SERVER_URL } from './serverUrl';

/** True when the app has just been opened by the provider's redirect. A phone never leaves the app. */
export const isBackFromProvider = (): boolean => false;

/** The provider's ID token, or null when the user has left without one. */
export async function obtainIdToken(provider: ProviderConfig): Promise<string | null> {
  const appUri = makeRedirectUri({ path: 'sign-in' });
  const redirectUri = provider.exchangesOnServer ? `${SERVER_URL}/auth/provider/return` : appUri;
  const request = createAuthRequest(provider, redirectUri);
  const visit = await openAuthSessionAsync(await request.makeAuthUrlAsync(provider), appUri);
  if (visit.type !== 'success') return null;
  const result = request.parseReturnUrl(visit.url);
  if (result.type !== 'success') throw new Error('The provider refused the sign-in');
  return redeemCode(provider, {
    code: result.params.code ?? '',
    verifier: request.codeVerifier ?? '',
    redirectUri,
  });
}
