import type { PointEntry, PointsInput, Team, TeamInput } from '@/types/community';
import type { Page } from '@/types/lists';
import type { Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import type { Tables } from '../../models/tables';
import { insertPointEntry, listPointEntries, listTeamsWithPoints, teams } from '../../models/teams';
import { found } from '../../refusal';
import { pageOf } from '../shared/lists';

/** Teams with equal points share a rank: 1, 1, 3. */
export async function getRanking({ db }: Reader, campId: string): Promise<Team[]> {
  const sorted = (await listTeamsWithPoints(db, campId))
    .map((team) => ({ ...team, points: Number(team.points) }))
    .sort((a, b) => b.points - a.points);
  return sorted.map((team) => ({
    ...team,
    rank: 1 + sorted.findIndex(({ points }) => points === team.points),
  }));
}

async function announceTeam(work: Work, { id, campId }: Tables['teams']): Promise<Team> {
  work.afterCommit((live) => live.refreshSoon('teams', campId));
  return found((await getRanking(work, campId)).find((team) => team.id === id));
}

export const createTeam = async (work: Work, campId: string, input: TeamInput): Promise<Team> =>
  announceTeam(work, await teams.insert(work.db, { ...input, id: newOrderedId(), campId }));

export const changeTeam = async (work: Work, id: string, changes: Partial<TeamInput>): Promise<Team> =>
  announceTeam(work, found(await teams.update(work.db, id, changes)));

export async function removeTeam(work: Work, id: string): Promise<void> {
  const { campId } = found(await teams.remove(work.db, id));
  work.afterCommit((live) => live.refreshSoon('teams', campId));
}

export const getPointHistory = (
  reader: Reader,
  campId: string,
  cursor: string | undefined,
): Promise<Page<PointEntry>> =>
  pageOf(reader, cursor, (limit) => listPointEntries(reader.db, campId, cursor, limit));

export async function addPoints(
  work: Work,
  byUserId: string,
  teamId: string,
  input: PointsInput,
): Promise<PointEntry> {
  const { campId } = found(await teams.lock(work.db, teamId));
  work.afterCommit((live) => live.refreshSoon('teams', campId));
  return insertPointEntry(work.db, {
    attemptId: null,
    ...input,
    id: newOrderedId(),
    campId,
    teamId,
    byUserId,
    createdAt: work.now(),
  });
}
