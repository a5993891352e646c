import type { PointEntry, PointsInput, Team, TeamInput } from '@/types/community';
import type { Reader, Work } from '../../context';
import { newOrderedId } from '../../models/ids';
import type { Tables } from '../../models/tables';
import { insertPointEntry, listTeamsWithPoints, teams } from '../../models/teams';
import { found } from '../../refusal';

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

export async function announceTeam(work: Work, { id, campId }: Tables['teams']): Promise<Team> {
  work.afterCommit((live) => live.refreshSoon('teams', campId));
  return found((await getRanking(work, campId)).find((team) => team.id === id));
}

export const createTeam = async (work: Work, campId: string, input: TeamInput): Promise<Team> =>
  announceTeam(work, await teams.insert(work.db, { ...input, id: newOrderedId(), campId }));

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
