import { AuthRequest, exchangeCodeAsync, type Prompt } from 'expo-auth-session';
import { exchangeCode } from '@/api/accounts';
import type { CodeGrant, ProviderConfig } from '@/types/accounts';

/** An authorization-code request with PKCE. */
export const createAuthRequest = ({ clientId, prompt }: ProviderConfig, redirectUri: string): AuthRequest =>
  new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: prompt as Prompt,
  });

export async function redeemCode(provider: ProviderConfig, grant: CodeGrant): Promise<string> {
  if (provider.exchangesOnServer) return (await exchangeCode(grant)).idToken;
  const { code, verifier, redirectUri } = grant;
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
