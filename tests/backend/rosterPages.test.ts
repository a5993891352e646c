import { array, constantFrom, nat, sample, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { exportRoster } from '@/backend/services/roster/exports';
import { formatTicketNumber } from '@/utils/ticketCode';
import { createDesk } from '../support/desk';
import { registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const idsOf = (people) => people.map(({ id }) => id).sort();

onBothDatabases((server) => {
  /** Reads every page, and runs `between` before each but the first. */
  async function walk({ roster }, between) {
    let page = await roster();
    const people = [...page.items];
    while (page.nextCursor) {
      await between(page.items);
      page = await roster({ cursor: page.nextCursor });
      expect(page.items.length).toBeGreaterThan(0);
      people.push(...page.items);
    }
    return people;
  }

  test('pages hold everyone once, whoever is renamed between them', async () => {
    const desk = await createDesk(server);
    const crowd = await desk.addCrowd(310);
    expect((await walk(desk, () => undefined)).map(({ id }) => id)).toEqual(crowd.map(({ id }) => id));

    const newName = constantFrom('Aaron', 'Person 099', 'Person 200', 'Zoé', '李');
    const renames = sample(tuple(newName, array(tuple(nat(309), newName), { maxLength: 4 })), {
      numRuns: 12,
    });
    const rename = ({ id }, name) => desk.organizer.patch(`/registrations/${id}`, { name });
    while (renames.length > 0) {
      const people = await walk(desk, async (page) => {
        const [forLast, others] = renames.pop();
        await rename(page.at(-1), forLast);
        for (const [index, name] of others) await rename(crowd[index], name);
      });
      expect(idsOf(people)).toEqual(idsOf(crowd));
    }
  });

  test('pages hold everyone once when accounts are deleted between them, and a page can be asked for twice', async () => {
    const desk = await createDesk(server);
    const crowd = await desk.addCrowd(120);
    const atTheEdge = await registeredFamily(server, desk.camp, 'Person 098 a', 'Person 098 b');
    const atTheEnd = await registeredFamily(server, desk.camp, 'Zara');
    const { nextCursor: cursor } = await desk.roster();
    expect((await desk.roster({ cursor })).items).toEqual((await desk.roster({ cursor })).items);
    const people = await walk(desk, () => Promise.all([atTheEdge.delete('/me'), atTheEnd.delete('/me')]));
    expect(idsOf(people)).toEqual(idsOf([...crowd, ...atTheEdge.tickets, ...atTheEnd.tickets]));
  });

  test('a cursor that this server never gave goes on from its place, and nonsense is refused', async () => {
    const { addCrowd, names, organizer, path } = await createDesk(server);
    const [, { id }] = await addCrowd(4);
    const cursor = Buffer.from(`${crypto.randomUUID()} ${id} person001`).toString('base64url');
    expect(await names({ cursor })).toEqual(['Person 002', 'Person 003']);
    for (const query of ['cursor=nonsense', 'only=tall', 'status=asleep'])
      expect(await organizer.outcome('get', `${path}/roster?${query}`)).toBe('400 invalid_value');
  });

  test('an export holds everyone once, though people are renamed and deleted while it runs', async () => {
    const { camp, addCrowd, organizer } = await createDesk(server);
    const crowd = await addCrowd(130);
    const leaver = await registeredFamily(server, camp, 'Zara', 'Zeno');
    let csv = '';
    await exportRoster(
      server.backend,
      camp.id,
      { filter: {}, format: 'csv', language: 'en' },
      async ({ content }) => {
        for await (const part of content) {
          csv += part;
          if (!part.includes('Person 000')) continue;
          await organizer.patch(`/registrations/${crowd[0].id}`, { name: 'Zoé' });
          await organizer.patch(`/registrations/${crowd[129].id}`, { name: 'Aaron' });
          await leaver.delete('/me');
        }
      },
    );
    const numbers = csv
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',')[1]);
    expect(numbers).toEqual([...crowd, ...leaver.tickets].map(({ id }) => formatTicketNumber(id)));
    expect(csv).toContain('Aaron');
    expect(csv).not.toContain('Zeno');
  });
});
