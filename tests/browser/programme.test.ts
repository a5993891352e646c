import { expect, onTestFinished, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { add, formWith, TUNE } from '../support/content';
import { chooseFiles, control, goOffline, press, see, seeNo, storedText, text, type } from '../support/pages';
import { createCamp, createUser, inDays, registeredFamily } from '../support/scenes';
import { startTestServer } from '../support/server';

inBrowser('the programme', (server, open) => {
  test('Home and Camps go from nothing, to past camps by organizer, to the next camp and its day', async () => {
    const own = await startTestServer();
    onTestFinished(own.close);
    const page = await open({ on: own, as: await createUser(own, 'New Person') });
    await see(page, 'Photos of past camps will appear here');
    await press(page, 'Camps', 'tab');
    await see(page, 'There are no camps yet');

    for (const [index, organizerName] of ['North Church', 'South Church', 'north church'].entries()) {
      await createCamp(own, {
        organizerName,
        title: `Past ${index}`,
        startDate: inDays(-50 - index),
        endDate: inDays(-40),
      });
    }
    await page.reload();
    await see(page, 'Past 1');
    expect(await page.getByRole('main').innerText()).toMatch(
      /North Church\s+Past 0[^]*Gallery[^]*Details\s+Past 2[^]*South Church\s+Past 1/,
    );

    const scene = await createCamp(own, { startDate: inDays(1), endDate: inDays(3) });
    for (const hour of [8, 10, 11, 12, 13])
      await add(scene, 'schedule', {
        day: inDays(2),
        start: `${hour}:00`,
        end: '14:00',
        title: `Item ${hour}`,
      });
    await add(scene, 'announcements');
    const home = await open({
      on: own,
      as: scene.organizer,
      before: (opening) => opening.clock.setFixedTime(`${inDays(2)}T12:30:00Z`),
    });
    await see(home, 'Under way: day 2 of 3');
    await see(home, 'Supper is at six.');
    await expect
      .poll(() => text(home, /^Item/).allTextContents())
      .toEqual(['Item 8', 'Item 10', 'Item 11', 'Item 12']);
    await press(home, 'Camps', 'tab');
    await type(home, 'Search camps', 'past 1');
    await see(home, 'Past 1');

    await createCamp(own, { featured: true });
    const { camp } = await createCamp(own, { featured: true, title: 'Our Camp', startDate: inDays(12) });
    await see(await open({ on: own, as: await registeredFamily(own, camp) }), 'Our Camp');
  });

  test('after one sync and a reload offline, schedule, songs, announcements and tickets open, and Send is disabled', async () => {
    const scene = await createCamp(server, { title: 'Far Camp' });
    for (const list of ['schedule', 'songs', 'announcements']) await add(scene, list);
    const page = await open({ as: await registeredFamily(server, scene.camp, 'Ana Lima'), at: 'settings' });
    await expect.poll(() => storedText(page)).toContain('Supper is at six.');
    await page.waitForLoadState('networkidle');
    await goOffline(page);
    for (const [screen, words] of Object.entries({
      schedule: 'Bible study',
      songs: 'Évening Light',
      community: 'Supper is at six.',
    })) {
      await page.goto(`camps/${scene.camp.id}/${screen}`);
      await see(page, words);
    }
    await press(page, 'Chat', 'tab');
    await type(page, 'Message', 'Anyone there?');
    await see(page, 'Offline');
    expect(await control(page, 'Send').isDisabled()).toBe(true);
    await page.goto('tickets');
    await control(page, 'QR code of Ana Lima', 'img').waitFor();
  });

  test('an organizer creates, edits and deletes a schedule item, and a browser’s bell says when it works', async () => {
    const { camp, organizer } = await createCamp(server);
    const page = await open({
      as: organizer,
      at: `camps/${camp.id}/schedule`,
      permissions: ['notifications'],
    });
    await press(page, 'Add an item');
    for (const [label, words] of Object.entries({ Title: 'Hike', Start: '09:00', End: '11:00' }))
      await type(page, label, words);
    await press(page, 'Save');
    await press(page, 'Remind me of Hike');
    await see(page, 'only while this page stays open');
    await press(page, /^09:00/);
    await type(page, 'Start', '10:00');
    await press(page, 'Save');
    await control(page, /^10:00/).waitFor();
    await page.clock.setFixedTime(`${camp.startDate}T12:45:01Z`);
    const notified = () =>
      page.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(
          ({ title, body }) => `${title} ${body}`,
        ),
      );
    await expect.poll(notified).toEqual(['Hike 10:00']);

    await press(page, /^10:00/);
    await press(page, 'Delete');
    await press(page, 'Delete');
    await see(page, 'The schedule is not ready yet');
  });

  test('a song in C from a file shows in D at +2, with each chord above its syllable as the line wraps', async () => {
    const { camp, organizer } = await createCamp(server);
    const page = await open({
      as: organizer,
      at: `camps/${camp.id}/songs`,
      viewport: { width: 320, height: 568 },
    });
    const source =
      '{title: Canção}\r\n{key: C}\r\n[C]Lanterns swing along the [F]winding shore and all the tents are [G7]glowing in the [Am]dark';
    await press(page, 'Add a song');
    await chooseFiles(
      page,
      'Take the lyrics from a file',
      { 'old.cho': Buffer.from(source, 'latin1') },
      'text/plain',
    );
    await see(page, 'not UTF-8 text');
    await chooseFiles(page, 'Take the lyrics from a file', { 'song.cho': Buffer.from(source) }, 'text/plain');
    await expect.poll(() => page.getByLabel('Title', { exact: true }).inputValue()).toBe('Canção');
    await press(page, 'Save');
    await seeNo(page, 'Take the lyrics');
    await type(page, 'Number, title or words', 'cancao WINDING');
    await press(page, /Canção/);
    await control(page, 'Transpose up').click({ clickCount: 2 });
    expect(await page.getByTestId('chord').allTextContents()).toEqual(['D', 'G', 'A7', 'Bm']);
    const [first, chord, syllable] = await Promise.all(
      [/^D$/, 'A7', 'glowing'].map((words) => text(page, words).boundingBox()),
    );
    expect([chord.x, chord.y + chord.height]).toEqual([syllable.x, syllable.y]);
    expect(chord.y).toBeGreaterThan(first.y);
    await press(page, 'Chords', 'switch');
    expect(await page.getByTestId('chord').count()).toBe(0);
    await chooseFiles(page, 'Upload audio', { 'tune.wav': TUNE }, 'audio/wav');
    await see(page, '0:00 / 0:13');
  });

  test('audio plays, pauses and seeks; once downloaded it plays offline; Clear spares the tickets', async () => {
    const scene = await createCamp(server);
    const song = await scene.organizer.post(`/songs/${(await add(scene, 'songs')).id}/audio`, formWith(TUNE));
    const page = await open({
      as: await registeredFamily(server, scene.camp, 'Ana Lima'),
      at: `camps/${scene.camp.id}/songs/${song.id}`,
    });
    await press(page, 'Play');
    await see(page, /0:0[1-5] \//);
    await press(page, 'Pause');
    await press(page, 'Position in the song', 'slider');
    await see(page, /0:0[67] \//);
    await press(page, 'Download audio');
    await see(page, 'Downloaded');
    await see(page, /0:0[67] \//);

    await goOffline(page);
    await page.reload();
    await press(page, 'Play');
    await see(page, /0:0[1-9] \//);
    await page.goto('settings');
    await press(page, /^Clear 0.2 MB/);
    await press(page, 'Clear');
    await see(page, /^0 MB/);
    await page.goto('tickets');
    expect(await control(page, 'QR code of Ana Lima', 'img').boundingBox()).not.toBeNull();
  });

  test('the player shows that it is loading while a slow signal holds up its link', async () => {
    const scene = await createCamp(server);
    const song = await scene.organizer.post(`/songs/${(await add(scene, 'songs')).id}/audio`, formWith(TUNE));
    let hold;
    const held = new Promise((resolve) => (hold = resolve));
    const page = await open({
      as: scene.organizer,
      at: `camps/${scene.camp.id}/songs/${song.id}`,
      before: (opening) => opening.route('**/audio-link', hold),
    });
    const request = await held;
    await control(page, 'Edit song').waitFor();
    expect(await page.getByRole('progressbar').count()).toBe(1);
    await request.continue();
    await see(page, '0:00 / 0:13');
    expect(await page.getByRole('progressbar').count()).toBe(0);
  });

  test('audio that broke off says so and goes on from its place, and a download does not stop it', async () => {
    const scene = await createCamp(server);
    const song = await scene.organizer.post(`/songs/${(await add(scene, 'songs')).id}/audio`, formWith(TUNE));
    const page = await open({
      as: scene.organizer,
      at: `camps/${scene.camp.id}/songs/${song.id}`,
      before: (opening) =>
        opening.addInitScript(
          'window.Audio = class extends Audio { play() { window.sound = this; return super.play(); } }',
        ),
    });
    await press(page, 'Play');
    await see(page, /0:0[2-6] \//);
    // What a media element does when its connection is lost.
    await page.evaluate(
      'window.broken = sound; sound.pause(); setTimeout(() => sound.dispatchEvent(new Event("error")), 100)',
    );
    await see(page, 'The sound broke off');
    expect(
      await (
        await page.waitForFunction(() => window.sound !== window.broken && window.sound.currentTime)
      ).jsonValue(),
    ).toBeGreaterThanOrEqual(2);
    await page.evaluate('sound.loop = true');
    await press(page, 'Download audio');
    await see(page, 'Downloaded');
    expect(await page.evaluate('sound.paused')).toBe(false);
  });

  test('a crashed screen is reported without the session, and offers to try again', async () => {
    const { camp, organizer } = await createCamp(server);
    const page = await open({ as: organizer, at: `camps/${camp.id}/console` });
    await page.route(
      '**/organizers',
      (route) => route.fulfill({ json: { whole: true, items: [{ id: 'broken' }] } }),
      { times: 1 },
    );
    const [report] = await Promise.all([page.waitForRequest('**/diagnostics'), press(page, 'Organizers')]);
    expect(JSON.stringify([await report.allHeaders(), report.postData()])).not.toMatch(
      new RegExp(`authorization|${organizer.id}`, 'i'),
    );
    expect(page.faults.splice(0)).toEqual([expect.stringContaining('TypeError')]);
    await press(page, 'Try again');
    await see(page, 'organizer@example.org');
  });
});
