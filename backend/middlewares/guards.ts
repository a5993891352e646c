import type { CampRole } from '@/types/camps';
import type { Call, CampCall, UserCall } from '../controllers/call';
import { type CampTable, findCampIdOf, findRole } from '../models/access';
import { messages } from '../models/messages';
import { registrations } from '../models/registrations';
import type { Db } from '../models/tables';
import { forbidden, found, notFound, Refusal } from '../refusal';
import { isStaff } from '../services/accounts/directory';
import { checkJoined, getUser } from '../services/accounts/profile';
import { resumeSession } from '../services/accounts/sessions';
import { bearerToken } from './bearer';

/** Lets a call through, with what it learned about the caller, or throws a refusal. */
export type Guard<Passed extends Call> = (call: Call) => Promise<Passed>;

export const anyone: Guard<Call> = async (call) => call;

export const signedIn: Guard<UserCall> = async (call) => {
  const session = await resumeSession(call.backend, bearerToken(call));
  if (!session) throw new Refusal(401, { reason: 'no_session' });
  return Object.assign(call, session);
};

export const withBuiltInSignIn: Guard<Call> = async (call) => {
  const { signIn } = call.backend.settings;
  if (signIn.mode === 'demo' || !signIn.builtIn) throw notFound();
  return call;
};

export const campCreator: Guard<UserCall> = async (call) => {
  const passed = await signedIn(call);
  if (!(await getUser(call.backend, passed.userId)).canCreateCamps) throw forbidden();
  return passed;
};

/** A camp creator, or an organizer of any camp. */
export const staff: Guard<UserCall> = async (call) => {
  const passed = await signedIn(call);
  if (!(await isStaff(call.backend, passed.userId))) throw forbidden();
  return passed;
};

/** Also asks that the account has used the church's join link. Members and organizers always have. */
export const joined =
  <Passed extends UserCall>(guard: Guard<Passed>): Guard<Passed> =>
  async (call) => {
    const passed = await guard(call);
    await checkJoined(call.backend, passed.userId);
    return passed;
  };

/** Makes guards that look for the camp through the route's `:id`, which names a row of `table`. */
const campGuard =
  (...allowed: CampRole[]) =>
  (table: CampTable | 'camps' = 'camps'): Guard<CampCall> =>
  async (call) => {
    const passed = await signedIn(call);
    const { db } = call.backend;
    const campId = table === 'camps' ? call.id : found(await findCampIdOf(db, table, call.id));
    const role = found(await findRole(db, campId, passed.userId));
    if (!allowed.includes(role)) throw forbidden();
    return { ...passed, campId, role };
  };

export const campViewer = campGuard('visitor', 'member', 'organizer');
export const campMember = campGuard('member', 'organizer');
export const campOrganizer = campGuard('organizer');

/** Makes a guard for the people whom the route's record names, and for `alsoRole` in its camp. */
export const recordGuard =
  <Row extends { campId: string }>(
    find: (db: Db, id: string) => Promise<Row | undefined>,
    peopleOf: (row: Row) => (string | null)[],
    alsoRole?: CampRole,
  ): Guard<CampCall> =>
  async (call) => {
    const passed = await signedIn(call);
    const row = found(await find(call.backend.db, call.id));
    // They keep their rights when the camp goes back to being a draft.
    const role = (await findRole(call.backend.db, row.campId, passed.userId)) ?? 'visitor';
    if (role !== alsoRole && !peopleOf(row).includes(passed.userId)) throw forbidden();
    return { ...passed, campId: row.campId, role };
  };

export const ownerOrOrganizer = recordGuard(registrations.find, ({ userId }) => [userId], 'organizer');

export const authorOrOrganizer = recordGuard(messages.find, ({ userId }) => [userId], 'organizer');

/** Someone who has left the camp may still delete what they wrote, but not rewrite it. */
export const author: Guard<CampCall> = async (call) =>
  campMember('messages')(await recordGuard(messages.find, ({ userId }) => [userId])(call));
