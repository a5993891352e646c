import { dropGatePass, useGatePass } from '@/stores/gatePass';
import { dropToken, useSession } from '@/stores/session';

export const sessionToken = (): string | undefined => useSession.getState().token ?? undefined;

const isPassToken = (token: string | undefined): boolean =>
  token !== undefined && token === useGatePass.getState().pass?.token;

/** The gate's calls go by the pass while its screens are in front. No other call ever carries it. */
export function gateToken(): string | undefined {
  const { isOpen, pass } = useGatePass.getState();
  return isOpen ? pass?.token : sessionToken();
}

export const isStillHeld = (token: string | undefined): boolean =>
  token === sessionToken() || isPassToken(token);

/** Forgets a token if that is what the server refused, and leaves the device's other one alone. */
export async function heedRefusal(token: string | undefined, reason: string): Promise<void> {
  if (reason === 'pass_revoked' || reason === 'pass_expired') await dropGatePass(reason);
  else if (reason === 'no_session') await (isPassToken(token) ? dropGatePass('pass_expired') : dropToken());
}
