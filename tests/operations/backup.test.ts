import { readFileSync, rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { caller } from '../support/client';
import { add, formWith, PHOTO } from '../support/content';
import { runServer, startProcess } from '../support/process';
import { createCamp, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

const command = (DATA_DIR, ...args) => runServer({ DATA_DIR }, { args }).ended;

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
  const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });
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
