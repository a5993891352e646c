import { expect, test } from 'vitest';
import { gateWithFamily } from '../support/gate';
import { childOf, createRide } from '../support/rides';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function rideHome() {
    const scene = await createRide(server, {
      scene: await gateWithFamily(server, 'Ana', 'Bia'),
      direction: 'fromCamp',
    });
    const { driver, family, seatsPath } = scene;
    await scene.scan(scene.child.code);
    return {
      ...scene,
      askForSeat: async () =>
        driver.post(`/seats/${(await family.post(seatsPath, childOf(family))).id}/accept`),
      boardSeat: async ({ id }, by = driver, body = {}) =>
        (await by.call('post', `/seats/${id}/board`, body)).body,
    };
  }

  test('boarding is leaving with the driver whom the family asked, and either undo takes back both', async () => {
    const { askForSeat, boardSeat, entryOf, child, organizer, seenBy } = await rideHome();
    const seat = await askForSeat();
    for (const undo of [`/seats/${seat.id}/undo-boarding`, `/registrations/${child.id}/undo-checkout`]) {
      expect(await boardSeat(seat)).toMatchObject({ result: 'ok' });
      expect(await entryOf(child)).toMatchObject({ presence: 'gone', leftWith: 'Dora Driver' });
      await organizer.post(undo);
      expect(await entryOf(child)).toMatchObject({ presence: 'onSite', leftWith: null });
      expect((await seenBy()).seats).toMatchObject([{ status: 'confirmed' }]);
    }
  });

  test('a driver whom the family has not named takes an organizer’s reason', async () => {
    const { boardSeat, child, organizer, driver, ride } = await rideHome();
    const seat = await organizer.post(`/rides/${ride.id}/passengers`, { registrationId: child.id });
    expect(await boardSeat(seat, driver, { why: 'Trust me' })).toMatchObject({ reason: 'needs_adult' });
    expect(await boardSeat(seat, organizer, { why: 'Mother phoned' })).toMatchObject({ result: 'ok' });
  });

  test('a parent who was taken off the list cannot name themselves by driving', async () => {
    const { boardSeat, organizer, driver, seatsPath } = await rideHome();
    const seat = await driver.post(seatsPath, childOf(driver));
    await organizer.patch(`/registrations/${driver.tickets[1].id}`, { collectors: ['Vó Rosa'] });
    expect(await boardSeat(seat)).toMatchObject({ reason: 'needs_adult' });
    await organizer.patch(`/registrations/${driver.tickets[1].id}`, { collectors: null });
    expect(await boardSeat(seat)).toMatchObject({ result: 'ok' });
  });

  test('organizer-only stops the scan at the car, until an organizer releases the child to that driver', async () => {
    const { askForSeat, boardSeat, child, organizer, leave, entryOf } = await rideHome();
    const seat = await askForSeat();
    await organizer.patch(`/registrations/${child.id}`, { organizerOnly: true });
    expect(await boardSeat(seat)).toMatchObject({ reason: 'organizer_only' });
    expect(await boardSeat(seat, organizer)).toMatchObject({ reason: 'needs_adult', organizerOnly: true });
    await leave(child.code, { collectedBy: 'Dora Driver', why: 'Checked her card' });
    expect(await boardSeat(seat)).toMatchObject({ result: 'ok' });
    expect(await entryOf(child)).toMatchObject({ presence: 'gone' });
  });

  test('a hold never stops a ride home', async () => {
    const { askForSeat, boardSeat, child, organizer, entryOf } = await rideHome();
    const seat = await askForSeat();
    for (const action of ['undo-checkin', 'hold'])
      await organizer.post(`/registrations/${child.id}/${action}`);
    expect(await boardSeat(seat)).toMatchObject({ result: 'ok' });
    expect(await entryOf(child)).toMatchObject({ status: 'pending', presence: 'gone' });
  });

  test('the driver leaves when the car does', async () => {
    const { driver, scan, ride, entryOf } = await rideHome();
    await scan(driver.tickets[0].code);
    await driver.post(`/rides/${ride.id}/depart`);
    expect(await entryOf(driver.tickets[0])).toMatchObject({ presence: 'gone' });
    await driver.post(`/rides/${ride.id}/undo-departure`);
    expect(await entryOf(driver.tickets[0])).toMatchObject({ presence: 'onSite' });
  });
});
