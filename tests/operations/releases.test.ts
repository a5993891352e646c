import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../support/client';
import { startTestServer, tempFolder } from '../support/server';

const RELEASES = 'tests/fixtures/releases';

test.each(readdirSync(RELEASES))(
  'the database and media of %s open whole, and an old ticket scans green',
  async (release) => {
    const read = (name) => readFileSync(`${RELEASES}/${release}/${name}`, 'utf8');
    const DATA_DIR = tempFolder();
    cpSync(`${RELEASES}/${release}/server`, DATA_DIR, { recursive: true });
    const server = await startTestServer({ DATA_DIR, DATABASE_URL: '' });
    onTestFinished(server.close);
    server.setClock(JSON.parse(read('server/backup.json')).madeAt);

    const answers = JSON.parse(read('answers.json'));
    for (const [account, lists] of Object.entries(answers)) {
      const user = await signIn(server, account);
      for (const [path, items] of Object.entries(lists)) expect(await user.items(path)).toMatchObject(items);
    }
    const organizer = await signIn(server, 'organizer');
    const media = read('answers.json').match(/(?<=Url":")[^"]+/g);
    expect(await Promise.all(media.map((path) => organizer.outcome('get', path)))).toEqual(
      media.map(() => '200'),
    );
    expect(await organizer.post('/checkin', { code: answers.driver['/tickets'][0].code })).toMatchObject({
      result: 'ok',
    });
  },
);
