import type { Call, CampCall, UserCall } from '../controllers/call';
import { findCampIdOf } from '../models/access';
import { camps } from '../models/camps';
import { forbidden, found } from '../refusal';
import { checkJoined } from '../services/accounts/profile';
import { showsMemories } from '../services/camps/camps';
import { isValidPass } from '../services/shared/media';
import { campCreator, campOrganizer, campViewer, type Guard, signedIn } from './guards';

const songGuard =
  (ofCamp: Guard<CampCall>, shared: Guard<UserCall>): Guard<UserCall> =>
  async (call) =>
    (await findCampIdOf(call.backend.db, 'songs', call.id)) === null ? shared(call) : ofCamp(call);

export const songViewer = songGuard(campViewer('songs'), signedIn);
export const songEditor = songGuard(campOrganizer('songs'), campCreator);

export const songViewerOrLink: Guard<Call> = async (call) =>
  (await isValidPass(call.backend, call.request.path, call.request.query.pass)) ? call : songViewer(call);

/** Members, and once the camp is over anyone who has joined. */
export const albumViewer =
  (table: 'camps' | 'albums' | 'photos'): Guard<CampCall> =>
  async (call) => {
    const passed = await campViewer(table)(call);
    if (passed.role !== 'visitor') return passed;
    const { db, now } = call.backend;
    await checkJoined(call.backend, passed.userId);
    if (!showsMemories(found(await camps.find(db, passed.campId)), now())) throw forbidden();
    return passed;
  };
