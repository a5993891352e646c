import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createSession, deleteMe, fetchSignInConfig, revokeSession, saveProfile } from '@/api/accounts';
import { fetchFamily } from '@/api/family';
import { clearDocuments } from '@/device/documents';
import { keepOnDevice, wipeCache } from '@/stores/cache';
import { clearDownloads } from '@/stores/downloads';
import { usePreferences } from '@/stores/preferences';
import { changeReminders } from '@/stores/reminders';
import { beginSession, dropToken, forgetUser, rememberUser, useSession } from '@/stores/session';
import { useUncountedVotes } from '@/stores/votes';
import type { FamilyMember, SignInConfig } from '@/types/accounts';
import { listQuery, type Loadable } from './lists';
import { type Form, useForm } from './useForm';

async function wipeDevice(): Promise<void> {
  await dropToken();
  useUncountedVotes.setState({ votes: [] });
  await Promise.all([
    wipeCache(),
    clearDownloads(),
    clearDocuments(),
    changeReminders(() => []),
    Image.clearDiskCache(),
  ]);
  // Last, so that a wipe which was cut short is finished when someone else signs in.
  await forgetUser();
}

export async function signIn(idToken: string, isDemo: boolean): Promise<void> {
  const session = await createSession(idToken, usePreferences.getState().language);
  const cacheOwner = useSession.getState().user;
  if (cacheOwner && cacheOwner.id !== session.user.id) await wipeDevice();
  await beginSession(session, isDemo);
}

export async function signOut(): Promise<void> {
  // With no server the token is still erased here, and it is stored nowhere else.
  await revokeSession().catch(() => undefined);
  await wipeDevice();
}

export async function deleteAccount(): Promise<void> {
  await deleteMe();
  await wipeDevice();
}

export const useSignInConfig = (): Loadable<SignInConfig> =>
  useQuery({ queryKey: ['signIn'], queryFn: fetchSignInConfig });

export const useFamily = (): Loadable<FamilyMember[]> =>
  useQuery(listQuery(['family'], fetchFamily, keepOnDevice));

export const useMyId = (): string | undefined => useSession(({ user }) => user?.id);

export type ProfileForm = Form<Record<'name' | 'phone' | 'church', string>>;

export function useProfileForm(onDone?: () => void): ProfileForm {
  const user = useSession((session) => session.user);
  const initial = { name: user?.name ?? '', phone: user?.phone ?? '', church: user?.church ?? '' };
  return useForm(initial, async (values) => rememberUser(await saveProfile(values)), {
    refresh: ['me'],
    onDone,
  });
}
