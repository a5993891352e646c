import type { Credentials } from '@/types/accounts';
import type { Backend } from '../../context';
import { fingerprint } from '../../models/ids';
import { findPassword, isKnownDevice, upsertKnownDevice } from '../../models/passwords';
import type { PasswordRow } from '../../models/tables/accounts';
import { limitGuesses } from '../links/guessing';
import { signBuiltInToken } from './builtInTokens';
import { failedSignIn } from './failedSignIn';
import { inHashingTurn, matchesHash } from './passwordHashes';

const guess = limitGuesses({ free: 5, thenEverySeconds: 60 });

/**
 * Strangers share one allowance of guesses for an address. A device or session that `knownAs` names has its
 * own, so nobody else can use it up.
 */
export async function isRightPassword(
  backend: Backend,
  password: string,
  { email, hash }: { email: string; hash?: string },
  knownAs?: string,
): Promise<boolean> {
  const attempt = async (): Promise<true | undefined> => (await matchesHash(password, hash)) || undefined;
  const target = fingerprint(`${email} ${knownAs}`);
  return Boolean(await inHashingTurn(knownAs ? 'known' : 'stranger', () => guess(backend, target, attempt)));
}

export async function rememberDevice(backend: Backend, userId: string, deviceId?: string): Promise<void> {
  if (!deviceId) return;
  const device = { userId, deviceHash: fingerprint(deviceId), lastUsedAt: backend.now() };
  await backend.write(({ db }) => upsertKnownDevice(db, device));
}

/** The ID token for someone who has just shown or set the account's password. */
export async function admitDevice(
  backend: Backend,
  account: PasswordRow,
  deviceId?: string,
): Promise<string> {
  await rememberDevice(backend, account.id, deviceId);
  return signBuiltInToken(backend, account);
}

export async function signInWithPassword(
  backend: Backend,
  { email, password, deviceId }: Credentials,
): Promise<string> {
  const account = await findPassword(backend.db, { email });
  const isKnown = deviceId && (await isKnownDevice(backend.db, account?.id ?? '', fingerprint(deviceId)));
  const isRight = await isRightPassword(
    backend,
    password,
    account ?? { email },
    isKnown ? deviceId : undefined,
  );
  if (account && isRight) return admitDevice(backend, account, deviceId);
  throw failedSignIn(
    'wrong_password',
    account ? `Wrong password for ${account.id}` : 'No account has that address',
  );
}
