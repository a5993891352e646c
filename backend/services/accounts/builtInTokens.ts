import { createPublicKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import type { Backend, Reader } from '../../context';
import { fingerprint } from '../../models/ids';
import { readMeta, writeMeta } from '../../models/meta';
import type { PasswordRow } from '../../models/tables/accounts';
import { failedSignIn } from './failedSignIn';

export const BUILT_IN_ISSUER = 'built-in';
const LIFETIME_SECONDS = 60;

/** Someone knew this account's password a moment ago. The stamp tells whether it is still the password. */
export interface PasswordProof {
  userId: string;
  stamp: string;
}

// Each process signs with a key of its own and stores only the public half. Any server can then check
// the token, and a backup cannot make one.
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const publicPem = publicKey.export({ type: 'spki', format: 'pem' }).toString();
const keyId = fingerprint(publicPem);
const metaKeyOf = (kid: unknown): string => `signInKey ${fingerprint(JSON.stringify([kid]))}`;

export const stampOf = ({ hash }: PasswordRow): string => fingerprint(hash);

export async function signBuiltInToken(backend: Backend, password: PasswordRow): Promise<string> {
  if (!(await readMeta(backend.db, metaKeyOf(keyId))))
    await backend.write(({ db }) => writeMeta(db, metaKeyOf(keyId), publicPem));
  const now = new Date(backend.now());
  return new SignJWT({ stamp: stampOf(password) })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(BUILT_IN_ISSUER)
    .setSubject(password.id)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, LIFETIME_SECONDS))
    .sign(privateKey);
}

/** Whom the token claims to come from. Nothing is checked yet. */
export function isBuiltInToken(idToken: string): boolean {
  try {
    return decodeJwt(idToken).iss === BUILT_IN_ISSUER;
  } catch {
    return false;
  }
}

export async function verifyBuiltInToken({ db, now }: Reader, idToken: string): Promise<PasswordProof> {
  async function findKey({ kid }: { kid?: string }): Promise<KeyObject> {
    const pem = await readMeta(db, metaKeyOf(kid));
    if (!pem) throw new errors.JWKSNoMatchingKey();
    return createPublicKey(pem);
  }

  try {
    const checks = { algorithms: ['ES256'], currentDate: new Date(now()) };
    const { payload } = await jwtVerify<{ sub: string; stamp: string }>(idToken, findKey, checks);
    return { userId: payload.sub, stamp: payload.stamp };
  } catch (error) {
    throw error instanceof errors.JOSEError ? failedSignIn('invalid_id_token', error) : error;
  }
}
