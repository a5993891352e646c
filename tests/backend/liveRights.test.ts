import { expect, test } from 'vitest';
import { listen } from '../support/client';
import { coOrganizer, createCamp, createUser, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('a connection needs a session', async () => {
    for (const token of [undefined, 'made up', { a: 1 }])
      await expect(listen({ url: server.url, token })).rejects.toThrow('no_session');
  });

  test('a stranger cannot join a camp, and hears nothing of it', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const stranger = await listen(await createUser(server, 'Sam'), camp.id);
    await organizer.patch(path, { place: 'Hill' });
    expect([stranger.joined, await stranger.settled()]).toEqual([false, []]);
  });

  test('a scan reaches its owner and the organizers, and no other member', async () => {
    const { camp, organizer, scan } = await createCamp(server);
    const families = [
      await registeredFamily(server, camp, 'Ana', 'Bia', 'Caio'),
      await registeredFamily(server, camp),
    ];
    const [desk, owner, other] = await Promise.all(
      [organizer, ...families].map((user) => listen(user, camp.id)),
    );
    await Promise.all(families[0].tickets.map(({ code }) => scan(code)));
    await expect.poll(() => desk.named('gate.count').at(-1)).toMatchObject({ arrived: 3, expected: 4 });
    expect(desk.named('gate.count').length).toBeLessThan(3);
    expect(await owner.settled()).toContainEqual({ name: 'changed', topic: 'tickets' });
    await other.settled();
    expect([...other.named('changed'), ...other.named('gate.count'), ...owner.named('gate.count')]).toEqual(
      [],
    );
  });

  test.each([
    ['cancels', ({ member }) => member.post(`/registrations/${member.tickets[0].id}/cancel`), 'member'],
    [
      'is put on hold',
      ({ organizer, member }) => organizer.post(`/registrations/${member.tickets[0].id}/hold`),
      'member',
    ],
    [
      'stops organizing',
      ({ organizer, helper, path }) => organizer.delete(`${path}/organizers/${helper.user.email}`),
      'helper',
    ],
  ])('someone who %s stops receiving at once', async (_case, leave, who) => {
    const scene = await createCamp(server);
    const cast = {
      ...scene,
      member: await registeredFamily(server, scene.camp),
      helper: await coOrganizer(server, scene),
    };
    const former = await listen(cast[who], scene.camp.id);
    expect(former.joined).toBe(true);
    await leave(cast);
    (await former.settled()).length = 0;
    await scene.organizer.patch(scene.path, { place: 'Hill' });
    expect(await former.settled()).toEqual([]);
    expect((await listen(cast[who], scene.camp.id)).joined).toBe(false);
  });

  test.each(['/auth/session', '/me'])('DELETE %s ends the connection', async (path) => {
    const { camp } = await createCamp(server);
    const member = await registeredFamily(server, camp);
    const { socket } = await listen(member, camp.id);
    await member.delete(path);
    await expect.poll(() => socket.connected).toBe(false);
  });
});
