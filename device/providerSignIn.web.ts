import type { ProviderConfig } from '@/types/accounts';
import { createAuthRequest, redeemCode } from './authRequest';
import { keepCodeForReturn } from './linkAddress.web';
import { LINK_BASE } from './page';

// The whole page goes to the provider and back, because phone browsers block pop-ups.
const redirectUri = `${window.location.origin}/${LINK_BASE}/sign-in`;
const answer = new URLSearchParams(window.location.search);
const verifierKey = (state: string | null): string => `verifier ${state}`;
const storedVerifier = (): string | null => sessionStorage.getItem(verifierKey(answer.get('state')));

export const isBackFromProvider = (): boolean => storedVerifier() !== null;

export async function obtainIdToken(provider: ProviderConfig): Promise<string | null> {
  const verifier = storedVerifier();
  if (verifier) {
    sessionStorage.removeItem(verifierKey(answer.get('state')));
    const code = answer.get('code');
    if (!code) throw new Error('The provider refused the sign-in');
    return redeemCode(provider, { code, verifier, redirectUri });
  }
  const request = createAuthRequest(provider, redirectUri);
  const url = await request.makeAuthUrlAsync(provider);
  sessionStorage.setItem(verifierKey(request.state), request.codeVerifier ?? '');
  keepCodeForReturn();
  window.location.assign(url);
  return null;
}
