import { newAttemptId } from './attemptId';
import { secrets } from './secrets';

const KEY = 'device-id';

/** A random name that says nothing of any user, so it outlasts signing out. */
export async function deviceId(): Promise<string> {
  const id = (await secrets.getItem(KEY).catch(() => null)) ?? newAttemptId();
  await secrets.setItem(KEY, id);
  return id;
}
