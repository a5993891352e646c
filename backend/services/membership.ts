import type { Work } from '../context';

/** Call after anything that may have changed an account's role in a camp. */
export async function settleMembership(work: Work, campId: string, userId: string | null): Promise<void> {
  if (!userId) return;
  work.afterCommit(async (live) => {
    await live.reviewAccess(campId, userId);
    live.toUser(userId, 'changed', { topic: 'camps' });
  });
}
