import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { OUT_OF_VIEW_MS } from '@/utils/sightings';
import { formatTicketNumber } from '@/utils/ticketCode';
import { inBrowser } from '../support/browser';
import { control, goOffline, holdUp, press, see, seeNo, seeVerdict, text } from '../support/pages';
import { enter, entryField, loseReply, openGate } from '../support/scanning';
import { createFamily, register } from '../support/scenes';

inBrowser('the scanner', (server, open) => {
  const atTheGate = (options) => openGate(server, open, options);

  test('a held code is one request and stays green; the next is handled at once; a later copy is red', async () => {
    const { page, log, ticketsOf, show } = await atTheGate();
    const [[first], [second]] = [await ticketsOf('First Person'), await ticketsOf('Second Person')];
    await show(first.code);
    await seeVerdict(page, 'green', 'First Person');
    await pause(10_000);
    expect(await page.getByTestId('verdict-green').isVisible()).toBe(true);
    expect(await log()).toEqual(['ok']);

    await show(second.code);
    await seeVerdict(page, 'green', 'Second Person');
    await holdUp(page);
    await see(page, 'Ready. Hold a ticket');
    await show(first.code);
    await seeVerdict(page, 'red', 'Already checked in at');
  });

  test('a web address is red; blurred, tilted and dark-framed tickets then pass with no tap', async () => {
    const { page, log, ticketsOf, show } = await atTheGate();
    await show('https://example.org/menu');
    await seeVerdict(page, 'red', 'Not a ticket');
    const cases = { Blurred: { blur: 1.6 }, Tilted: { turn: 33, slant: 0.18 }, Dark: { ground: '#000' } };
    for (const [name, conditions] of Object.entries(cases)) {
      await show((await ticketsOf(name))[0].code, conditions);
      await seeVerdict(page, 'green', name);
    }
    await see(page, '3 of 3 arrived');
    expect(await log()).toEqual(['invalid', 'ok', 'ok', 'ok']);
  });

  test('a family of five takes one scan and one tap, and nobody is checked in unseen', async () => {
    const { page, camp, log, show } = await atTheGate();
    const family = await createFamily(server, 'Ana Lima', 'Bia Lima', 'Caio Lima', 'Davi Lima', 'Eva Lima');
    const tickets = await register(
      family,
      camp,
      family.people.map((person, index) => ({ ...person, notes: index === 1 ? 'Carries an inhaler' : '' })),
    );
    await show(tickets[1].code);
    await seeVerdict(page, 'green', '9 years old');
    await holdUp(page);
    await pause(OUT_OF_VIEW_MS + 5500);
    expect(await text(page, 'Carries an inhaler').count()).toBe(1);
    expect(await log()).toEqual(['ok']);
    await press(page, 'All 4 are here');
    await see(page, '5 of 5 arrived');
  });

  test('a lost reply and a proxy’s error page are neither green nor red, and the retry is green', async () => {
    const { page, log, ticketsOf, show } = await atTheGate();
    const [ticket] = await ticketsOf('Ana Lima');
    await loseReply(page);
    await show(ticket.code);
    await seeVerdict(page, 'amber', 'No answer, try again');
    await page.route(
      '**/checkin',
      (route) => route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad gateway</h1>' }),
      { times: 1 },
    );
    await Promise.all([page.waitForResponse('**/checkin'), press(page, 'Try again')]);
    await seeVerdict(page, 'amber', 'No answer, try again');
    await press(page, 'Try again');
    await seeVerdict(page, 'green', 'Ana Lima');
    expect(await log()).toEqual(['ok']);
  });

  test('a slow reply takes three presses as one, and never mixes two households', async () => {
    const { page, log, ticketsOf } = await atTheGate();
    const [[slow], [quick]] = [
      await ticketsOf('Ana Lima', 'Bia Lima'),
      await ticketsOf('Paul Roy', 'Zoé Roy'),
    ];
    await page.route('**/checkin', (route) => pause(3000).then(() => route.continue()), { times: 1 });
    await entryField(page).fill(slow.code);
    await control(page, 'Submit code').click({ clickCount: 3 });
    await enter(page, quick.code);
    await seeVerdict(page, 'green', 'Paul Roy');
    await control(page, /Ana Lima/).waitFor();
    expect([await text(page, 'Zoé Roy').count(), await text(page, 'Bia Lima').count()]).toEqual([1, 0]);
    expect(await log()).toEqual(['ok', 'ok']);

    await press(page, /Ana Lima/);
    await press(page, 'Bia Lima, Here');
    await see(page, '3 of 4 arrived');
  });

  test('an offline scan is refused and not sent later', async () => {
    const { page, log, ticketsOf } = await atTheGate();
    const [ticket] = await ticketsOf('Ana Lima');
    await see(page, 'Ready. Hold a ticket');
    await goOffline(page);
    await enter(page, ticket.code);
    await seeVerdict(page, 'amber', 'Offline: not checked');
    await page.context().setOffline(false);
    await seeNo(page, /Offline: (no network|the server)/);
    await pause(1000);
    expect(await log()).toEqual([]);
  });

  test('the camera stops on leaving, and scans again on return', async () => {
    const { page, ticketsOf, show } = await atTheGate();
    const liveStreams = () => page.evaluate(() => window.cameraStreams.filter(({ active }) => active).length);
    await page.locator('video').waitFor();
    await expect.poll(liveStreams).toBe(1);
    await press(page, 'Roster');
    await expect.poll(liveStreams).toBe(0);
    await press(page, 'Back');
    await show((await ticketsOf('Ana Lima'))[0].code);
    await seeVerdict(page, 'green', 'Ana Lima');
  });

  test('with no camera the field comes first, and takes a reader’s codes one after another', async () => {
    const { page, log, ticketsOf } = await atTheGate({ camera: false });
    const [[first], [second]] = [await ticketsOf('Ana Lima'), await ticketsOf('Paul Roy')];
    await see(page, 'The camera is missing or not allowed');
    await page.keyboard.type(`${first.code}\n${second.code}\n`);
    await seeVerdict(page, 'green', 'Paul Roy');
    await expect.poll(log).toEqual(['ok', 'ok']);
    expect(
      await entryField(page).evaluate((field) => [field.value, field === document.activeElement]),
    ).toEqual(['', true]);
  });

  test('a reader’s code arrives whole without the field being tapped, and after a button took the focus', async () => {
    const { page, log, ticketsOf } = await atTheGate();
    const [[first], [second]] = [
      await ticketsOf('Ana Lima', 'Bia Lima', 'Caio Lima'),
      await ticketsOf('Paul Roy'),
    ];
    await see(page, 'Ready. Hold a ticket');
    await page.keyboard.type(`${first.code}\n`);
    await press(page, 'Bia Lima, Here');
    await page.keyboard.type(`${second.code}\n`);
    await seeVerdict(page, 'green', 'Paul Roy');
    await expect.poll(log).toEqual(['ok', 'ok', 'ok']);
  });

  test('a ticket number finds the person, who is then confirmed by name; a typo can be corrected', async () => {
    const { page, log, ticketsOf } = await atTheGate({ camera: false });
    const [ticket] = await ticketsOf('Ana Lima');
    await see(page, 'The camera is missing or not allowed');
    await enter(page, 'zzzz zzzz');
    await seeVerdict(page, 'red', 'No such number');
    await press(page, 'Correct what I typed');
    expect(await entryField(page).inputValue()).toBe('zzzz zzzz');

    await enter(page, formatTicketNumber(ticket.id).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l'));
    await seeVerdict(page, 'none', 'Ana Lima');
    expect(await log()).toEqual([]);
    await press(page, 'Check in Ana Lima');
    await seeVerdict(page, 'green', 'Ana Lima');
  });
});
