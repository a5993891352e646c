import { expect, test } from 'vitest';
import { createCamp, inDays, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function childAtCamp() {
    const scene = await createCamp(server);
    const family = await registeredFamily(server, scene.camp, 'Ana Lima', 'Bia Lima');
    return { ...scene, family, child: `/registrations/${family.tickets[1].id}` };
  }

  test('the family and the desk read and correct a note, until the camp ends', async () => {
    const { child, family, organizer, scan } = await childAtCamp();
    await family.patch(child, { notes: 'Peanuts' });
    expect((await scan(family.tickets[1].code)).notes).toBe('Peanuts');
    await organizer.patch(child, { notes: 'Peanuts and cashews' });
    expect((await family.items('/tickets'))[1].notes).toBe('Peanuts and cashews');
    server.setClock(`${inDays(16)}T12:00:00Z`);
    expect(await family.outcome('patch', child, { notes: '' })).toBe('409 care_closed');
  });

  test('the list of collectors starts as the household’s adults, drops blanks and repeats, and can go back', async () => {
    const { child, family } = await childAtCamp();
    const save = async (collectors) => (await family.patch(child, { collectors })).collectors;
    expect(await save([' Vó Inês ', '', 'vo ines', 'Tia Lu'])).toEqual(['Vó Inês', 'Tia Lu']);
    expect((await family.patch(child, { notes: 'Shy' })).collectors).toHaveLength(2);
    expect(await save([])).toEqual([]);
    expect(await save(null)).toEqual(['Ana Lima']);
  });

  test('a family lifts its own “only an organizer”, but not the desk’s', async () => {
    const { child, family, organizer } = await childAtCamp();
    const set = (by, organizerOnly) => by.outcome('patch', child, { organizerOnly });
    expect([await set(family, true), await set(family, false)]).toEqual(['200', '200']);
    await set(organizer, true);
    expect([await set(family, true), await set(family, false)]).toEqual(['200', '409 ask_the_desk']);
    expect(await set(organizer, false)).toBe('200');
  });

  test('only the desk corrects a person’s details', async () => {
    const { child, family, organizer } = await childAtCamp();
    const changes = { birthDate: null, isChild: true, group: 'Eagles', phone: '555 0101' };
    for (const entry of Object.entries({ ...changes, name: 'X', noteFollowedUp: true }))
      expect(await family.outcome('patch', child, Object.fromEntries([entry]))).toBe('403 forbidden');
    expect(await organizer.patch(child, { ...changes, name: 'Beatriz Lima' })).toMatchObject({
      ...changes,
      personName: 'Beatriz Lima',
    });
  });
});
