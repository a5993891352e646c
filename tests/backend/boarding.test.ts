import { expect, test } from 'vitest';
import { tally, times } from '../support/client';
import { boardingTicket, childOf, createRide, rideInput } from '../support/rides';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('a confirmed seat has a ticket that names driver, vehicle, plate, pickup and time', async () => {
    const { passenger, ride } = await createRide(server);
    const { ticket, seat } = await passenger();
    expect(ticket).toMatchObject({
      id: seat.id,
      driverName: 'Dora Driver',
      vehicleModel: 'Blue van',
      plate: 'ABC1D23',
      pickupLabel: 'Rua Secreta 12',
      departAt: ride.departAt,
    });
    expect(ticket.code).toMatch(new RegExp(`^${ride.id}:${seat.id}:\\w{32}$`));
  });

  test('driver and organizer scanning at once board a passenger once, and the winner’s retry is green', async () => {
    const { passenger, driver, organizer } = await createRide(server);
    const { code } = (await passenger()).ticket;
    const attempt = (index) =>
      [driver, organizer][index % 2].outcome('post', '/boarding', { code, attemptId: `try ${index}` });
    const outcomes = await Promise.all(times(32).map(attempt));
    expect(tally(outcomes)).toEqual({ 200: 1, '409 already_boarded': 31 });
    expect(await attempt(outcomes.indexOf('200'))).toBe('200');
  });

  test('each red has its reason', async () => {
    const { passenger, driver, vehicle, path, board, scan, invite, ride } = await createRide(server, {
      seats: 8,
    });
    const [plain, leaver, reissuer, cancelled] = [
      await passenger(),
      await passenger(),
      await passenger(),
      await passenger(),
    ];
    const home = await driver.post(`${path}/rides`, rideInput(vehicle, { direction: 'fromCamp' }));
    await leaver.post(`/seats/${leaver.seat.id}/decline`);
    await reissuer.post(`/seats/${reissuer.seat.id}/reissue`);
    await cancelled.post(`/registrations/${cancelled.tickets[0].id}/cancel`);

    expect(await board(plain.ticket.code, { rideId: home.id })).toEqual({
      result: 'invalid',
      reason: 'wrong_ride',
    });
    expect(await board(plain.tickets[0].code)).toEqual({ result: 'invalid', reason: 'wrong_ticket_kind' });
    expect(await scan(plain.ticket.code)).toEqual({ result: 'invalid', reason: 'wrong_ticket_kind' });
    expect((await board(leaver.ticket.code)).reason).toBe('seat_not_confirmed');
    expect((await board(reissuer.ticket.code)).reason).toBe('replaced');
    expect((await board(cancelled.ticket.code)).reason).toBe('cancelled');

    await leaver.post(`/seats/${(await invite(leaver)).id}/accept`);
    expect((await board(leaver.ticket.code)).reason).toBe('replaced');
    expect((await board((await boardingTicket(leaver)).code)).result).toBe('ok');
    await driver.post(`/rides/${ride.id}/cancel`);
    expect((await board(plain.ticket.code)).reason).toBe('ride_cancelled');
  });

  test('a driver scans for their own ride alone', async () => {
    const scene = await createRide(server);
    const other = await createRide(server, { scene });
    const { ticket, seat } = await scene.passenger();
    expect(await other.driver.outcome('post', '/boarding', { code: ticket.code })).toBe('403 forbidden');
    expect(await other.driver.outcome('post', `/seats/${seat.id}/board`)).toBe('403 forbidden');
  });

  test('a late car still boards; the passenger is on the way until checked in; the log has each step', async () => {
    const { passenger, driver, organizer, path, board, scan, ride } = await createRide(server);
    const member = await passenger('Ana');
    const onTheWay = () => organizer.items(`${path}/roster?status=onTheWay`);
    server.setClock(Date.parse(ride.departAt) + 3_600_000);
    await driver.post(`/seats/${member.seat.id}/board`);
    await driver.post(`/seats/${member.seat.id}/undo-boarding`);
    expect(await onTheWay()).toEqual([]);
    await board(member.ticket.code);
    expect(await onTheWay()).toMatchObject([
      { personName: 'Ana', status: 'confirmed', ride: { id: ride.id, driverPhone: '+55 19 5550 1234' } },
    ]);
    await scan(member.tickets[0].code);
    expect(await onTheWay()).toEqual([]);
    expect((await organizer.items(`${path}/scans`)).map(({ kind, result }) => `${kind} ${result}`)).toEqual([
      'checkin ok',
      'boarding ok',
      'boarding undone',
      'boarding ok',
    ]);
  });

  test('a child who is deleted while aboard stays in the count, unnamed', async () => {
    const { driver, seatsPath, seenBy, organizer, path } = await createRide(server);
    await driver.post(`/seats/${(await driver.post(seatsPath, childOf(driver))).id}/board`);
    await driver.delete(`/family/${driver.children[0].id}`);
    expect((await seenBy()).seats).toMatchObject([{ personName: '', status: 'boarded' }]);
    expect(await organizer.items(`${path}/roster?status=onTheWay`)).toMatchObject([{ personName: '' }]);
  });
});
