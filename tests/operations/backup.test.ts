import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, renameSync, rmSync, truncateSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { backUpTo, restoreFrom } from '@/backend/commands/copies';
import { caller, signIn } from '../support/client';
import { add, formWith, PHOTO } from '../support/content';
import { newComputer, onBothStores } from '../support/computers';
import { runCommand, runServer, startProcess } from '../support/process';
import { createCamp, registeredFamily } from '../support/scenes';
import { hasPostgres, postgresVariables, tempFolder } from '../support/server';

const command = (DATA_DIR, ...args) => runCommand({ DATA_DIR }, ...args);
const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

test('a backup made while serving restores into an empty folder, where an old ticket scans green', async () => {
  const [oldData, backup, newData] = [tempFolder(), `${tempFolder()}/friday’s copy`, tempFolder()];
  const oldServer = await startProcess({ DATA_DIR: oldData });
  const scene = await createCamp(oldServer);
  const { organizer, path } = scene;
  const [{ code }] = (await registeredFamily(oldServer, scene.camp)).tickets;
  const photo = await organizer.post(`/albums/${(await add(scene, 'albums')).id}/photos`, formWith(PHOTO));
  const picture = await organizer.get(photo.url);
  expect((await command(oldData, 'backup', backup)).code).toBe(0);
  await add(scene, 'schedule', { title: 'Lost with the laptop' });
  const { syncedAt } = await organizer.get(`${path}/schedule`);
  await oldServer.stop('SIGKILL');

  expect((await command(newData, 'restore', backup)).code).toBe(0);
  const newServer = await startProcess({ DATA_DIR: newData });
  onTestFinished(() => newServer.stop());
  const gate = caller(newServer.url, organizer.token);
  expect(await gate.post('/checkin', { code })).toMatchObject({ result: 'ok' });
  expect(await gate.get(photo.url)).toEqual(picture);
  await add({ organizer: gate, path }, 'schedule', { title: 'Added since' });
  expect(await gate.get(`${path}/schedule?updatedSince=${syncedAt}`)).toMatchObject({
    whole: true,
    items: [{ title: 'Added since' }],
  });
});

test('nothing is overwritten, and an unfinished backup is not restored', async () => {
  const [data, backup] = [tempFolder(), tempFolder()];
  expect(await command(data, 'backup', backup)).toEqual(refusal('nothing to back up'));
  await (await startProcess({ DATA_DIR: data })).stop();
  await command(data, 'backup', backup);
  const before = readFileSync(`${data}/camp.sqlite`);
  expect(await command(data, 'backup', backup)).toEqual(refusal('not empty'));
  expect(await command(data, 'restore', backup)).toEqual(refusal('already holds data'));
  expect(readFileSync(`${data}/camp.sqlite`).equals(before)).toBe(true);
  rmSync(`${backup}/backup.json`);
  expect(await command(tempFolder(), 'restore', backup)).toEqual(refusal('not a finished backup'));
});

test('no server starts on a restore that was killed, and run again it restores the first release’s backup whole', async () => {
  const [data, backup] = [tempFolder(), tempFolder()];
  const release = 'tests/fixtures/releases/0.1.0';
  cpSync(`${release}/server`, backup, { recursive: true });
  const [first, , last] = readdirSync(`${backup}/media`).map((name) => `media/${name}`);
  // Reading a pipe that nobody writes to holds the restore in the middle of its media.
  renameSync(`${backup}/${last}`, `${backup}/aside`);
  execFileSync('mkfifo', [`${backup}/${last}`]);
  const restore = runServer({ DATA_DIR: data }, { args: ['restore', backup] });
  onTestFinished(() => restore.stop('SIGKILL'));
  await expect.poll(() => existsSync(`${data}/${first}`)).toBe(true);
  await restore.stop('SIGKILL');
  expect(await command(data)).toEqual(refusal('cut short'));

  renameSync(`${backup}/aside`, `${backup}/${last}`);
  expect((await command(data, 'restore', backup)).code).toBe(0);
  expect(readdirSync(`${data}/media`)).toEqual(readdirSync(`${release}/server/media`));
  const server = await startProcess({ DATA_DIR: data });
  onTestFinished(() => server.stop());
  const codesOf = (tickets) => tickets.map(({ code }) => code).sort();
  expect(codesOf(await (await signIn(server, 'driver')).items('/tickets'))).toEqual(
    codesOf(JSON.parse(readFileSync(`${release}/answers.json`)).driver['/tickets']),
  );
});

onBothStores((computer) => {
  test('every photo of a backup made during uploads has its file', async () => {
    const [home, spare, folder] = [await computer(), await computer(), tempFolder()];
    const scene = await createCamp(await home.serve());
    const photos = `/albums/${(await add(scene, 'albums')).id}/photos`;
    const upload = () => scene.organizer.post(photos, formWith(PHOTO));
    await upload();
    let isDone = false;
    const backup = backUpTo(home.settings, folder).finally(() => (isDone = true));
    while (!isDone) await upload();
    await backup;

    await restoreFrom(spare.settings, folder, false);
    const viewer = caller((await spare.serve()).url, scene.organizer.token);
    const outcomes = await Promise.all(
      (await viewer.items(photos)).map(({ url }) => viewer.outcome('get', url)),
    );
    expect([...new Set(outcomes)]).toEqual(['200']);
  });

  test('a damaged backup is refused before anything is changed', async () => {
    const [home, spare, folder] = [await computer(), await computer(), tempFolder()];
    await createCamp(await home.serve());
    await backUpTo(home.settings, folder);
    truncateSync(`${folder}/${readdirSync(folder).find((name) => name.startsWith('camp.'))}`, 20_000);
    await expect(restoreFrom(spare.settings, folder, false)).rejects.toThrow(/could not/);
    expect(await (await signIn(await spare.serve())).items('/camps')).toEqual([]);
  });
});

test.skipIf(!hasPostgres)(
  'after pg_restore by hand, restore adds the media and keeps the database',
  async () => {
    const [home, spare, folder] = [
      newComputer(await postgresVariables()),
      newComputer(await postgresVariables()),
      tempFolder(),
    ];
    const scene = await createCamp(await home.serve());
    const photo = await scene.organizer.post(
      `/albums/${(await add(scene, 'albums')).id}/photos`,
      formWith(PHOTO),
    );
    await backUpTo(home.settings, folder);
    execFileSync('pg_restore', [
      '--no-owner',
      `--dbname=${spare.settings.databaseUrl}`,
      `${folder}/camp.dump`,
    ]);

    expect(await restoreFrom(spare.settings, folder, false)).toContainEqual(
      expect.stringContaining('Only the media'),
    );
    expect(await caller((await spare.serve()).url, scene.organizer.token).outcome('get', photo.url)).toBe(
      '200',
    );
  },
);
