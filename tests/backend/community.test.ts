import { expect, test } from 'vitest';
import { LIMITS } from '@/utils/limits';
import { allPages, inParallel, listen, tally, times } from '../support/client';
import { add } from '../support/content';
import { createCamp, inDays, registeredFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

onBothDatabases((server) => {
  test('200 votes sent 32 at a time tally exactly 200, in far fewer events', async () => {
    const scene = await createCamp(server);
    const poll = await add(scene, 'polls');
    const voters = await inParallel(16, times(200), () => registeredFamily(server, scene.camp));
    const live = await listen(scene.organizer, scene.camp.id);
    await inParallel(32, voters, (voter, index) =>
      voter.put(`/polls/${poll.id}/vote`, { optionIndex: index % 2 }),
    );
    expect(await scene.organizer.items(`${scene.path}/polls`)).toMatchObject([
      { tally: [100, 100, 0], myVote: null },
    ]);
    await expect.poll(() => live.named('poll.tally').at(-1)?.tally).toEqual([100, 100, 0]);
    expect(live.named('poll.tally').length).toBeLessThan(100);
  });

  test('a vote can change until the poll closes, by hand or by the clock', async () => {
    const scene = await createCamp(server);
    const { organizer } = scene;
    const poll = `/polls/${(await add(scene, 'polls', { closesAt: `${inDays(2)}T10:00:00-03:00` })).id}`;
    const vote = (optionIndex) => organizer.outcome('put', `${poll}/vote`, { optionIndex });
    expect([await vote(0), await vote(2), await vote(3)]).toEqual(['200', '200', '400 too_big']);
    expect(await organizer.outcome('patch', poll, { options: ['Yes', 'No'] })).toBe('409 poll_has_votes');
    expect(await organizer.patch(poll, { state: 'closed' })).toMatchObject({ tally: [0, 0, 1], myVote: 2 });
    expect(await vote(1)).toBe('409 poll_closed');
    await organizer.patch(poll, { state: 'open' });
    expect(await vote(1)).toBe('200');
    server.setClock(`${inDays(2)}T13:00:00Z`);
    expect(await vote(0)).toBe('409 poll_closed');
  });

  test('a poll has 2 to 6 options, not counting empty rows', async () => {
    const scene = await createCamp(server);
    const create = (options) =>
      scene.organizer.outcome('post', `${scene.path}/polls`, { question: 'Which?', options });
    expect([await create(['A', ' ']), await create([...'ABCDEFG'])]).toEqual(['400 too_few', '400 too_many']);
    expect((await add(scene, 'polls', { options: ['', ' A\r', ' ', 'B', '', '', ''] })).options).toEqual([
      'A',
      'B',
    ]);
  });

  test('a retried message is posted and announced once, and deleting erases its text', async () => {
    const { organizer, camp, path } = await createCamp(server);
    const live = await listen(organizer, camp.id);
    const [message] = await Promise.all(
      times(4).map(() => organizer.post(`${path}/messages`, { text: 'Regrettable', attemptId: 'send' })),
    );
    await organizer.delete(`/messages/${message.id}`);
    expect(await organizer.outcome('patch', `/messages/${message.id}`, { text: 'Back again' })).toBe(
      '404 not_found',
    );
    expect((await live.settled()).map(({ name }) => name)).toEqual([
      'reveal.state',
      'chat.new',
      'chat.deleted',
    ]);
    expect(await organizer.items(`${path}/messages`)).toMatchObject([{ deleted: true, text: '' }]);
  });

  test('a message holds 1,000 characters, and an emoji is one', async () => {
    const { organizer, path } = await createCamp(server);
    const send = (text) => organizer.outcome('post', `${path}/messages`, { text });
    expect([await send('🔥'.repeat(1000)), await send('a'.repeat(1001)), await send(' \n')]).toEqual([
      '200',
      '400 too_long',
      '400 required',
    ]);
  });

  test('a flood stops its sender alone, and pages hold each message once', async () => {
    const { organizer, camp, path } = await createCamp(server);
    const flooder = await registeredFamily(server, camp);
    const outcomes = await inParallel(8, times(LIMITS.messagesPerMinute + 5), () =>
      flooder.outcome('post', `${path}/messages`, { text: 'Hi' }),
    );
    expect(tally(outcomes)).toEqual({ 200: LIMITS.messagesPerMinute, '429 rate_limited': 5 });
    await organizer.post(`${path}/messages`, { text: 'Enough' });
    const ids = (await allPages(organizer, `${path}/messages`)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([
      LIMITS.messagesPerMinute + 1,
      LIMITS.messagesPerMinute + 1,
    ]);
  });

  test('edits have a rate limit too', async () => {
    const { camp, path } = await createCamp(server);
    const author = await registeredFamily(server, camp);
    const { id } = await author.post(`${path}/messages`, { text: 'Hi' });
    const outcomes = await inParallel(8, times(LIMITS.messagesPerMinute + 5), () =>
      author.outcome('patch', `/messages/${id}`, { text: 'Hello' }),
    );
    expect(tally(outcomes)).toEqual({ 200: LIMITS.messagesPerMinute, '429 rate_limited': 5 });
  });

  test('deleting an account with 300 messages tells the camp once', async () => {
    const { organizer, camp, path } = await createCamp(server);
    const author = await registeredFamily(server, camp);
    await inParallel(8, times(300), () => author.post(`${path}/messages`, { text: 'Hi' }));
    const live = await listen(organizer, camp.id);
    await author.delete('/me');
    const aboutChat = async () =>
      (await live.settled()).filter(({ name, topic }) => name.startsWith('chat.') || topic === 'messages');
    await expect.poll(aboutChat).toEqual([{ name: 'changed', topic: 'messages', campId: camp.id }]);
  });
});
