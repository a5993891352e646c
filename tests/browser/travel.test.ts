import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { control, goOffline, holdUp, press, see, seeVerdict, type } from '../support/pages';
import { childOf, createRide, hoursAfter, rideInput } from '../support/rides';
import { createCamp, registeredFamily } from '../support/scenes';

inBrowser('travel', (server, open) => {
  test('a driver fills a 4-seat vehicle with 3 passengers; the ride shows full and refuses a request', async () => {
    const { camp } = await createCamp(server);
    const at = `camps/${camp.id}/travel`;
    const driver = await open({ as: await registeredFamily(server, camp, 'Dora', 'Dino', 'Duda'), at });
    const member = await open({ as: await registeredFamily(server, camp, 'Marta', 'Mia'), at });
    await press(driver, 'Offer a ride');
    await type(driver, 'Model', 'Blue van');
    await type(driver, 'Plate', 'AA-12-BB');
    await press(driver, '4', 'radio');
    await press(driver, 'Save');
    await type(driver, 'Time, in the camp’s zone', '14:30');
    await type(driver, 'Search for a town', 'SETUBAL');
    await press(driver, /^Setúbal, .*Portugal/);
    await type(driver, 'Where exactly', 'Church car park');
    await press(driver, 'Save');
    await press(driver, /Setúbal → camp.*14:30/);
    await see(driver, /Church car park, Setúbal.*\(38\.\d{4}, -8\.\d{4}\)/);
    for (const name of ['Dino', 'Duda']) {
      await press(driver, 'Add family passenger');
      await press(driver, name);
    }

    await press(member, /Setúbal → camp.*1 seat free/);
    await press(member, 'Request a seat');
    await press(member, 'Marta');
    await press(member, 'Request a seat');
    await press(driver, 'Answer');
    await press(driver, 'Accept');
    await see(driver, /^Full$/);
    await press(member, 'Mia');
    await see(member, 'not enough seats');
    await see(member, /^Full$/);
  });

  test('an invitation reaches a member live, and declining frees the seat', async () => {
    const { camp, ride, ...scene } = await createRide(server, { seats: 2 });
    const member = await open({ as: await registeredFamily(server, camp, 'Hélène Roy'), at: 'tickets' });
    await see(member, 'Confirmed');
    const driver = await open({ as: scene.driver, at: `camps/${camp.id}/rides/${ride.id}` });
    await press(driver, 'Invite member');
    await type(driver, 'Search members', 'helene');
    await press(driver, /^Hélène Roy/);
    await see(member, 'You are invited to a ride');
    await press(member, 'Open');
    await see(driver, /^Full$/);
    await press(member, 'Answer');
    await press(member, 'Decline');
    await see(driver, '1 seat free');
  });

  test('the pickup can be the current position, and is search alone when location is denied', async () => {
    const { camp, driver } = await createRide(server);
    const at = `camps/${camp.id}/travel`;
    const allowed = await open({
      as: driver,
      at,
      permissions: ['geolocation'],
      geolocation: { latitude: 46.2, longitude: 6.15 },
    });
    await press(allowed, 'Offer a ride');
    await press(allowed, 'Use my position');
    await see(allowed, '(46.2000, 6.1500)');

    // Granting one permission denies the others.
    const denied = await open({ as: driver, at, permissions: ['midi'] });
    await press(denied, 'Offer a ride');
    await type(denied, 'Search for a town', 'genève');
    await control(denied, /^Genève/).waitFor();
    expect(await control(denied, 'Use my position').count()).toBe(0);
  });

  test('a passenger boards from the QR on their own screen, once, and on that ride alone', async () => {
    const { camp, ride, path, vehicle, seatsPath, ...scene } = await createRide(server);
    await scene.driver.post(seatsPath, childOf(scene.driver));
    const home = await scene.driver.post(
      `${path}/rides`,
      rideInput(vehicle, { direction: 'fromCamp', departAt: hoursAfter(ride, 72) }),
    );
    const passenger = await open({ as: await scene.passenger('Ana Lima'), at: 'tickets' });
    await see(passenger, '1 of 2');
    await goOffline(passenger);
    await passenger.reload();
    await press(passenger, 'Next');
    await see(passenger, 'Blue van · ABC1D23');
    const picture = await control(passenger, 'QR code of Ana Lima', 'img').screenshot();
    await passenger.context().setOffline(false);

    const driver = await open({ as: scene.driver, at: `camps/${camp.id}/rides/${ride.id}`, camera: true });
    await holdUp(driver, picture);
    await press(driver, 'Scan boarding tickets');
    await seeVerdict(driver, 'green', 'Ana Lima');
    await see(driver, '1 of 2 aboard');
    await see(passenger, 'Boarded at');
    await press(driver, 'Back');
    await press(driver, 'Mark as departed');
    await see(driver, 'Not aboard: Dino Driver');
    await press(driver, 'Scan boarding tickets');
    await seeVerdict(driver, 'red', 'Already boarded at');
    await driver.goto(`camps/${camp.id}/rides/${home.id}/boarding`);
    await holdUp(driver, picture);
    await seeVerdict(driver, 'red', 'Ticket for another ride');

    const desk = await open({ as: scene.organizer, at: `camps/${camp.id}/roster` });
    await press(desk, 'On the way', 'radio');
    expect(await control(desk, /^Ana Lima/).textContent()).toMatch(
      /Campinas → camp.*Dora Driver · \+55 19 5550 1234/,
    );
  });
});
