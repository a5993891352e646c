import { createCamp, inDays, registeredFamily } from './scenes';

/** A camp under way with one family. `verdict` gives the organizer's answer from a gate, red or green. */
export async function gateWithFamily(server, ...names) {
  const scene = await createCamp(server, { startDate: inDays(-1) });
  const { organizer, camp, path } = scene;
  const family = await registeredFamily(server, camp, ...names);
  const verdict = async (route, body) =>
    (await organizer.call('post', route, { campId: camp.id, ...body })).body;
  return {
    ...scene,
    family,
    ticket: family.tickets[0],
    child: family.tickets[1],
    verdict,
    leave: (code, extra) => verdict('/checkout', { code, ...extra }),
    counts: () => organizer.get(`${path}/arrivals`),
    entryOf: async ({ id }) =>
      (await organizer.items(`${path}/roster?q=${id}`)).find((entry) => entry.id === id),
    /** Oldest first. */
    log: async () => (await organizer.items(`${path}/scans`)).reverse(),
    addPeople: async (...people) =>
      (await organizer.post(`${path}/households`, { people, phone: '555 0100' })).items,
  };
}
