import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secrets } from '@/device/secrets';
import type { Session, User } from '@/types/accounts';

interface Account {
  /** Stays after a session expires, to tell whose cache this is. */
  user: User | null;
  isDemo: boolean;
}

interface SessionState extends Account {
  isRestored: boolean;
  token: string | null;
}

const TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'account';

export const useSession = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  user: null,
  isDemo: false,
}));

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read, as after a move to a new phone, only means signing in again.
  const token = await secrets.getItem(TOKEN_KEY).catch(() => null);
  const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
  // iOS keeps the keychain when the app is removed, so a token alone is no session.
  useSession.setState({
    isRestored: true,
    ...(stored !== null && { ...(JSON.parse(stored) as Account), token }),
  });
}

export async function rememberUser(
  user: User,
  isDemo: boolean = useSession.getState().isDemo,
): Promise<void> {
  useSession.setState({ user, isDemo });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ user, isDemo } satisfies Account));
}

export async function beginSession({ token, user }: Session, isDemo: boolean): Promise<void> {
  await rememberUser(user, isDemo);
  await secrets.setItem(TOKEN_KEY, token);
  useSession.setState({ token });
}

export async function dropToken(): Promise<void> {
  useSession.setState({ token: null });
  await secrets.removeItem(TOKEN_KEY);
}

export async function forgetUser(): Promise<void> {
  useSession.setState({ user: null });
  await AsyncStorage.removeItem(ACCOUNT_KEY);
}
