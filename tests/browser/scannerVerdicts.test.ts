import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { formatDay } from '@/utils/campTime';
import { formatTicketNumber } from '@/utils/ticketCode';
import { inBrowser } from '../support/browser';
import { times } from '../support/client';
import { control, press, see, seeVerdict, storedText } from '../support/pages';
import { childOf, createRide } from '../support/rides';
import { enter, loseReply, openGate } from '../support/scanning';
import { inDays, registeredFamily } from '../support/scenes';

/** Two taps, 180 ms apart, at the right end of a button. */
async function doubleTap(page, name) {
  await control(page, name).click({ trial: true });
  const { x, y, width, height } = await control(page, name).boundingBox();
  for (const wait of [180, 600]) {
    await page.mouse.click(x + width - 20, y + height / 2);
    await pause(wait);
  }
}

inBrowser('the scanner’s verdicts', (server, open) => {
  async function atTheGate(options) {
    const gate = await openGate(server, open, options);
    await see(gate.page, 'Ready. Hold a ticket');
    return gate;
  }

  test('after a lost reply the same code is a retry at once, but a copy after other people or some time', async () => {
    const { page, ticketsOf } = await atTheGate();
    const [soon, overtaken, late, ...others] = await ticketsOf(...times(6).map((index) => `Person ${index}`));
    async function scanUnanswered({ code }) {
      await loseReply(page);
      await enter(page, code);
      await seeVerdict(page, 'amber', 'No answer, try again');
    }

    await scanUnanswered(soon);
    await enter(page, soon.code.toLowerCase());
    await seeVerdict(page, 'green', soon.personName);

    await scanUnanswered(overtaken);
    for (const { code } of [...others, overtaken]) await enter(page, code);
    await seeVerdict(page, 'red', overtaken.personName);

    await scanUnanswered(late);
    await page.clock.setSystemTime(Date.now() + 60_000);
    await enter(page, late.code);
    await seeVerdict(page, 'red', late.personName);
    await press(page, new RegExp(formatTicketNumber(late.id)));
    await press(page, 'Try again');
    await seeVerdict(page, 'green', late.personName);
  });

  test('a held ticket whose red was lost is green once it is released', async () => {
    const { page, organizer, ticketsOf } = await atTheGate();
    const [ticket] = await ticketsOf('Ana Lima');
    await organizer.post(`/registrations/${ticket.id}/hold`);
    await loseReply(page);
    await enter(page, ticket.code);
    await seeVerdict(page, 'amber', 'No answer');
    await organizer.post(`/registrations/${ticket.id}/release`);
    await enter(page, ticket.code);
    await seeVerdict(page, 'green', 'Ana Lima');
  });

  test('a link that drops after the scan arrived gives “No answer”, also after a reload, and then green', async () => {
    const { page, log, ticketsOf } = await atTheGate();
    const [ticket] = await ticketsOf('Ana Lima');
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    async function dropLink(route) {
      await route.fetch();
      await page.context().setOffline(true);
      await see(page, 'Offline: no network');
      await route.abort();
    }
    await page.route('**/checkin', dropLink, { times: 1 });
    await enter(page, ticket.code);
    await seeVerdict(page, 'amber', 'No answer, try again');
    await page.reload();
    await see(page, 'Offline');
    await press(page, 'Try again');
    await seeVerdict(page, 'amber', 'No answer, try again');

    await page.context().setOffline(false);
    await press(page, 'Try again');
    await seeVerdict(page, 'green', 'Ana Lima');
    expect(await log()).toEqual(['ok']);
    expect(await storedText(page)).not.toContain(ticket.code);
  });

  test('an arrived parent’s red lists who is still expected, and the list follows other gates', async () => {
    const { page, scan, ticketsOf } = await atTheGate();
    const [parent, first] = await ticketsOf('Ana Lima', 'Bia Lima', 'Caio Lima', 'Davi Lima');
    await scan(parent.code);
    await enter(page, parent.code);
    await seeVerdict(page, 'red', 'Already checked in at');
    await control(page, 'All 3 are here').waitFor();
    await scan(first.code);
    await press(page, 'All 2 are here');
    await see(page, '4 of 4 arrived');

    await press(page, 'Undo for Davi Lima');
    await control(page, 'Davi Lima, Here').waitFor();
    await see(page, '3 of 4 arrived');
  });

  test('“All are here” leaves out whoever did not board, and is not offered past eight people', async () => {
    const gate = await atTheGate();
    const { page, camp, ticketsOf, presence } = gate;
    const family = await registeredFamily(server, camp, 'Ana Lima', 'Bia Lima', 'Caio Lima', 'Davi Lima');
    const { driver, ride, seatsPath } = await createRide(server, { scene: gate });
    await driver.post(`/seats/${(await family.post(seatsPath, childOf(family))).id}/accept`);
    await driver.post(`/rides/${ride.id}/depart`);
    await enter(page, family.tickets[0].code);
    await see(page, 'Did not board');
    await press(page, 'All 2 are here');
    await expect
      .poll(presence)
      .toMatchObject({ 'Bia Lima': 'expected', 'Caio Lima': 'onSite', 'Davi Lima': 'onSite' });

    const [leader] = await ticketsOf(...times(9).map((index) => `Pathfinder ${index}`));
    await enter(page, leader.code);
    await control(page, 'Pathfinder 8, Here').waitFor();
    expect(await page.getByRole('button', { name: /are here/ }).count()).toBe(0);
  });

  test('either code of a child who was registered twice shows both parents’ notes', async () => {
    const { page, organizer, ticketsOf } = await atTheGate();
    const [[, kept], [, merged]] = [
      await ticketsOf('Ana Lima', 'Bia Lima'),
      await ticketsOf('Rui Lima', 'Bia Lima'),
    ];
    await organizer.patch(`/registrations/${kept.id}`, { notes: 'Vegetarian' });
    await organizer.patch(`/registrations/${merged.id}`, { notes: 'EpiPen' });
    await organizer.post(`/registrations/${merged.id}/merge`, { intoId: kept.id });
    await enter(page, merged.code);
    await seeVerdict(page, 'green', 'Bia Lima');
    await see(page, /Vegetarian\s+EpiPen/);
  });

  test('a typed number gives the person’s state, is read as printed, and is questioned when short', async () => {
    const { page, organizer, scan, ticketsOf } = await atTheGate();
    const [[held], [cancelled], [arrived], [expected]] = await Promise.all(
      ['Hugo Held', 'Carla Cancelled', 'Ana Arrived', 'Eva Expected'].map((name) => ticketsOf(name)),
    );
    await organizer.post(`/registrations/${held.id}/hold`);
    await organizer.post(`/registrations/${cancelled.id}/cancel`);
    await scan(arrived.code);
    for (const [{ id }, state] of [
      [held, 'Registration on hold'],
      [cancelled, 'Ticket cancelled'],
      [arrived, 'Already checked in at'],
    ]) {
      await enter(page, formatTicketNumber(id));
      await seeVerdict(page, 'red', state);
      expect(await page.getByRole('button', { name: /^Check in/ }).count()).toBe(0);
    }
    const printed = `No. ${formatTicketNumber(expected.id)}`;
    await enter(page, printed.slice(0, -1));
    await seeVerdict(page, 'red', 'Check the number');
    await enter(page, printed);
    await control(page, 'Check in Eva Expected').waitFor();
  });

  test('an organizer lets in a held child, and the hold’s reason stays for follow-up', async () => {
    const { page, organizer, path, ticketsOf } = await atTheGate();
    const [, child] = await ticketsOf('Ana Lima', 'Bia Lima');
    await organizer.post(`/registrations/${child.id}/hold`, { reason: 'Form not signed' });
    await enter(page, child.code);
    await seeVerdict(page, 'red', 'Form not signed');
    await press(page, 'Let in anyway');
    await seeVerdict(page, 'green', 'Bia Lima');
    expect(await organizer.items(`${path}/roster?q=bia`)).toMatchObject([
      { status: 'checkedIn', holdReason: 'Form not signed', needsFollowUp: true },
    ]);
  });

  test.each([
    ['before', { startDate: inDays(10) }, 0, 'starts on'],
    ['after', { endDate: inDays(1) }, 4, 'ended on'],
  ])(
    '%s the camp’s dates it asks once, and reads nothing until then',
    async (_when, camp, daysLater, words) => {
      const before = (page) => page.clock.setSystemTime(`${inDays(daysLater)}T15:00:00Z`);
      const { page, log, ticketsOf, show } = await openGate(server, open, { camp, before });
      await show((await ticketsOf('Ana Lima'))[0].code);
      await see(page, `Lakeside Camp ${words}`);
      expect([await log(), await page.locator('video').count()]).toEqual([[], 0]);
      await press(page, 'Scan anyway');
      await seeVerdict(page, 'green', 'Ana Lima');
      await page.reload();
      await see(page, 'Ready. Hold a ticket');
    },
  );

  test('a ticket that was used on another day says which', async () => {
    const { page, scan, ticketsOf } = await atTheGate({ camp: { startDate: inDays(-3) } });
    const [ticket] = await ticketsOf('Ana Lima');
    server.setClock(`${inDays(-2)}T20:05:00Z`);
    await scan(ticket.code);
    server.setClock();
    await enter(page, ticket.code);
    const day = formatDay(inDays(-2), 'en', 'dayMonth');
    await seeVerdict(page, 'red', new RegExp(`Already checked in on \\w+,? ${day} at 17:05`));
  });

  test('two taps on “Check in” admit one person', async () => {
    const { page, log, ticketsOf } = await atTheGate();
    const [parent] = await ticketsOf('Ana Lima', 'Bia Lima', 'Caio Lima');
    await enter(page, formatTicketNumber(parent.id));
    await doubleTap(page, 'Check in Ana Lima');
    await seeVerdict(page, 'green', 'Ana Lima');
    expect(await log()).toEqual(['ok']);
  });

  test('two taps on “Try again” leave the red on show, and a reopened green does not look new', async () => {
    const { page, organizer, ticketsOf } = await atTheGate();
    const [[good], [cancelled]] = [await ticketsOf('Ana Lima'), await ticketsOf('Paul Roy')];
    await organizer.post(`/registrations/${cancelled.id}/cancel`);
    await enter(page, good.code);
    await seeVerdict(page, 'green', 'Ana Lima');
    await loseReply(page);
    await enter(page, cancelled.code);
    await doubleTap(page, 'Try again');
    await seeVerdict(page, 'red', 'Ticket cancelled');

    await press(page, /Ana Lima/);
    await see(page, 'Earlier result, from');
    expect(await page.getByTestId(/^verdict-/).count()).toBe(0);
  });
});
