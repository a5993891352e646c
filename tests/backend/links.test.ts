import { assert, constantFrom, property, string } from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { hasCreator } from '@/backend/services/accounts/directory';
import { purgeSignIns } from '@/backend/services/accounts/purge';
import { inviteCreator, resetLinkByEmail } from '@/backend/services/links/accountLinks';
import { readLinkCode } from '@/utils/linkCode';
import { CODE_ALPHABET } from '@/utils/ticketCode';
import {
  codeOf,
  inRealCamps,
  PASSWORD,
  signUp,
  signUpCreator,
  signUpMember,
  staffedCamp,
} from '../support/church';
import { caller, signIn, tally, times } from '../support/client';
import { campInput, inDays } from '../support/scenes';

test('a code is read the same from a link, and however it is typed', () => {
  const codes = string({ unit: constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 32 });
  assert(
    property(codes, constantFrom('', ' ', '-', '–', '\u200e'), (code, gap) => {
      const typed = [...code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')].join(gap);
      expect([readLinkCode(typed), readLinkCode(` https://camp.example/app/join#${code}.`)]).toEqual([
        code,
        code,
      ]);
    }),
  );
});

inRealCamps((server) => {
  const scene = {};
  const look = (link) => caller(server.url).outcome('post', '/auth/link', { code: codeOf(link) });
  const join = (user, link) => user.outcome('post', '/me/join', { code: codeOf(link) });
  const resetLinkFor = (issuer, { id }) => issuer.post(`/users/${id}/reset-link`);
  const reset = async (link, password = PASSWORD) =>
    (await caller(server.url).call('post', '/auth/local/reset', { code: codeOf(link), password })).body;

  async function registeredMember() {
    const member = await signUpMember(server);
    await member.post(`${scene.path}/registrations`, { people: [{ personType: 'self' }] });
    return member;
  }

  beforeAll(async () => {
    expect(await hasCreator(server.backend)).toBe(false);
    Object.assign(scene, await staffedCamp(server));
    expect(await hasCreator(server.backend)).toBe(true);
  });

  test('a creator link makes one creator, even of three who race, and its sender cannot use it up', async () => {
    const link = await scene.creator.post('/creator-link');
    expect(link.url).toMatch(new RegExp(`^${server.url}/app/join#\\w{32}$`));
    expect(await join(scene.creator, link)).toBe('200');
    const racers = await Promise.all(times(3).map(() => signUpMember(server)));
    expect(tally(await Promise.all(racers.map((racer) => join(racer, link))))).toEqual({
      200: 1,
      '409 link_used': 2,
    });
    const created = await Promise.all(racers.map((racer) => racer.outcome('post', '/camps', campInput())));
    expect(tally(created)).toEqual({ 200: 1, '403 forbidden': 2 });
  });

  test('a co-organizer link names its camp and opens only that, while its sender still organizes', async () => {
    const { creator, path } = scene;
    const link = await creator.post(`${path}/organizer-link`);
    expect(await caller(server.url).post('/auth/link', { code: link.url })).toEqual({
      kind: 'organizer',
      campTitle: 'Lakeside Camp',
    });
    const invited = await signUp(server, link);
    expect((await invited.items('/camps')).filter(({ role }) => role === 'organizer')).toMatchObject([
      { id: scene.camp.id },
    ]);
    expect([invited.user.canCreateCamps, await look(link)]).toEqual([false, '409 link_used']);

    const spare = await invited.post(`${path}/organizer-link`);
    await creator.delete(`${path}/organizers/${invited.id}`);
    expect(await join(invited, spare)).toBe('409 link_withdrawn');
  });

  test('each link expires in its time, says so for a month, and is then purged', async () => {
    const { creator, member, path } = scene;
    const links = [
      await resetLinkFor(creator, member),
      await inviteCreator(server.backend),
      await creator.post('/creator-link'),
      await creator.post(`${path}/organizer-link`),
      await creator.get('/join-link'),
    ];
    async function statusesOn(day) {
      server.setClock(inDays(day));
      await purgeSignIns(server.backend);
      return Promise.all(links.map(look));
    }
    expect(await statusesOn(3)).toEqual(['409 link_expired', '409 link_expired', '200', '200', '200']);
    expect(await statusesOn(29)).toEqual([...Array(4).fill('409 link_expired'), '200']);
    expect(await statusesOn(40)).toEqual([...Array(4).fill('404 link_unknown'), '200']);
  });

  test('organizers see one join link until a creator replaces it', async () => {
    const { creator, helper, member } = scene;
    const old = await helper.get('/join-link');
    expect(await creator.get('/join-link')).toEqual(old);
    expect(await member.outcome('get', '/join-link')).toBe('403 forbidden');
    expect(await helper.outcome('post', '/join-link')).toBe('403 forbidden');

    const fresh = await Promise.all(times(3).map(() => creator.post('/join-link')));
    expect(tally(await Promise.all([old, ...fresh].map(look)))).toEqual({ 200: 1, '409 link_replaced': 3 });
    expect(await look(await helper.get('/join-link'))).toBe('200');
    expect(await member.outcome('post', '/me/join', { code: old.shortCode })).toBe('409 link_replaced');
    expect((await member.get('/me')).hasJoined).toBe(true);
  });

  test('a link of one kind does nothing as another', async () => {
    const { creator, member } = scene;
    expect(await join(member, await resetLinkFor(creator, member))).toBe('404 link_unknown');
    expect((await reset(await creator.get('/join-link'))).reason).toBe('link_unknown');
  });

  test('who may hand a reset link to whom', async () => {
    const { creator, helper, member } = scene;
    const targets = [
      member,
      await signUpMember(server),
      helper,
      await signUpCreator(server),
      { id: 'NOBODY' },
    ];
    const statusesOf = (issuer) =>
      Promise.all(
        targets.map(async ({ id }) => (await issuer.call('post', `/users/${id}/reset-link`)).status),
      );
    expect(await statusesOf(creator)).toEqual([200, 200, 200, 403, 403]);
    expect(await statusesOf(helper)).toEqual([200, 403, 403, 403, 403]);
    expect(await statusesOf(member)).toEqual([403, 403, 403, 403, 403]);
  });

  test('a reset link survives a preview, works once, ends every session and shows who issued it', async () => {
    const member = await registeredMember();
    const [older, link] = [
      await resetLinkFor(scene.helper, member),
      await resetLinkFor(scene.helper, member),
    ];
    await fetch(link.url);
    expect(await caller(server.url).post('/auth/link', { code: link.url })).toEqual({
      kind: 'reset',
      email: member.email,
    });
    expect((await reset(older)).reason).toBe('link_replaced');
    expect(await member.outcome('get', '/me')).toBe('200');

    const answers = await Promise.all([reset(link, 'a new password'), reset(link, 'a new password')]);
    expect(answers.map(({ reason }) => reason).sort()).toEqual(['link_used', undefined]);
    const { user } = await signIn(server, answers.find(({ idToken }) => idToken).idToken);
    expect(user).toMatchObject({ id: member.id, lastReset: { byName: 'Victor Volunteer' } });
    expect(await member.outcome('get', '/me')).toBe('401 no_session');
  });

  test('a reset link dies when its owner starts to organize, or changes the password', async () => {
    const { creator, helper, path } = scene;
    const member = await registeredMember();
    const fromHelper = await resetLinkFor(helper, member);
    await join(member, await creator.post(`${path}/organizer-link`));
    expect((await reset(fromHelper)).reason).toBe('link_withdrawn');
    expect((await member.get('/me')).lastReset).toBeNull();

    const fromCreator = await resetLinkFor(creator, member);
    await member.put('/me/password', { currentPassword: PASSWORD, password: 'remembered it' });
    expect((await reset(fromCreator)).reason).toBe('link_withdrawn');
  });

  test('the command line resets a creator', async () => {
    const creator = await signUpCreator(server);
    expect(await resetLinkByEmail(server.backend, 'nobody@example.org')).toBeUndefined();
    const { idToken } = await reset(await resetLinkByEmail(server.backend, creator.email.toUpperCase()));
    expect((await signIn(server, idToken)).user).toMatchObject({
      canCreateCamps: true,
      lastReset: { byName: null },
    });
  });

  test('guessing short codes is limited, and the link itself still opens', async () => {
    const link = await scene.creator.get('/join-link');
    const type = (code) => caller(server.url).outcome('post', '/auth/link', { code });
    const guesses = tally(await Promise.all(times(60).map((n) => type(`ZZZZ-${1000 + n}`))));
    expect(guesses['404 link_unknown']).toBeLessThan(35);
    expect(Object.keys(guesses).sort()).toEqual(['404 link_unknown', '429 rate_limited']);
    expect(await look(link)).toBe('200');
    server.setClock(Date.now() + 2000);
    expect(await type(link.shortCode.toLowerCase())).toBe('200');
  });
});
