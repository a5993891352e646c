import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { inParallel, times } from '../support/client';
import { add } from '../support/content';
import { control, goOffline, press, see, text, type } from '../support/pages';
import { createCamp, registeredFamily } from '../support/scenes';

const AWKWARD = '<img src=x onerror=alert(1)> {{name}} $t(chat.send) 🔥 שלום';

inBrowser('polls and chat', (server, open) => {
  async function openTab(user, camp, tab) {
    const page = await open({ as: user, at: `camps/${camp.id}/community` });
    await press(page, tab, 'tab');
    return page;
  }

  test('a changed vote counts once, on the new option, live on another screen', async () => {
    const { camp, organizer } = await createCamp(server);
    const [desk, voter] = [
      await openTab(organizer, camp, 'Polls'),
      await openTab(await registeredFamily(server, camp), camp, 'Polls'),
    ];
    await press(desk, 'Add a poll');
    await type(desk, 'Question', AWKWARD);
    await type(desk, 'Options', 'Lake\n\nHill\n');
    await press(desk, 'Save');
    await press(voter, 'Lake, 0 votes', 'radio');
    await control(desk, 'Lake, 1 vote', 'radio').waitFor();
    await press(voter, 'Hill, 0 votes', 'radio');
    for (const page of [voter, desk])
      for (const row of ['Hill, 1 vote', 'Lake, 0 votes']) await control(page, row, 'radio').waitFor();
    expect(await text(voter, AWKWARD).count()).toBe(1);
  });

  test('offline votes wait through a restart; the last choice counts, and a late one is reported', async () => {
    const scene = await createCamp(server);
    const [, closing] = [await add(scene, 'polls'), await add(scene, 'polls', { options: ['Rice', 'Soup'] })];
    const page = await openTab(await registeredFamily(server, scene.camp), scene.camp, 'Polls');
    await see(page, 'Soup');
    await goOffline(page);
    for (const option of ['Lake', 'Mill', 'Soup']) await press(page, `${option}, 0 votes`, 'radio');
    await page.reload();
    await press(page, 'Polls', 'tab');
    await expect.poll(() => text(page, 'waiting to be sent').count()).toBe(2);
    await scene.organizer.patch(`/polls/${closing.id}`, { state: 'closed' });
    await page.context().setOffline(false);
    await see(page, 'The poll closed before your vote arrived');
    expect((await scene.organizer.items(`${scene.path}/polls`)).map(({ tally }) => tally)).toEqual([
      [0, 0],
      [0, 0, 1],
    ]);
  });

  test('a message shows at once; a lost reply gives the draft back, and the retry posts once', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const page = await openTab(organizer, camp, 'Chat');
    await see(page, 'No messages yet');
    const loseReply = (route) =>
      route.request().method() === 'GET'
        ? route.continue()
        : see(page, 'Sending…')
            .then(() => route.fetch())
            .then(() => route.abort());
    await page.route('**/messages', loseReply);
    await type(page, 'Message', 'Supper is ready');
    await press(page, 'Send');
    await see(page, 'No answer from the server');
    expect(await page.getByLabel('Message').inputValue()).toBe('Supper is ready');
    await page.unroute('**/messages');
    await Promise.all([page.waitForResponse('**/messages'), press(page, 'Send')]);
    expect(await organizer.items(`${path}/messages`)).toHaveLength(1);
    await press(page, /^Supper is ready/);
    await press(page, 'Delete for everyone');
    await see(page, 'Message deleted');
  });

  test('names and messages show as typed, and vanish from an open screen with their author’s account', async () => {
    const { camp, organizer } = await createCamp(server);
    const [reader, writer] = [
      await openTab(organizer, camp, 'Chat'),
      await openTab(await registeredFamily(server, camp, '<i>ليلى</i> 🌲'), camp, 'Chat'),
    ];
    await type(writer, 'Message', AWKWARD);
    await press(writer, 'Send');
    for (const words of [AWKWARD, '<i>ليلى</i> 🌲']) await see(reader, words);
    await writer.goto('settings');
    await press(writer, 'Delete account');
    await see(writer, 'This erases your profile');
    await press(writer, 'Delete account');
    await see(reader, 'Message deleted');
    expect(await reader.locator('#root').textContent()).not.toMatch(/שלום|ليلى/);
    await expect.poll(() => writer.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain('ليلى');
  });

  test('older messages load on scroll', async () => {
    const scene = await createCamp(server);
    await inParallel(1, times(130), (index) => add(scene, 'messages', { text: `Line ${index}.` }));
    const page = await openTab(scene.organizer, scene.camp, 'Chat');
    await text(page, 'Line 127.').hover();
    await expect.poll(() => page.mouse.wheel(0, -1200).then(() => text(page, 'Line 0.').count())).toBe(1);
  });
});

inBrowser('teams and the reveal', (server, open) => {
  test('an organizer adds a team and takes points away, and a double tap counts once', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const page = await open({ as: organizer, at: `camps/${camp.id}/teams` });
    await press(page, 'Add a team');
    await type(page, 'Team name', AWKWARD);
    await press(page, 'Green', 'radio');
    await press(page, 'Save');
    await press(page, `Points for ${AWKWARD}`);
    await press(page, 'Take away', 'radio');
    await type(page, 'Points', '15');
    await control(page, 'Save').dblclick();
    await see(page, '-15 pts');
    expect(await organizer.items(`${path}/teams`)).toMatchObject([{ points: -15, color: '#16A34A' }]);
  });

  test('two phones, one 3 minutes off, and a third that joins at second 6 count down to one winner', async () => {
    const scene = await createCamp(server);
    const { camp, organizer } = scene;
    await add(scene, 'teams');
    await organizer.post(`/teams/${(await add(scene, 'teams', { name: 'Lions' })).id}/points`, { delta: 5 });
    const host = await open({ as: organizer, at: `camps/${camp.id}/reveal`, reducedMotion: 'reduce' });
    const skewed = await open({
      as: await registeredFamily(server, camp),
      at: `camps/${camp.id}/schedule`,
      before: (page) => page.clock.setSystemTime(Date.now() + 180_000),
    });
    const late = await open({ as: await registeredFamily(server, camp), at: `camps/${camp.id}` });
    await see(late, 'Register');
    await goOffline(late);

    await press(host, 'Start the countdown');
    await pause(6000);
    await late.context().setOffline(false);
    const pages = [host, skewed, late];
    await late.getByRole('timer').waitFor();
    const seconds = await Promise.all(
      pages.map(async (page) => Number(await page.getByRole('timer').textContent())),
    );
    expect(Math.max(...seconds)).toBeLessThanOrEqual(5);
    expect(Math.max(...seconds) - Math.min(...seconds)).toBeLessThanOrEqual(1);
    const shownAt = await Promise.all(pages.map((page) => see(page, 'Lions').then(Date.now)));
    expect(Math.max(...shownAt) - Math.min(...shownAt)).toBeLessThan(2000);
    expect(await host.getByTestId('medallion').getAttribute('style')).toContain('scale(1)');
  });
});
