import { expect, test } from 'vitest';
import { boardingTicket, childOf, createRide } from '../support/rides';
import { registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const seatBy = ({ organizer, ride }, registrationId) =>
  organizer.call('post', `/rides/${ride.id}/passengers`, { registrationId });

async function addAtDesk({ organizer, path }, person) {
  const { items } = await organizer.post(`${path}/households`, { phone: '555 0101', people: [person] });
  return items[0];
}

onBothDatabases((server) => {
  test('an organizer seats someone with no account, takes them off, and hears their news', async () => {
    const scene = await createRide(server, { seats: 2 });
    const { organizer, driver, path } = scene;
    const guest = await addAtDesk(scene, { name: 'Vó Zilda', isChild: false });
    const withoutRide = async () =>
      (await organizer.items(`${path}/roster?only=noRideThere`)).map(({ personName }) => personName);
    expect(await withoutRide()).toEqual(['Dino Driver', 'Vó Zilda']);

    const { body: seat } = await seatBy(scene, guest.id);
    expect(await withoutRide()).toEqual(['Dino Driver']);
    expect((await scene.seenBy()).seats).toMatchObject([{ status: 'confirmed', phone: '555 0101' }]);
    expect((await seatBy(scene, driver.tickets[1].id)).body.reason).toBe('seat_limit');
    expect(await organizer.post(`/seats/${seat.id}/decline`)).toMatchObject({ endedBy: 'organizer' });
    expect(await driver.items('/ride-notices')).toMatchObject([{ kind: 'unseated' }]);

    await seatBy(scene, guest.id);
    await driver.post(`/rides/${scene.ride.id}/depart`);
    expect(await organizer.items('/ride-notices')).toContainEqual(
      expect.objectContaining({ kind: 'did_not_board', personName: 'Vó Zilda' }),
    );
  });

  test('an organizer keeps the rules of a seat, and a hold stops no ride home', async () => {
    const scene = await createRide(server);
    const home = await createRide(server, { scene, direction: 'fromCamp' });
    const [seated, elsewhere] = [await scene.passenger(), await createRide(server)];
    const [held] = (await registeredFamily(server, scene.camp)).tickets;
    await scene.organizer.post(`/registrations/${held.id}/hold`);
    const reasons = [];
    for (const { id } of [
      scene.driver.tickets[0],
      seated.tickets[0],
      elsewhere.driver.tickets[1],
      held,
      { id: 'NOBODY' },
    ])
      reasons.push((await seatBy(scene, id)).body.reason);
    expect(reasons).toEqual(['driver_is_passenger', 'already_seated', ...Array(3).fill('not_registered')]);
    expect((await seatBy(home, held.id)).body).toMatchObject({ status: 'confirmed', isHeld: false });
  });

  test('a family names the driver by asking or accepting, and an organizer cannot do it for them', async () => {
    const scene = await createRide(server, { direction: 'fromCamp' });
    const [asks, isGiven] = [
      await registeredFamily(server, scene.camp, 'Ana', 'Bia'),
      await registeredFamily(server, scene.camp, 'Eva', 'Ivo'),
    ];
    await asks.post(scene.seatsPath, childOf(asks));
    expect((await seatBy(scene, asks.tickets[1].id)).body.familyAgreed).toBe(true);
    const accept = `/seats/${(await seatBy(scene, isGiven.tickets[1].id)).body.id}/accept`;
    const ticket = await boardingTicket(isGiven);
    expect((await scene.driver.post(accept)).familyAgreed).toBe(false);
    expect((await isGiven.post(accept)).familyAgreed).toBe(true);
    expect(await scene.board(ticket.code)).toMatchObject({ result: 'ok' });
  });

  test('after a merge, a family keeps its seat and can ask for another', async () => {
    const scene = await createRide(server);
    const home = await createRide(server, { scene, direction: 'fromCamp' });
    const family = await registeredFamily(server, scene.camp, 'Ana', 'Bia Lima');
    await scene.driver.post(`/seats/${(await family.post(scene.seatsPath, childOf(family))).id}/accept`);
    const { code } = await boardingTicket(family);
    const kept = await addAtDesk(scene, { name: 'Bia Lima', birthDate: family.children[0].birthDate });
    await scene.organizer.post(`/registrations/${family.tickets[1].id}/merge`, { intoId: kept.id });

    expect((await scene.seenBy(family)).seats).toMatchObject([{ registrationId: kept.id, mine: true }]);
    expect((await boardingTicket(family)).code).toBe(code);
    expect(await scene.board(code)).toMatchObject({ result: 'ok' });
    expect(await family.post(home.seatsPath, childOf(family))).toMatchObject({
      registrationId: kept.id,
      mine: true,
      familyAgreed: false,
    });
  });
});
