import { hasEnded } from '@/utils/campTime';
import type { Backend, Work } from '../../context';
import { deleteCampMedia, deleteCampRows } from '../../models/campDeletion';
import { camps } from '../../models/camps';
import { listOrganizerPosts } from '../../models/organizers';
import { listPasses } from '../../models/passes';
import { countPlacesTaken } from '../../models/registrations';
import { listSeatViews } from '../../models/seats';
import { brokenRule, forbidden, found } from '../../refusal';
import { photoFile } from '../albums/albums';
import { removeMedia } from '../shared/media';
import { refuseIfAboard } from '../travel/seatEnds';

async function checkDeletion(work: Work, creatorId: string, campId: string): Promise<void> {
  const { db } = work;
  const camp = found(await camps.lock(db, campId));
  const posts = await listOrganizerPosts(db, { campId });
  // Data from 0.1.0 can hold a camp that has no organizer. Any creator may delete that.
  if (posts.length > 0 && !posts.some(({ userId }) => userId === creatorId)) throw forbidden();
  if (!hasEnded(camp, work.now()) && (await countPlacesTaken(db, campId)) > 0)
    throw brokenRule('camp_in_use');
  refuseIfAboard(work, await listSeatViews(db, { 'rides.campId': campId }));
}

export async function deleteCamp(backend: Backend, creatorId: string, campId: string): Promise<void> {
  const { photos, songs } = await backend.write(async (work) => {
    const { db } = work;
    await checkDeletion(work, creatorId, campId);
    const passes = await listPasses(db, campId);
    const media = await deleteCampMedia(db, campId);
    await deleteCampRows(db, campId);
    work.scrubAfterCommit();
    work.afterCommit(async (live) => {
      for (const { id } of passes) live.dropSession(id);
      for (const topic of ['camps', 'tickets', 'albums'] as const) live.refreshSoon(topic, null);
      await live.reviewAccess(campId);
    });
    return media;
  });
  await removeMedia(backend, [
    ...photos.flatMap(({ id }) => [photoFile(id, 'full'), photoFile(id, 'thumb')]),
    ...songs.map(({ audioFile }) => audioFile),
  ]);
}
