import { expect, test } from 'vitest';
import { finishErasures } from '@/backend/services/registrations/erasure';
import { createCamp, createFamily, register } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  async function parentOfBia(camp, name, phone, notes) {
    const parent = await createFamily(server, name, 'Bia Lima');
    await parent.patch('/me', { phone });
    const [ticket] = await register(parent, camp, [{ ...parent.people[1], notes }]);
    return { ...parent, ticket, path: `/registrations/${ticket.id}` };
  }

  async function registeredTwice() {
    const scene = await createCamp(server);
    const mother = await parentOfBia(scene.camp, 'Ana Lima', '555 0101', 'Vegetarian');
    const father = await parentOfBia(scene.camp, 'Rui Costa', '555 0202', 'EpiPen');
    const merge = () => scene.organizer.post(`${father.path}/merge`, { intoId: mother.ticket.id });
    const roster = () => scene.organizer.get(`${scene.path}/roster`);
    return { ...scene, mother, father, merge, roster };
  }

  test('a merge leaves one place with both notes and phones, and either code admits once', async () => {
    const { mother, father, merge, path, roster, scan } = await registeredTwice();
    expect((await merge()).id).toBe(mother.ticket.id);
    expect(await roster()).toMatchObject({ expected: 1, items: [{ likelyDuplicate: false }] });
    for (const fact of ['Vegetarian', 'EpiPen', '555 0101', '555 0202'])
      expect(JSON.stringify(await roster())).toContain(fact);
    expect(await father.items('/tickets')).toMatchObject([{ status: 'confirmed', code: father.ticket.code }]);
    expect((await father.get(path)).role).toBe('member');
    expect(await father.outcome('post', `${path}/registrations`, { people: [father.people[1]] })).toBe(
      '409 already_registered',
    );
    expect((await register(father, { id: father.ticket.campId }, [father.people[0]]))[1].status).toBe(
      'confirmed',
    );

    expect(await scan(father.ticket.code)).toMatchObject({
      result: 'ok',
      notes: expect.stringContaining('EpiPen'),
    });
    expect((await scan(mother.ticket.code)).result).toBe('already');
    expect((await father.items('/tickets'))[0].status).toBe('checkedIn');
  });

  test('neither family learns the other’s note or phone, and nobody new may collect the child', async () => {
    const { mother, father, merge, organizer } = await registeredTwice();
    await father.patch(father.path, { organizerOnly: true });
    await merge();
    const seenBy = async (parent) =>
      JSON.stringify([await parent.items('/tickets'), await parent.get(parent.path)]);
    expect(await seenBy(mother)).not.toMatch(/EpiPen|555 0202|Rui/);
    expect(await seenBy(father)).not.toMatch(/Vegetarian|555 0101|Ana Lima/);
    expect(await father.outcome('get', mother.path)).toBe('403 forbidden');
    expect(await father.outcome('patch', father.path, { collectors: ['Rui Costa'] })).toBe(
      '409 ask_the_desk',
    );
    expect(await organizer.get(mother.path)).toMatchObject({ collectors: ['Ana Lima'], organizerOnly: true });
  });

  test.each([
    ['cancels', (parent) => parent.post(`${parent.path}/cancel`)],
    ['deletes the child', (parent) => parent.delete(`/family/${parent.children[0].id}`)],
    ['deletes the account', (parent) => parent.delete('/me')],
  ])('when one family %s, the other’s ticket still admits', async (_case, withdraw) => {
    for (const order of [
      ['mother', 'father'],
      ['father', 'mother'],
    ]) {
      const scene = await registeredTwice();
      const [leaver, stayer] = order.map((parent) => scene[parent]);
      await scene.merge();
      await withdraw(leaver);
      expect((await scene.scan(leaver.ticket.code)).result).toBe('invalid');
      expect(await scene.scan(stayer.ticket.code)).toMatchObject({
        result: 'ok',
        notes: stayer.ticket.notes,
      });
      expect((await scene.roster()).expected).toBe(1);
    }
  });

  test('a child whom one parent deleted and took home comes back on the other’s ticket', async () => {
    const { mother, father, merge, organizer, roster, scan } = await registeredTwice();
    await merge();
    await scan(mother.ticket.code);
    await mother.delete('/me');
    await organizer.post(`${mother.path}/checkout`, { collectedBy: 'Ana Lima' });
    server.setClock(Date.now() + 3_600_000);
    await finishErasures(server.backend);
    expect(await scan(father.ticket.code)).toMatchObject({
      result: 'ok',
      notes: 'EpiPen',
      returnedAt: expect.any(String),
    });
    expect(await roster()).toMatchObject({ expected: 1, arrived: 1, onSite: 1 });
  });

  test('an organizer’s cancellation ends both tickets', async () => {
    const { mother, father, merge, organizer, scan } = await registeredTwice();
    await merge();
    await organizer.post(`${mother.path}/cancel`);
    expect(await father.items('/tickets')).toMatchObject([{ status: 'cancelled', code: null }]);
    expect((await scan(father.ticket.code)).reason).toBe('cancelled');
  });

  test('the one who has arrived is the one to keep, and a merge stays within its camp', async () => {
    const { mother, father, organizer, scan } = await registeredTwice();
    const mergeInto = ({ ticket }) =>
      organizer.outcome('post', `${father.path}/merge`, { intoId: ticket.id });
    expect(await mergeInto(father)).toBe('400 merge_with_itself');
    expect(await mergeInto((await registeredTwice()).mother)).toBe('404 not_found');
    await scan(father.ticket.code);
    expect(await mergeInto(mother)).toBe('409 merge_other_way');
  });

  test('Not a duplicate clears both flags, until a third registers', async () => {
    const { camp, mother, organizer, roster } = await registeredTwice();
    const flags = async () => (await roster()).items.map(({ likelyDuplicate }) => likelyDuplicate);
    expect(await flags()).toEqual([true, true]);
    await organizer.post(`${mother.path}/not-duplicate`);
    expect(await flags()).toEqual([false, false]);
    await parentOfBia(camp, 'Vó Lima', '555 0303', '');
    expect(await flags()).toEqual([true, true, true]);
    expect(await organizer.items(`${mother.path}/duplicates`)).toHaveLength(2);
  });
});
