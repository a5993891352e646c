import { describe, expect, test } from 'vitest';
import { codeOf, signUpCreator, signUpMember, staffedCamp } from '../support/church';
import { allPages, caller, inParallel, listen, signIn, times } from '../support/client';
import { formWith, INPUTS, PHOTO } from '../support/content';
import { inDays } from '../support/scenes';
import { google, serverWithStandIn } from '../support/standInProviders';

const ALONE = { people: [{ personType: 'self' }] };

describe('someone who signs in through a provider without the join link', () => {
  const scene = serverWithStandIn(google);
  const arrive = async (login) => signIn(scene.server, await scene.signToken(login));

  async function campWithPhoto() {
    const staffed = await staffedCamp(scene.server);
    const album = await staffed.creator.post(`${staffed.path}/albums`, INPUTS.albums);
    const photo = await staffed.creator.post(`/albums/${album.id}/photos`, formWith(PHOTO));
    const paths = [`${staffed.path}/albums`, `/albums/${album.id}/photos`, photo.url, photo.thumbUrl];
    const triedBy = async (user) => [
      ...new Set(await Promise.all(paths.map((path) => user.outcome('get', path)))),
    ];
    return { ...staffed, triedBy };
  }

  test('neither registers nor sees a past camp’s photos until they type the short code', async () => {
    const { creator, path, triedBy } = await campWithPhoto();
    const stranger = await arrive('sam');
    expect(await stranger.outcome('post', `${path}/registrations`, ALONE)).toBe('403 not_joined');
    scene.server.setClock(inDays(20));
    expect(await triedBy(stranger)).toEqual(['403 not_joined']);
    expect(await stranger.outcome('get', '/memories')).toBe('403 not_joined');

    const { shortCode } = await creator.get('/join-link');
    expect(await stranger.post('/me/join', { code: shortCode })).toMatchObject({ hasJoined: true });
    expect(await triedBy(stranger)).toEqual(['200']);
    expect(await stranger.items('/memories')).toHaveLength(1);
    scene.server.setClock();
    expect(await stranger.outcome('post', `${path}/registrations`, ALONE)).toBe('200');
  });

  test('even once joined, gets no album from a future camp that is marked Past', async () => {
    const { creator, member, path, triedBy } = await campWithPhoto();
    const neighbour = await signUpMember(scene.server);
    await creator.patch(path, { status: 'past' });
    expect([await triedBy(neighbour), await triedBy(member)]).toEqual([['403 forbidden'], ['200']]);
    expect(await neighbour.items('/memories')).toEqual([]);
  });

  test('hears nothing of a camp but how many places are left', async () => {
    const { creator, member, camp, path } = await staffedCamp(scene.server);
    const [inside, outside] = [await listen(creator, camp.id), await listen(await arrive('eve'), camp.id)];
    outside.socket.emit('watch', camp.id);
    const made = {};
    for (const [list, input] of Object.entries(INPUTS))
      made[list] = await creator.post(`${path}/${list}`, input);
    await member.put(`/polls/${made.polls.id}/vote`, { optionIndex: 0 });
    await creator.delete(`/messages/${made.messages.id}`);
    await creator.post(`${path}/reveal`);
    await creator.patch(path, { capacity: 50 });
    await creator.post('/checkin', { code: (await member.items('/tickets'))[0].code });

    await expect
      .poll(() => inside.events.map(({ name }) => name))
      .toEqual(
        expect.arrayContaining([
          'changed',
          'chat.new',
          'chat.deleted',
          'poll.tally',
          'reveal.state',
          'gate.count',
        ]),
      );
    await expect.poll(() => outside.events).not.toEqual([]);
    expect(await outside.settled()).toEqual([{ name: 'camp.places', campId: camp.id, placesLeft: 49 }]);
    expect(outside.joined).toBe(false);
    for (const { socket } of [inside, outside]) socket.close();
  });

  test('joins by a co-organizer link, or by being added with a verified address', async () => {
    const { creator, path } = await staffedCamp(scene.server);
    const [invited, added] = [await arrive('ivy'), await arrive('ada')];
    await invited.post('/me/join', { code: codeOf(await creator.post(`${path}/organizer-link`)) });
    await creator.post(`${path}/organizers`, { email: 'ada@example.org' });
    for (const user of [invited, added]) expect((await user.get('/me')).hasJoined).toBe(true);
    expect(await creator.outcome('post', `/users/${added.id}/reset-link`)).toBe('409 no_password');
  });

  test('can be removed by a creator, and comes back a stranger', async () => {
    const { creator, helper, path } = await staffedCamp(scene.server);
    const intruder = await arrive('mal');
    await intruder.post('/me/join', { code: codeOf(await creator.get('/join-link')) });
    await intruder.post(`${path}/registrations`, ALONE);
    expect(await helper.outcome('delete', `/users/${intruder.id}`)).toBe('403 forbidden');
    expect(await creator.outcome('delete', `/users/${(await arrive('pastor')).id}`)).toBe('403 forbidden');

    await creator.delete(`/users/${intruder.id}`);
    expect(await intruder.outcome('get', `${path}/messages`)).toBe('401 no_session');
    expect(await caller(scene.server.url).get(`/auth/accounts/${intruder.id}`)).toEqual({ exists: false });
    expect((await creator.get(path)).placesLeft).toBe(599);
    expect((await arrive('mal')).user.hasJoined).toBe(false);
  });

  test('is listed for creators, while an organizer finds only their own members', async () => {
    const { helper, member } = await staffedCamp(scene.server);
    const creator = await signUpCreator(scene.server, 'Zoë D’Ávila');
    await inParallel(8, times(120), (n) => arrive(`crowd${n}`));
    const crowd = await allPages(creator, '/users?q=CROWD');
    expect([crowd.length, new Set(crowd.map(({ id }) => id)).size]).toEqual([120, 120]);
    expect(await creator.items('/users?q=avila zoe')).toMatchObject([
      { id: creator.id, canCreateCamps: true },
    ]);
    expect(await creator.items(`/users?q=${member.email}`)).toMatchObject([{ id: member.id }]);
    expect(await helper.items('/users')).toMatchObject([{ id: member.id, hasPassword: true }]);
    expect(await member.outcome('get', '/users')).toBe('403 forbidden');
  });
});
