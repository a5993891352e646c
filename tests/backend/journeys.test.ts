import { expect, test } from 'vitest';
import { listen } from '../support/client';
import { boardingTicket, createRide, hoursAfter, SELF } from '../support/rides';
import { inDays, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const ownPlace = (member) => `/registrations/${member.tickets[0].id}`;
const rosterEntry = async ({ organizer, path }, member) =>
  (await organizer.items(`${path}/roster`)).find(({ id }) => id === member.tickets[0].id);
const newsFor = async (user) => (await user.items('/ride-notices')).map(({ kind }) => kind);

const DROPS = [
  ['cancelling the ride', ({ driver, ride }) => driver.call('post', `/rides/${ride.id}/cancel`)],
  ['deleting the vehicle', ({ driver, vehicle }) => driver.call('delete', `/vehicles/${vehicle.id}`)],
  ['deleting the driver', ({ driver }) => driver.call('delete', '/me')],
  ['the family’s cancellation', (_scene, member) => member.call('post', `${ownPlace(member)}/cancel`)],
  [
    'an organizer’s cancellation',
    ({ organizer }, member) => organizer.call('post', `${ownPlace(member)}/cancel`),
  ],
];

onBothDatabases((server) => {
  test.each(DROPS)('%s is refused, naming who is aboard', async (_case, drop) => {
    const scene = await createRide(server);
    const [member, waiting] = [await scene.passenger('Ana Lima'), await scene.passenger('Bia Luz')];
    await scene.board(member.ticket.code);
    expect(await drop(scene, member)).toMatchObject({
      status: 409,
      body: { reason: 'passengers_aboard', names: ['Ana Lima'] },
    });
    expect((await rosterEntry(scene, member)).ride).toMatchObject({ driverName: 'Dora Driver' });
    expect(await boardingTicket(waiting)).toEqual(waiting.ticket);
  });

  test.each(DROPS)('%s and a boarding scan happen in one order or the other', async (_case, drop) => {
    for (let delay = 0; delay < 24; delay += 8) {
      const scene = await createRide(server);
      const member = await scene.passenger();
      const [{ status }, { result }] = await Promise.all([
        drop(scene, member),
        new Promise((resolve) => setTimeout(resolve, delay))
          .then(() => scene.organizer.call('post', '/boarding', { code: member.ticket.code }))
          .then(({ body }) => body),
      ]);
      const isOnTheWay = (await rosterEntry(scene, member)).ride !== null;
      expect([
        [409, 'ok', true],
        [200, 'invalid', false],
      ]).toContainEqual([status, result, isOnTheWay]);
    }
  });

  test.each([
    ['check-in', 'toCamp', ({ scan }, member) => scan(member.tickets[0].code)],
    ['the camp’s end', 'toCamp', () => server.setClock(`${inDays(16)}T00:00:00Z`)],
    ['a day on the road', 'fromCamp', ({ ride }) => server.setClock(hoursAfter(ride, 25))],
  ])('being aboard ends with %s', async (_case, direction, finish) => {
    const scene = await createRide(server, { direction });
    const member = await scene.passenger();
    await scene.board(member.ticket.code);
    server.setClock(hoursAfter(scene.ride, 23));
    const removal = () => scene.driver.outcome('delete', `/vehicles/${scene.vehicle.id}`);
    expect(await removal()).toBe('409 passengers_aboard');
    await finish(scene, member);
    expect(await removal()).toBe('200');
    expect((await scene.seenBy(member)).seats).toMatchObject([{ status: 'boarded' }]);
  });

  test('whoever is left behind is told, is marked on the roster, and can take another seat', async () => {
    const scene = await createRide(server);
    const member = await scene.passenger();
    await scene.driver.post(`/rides/${scene.ride.id}/depart`);
    expect(await newsFor(member)).toEqual(['did_not_board']);
    expect(await rosterEntry(scene, member)).toMatchObject({ didNotBoard: true, ride: null });
    expect(await rosterEntry(scene, scene.driver)).toMatchObject({ ride: { isDriver: true } });
    expect((await scene.seenBy()).seats).toMatchObject([{ endedBy: 'departure' }]);

    const other = await createRide(server, { scene });
    await member.post(`/seats/${(await other.invite(member)).id}/accept`);
    expect(await rosterEntry(scene, member)).toMatchObject({ didNotBoard: false });
  });

  test('undoing a departure brings back tickets and invitations, except for whoever has moved on', async () => {
    const scene = await createRide(server, { seats: 6 });
    const [stays, moves, cancels] = [
      await scene.passenger(),
      await scene.passenger(),
      await scene.passenger(),
    ];
    const invited = await registeredFamily(server, scene.camp);
    const invitation = await scene.invite(invited);
    await scene.driver.post(`/rides/${scene.ride.id}/depart`);
    await (await createRide(server, { scene })).invite(moves);
    await cancels.post(`${ownPlace(cancels)}/cancel`);

    const ride = await scene.driver.post(`/rides/${scene.ride.id}/undo-departure`);
    expect(ride).toMatchObject({ status: 'open', markedDeparted: false, seatsFree: 3 });
    expect(await newsFor(stays)).toEqual(['departure_undone']);
    expect(await scene.board(stays.ticket.code)).toMatchObject({ result: 'ok' });
    expect(await invited.post(`/seats/${invitation.id}/accept`)).toMatchObject({ status: 'confirmed' });
    expect(await rosterEntry(scene, scene.driver)).toMatchObject({ ride: null });
  });

  test('undoing a boarding after the departure leaves no valid ticket for a car that is gone', async () => {
    const scene = await createRide(server);
    const member = await scene.passenger();
    await scene.board(member.ticket.code);
    await scene.driver.post(`/rides/${scene.ride.id}/depart`);
    await scene.driver.post(`/seats/${member.seat.id}/undo-boarding`);
    expect(await rosterEntry(scene, member)).toMatchObject({ didNotBoard: true, ride: null });
    expect(await scene.board(member.ticket.code)).toMatchObject({ reason: 'ride_departed' });
  });

  test('a car is late once its time has passed, and is cancelled with its vehicle', async () => {
    const scene = await createRide(server);
    const member = await scene.passenger();
    const isLateAfter = async (hours) => {
      server.setClock(hoursAfter(scene.ride, hours));
      return (await scene.seenBy(member)).isLate;
    };
    expect([await isLateAfter(-1), await isLateAfter(25), await isLateAfter(1)]).toEqual([
      false,
      false,
      true,
    ]);
    await scene.driver.delete(`/vehicles/${scene.vehicle.id}`);
    expect(await scene.seenBy(member)).toMatchObject({ status: 'cancelled', isLate: false });
    expect(await newsFor(member)).toEqual(['ride_cancelled']);
    expect((await boardingTicket(member)).code).toBeNull();
  });

  test('a held driver keeps their own ride, hears of it, and sees no other', async () => {
    const scene = await createRide(server);
    const { organizer, driver, path, camp } = scene;
    await createRide(server, { scene });
    const [asker, idle] = [await registeredFamily(server, camp), await registeredFamily(server, camp)];
    for (const { id } of [...driver.tickets, ...idle.tickets])
      await organizer.post(`/registrations/${id}/hold`);
    const live = await listen(driver);
    const request = await asker.post(scene.seatsPath, SELF);
    expect(await live.settled()).toContainEqual({ name: 'changed', topic: 'rides', campId: camp.id });
    expect(await driver.items(`${path}/rides`)).toMatchObject([{ id: scene.ride.id }]);
    await driver.post(`/seats/${request.id}/accept`);
    expect(await scene.board((await boardingTicket(asker)).code)).toMatchObject({ result: 'ok' });
    expect(await idle.outcome('get', `${path}/rides`)).toBe('403 forbidden');
  });

  test('notices wait until they are seen, and an unchanged save tells nobody', async () => {
    const { driver, ride, vehicle, camp, seatsPath, passenger } = await createRide(server);
    const [leaver, asker] = [await passenger('Leo Sá'), await registeredFamily(server, camp, 'Ada')];
    await leaver.post(`${ownPlace(leaver)}/cancel`);
    const [notice] = await driver.items('/ride-notices');
    expect(notice).toMatchObject({
      kind: 'declined',
      personName: 'Leo Sá',
      rideId: ride.id,
      campId: camp.id,
    });
    await asker.post('/ride-notices/seen', { ids: [notice.id] });
    expect(await newsFor(driver)).toEqual(['declined']);
    await driver.post('/ride-notices/seen', { ids: [notice.id] });
    expect(await newsFor(driver)).toEqual([]);

    await asker.post(seatsPath, SELF);
    await driver.patch(`/rides/${ride.id}`, ride);
    await driver.patch(`/vehicles/${vehicle.id}`, vehicle);
    expect(await newsFor(asker)).toEqual([]);
    await driver.patch(`/rides/${ride.id}`, { departAt: hoursAfter(ride, 2) });
    expect([await newsFor(asker), await newsFor(driver)]).toEqual([['ride_changed'], ['requested']]);
  });
});
