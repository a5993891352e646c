import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { tally, times } from '../support/client';
import { boardingTicket, childOf, createRide, rideInput } from '../support/rides';
import { inDays } from '../support/scenes';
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
    const home = await driver.post(
      `${path}/rides`,
      rideInput(vehicle, { direction: 'fromCamp', departAt: `${inDays(14)}T17:00:00Z` }),
    );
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
    await driver.post(`/seats/${leaver.seat.id}/undo-boarding`);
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

  test('a hold is met at the car, before the journey', async () => {
    const { passenger, organizer, board } = await createRide(server);
    const { ticket, tickets } = await passenger();
    await organizer.post(`/registrations/${tickets[0].id}/hold`, { reason: 'Unpaid' });
    const verdict = await board(ticket.code);
    expect([verdict.reason, verdict.holdReason]).toEqual(['pending', undefined]);
  });

  test('whoever did not board is marked in the gate’s household list, and is red at the car', async () => {
    const { driver, seatsPath, ride, scan } = await createRide(server);
    const seat = await driver.post(seatsPath, childOf(driver));
    await driver.post(`/rides/${ride.id}/depart`);
    expect((await scan(driver.tickets[0].code)).household).toMatchObject([{ didNotBoard: true }]);
    expect(await driver.outcome('post', `/seats/${seat.id}/board`)).toBe('409 ride_departed');
  });

  test('a child who is deleted while aboard stays named; once the boarding is undone, their code is red', async () => {
    const { driver, seatsPath, organizer, path, scan } = await createRide(server);
    const seat = await driver.post(seatsPath, childOf(driver));
    await driver.post(`/seats/${seat.id}/board`);
    await driver.delete(`/family/${driver.children[0].id}`);
    expect(await organizer.items(`${path}/roster?status=onTheWay`)).toMatchObject([
      { personName: 'Dino Driver' },
    ]);
    await driver.post(`/seats/${seat.id}/undo-boarding`);
    expect(await scan(driver.tickets[1].code)).toMatchObject({ reason: 'cancelled', personName: '' });
    const { seats } = await organizer.get(`/registrations/${driver.tickets[1].id}/history`);
    expect(seats.map(({ to }) => to)).toEqual(['confirmed', 'boarded', 'confirmed', 'declined']);
  });

  test('a deletion that races a boarding scan comes before it or after it', async () => {
    const scene = await createRide(server);
    for (const delayMs of times(8)) {
      const { driver, seatsPath, board, seenBy } = await createRide(server, { scene });
      await driver.post(seatsPath, childOf(driver));
      const { code } = await boardingTicket(driver);
      const [{ result }] = await Promise.all([
        sleep(delayMs).then(() => board(code)),
        driver.delete(`/family/${driver.children[0].id}`),
      ]);
      const aboard = (await seenBy()).seats.filter(({ status }) => status === 'boarded');
      expect([['ok', 'Dino Driver'], ['invalid']]).toContainEqual([
        result,
        ...aboard.map(({ personName }) => personName),
      ]);
    }
  });
});
