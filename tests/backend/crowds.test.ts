import { expect, test } from 'vitest';
import { goFirst, inTurn } from '@/backend/rightOfWay';
import { inParallel, listen, times } from '../support/client';
import { createCamp, createUser, registeredFamily } from '../support/scenes';
import { serverForTests } from '../support/server';

const server = serverForTests();

test('a crowd hears every event in order, and is told to fetch one by one, once', async () => {
  const { camp } = await createCamp(server);
  const member = await registeredFamily(server, camp);
  const phones = await inParallel(8, times(60), () => listen(member, camp.id));
  const { live } = server.backend;
  for (const id of ['a', 'b', 'c']) {
    live.toCamp(camp.id, 'chat.deleted', { id, campId: camp.id });
    live.toCamp(camp.id, 'changed', { topic: 'teams' });
  }
  live.toCamp(camp.id, 'changed', { topic: 'polls' });
  const heard = ({ named }) =>
    [...named('chat.deleted').map(({ id }) => id), ...named('changed').map(({ topic }) => topic)].join();
  await expect.poll(() => new Set(phones.map(heard))).toEqual(new Set(['a,b,c,teams,polls']));
});

test('a scan that arrives behind many reads is answered before most of them', async () => {
  const order = [];
  const reads = times(50).map(() => inTurn(async () => order.push('read')));
  await new Promise(setImmediate);
  await goFirst(async () => order.push('scan'));
  await Promise.all(reads);
  expect(order.indexOf('scan')).toBeLessThan(3);
  await expect(inTurn(() => Promise.reject(new Error('refused')))).rejects.toThrow('refused');
});

test('reads are not starved by a scan or a read that hangs', async () => {
  let release;
  const hang = new Promise((resolve) => (release = resolve));
  const stuck = [goFirst(() => hang), ...times(4).map(() => inTurn(() => hang))];
  expect(await inTurn(async () => 'answered')).toBe('answered');
  release();
  await Promise.all(stuck);
});

test('a visitor who watches a camp hears its places, but nothing of a draft', async () => {
  const { camp } = await createCamp(server, { capacity: 5 });
  const draft = await createCamp(server, { status: 'draft' });
  const visitor = await createUser(server, 'Sam');
  const [watcher, prier] = [await listen(visitor), await listen(visitor)];
  watcher.socket.emit('watch', camp.id);
  for (const asked of [{ a: 1 }, null, draft.camp.id]) prier.socket.emit('watch', asked);
  await draft.organizer.patch(draft.path, { capacity: 9 });
  await registeredFamily(server, camp, 'Ana', 'Bia');
  await expect.poll(() => watcher.events).toEqual([{ name: 'camp.places', campId: camp.id, placesLeft: 3 }]);
  expect(await prier.settled()).toEqual([]);
});
