import { type NewAccount, PASSWORD_LENGTH, type PasswordChange, type PasswordReset } from '@/types/accounts';
import { INVITATION_KINDS } from '@/types/links';
import type { Backend, Work } from '../../context';
import { fingerprint, newToken } from '../../models/ids';
import { deleteKnownDevices, findPassword, insertPassword, passwords } from '../../models/passwords';
import type { PasswordRow } from '../../models/tables/accounts';
import { users } from '../../models/users';
import { badInput, brokenRule, found } from '../../refusal';
import { acceptInvitation } from '../links/invitations';
import { endLinks, lookUpLink, spendLink } from '../links/links';
import { checkIssuerStillMay } from '../links/rights';
import { BUILT_IN_ISSUER } from './builtInTokens';
import { nameFromAddress } from './nameFromAddress';
import { hashPassword, inHashingTurn } from './passwordHashes';
import { admitDevice, isRightPassword, rememberDevice } from './passwordSignIn';
import { ensureUser } from './profile';
import { type ActiveSession, closeOtherSessions } from './sessions';

async function hashChosen(password: string, caller: 'known' | 'stranger' = 'stranger'): Promise<string> {
  if ([...password].length < PASSWORD_LENGTH.min)
    throw badInput('password_too_short', 'password', PASSWORD_LENGTH.min);
  return inHashingTurn(caller, () => hashPassword(password));
}

const attemptKeyOf = ({ code, attemptId }: PasswordReset): string | null =>
  attemptId ? fingerprint(`${code} ${attemptId}`) : null;

/**
 * The account whose password this same call has set, if its reply was lost. The usual record of attempts will
 * not do: it keeps a quick hash of the body, password included.
 */
async function findRepeated(
  backend: Backend,
  input: PasswordReset & { email?: string },
): Promise<PasswordRow | undefined> {
  const attemptKey = attemptKeyOf(input);
  const account = attemptKey ? await findPassword(backend.db, { attemptKey }) : undefined;
  if (!account) return undefined;
  const { email = account.email, password } = input;
  if (email === account.email && (await isRightPassword(backend, password, account))) return account;
  throw brokenRule('attempt_changed');
}

async function addAccount(backend: Backend, input: NewAccount): Promise<PasswordRow> {
  const { email } = input;
  const link = await lookUpLink(backend, INVITATION_KINDS, input.code);
  const hash = await hashChosen(input.password);
  return backend.write(async (work) => {
    const identity = {
      issuer: BUILT_IN_ISSUER,
      providerSub: newToken(),
      name: nameFromAddress(email),
      email,
      emailVerified: false,
    };
    const account = {
      id: await ensureUser(work, identity, 'en'),
      email,
      hash,
      attemptKey: attemptKeyOf(input),
    };
    if (!(await insertPassword(work.db, account))) throw brokenRule('email_taken', 'email');
    await acceptInvitation(work, backend.settings, link, account.id);
    return account;
  });
}

/** Gives an ID token for the new account. */
export const signUp = async (backend: Backend, input: NewAccount): Promise<string> =>
  admitDevice(
    backend,
    (await findRepeated(backend, input)) ?? (await addAccount(backend, input)),
    input.deviceId,
  );

/** Whoever knew the old password is out: sessions, reset links and known devices end with it. */
async function replacePassword(
  work: Work,
  { userId, sessionId }: Pick<ActiveSession, 'userId'> & Partial<ActiveSession>,
  changes: Pick<PasswordRow, 'hash' | 'attemptKey'>,
): Promise<PasswordRow> {
  const account = found(await passwords.update(work.db, userId, changes));
  await closeOtherSessions(work, userId, sessionId);
  await endLinks(work, { kind: 'reset', subject: userId }, 'withdrawn');
  await deleteKnownDevices(work.db, userId);
  return account;
}

async function redeemResetLink(backend: Backend, input: PasswordReset): Promise<PasswordRow> {
  const link = await lookUpLink(backend, ['reset'], input.code);
  const userId = found(link.subject);
  const hash = await hashChosen(input.password);
  return backend.write(async (work) => {
    await users.update(work.db, userId, { resetAt: work.now(), resetBy: link.issuedBy });
    await spendLink(work, link.id);
    await checkIssuerStillMay(work, backend.settings, link);
    return replacePassword(work, { userId }, { hash, attemptKey: attemptKeyOf(input) });
  });
}

/** Gives an ID token for the account. */
export const resetPassword = async (backend: Backend, input: PasswordReset): Promise<string> =>
  admitDevice(
    backend,
    (await findRepeated(backend, input)) ?? (await redeemResetLink(backend, input)),
    input.deviceId,
  );

export async function changePassword(
  backend: Backend,
  session: ActiveSession,
  { currentPassword, password, deviceId }: PasswordChange,
): Promise<void> {
  const before = await passwords.find(backend.db, session.userId);
  if (!before) throw brokenRule('no_password');
  const wrongPassword = badInput('wrong_current_password', 'currentPassword');
  if (!(await isRightPassword(backend, currentPassword, before, session.sessionId))) throw wrongPassword;
  const hash = await hashChosen(password, 'known');
  await backend.write(async (work) => {
    await users.lock(work.db, before.id);
    // A reset may have come in while we were hashing.
    if ((await passwords.find(work.db, before.id))?.hash !== before.hash) throw wrongPassword;
    await replacePassword(work, session, { hash, attemptKey: null });
  });
  await rememberDevice(backend, before.id, deviceId);
}
