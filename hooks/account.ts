import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { checkAccount, createSession, deleteMe, revokeSession, saveProfile } from '@/api/accounts';
import { fetchFamily } from '@/api/family';
import { clearDocuments } from '@/device/documents';
import { keepOnDevice, wipeCache } from '@/stores/cache';
import { clearDownloads } from '@/stores/downloads';
import { clearKeptRosters } from '@/stores/keptRosters';
import { usePreferences } from '@/stores/preferences';
import { changeReminders } from '@/stores/reminders';
import { beginSession, dropToken, forgetUser, rememberUser, useSession } from '@/stores/session';
import { useUncountedVotes } from '@/stores/votes';
import type { FamilyMember } from '@/types/accounts';
import { listQuery, type Loadable } from './lists';
import { type Form, useForm } from './useForm';

async function wipeDevice(): Promise<void> {
  await dropToken();
  useUncountedVotes.setState({ votes: [] });
  await Promise.all([
    wipeCache(),
    clearDownloads(),
    clearKeptRosters(),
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
  // The server may never answer. The token is erased here all the same, and it is stored nowhere else.
  revokeSession().catch(() => undefined);
  await wipeDevice();
}

export async function deleteAccount(): Promise<void> {
  await deleteMe();
  await wipeDevice();
}

async function wipeIfDeleted(userId: string): Promise<boolean> {
  const { exists } = await checkAccount(userId);
  if (!exists && useSession.getState().user?.id === userId) await wipeDevice();
  return exists;
}

/** What a device stored outlasts its session, but not its account, wherever and whenever that was deleted. */
export function useWipeIfDeleted(): void {
  const ownerId = useSession(({ token, user }) => (token ? undefined : user?.id));
  useQuery({
    queryKey: ['signIn', 'owner', ownerId],
    queryFn: ownerId ? () => wipeIfDeleted(ownerId) : skipToken,
  });
}

export const useFamily = (): Loadable<FamilyMember[]> =>
  useQuery(listQuery(['family'], fetchFamily, keepOnDevice));

export const useMyId = (): string | undefined => useSession(({ user }) => user?.id);

export type ProfileForm = Form<Record<'name' | 'phone' | 'church', string>>;

export function useProfileForm(onDone?: () => void): ProfileForm {
  const user = useSession((session) => session.user);
  const isSetUp = user?.profileComplete;
  // Until then a built-in account goes by part of its address, which belongs on no ticket.
  const name = isSetUp || !user?.hasPassword ? user?.name : '';
  return useForm(
    { name: name ?? '', phone: user?.phone ?? '', church: user?.church ?? '' },
    async (values, { changes }) => rememberUser(await saveProfile(isSetUp ? changes : values)),
    { refresh: ['me'], onDone },
  );
}
