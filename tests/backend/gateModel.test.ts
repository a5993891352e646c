import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { expect, test } from 'vitest';
import { createCamp, createFamily } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const CAPACITY = 3;
const KINDS = [
  'register',
  'register',
  'register',
  'hold',
  'release',
  'cancel',
  'reissue',
  'scan',
  'scan',
  'scan',
  'scanOld',
  'retry',
  'undo',
];
const steps = array(record({ kind: constantFrom(...KINDS), who: nat(3) }), { minLength: 40, maxLength: 60 });

const isActive = ({ status }) => ['pending', 'confirmed', 'checkedIn'].includes(status);

/** Each step predicts the server's answer from the model, checks it, and moves the model on. */
function actionsFor({ organizer, scan, path }, people) {
  let attempts = 0;
  const act = (by, person, action) => by.outcome('post', `/registrations/${person.id}/${action}`);

  async function scanWith(person, attemptId) {
    const expected = { confirmed: 'ok', checkedIn: 'already_checked_in' }[person.status] ?? person.status;
    const verdict = await scan(person.code, { attemptId });
    expect(verdict.reason ?? verdict.result).toBe(expected);
    if (expected === 'ok')
      Object.assign(person, { status: 'checkedIn', green: { attemptId, code: person.code } });
  }

  async function setHold(person, action, status) {
    const refusal = { cancelled: '409 cancelled', checkedIn: '409 already_checked_in' }[person.status];
    expect(await act(organizer, person, action)).toBe(refusal ?? '200');
    if (!refusal) person.status = status;
  }

  return {
    async register(person) {
      const { status, body } = await person.family.call('post', `${path}/registrations`, {
        people: [person.entry],
      });
      if (isActive(person)) return expect(body.reason).toBe('already_registered');
      if (people.filter(isActive).length === CAPACITY) return expect(body.reason).toBe('camp_full');
      expect(status).toBe(200);
      const old = person.code ? { code: person.code, reason: 'cancelled' } : person.old;
      Object.assign(person, {
        id: body.items[0].id,
        status: person.family.isHeld ? 'pending' : 'confirmed',
        old,
        code: undefined,
        green: undefined,
      });
    },
    hold: (person) => setHold(person, 'hold', 'pending'),
    release: (person) => setHold(person, 'release', 'confirmed'),
    async cancel(person) {
      expect(await act(person.status === 'checkedIn' ? organizer : person.family, person, 'cancel')).toBe(
        '200',
      );
      person.family.isHeld ||= ['pending', 'checkedIn'].includes(person.status);
      person.status = 'cancelled';
    },
    async reissue(person) {
      const isCancelled = person.status === 'cancelled';
      expect(await act(person.family, person, 'reissue')).toBe(isCancelled ? '409 cancelled' : '200');
      if (!isCancelled && person.code)
        Object.assign(person, { old: { code: person.code, reason: 'replaced' }, code: undefined });
    },
    scan: (person) => person.code && scanWith(person, `attempt ${attempts++}`),
    scanOld: async ({ old }) => old && expect((await scan(old.code)).reason).toBe(old.reason),
    async retry(person) {
      if (
        !person.code ||
        person.green?.code !== person.code ||
        !['confirmed', 'checkedIn'].includes(person.status)
      )
        return;
      // After an undo the attempt is judged anew. Otherwise its green is repeated.
      if (person.status === 'confirmed') return scanWith(person, person.green.attemptId);
      expect((await scan(person.code, person.green)).result).toBe('ok');
    },
    async undo(person) {
      const wasIn = person.status === 'checkedIn';
      expect(await act(organizer, person, 'undo-checkin')).toBe(wasIn ? '200' : '409 not_checked_in');
      if (wasIn) person.status = 'confirmed';
    },
  };
}

async function expectAgreement({ organizer, path }, people) {
  const roster = await organizer.get(`${path}/roster`);
  const log = await organizer.items(`${path}/scans`);
  const states = (rows) =>
    rows
      .filter(isActive)
      .map(({ id, status }) => `${id} ${status}`)
      .sort();
  expect(states(roster.items)).toEqual(states(people));
  expect(roster).toMatchObject({
    expected: people.filter(isActive).length,
    arrived: people.filter(({ status }) => status === 'checkedIn').length,
  });
  expect(roster.expected).toBeLessThanOrEqual(CAPACITY);
  for (const { id, status } of roster.items.filter(isActive)) {
    const count = (result) =>
      log.filter((entry) => entry.registrationId === id && entry.result === result).length;
    expect(count('ok') - count('undone')).toBe(Number(status === 'checkedIn'));
  }
}

onBothDatabases((server) => {
  test('any run of gate steps keeps capacity, lets nobody in twice, and leaves count, roster and log agreed', () =>
    assert(
      asyncProperty(steps, async (run) => {
        const scene = await createCamp(server, { capacity: CAPACITY });
        const families = [
          await createFamily(server, 'Ana', 'Bia'),
          await createFamily(server, 'Paul', 'Zoé'),
        ];
        const people = families.flatMap((family) => family.people.map((entry) => ({ family, entry })));
        const actions = actionsFor(scene, people);
        for (const { kind, who } of run) {
          const person = people[who];
          await actions[person.id ? kind : 'register'](person);
          person.code ??= (await person.family.items('/tickets')).find(({ id }) => id === person.id)?.code;
        }
        await expectAgreement(scene, people);
      }),
      { numRuns: 20 },
    ));
});
