import { createCamp, inDays, registeredFamily } from './scenes';

export const rideInput = (vehicle, details) => ({
  vehicleId: vehicle.id,
  departAt: `${inDays(10)}T17:00:00Z`,
  pickupLabel: 'Rua Secreta 12',
  pickupLat: -22.90561,
  pickupLng: -47.06077,
  direction: 'toCamp',
  ...details,
});

/** A driver with one child, a vehicle and a ride, in a new camp or the one given. */
export async function createRide(server, { seats = 4, scene, ...details } = {}) {
  const where = scene ?? (await createCamp(server));
  const driver = await registeredFamily(server, where.camp, 'Dora Driver', 'Dino Driver');
  await driver.patch('/me', { phone: '+55 19 5550 1234' });
  const vehicle = await driver.post('/vehicles', { model: 'Blue van', plate: 'ABC1D23', seats });
  const ride = await driver.post(`${where.path}/rides`, rideInput(vehicle, details));
  const seatsPath = `/rides/${ride.id}/seats`;
  const invite = (member) => driver.post(seatsPath, { passengerType: 'member', userId: member.id });

  /** A new member with a confirmed seat. */
  async function passenger(...names) {
    const member = await registeredFamily(server, where.camp, ...names);
    const seat = await member.post(`/seats/${(await invite(member)).id}/accept`);
    return { ...member, seat, ticket: await boardingTicket(member) };
  }

  return {
    ...where,
    driver,
    vehicle,
    ride,
    seatsPath,
    invite,
    passenger,
    seenBy: async (user = driver) =>
      (await user.items(`${where.path}/rides`)).find(({ id }) => id === ride.id),
    board: async (code, extra) =>
      (await driver.call('post', '/boarding', { code, rideId: ride.id, ...extra })).body,
  };
}

export const boardingTicket = async (member) =>
  (await member.items('/tickets')).find(({ kind }) => kind === 'boarding');

export const childOf = (family) => ({ passengerType: 'family', familyMemberId: family.children[0].id });
export const SELF = { passengerType: 'member' };

export const hoursAfter = ({ departAt }, hours) =>
  new Date(Date.parse(departAt) + hours * 3_600_000).toISOString();
