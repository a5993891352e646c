import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { control, press, see, seeNo, type } from '../support/pages';
import { createRide, hoursAfter } from '../support/rides';
import { createUser, inDays, registeredFamily } from '../support/scenes';

const rideScreen = ({ camp, ride }) => `camps/${camp.id}/rides/${ride.id}`;

inBrowser('journeys', (server, open) => {
  test('an early departure is warned of and undone, and a badge tells whoever was away', async () => {
    const scene = await createRide(server);
    const member = await scene.passenger('Ana Lima');
    const driver = await open({ as: scene.driver, at: rideScreen(scene) });
    await press(driver, 'Mark as departed');
    await see(driver, /It is early.*Not aboard: Ana Lima/);
    await press(driver, 'Mark as departed');
    await see(driver, 'Did not board');

    const passenger = await open({ as: member, at: 'camps' });
    await press(passenger, /1 ride notice/);
    await press(passenger, /^Travel.*1/);
    await press(passenger, /A car has left without its passenger.*Ana Lima/);
    await see(passenger, 'can ask for a seat in another ride');
    await expect.poll(() => member.items('/ride-notices')).toEqual([]);

    await press(driver, 'Undo departure');
    await press(driver, 'Undo departure');
    await see(passenger, /^Confirmed$/);
  });

  test('a held driver keeps a late ride, and cannot cancel it with someone aboard', async () => {
    const scene = await createRide(server);
    await scene.board((await scene.passenger('Ana Lima')).ticket.code);
    for (const { id } of scene.driver.tickets) await scene.organizer.post(`/registrations/${id}/hold`);
    server.setClock(hoursAfter(scene.ride, 1));
    const driver = await open({ as: scene.driver, at: `camps/${scene.camp.id}` });
    await press(driver, /^Travel/);
    await press(driver, /Campinas → camp.*Late/);
    await press(driver, 'Cancel ride');
    await press(driver, 'Cancel ride');
    await see(driver, 'Not while someone is aboard: Ana Lima');
  });

  test('a ride home asks where to, starts on the last day, and questions an unlikely day', async () => {
    const { camp, driver, path } = await createRide(server);
    const page = await open({ as: driver, at: `camps/${camp.id}/travel` });
    await press(page, 'Offer a ride');
    await press(page, 'From camp', 'radio');
    expect(await page.getByLabel('Day of departure').inputValue()).toBe(camp.endDate);
    await see(page, 'Where to?');
    await type(page, 'Time, in the camp’s zone', '16:00');
    await type(page, 'Search for a town', 'taquara rs');
    await press(page, /^Taquara, Rio Grande do Sul/);
    await type(page, 'Drop-off point', 'Central Church');
    await type(page, 'Day of departure', inDays(400));
    await press(page, 'Save');
    await see(page, 'This ride leaves after the camp ends');
    await type(page, 'Day of departure', camp.endDate);

    await page.route(`**${path}/rides`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press(page, 'Save');
    await see(page, /No answer|did not answer/);
    await press(page, 'Save');
    await seeNo(page, 'Where to?');
    expect(await driver.items(`${path}/rides`)).toMatchObject([
      {},
      { town: 'Taquara', direction: 'fromCamp' },
    ]);
  });

  test('an open form leaves alone what was changed elsewhere', async () => {
    const scene = await createRide(server);
    const page = await open({ as: scene.driver, at: rideScreen(scene) });
    await press(page, 'Edit ride');
    await type(page, 'Where exactly', 'North gate');
    const departAt = hoursAfter(scene.ride, 2);
    await scene.driver.patch(`/rides/${scene.ride.id}`, { departAt });
    await press(page, 'Save');
    await expect.poll(() => scene.seenBy()).toMatchObject({ pickupLabel: 'North gate', departAt });
  });

  test('namesakes are told apart by their churches before one is invited', async () => {
    const scene = await createRide(server);
    const marias = [];
    for (const church of ['Hill Church', 'River Church']) {
      marias.push(await registeredFamily(server, scene.camp, 'Maria Silva'));
      await marias.at(-1).patch('/me', { church });
    }
    const page = await open({ as: scene.driver, at: rideScreen(scene) });
    await press(page, 'Invite member');
    await type(page, 'Search members', 'zacarias');
    await see(page, 'Nobody matches');
    await type(page, 'Search members', 'maria');
    await press(page, /^Maria Silva.*River Church/);
    await see(page, 'Invite Maria Silva (River Church)?');
    expect((await scene.seenBy()).seats).toEqual([]);
    await press(page, 'Invite member');
    await expect.poll(async () => (await scene.seenBy()).seats).toMatchObject([{ userId: marias[1].id }]);
  });

  test('an organizer seats a guest from the ride, and moves them from the roster', async () => {
    const scene = await createRide(server);
    const { organizer, path, camp } = scene;
    await organizer.post(`${path}/households`, { people: [{ name: 'Zilda Reis', isChild: false }] });
    const page = await open({ as: organizer, at: rideScreen(scene) });
    await press(page, 'Seat someone');
    await press(page, /^Zilda Reis/);
    await control(page, /Zilda Reis.*Confirmed/).waitFor();

    await page.goto(`camps/${camp.id}/roster`);
    await press(page, /Zilda Reis/);
    await press(page, 'Rides');
    await press(page, 'Take off this ride');
    await press(page, 'Take off this ride');
    await press(page, /^Seat with Dora Driver.*3 seats free/);
    await control(page, 'Take off this ride').waitFor();
    expect((await scene.seenBy()).seats).toMatchObject([{ personName: 'Zilda Reis', status: 'confirmed' }]);
  });

  test('a camp that a visitor keeps open fills before their eyes', async () => {
    const { camp } = await createRide(server);
    const page = await open({ as: await createUser(server, 'Sam'), at: `camps/${camp.id}` });
    await see(page, '598 places left');
    for (const left of [597, 596]) {
      await registeredFamily(server, camp);
      await see(page, `${left} places left`);
    }
  });
});
