import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { add } from '../support/content';
import { control, press, see, seeNo, text, type } from '../support/pages';
import { loseNextReply } from '../support/poorSignal';
import { createCamp, inDays, registeredFamily } from '../support/scenes';

// A sheet gets the role of dialog only once it has faded in.
const untilClosed = (page) => page.locator('[aria-modal]').waitFor({ state: 'detached' });

async function save(page, button = 'Save') {
  await press(page, button);
  await untilClosed(page);
}

const isInSight = (locator) =>
  locator.evaluate((element) => {
    const { x, y, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + 2, y + height / 2));
  });

inBrowser('forms', (server, open) => {
  async function organize(screen, prepare, details) {
    const scene = await createCamp(server, details);
    const item = await prepare?.(scene);
    const page = await open({
      as: scene.organizer,
      at: `camps/${scene.camp.id}/${screen}`,
      viewport: { width: 320, height: 568 },
    });
    return { ...scene, page, item, stored: (list) => scene.organizer.items(`${scene.path}/${list}`) };
  }

  test('saving again after a lost reply makes one record, with what was corrected meanwhile', async () => {
    const { page, stored } = await organize('community');
    for (const [first, second] of [
      ['Supper', 'Supper'],
      ['Lihgts out', 'Lights out'],
    ]) {
      await press(page, 'Add an announcement');
      await type(page, 'Title', first);
      await loseNextReply(page, '/announcements');
      await press(page, 'Save');
      await see(page, 'No answer');
      await type(page, 'Title', second);
      await save(page);
    }
    expect((await stored('announcements')).map(({ title }) => title)).toEqual(['Lights out', 'Supper']);
  });

  test('points that are corrected after a lost reply are not taken for saved, and Take away wins over a plus', async () => {
    const { page, stored } = await organize('teams', (scene) => add(scene, 'teams'));
    await press(page, 'Points for Eagles');
    await type(page, 'Points', '100');
    await loseNextReply(page, '/points');
    await press(page, 'Save');
    await see(page, 'No answer');
    await press(page, 'Take away', 'radio');
    await type(page, 'Points', '+10');
    await press(page, 'Save');
    await see(page, 'saved after all: 100 points');
    await save(page);
    expect((await stored('points')).map(({ delta }) => delta)).toEqual([-10, 100]);
  });

  test('an open form follows another organizer’s change, and does not undo it', async () => {
    const { page, organizer, path, item, stored } = await organize('console', (scene) => add(scene, 'polls'));
    await press(page, 'Edit camp');
    await type(page, 'Place', 'Pine Hill');
    await organizer.patch(path, { status: 'closed' });
    await page.getByRole('radio', { name: /closed/i, checked: true }).waitFor();
    await save(page);
    expect(await organizer.get(path)).toMatchObject({ place: 'Pine Hill', status: 'closed' });

    await page.goto(`${path.slice(1)}/community`);
    await press(page, 'Polls', 'tab');
    await press(page, /^Edit/);
    await page.route('**/camps/*/polls*', (route) => route.abort());
    await organizer.patch(`/polls/${item.id}`, { state: 'closed' });
    await type(page, 'Question', 'Where now?');
    await save(page);
    expect(await stored('polls')).toMatchObject([{ question: 'Where now?', state: 'closed' }]);
  });

  test('the first error comes into view, and goes when it is corrected', async () => {
    const { page } = await organize('console');
    await press(page, 'Edit camp');
    await type(page, 'Title', '');
    await type(page, 'Capacity', 'many');
    await press(page, 'Save');
    const error = text(page, /required|fill/i).first();
    await expect.poll(() => isInSight(error)).toBe(true);
    await type(page, 'Title', 'Hill Camp');
    await error.waitFor({ state: 'detached' });
    await press(page, 'Save');
    await expect.poll(() => isInSight(text(page, /whole number/))).toBe(true);
  });

  test('a camp that moves takes its schedule along, and one that shrinks or is hidden says what follows', async () => {
    const { page, stored, camp } = await organize('console', (scene) =>
      add(scene, 'schedule', { day: inDays(14) }),
    );
    await registeredFamily(server, camp);
    await press(page, 'Edit camp');
    await type(page, 'First day', inDays(17));
    await type(page, 'Last day', inDays(21));
    await control(page, 'Move the schedule by 7 days too', 'checkbox').waitFor();
    await loseNextReply(page, '/shift');
    await press(page, 'Save');
    await see(page, 'No answer');
    await save(page);
    expect(await stored('schedule')).toMatchObject([{ day: inDays(21) }]);

    await press(page, 'Edit camp');
    await type(page, 'Last day', inDays(20));
    await press(page, 'Draft', 'radio');
    await press(page, 'Save');
    await see(page, /1 schedule item will fall outside.*hidden from the 1 person/);
    await press(page, 'No, go back');
    await type(page, 'First day', inDays(-9));
    await type(page, 'Last day', inDays(-5));
    await press(page, 'Save');
    await see(page, 'These dates have passed');
  });

  test('a schedule item a year off is asked about', async () => {
    const { page, stored } = await organize('schedule', (scene) => add(scene, 'schedule'));
    await page.getByText('Bible study').click();
    await type(page, 'Day', inDays(375));
    await press(page, 'Save');
    await see(page, 'is outside the camp’s dates');
    expect(await stored('schedule')).toMatchObject([{ day: inDays(10) }]);
    await save(page, 'Yes, save');
    expect(await stored('schedule')).toMatchObject([{ day: inDays(375) }]);
  });

  test('equal options, team names and song numbers, and a closing time that has passed, are pointed out', async () => {
    const { page, path } = await organize('teams', (scene) =>
      Promise.all(['teams', 'songs', 'polls'].map((list) => add(scene, list))),
    );
    await press(page, 'Add a team');
    await type(page, 'Team name', ' EAGLES');
    await press(page, 'Save');
    await see(page, 'This is there twice');

    await page.goto(`${path.slice(1)}/community`);
    await press(page, 'Polls', 'tab');
    await press(page, /^Edit/);
    await type(page, 'Options', 'Lake\nlake');
    await press(page, 'Save');
    await see(page, 'This is there twice');
    await type(page, 'Options', '👍\n👎');
    await seeNo(page, 'This is there twice');
    await page.getByRole('checkbox').click();
    await type(page, 'Day', inDays(-2));
    await type(page, /^Time/, '10:00');
    await press(page, 'Save');
    await see(page, 'That time has passed');
    await save(page, 'Yes, save');

    await page.goto(`${path.slice(1)}/songs`);
    await see(page, 'Évening Light');
    await press(page, 'Add a song');
    for (const lyrics of ['{title: One}\n{key: C}\nla', '{title: Two}\n{key: G}\nlo'])
      await page.locator('textarea').fill(lyrics);
    expect([
      await page.getByLabel(/^Title/).inputValue(),
      await page.getByLabel(/^Key/).inputValue(),
    ]).toEqual(['Two', 'G']);
    await type(page, 'Number', '12');
    await press(page, 'Save');
    await see(page, 'Number 12 is already “Évening Light”');
  });

  test('a message sent while scrolled up comes into view', async () => {
    const { page } = await organize('community', async (scene) => {
      for (let index = 0; index < 40; index++) await add(scene, 'messages');
    });
    await press(page, 'Chat', 'tab');
    await text(page, 'Hello').nth(13).scrollIntoViewIfNeeded();
    await type(page, 'Message', 'Goodnight');
    await press(page, 'Send');
    await seeNo(page, 'Sending');
    await expect.poll(() => isInSight(text(page, 'Goodnight').first())).toBe(true);
  });
});
