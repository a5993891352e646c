import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import type { ProviderConfig } from '@/types/accounts';

/** An authorization-code request with PKCE. It always asks who is signing in, since gate phones are shared. */
export const createAuthRequest = ({ clientId }: ProviderConfig, redirectUri: string): AuthRequest =>
  new AuthRequest({ clientId, redirectUri, scopes: ['openid', 'email', 'profile'], prompt: Prompt.Login });

export async function redeemCode(
  provider: ProviderConfig,
  { code, verifier, redirectUri }: Record<'code' | 'verifier' | 'redirectUri', string>,
): Promise<string> {
  const request = {
    clientId: provider.clientId,
    code,
    redirectUri,
    extraParams: { code_verifier: verifier },
  };
  const { idToken } = await exchangeCodeAsync(request, provider);
  if (!idToken) throw new Error('The provider sent no ID token');
  return idToken;
}
