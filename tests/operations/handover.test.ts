import { mkdirSync, readdirSync } from 'node:fs';
import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { backUpTo, handOverTo, restoreFrom } from '@/backend/commands/copies';
import { mediaFolder } from '@/backend/config/paths';
import { findObjection } from '@/backend/services/operations/restoreRules';
import { caller, inParallel, signIn, times } from '../support/client';
import { onBothStores } from '../support/computers';
import { add, formWith, PHOTO } from '../support/content';
import { gatePass } from '../support/passes';
import { createCamp, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

const [IN_ALREADY, READ_ONLY] = ['409 already_checked_in', '503 handed_over'];

const restore = ({ settings }, folder, takeBack = false) => restoreFrom(settings, folder, takeBack);

async function copyOut(command, { settings }) {
  const folder = tempFolder();
  await command(settings, folder);
  return folder;
}

onBothStores((computer) => {
  /** A camp on the usual server, and an empty laptop. Both servers run throughout. */
  async function twoComputers(people = 3) {
    const [home, laptop] = [await computer(), await computer()];
    const servers = [await home.serve(), await laptop.serve()];
    const scene = await createCamp(servers[0]);
    const family = await registeredFamily(servers[0], scene.camp, ...times(people).map((n) => `Person ${n}`));
    for (const [index, place] of [home, laptop].entries()) {
      place.gate = caller(servers[index].url, scene.organizer.token);
      place.scan = ({ code }) => place.gate.outcome('post', '/checkin', { code });
    }
    return { home, laptop, scene, family, tickets: family.tickets };
  }

  test('a handover in mid-rush carries every green, and the source then only reads', async () => {
    const { home, laptop, scene, family, tickets } = await twoComputers(60);
    const volunteer = await gatePass(home.gate, scene);
    let leaving;
    const atHome = await inParallel(4, tickets, async (ticket, index) => {
      if (index === 10) leaving = copyOut(handOverTo, home);
      if (index >= 55) await leaving;
      return home.scan(ticket);
    });
    expect([...new Set(atHome)]).toEqual(['200', READ_ONLY]);
    await restore(laptop, await leaving);
    expect(await inParallel(4, tickets, laptop.scan)).toEqual(
      atHome.map((first) => (first === '200' ? IN_ALREADY : '200')),
    );

    expect(await home.gate.get('/health')).toMatchObject({ handedOverAt: expect.any(String) });
    expect(await laptop.gate.get('/health')).toMatchObject({ handedOverAt: null });
    expect(await family.outcome('post', `${scene.path}/messages`, { text: 'Hello' })).toBe(READ_ONLY);
    expect(await family.outcome('delete', '/me')).toBe(READ_ONLY);
    expect(await (await signIn(family, family.idToken)).items('/tickets')).toHaveLength(60);
    expect(await volunteer.outcome('get', '/gate-pass')).toBe('200');
    expect(await volunteer.outcome('post', '/checkin', { code: tickets[59].code })).toBe(READ_ONLY);
  });

  test('handed back, the source has all that happened on the laptop, and the laptop only reads', async () => {
    const {
      home,
      laptop,
      scene,
      tickets: [ana, bia],
    } = await twoComputers();
    const photos = `/albums/${(await add(scene, 'albums')).id}/photos`;
    const unwanted = await home.gate.post(photos, formWith(PHOTO));
    await restore(laptop, await copyOut(handOverTo, home));
    await laptop.scan(ana);
    await laptop.gate.delete(`/photos/${unwanted.id}`);
    const taken = await laptop.gate.post(photos, formWith(PHOTO));

    await restore(home, await copyOut(handOverTo, laptop));
    expect([await home.scan(ana), await laptop.scan(bia), await home.scan(bia)]).toEqual([
      IN_ALREADY,
      READ_ONLY,
      '200',
    ]);
    expect(await home.gate.outcome('get', taken.url)).toBe('200');
    expect(readdirSync(mediaFolder(home.settings))).toEqual(readdirSync(mediaFolder(laptop.settings)));
  });

  test('a copy that would lose check-ins, or open a second gate, is refused', async () => {
    const {
      home,
      laptop,
      tickets: [ana, bia, caio],
    } = await twoComputers();
    const lastWeek = await copyOut(backUpTo, home);
    await home.scan(ana);
    const outward = await copyOut(handOverTo, home);
    await restore(laptop, outward);
    await laptop.scan(bia);
    const saturday = await copyOut(backUpTo, laptop);

    await expect(restore(laptop, outward, true)).rejects.toThrow('newer check-ins (1)');
    await expect(restore(home, lastWeek, true)).rejects.toThrow('newer check-ins (1)');
    await expect(restore(home, outward)).rejects.toThrow('the data that left here');
    await expect(restore(home, saturday)).rejects.toThrow('may still be letting people in');
    expect([await laptop.scan(bia), await home.scan(caio)]).toEqual([IN_ALREADY, READ_ONLY]);

    await restore(home, saturday, true);
    expect([await home.scan(bia), await home.scan(caio)]).toEqual([IN_ALREADY, '200']);
  });

  test('a backup of a read-only server restores as read-only', async () => {
    const { home, laptop, tickets } = await twoComputers();
    await copyOut(handOverTo, home);
    await restore(laptop, await copyOut(backUpTo, home));
    expect(await laptop.scan(tickets[0])).toBe(READ_ONLY);
  });

  test('a handover that cannot make its copy leaves the gate open', async () => {
    const { home, tickets } = await twoComputers();
    mkdirSync(`${mediaFolder(home.settings)}/unreadable as a file`);
    await expect(copyOut(handOverTo, home)).rejects.toThrow();
    expect(await home.scan(tickets[0])).toBe('200');
  });
});

test('whatever is copied between two computers, no check-in is lost and at most one has an open gate', () => {
  const step = tuple(constantFrom('scan', 'manual', 'handover', 'restore', 'restore'), nat(1), nat());
  assert(
    property(array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const computers = [{ awaited: 'first' }, {}].map((own) => ({
        greens: [],
        handovers: ['first'],
        ...own,
      }));
      const copies = [{ ...computers[0], kind: 'handover' }];
      for (const [time, [action, which, pick]] of steps.entries()) {
        const here = computers[which];
        const copy = copies[pick % copies.length];
        if (action === 'scan' && !here.awaited) here.greens = [...here.greens, time];
        if (action === 'handover' && !here.awaited)
          here.handovers = [...here.handovers, (here.awaited = `at ${time}`)];
        if (action === 'handover' || action === 'manual') copies.push({ ...here, kind: action });
        if (action === 'restore' && !findObjection(copy, { ...here, greensSinceCopy: 0 }, false)) {
          expect(copy.greens).toEqual(expect.arrayContaining(here.greens));
          computers[which] = { ...copy, awaited: copy.kind === 'handover' ? undefined : copy.awaited };
        }
        expect(computers.filter(({ awaited }) => !awaited).length).toBeLessThan(2);
      }
    }),
  );
});
