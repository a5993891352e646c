import { COUNTDOWN_MS, type Reveal } from '@/types/community';
import type { Backend, Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import { reveals } from '../../models/teams';
import { brokenRule } from '../../refusal';
import { getRanking } from './teams';

async function readReveal({ db, now }: Reader, campId: string): Promise<Reveal> {
  const row = await reveals.find(db, campId);
  const shared = { id: campId, campId, startedAt: row?.startedAt ?? null, serverTime: now() };
  if (!row) return { ...shared, state: 'idle' };
  const isOver = Date.parse(shared.serverTime) >= Date.parse(row.startedAt) + COUNTDOWN_MS;
  return isOver
    ? { ...shared, state: 'revealed', winnerTeamId: row.winnerTeamId }
    : { ...shared, state: 'countdown' };
}

/** Whoever is told of a countdown sets the timer for its end, so it ends after a restart too. */
export async function getReveal(backend: Backend, campId: string): Promise<Reveal> {
  const reveal = await readReveal(backend, campId);
  if (reveal.state === 'countdown' && reveal.startedAt) {
    const remainingMs = Date.parse(reveal.startedAt) + COUNTDOWN_MS - Date.parse(reveal.serverTime);
    backend.live.soon(`reveal ${campId} ${reveal.startedAt}`, remainingMs, () =>
      announceReveal(backend, campId),
    );
  }
  return reveal;
}

export async function announceReveal(backend: Backend, campId: string): Promise<Reveal> {
  const reveal = await getReveal(backend, campId);
  backend.live.toCamp(campId, 'reveal.state', reveal);
  return reveal;
}

/** The winner is the leader now. `pickedId` settles a tie. */
export async function startReveal(work: Work, campId: string, pickedId: string | undefined): Promise<void> {
  const { db } = work;
  await camps.lock(db, campId);
  if (await reveals.find(db, campId)) throw brokenRule('reveal_started');
  const leaders = (await getRanking(work, campId)).filter(({ rank }) => rank === 1);
  if (leaders.length === 0) throw brokenRule('no_teams');
  if (leaders.length > 1 && !pickedId) throw brokenRule('tie_needs_winner');
  const winner = leaders.find(({ id }) => !pickedId || id === pickedId);
  if (!winner) throw brokenRule('not_a_leader');
  await reveals.insert(db, { id: campId, winnerTeamId: winner.id, startedAt: work.now() });
}

export async function resetReveal({ db }: Work, campId: string): Promise<void> {
  await reveals.remove(db, campId);
}
