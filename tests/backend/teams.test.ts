import { expect, test } from 'vitest';
import { COUNTDOWN_MS } from '@/types/community';
import { inParallel, listen, times } from '../support/client';
import { add } from '../support/content';
import { createCamp } from '../support/scenes';
import { onBothDatabases, startTestServer, tempFolder } from '../support/server';

async function campWithTeams(server, scores) {
  const scene = await createCamp(server);
  const teams = await inParallel(1, scores, async (delta, index) => {
    const team = await add(scene, 'teams', { name: `Team ${index}` });
    await scene.organizer.post(`/teams/${team.id}/points`, { delta, reason: 'Games' });
    return team;
  });
  return { ...scene, teams, reveal: `${scene.path}/reveal` };
}

onBothDatabases((server) => {
  test('ties share a rank, negative points count, and a repeated entry counts once', async () => {
    const { organizer, path, teams } = await campWithTeams(server, [-3, 10, 15]);
    await Promise.all(
      times(4).map(() =>
        organizer.post(`/teams/${teams[2].id}/points`, { delta: -5, reason: 'Late', attemptId: 'tap' }),
      ),
    );
    expect((await organizer.items(`${path}/teams`)).map(({ rank, points }) => [rank, points])).toEqual([
      [1, 10],
      [1, 10],
      [3, -3],
    ]);
    expect((await organizer.items(`${path}/points`)).map(({ delta }) => delta)).toEqual([-5, 15, 10, -3]);
  });

  test('the winner is the leader at the start, and nothing names it before the countdown ends', async () => {
    const { organizer, camp, teams, reveal } = await campWithTeams(server, [5, 9]);
    const early = await listen(organizer, camp.id);
    const started = await organizer.post(reveal);
    await organizer.post(`/teams/${teams[0].id}/points`, { delta: 50 });
    expect(await organizer.outcome('post', reveal)).toBe('409 reveal_started');
    const late = await listen(organizer, camp.id);
    expect(late.named('reveal.state')).toMatchObject([{ state: 'countdown', startedAt: started.startedAt }]);
    expect(JSON.stringify([started, await organizer.get(reveal), early.events, late.events])).not.toContain(
      teams[1].id,
    );

    server.setClock(Date.parse(started.startedAt) + COUNTDOWN_MS);
    expect(await organizer.get(reveal)).toMatchObject({ state: 'revealed', winnerTeamId: teams[1].id });
    await organizer.post(`${reveal}/reset`);
    await early.settled();
    expect(early.named('reveal.state').map(({ state }) => state)).toEqual(['idle', 'countdown', 'idle']);
  });

  test('in a tie the organizer picks among the tied', async () => {
    const { organizer, teams, reveal } = await campWithTeams(server, [7, 7, 2]);
    expect(await organizer.outcome('post', reveal)).toBe('409 tie_needs_winner');
    expect(await organizer.outcome('post', reveal, { winnerTeamId: teams[2].id })).toBe('409 not_a_leader');
    server.setClock(
      Date.parse((await organizer.post(reveal, { winnerTeamId: teams[1].id })).startedAt) + COUNTDOWN_MS,
    );
    expect((await organizer.get(reveal)).winnerTeamId).toBe(teams[1].id);
  });
});

test('a restart in mid-countdown still ends in the reveal', async () => {
  const variables = { DATA_DIR: tempFolder(), DATABASE_URL: '' };
  const first = await startTestServer(variables);
  const { organizer, camp, teams, reveal } = await campWithTeams(first, [1]);
  const { startedAt } = await organizer.post(reveal);
  await first.close();

  const second = await startTestServer(variables);
  second.setClock(Date.parse(startedAt) + COUNTDOWN_MS - 2000);
  const live = await listen({ ...organizer, url: second.url }, camp.id);
  await expect
    .poll(() => live.named('reveal.state'))
    .toMatchObject([{ state: 'countdown' }, { state: 'revealed', winnerTeamId: teams[0].id }]);
  await second.close();
});
