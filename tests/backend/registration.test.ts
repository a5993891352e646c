import { expect, test } from 'vitest';
import { inParallel, tally, times } from '../support/client';
import { createCamp, createFamily, register, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const submit = (family, path, people = family.people) =>
  family.outcome('post', `${path}/registrations`, { people });

onBothDatabases((server) => {
  test('200 people racing for 50 places leave exactly 50, and no family half saved', async () => {
    const { organizer, path } = await createCamp(server, { capacity: 50 });
    const families = await inParallel(16, times(100), (index) =>
      createFamily(server, `Parent ${index}`, `Child ${index}`),
    );
    const outcomes = await Promise.all(families.map((family) => submit(family, path)));
    expect(tally(outcomes)).toEqual({ 200: 25, '409 camp_full': 75 });
    expect((await organizer.get(`${path}/roster`)).expected).toBe(50);
    const held = await inParallel(16, families, async (family) => (await family.items('/tickets')).length);
    expect(held).toEqual(outcomes.map((outcome) => (outcome === '200' ? 2 : 0)));
  });

  test('two families of two race for the last two places, and one wins', async () => {
    const { path } = await createCamp(server, { capacity: 2 });
    const families = [await createFamily(server, 'Ana', 'Bia'), await createFamily(server, 'Paul', 'Zoé')];
    expect(tally(await Promise.all(families.map((family) => submit(family, path))))).toEqual({
      200: 1,
      '409 camp_full': 1,
    });
  });

  test('nobody is registered twice, by a double submit or within one', async () => {
    const { path } = await createCamp(server);
    const family = await createFamily(server, 'Ana', 'Bia');
    expect(await submit(family, path, [family.people[1], family.people[1]])).toBe('409 already_registered');
    expect(tally(await Promise.all(times(8).map(() => submit(family, path))))).toEqual({
      200: 1,
      '409 already_registered': 7,
    });
  });

  test('only an open camp takes registrations, and only of one’s own family', async () => {
    const [family, other] = [await createFamily(server), await createFamily(server, 'Paul', 'Zoé')];
    expect(await submit(family, (await createCamp(server, { status: 'closed' })).path)).toBe(
      '409 camp_not_open',
    );
    expect(await submit(family, (await createCamp(server)).path, [other.people[1]])).toBe('404 not_found');
  });

  test('the owner cancels only before check-in, which frees the place', async () => {
    const { camp, scan, path } = await createCamp(server, { capacity: 2 });
    const family = await registeredFamily(server, camp, 'Ana', 'Bia');
    await scan(family.tickets[0].code);
    expect(await family.outcome('post', `/registrations/${family.tickets[0].id}/cancel`)).toBe(
      '409 already_checked_in',
    );
    await family.post(`/registrations/${family.tickets[1].id}/cancel`);
    expect(await submit(await createFamily(server), path)).toBe('200');
  });

  test.each([
    ['cancelling a held registration', ['hold', 'owner cancels']],
    ['an organizer’s cancellation', ['cancel']],
  ])('registering again after %s starts on hold', async (_case, steps) => {
    const { camp, organizer } = await createCamp(server);
    const family = await registeredFamily(server, camp);
    const registration = `/registrations/${family.tickets[0].id}`;
    for (const step of steps)
      await (step === 'owner cancels'
        ? family.post(`${registration}/cancel`)
        : organizer.post(`${registration}/${step}`));
    expect(await register(family, camp)).toMatchObject([{ status: 'pending', code: null }]);
  });

  test('deleting a held child and adding them again lifts no hold', async () => {
    const { camp, organizer } = await createCamp(server);
    const family = await registeredFamily(server, camp, 'Ana', 'Bia');
    await organizer.post(`/registrations/${family.tickets[1].id}/hold`, { reason: 'Fee unpaid' });
    await family.delete(`/family/${family.children[0].id}`);
    const { id } = await family.post('/family', family.children[0]);
    const [, again] = await register(family, camp, [{ personType: 'family', familyMemberId: id }]);
    expect(again).toMatchObject({ status: 'pending', holdReason: 'Fee unpaid' });
  });
});
