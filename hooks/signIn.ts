import { useQuery } from '@tanstack/react-query';
import { fetchSignInConfig } from '@/api/accounts';
import { acceptLink, previewLink } from '@/api/links';
import { deviceId } from '@/device/deviceId';
import { rememberUser } from '@/stores/session';
import type { Credentials, IdToken, SignInConfig } from '@/types/accounts';
import type { LinkPreview } from '@/types/links';
import { signIn } from './account';
import type { Loadable } from './lists';
import { type Form, useForm } from './useForm';

export const useSignInConfig = (): Loadable<SignInConfig> =>
  useQuery({ queryKey: ['signIn'], queryFn: fetchSignInConfig });

export const useLinkPreview = (code: string): Loadable<LinkPreview> =>
  useQuery({ queryKey: ['signIn', 'link', code], queryFn: () => previewLink(code), gcTime: 0 });

export const joinByCode = async (code: string, attemptId: string): Promise<void> =>
  rememberUser(await acceptLink(code, attemptId));

export type CredentialsForm = Form<Pick<Credentials, 'email' | 'password'>>;

/** A form that trades an address and a password for an ID token, and signs in with that. */
export function useCredentialsForm(
  obtain: (credentials: Credentials & { attemptId: string }) => Promise<IdToken>,
  { email = '', onDone }: { email?: string; onDone?(): void } = {},
): CredentialsForm {
  return useForm({ email, password: '' }, async (values, { attemptId }) => {
    const { idToken } = await obtain({ ...values, attemptId, deviceId: await deviceId() });
    await signIn(idToken, false);
    onDone?.();
  });
}
