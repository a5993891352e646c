import { describe, expect, test } from 'vitest';
import { signIn } from '../support/client';
import { openRelease, RELEASES } from '../support/releases';
import { hasPostgres } from '../support/server';

async function expectWhole({ server, answers }) {
  for (const [account, lists] of Object.entries(answers)) {
    const user = await signIn(server, account);
    for (const [path, items] of Object.entries(lists)) expect(await user.items(path)).toMatchObject(items);
  }
  const organizer = await signIn(server, 'organizer');
  const media = JSON.stringify(answers).match(/(?<=Url":")[^"]+/g);
  expect(await Promise.all(media.map((path) => organizer.outcome('get', path)))).toEqual(
    media.map(() => '200'),
  );

  const [mother, child] = answers.driver['/tickets'];
  const roster = await organizer.get(`/camps/${mother.campId}/roster`);
  for (const { id, status, presence } of roster.items)
    expect((await organizer.items(`/registrations/${id}/history`)).at(-1)).toMatchObject({
      to: status,
      presence,
    });
  expect(await organizer.items(`/camps/${mother.campId}/roster?q=helene`)).toMatchObject([
    { id: mother.id },
    { id: child.id, group: 'Riverside Adventist Church', phone: '+1 202 555 0123' },
  ]);
  expect(await organizer.post('/checkin', { code: mother.code })).toMatchObject({
    result: 'ok',
    household: [{ id: child.id }],
  });
}

describe.each(RELEASES)(
  'the database and media of %s open whole, and an old ticket scans green',
  (release) => {
    test('on SQLite', async () => expectWhole(await openRelease(release)));
    test.skipIf(!hasPostgres)('on PostgreSQL', async () =>
      expectWhole(await openRelease(release, { onPostgres: true })),
    );
  },
);

test('a hold and an erasure, which 0.1.0 stored in other ways, still count', async () => {
  const { server, answers } = await openRelease('0.1.0', {
    async edit(db) {
      const set = (personName, columns) =>
        db.updateTable('registrations').set(columns).where('personName', '=', personName).execute();
      await set('Hélène Marchand', { status: 'cancelled', holdsAccount: 1 });
      await set('Noé Marchand', { userId: null, personId: null, familyMemberId: null, personName: '' });
    },
  });
  const [{ campId }, erased] = answers.driver['/tickets'];
  const [organizer, driver] = [await signIn(server, 'organizer'), await signIn(server, 'driver')];
  expect(await organizer.outcome('post', '/checkin', { code: erased.code })).toBe('409 cancelled');
  const { items } = await driver.post(`/camps/${campId}/registrations`, { people: [{ personType: 'self' }] });
  expect(items).toMatchObject([{ status: 'pending' }]);
});
