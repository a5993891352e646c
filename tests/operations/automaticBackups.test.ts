import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { restoreFrom } from '@/backend/commands/copies';
import { logger } from '@/backend/config/logger';
import { uploadsFolder } from '@/backend/config/paths';
import { readMeta } from '@/backend/models/meta';
import { listAutomatic, sharedMediaIn } from '@/backend/services/operations/backupFolders';
import { runTimedJobs } from '@/backend/services/operations/timedJobs';
import { caller } from '../support/client';
import { newComputer, onBothStores } from '../support/computers';
import { add, formWith, PHOTO } from '../support/content';
import { createCamp, registeredFamily } from '../support/scenes';
import { tempFolder } from '../support/server';

logger.level = 'silent';
const DAY = 24 * 60;

onBothStores((computer) => {
  async function backedUpCamp(BACKUP_DIR = tempFolder()) {
    const server = await (await computer({ BACKUP_DIR })).serve();
    const scene = await createCamp(server);
    async function backupsAfter(minutes) {
      server.setClock(Date.parse(server.backend.now()) + minutes * 60_000);
      await runTimedJobs(server.backend);
      return (await listAutomatic(BACKUP_DIR)).length;
    }
    return { ...scene, server, BACKUP_DIR, backupsAfter };
  }

  test('one is made daily, and every five minutes while people arrive; restore takes the newest', async () => {
    const { server, camp, organizer, scan, BACKUP_DIR, backupsAfter } = await backedUpCamp();
    const [ana, bia] = (await registeredFamily(server, camp, 'Ana', 'Bia')).tickets;
    expect([await backupsAfter(0), await backupsAfter(DAY - 10), await backupsAfter(10)]).toEqual([1, 1, 2]);
    await scan(ana.code);
    expect([await backupsAfter(2), await backupsAfter(3), await backupsAfter(60)]).toEqual([2, 3, 3]);

    const spare = await computer();
    await restoreFrom(spare.settings, BACKUP_DIR, false);
    const gate = caller((await spare.serve()).url, organizer.token);
    const outcomeOf = ({ code }) => gate.outcome('post', '/checkin', { code });
    expect([await outcomeOf(ana), await outcomeOf(bia)]).toEqual(['409 already_checked_in', '200']);
  });

  test('a photo is copied once, and leaves with the last backup that holds it; other files stay', async () => {
    const scene = await backedUpCamp();
    const { organizer, BACKUP_DIR, backupsAfter } = scene;
    mkdirSync(`${BACKUP_DIR}/media`);
    writeFileSync(`${BACKUP_DIR}/media/wedding.jpg`, '');
    const photo = await organizer.post(`/albums/${(await add(scene, 'albums')).id}/photos`, formWith(PHOTO));
    const shared = sharedMediaIn(BACKUP_DIR);
    const copies = () => readdirSync(shared).map((name) => statSync(`${shared}/${name}`).ctimeMs);
    await backupsAfter(0);
    const first = copies();
    await backupsAfter(DAY);
    const spare = await computer();
    await restoreFrom(spare.settings, BACKUP_DIR, false);
    expect(await caller((await spare.serve()).url, organizer.token).outcome('get', photo.url)).toBe('200');

    await organizer.delete(`/photos/${photo.id}`);
    expect([await backupsAfter(29.5 * DAY), copies()]).toEqual([2, first]);
    expect([await backupsAfter(DAY), copies()]).toEqual([2, []]);
    expect(readdirSync(`${BACKUP_DIR}/media`)).toEqual(['wedding.jpg']);
  });

  test('creators see a failure, and the success that follows it', async () => {
    const stick = `${tempFolder()}/stick`;
    writeFileSync(stick, 'not a folder');
    const { organizer, backupsAfter } = await backedUpCamp(`${stick}/backups`);
    await backupsAfter(0);
    expect(await organizer.get('/backups')).toMatchObject({
      succeededAt: null,
      failedAt: expect.any(String),
    });
    rmSync(stick);
    await backupsAfter(5);
    expect(await organizer.get('/backups')).toMatchObject({
      succeededAt: expect.any(String),
      failedAt: null,
    });
  });
});

function firstRelease(BACKUP_DIR) {
  const computer = newComputer({ BACKUP_DIR });
  cpSync('tests/fixtures/releases/0.1.0/server', computer.settings.dataDir, { recursive: true });
  return computer;
}

function metaIn(folder) {
  const database = new Sqlite(`${folder}/camp.sqlite`);
  const meta = Object.fromEntries(database.prepare('select key, value from meta').raw().all());
  database.close();
  return meta;
}

test('an upgrade is preceded by a backup in the old format, and keeps the secret that signs links', async () => {
  const BACKUP_DIR = tempFolder();
  const { backend } = await firstRelease(BACKUP_DIR).serve();
  const backup = `${BACKUP_DIR}/${await listAutomatic(BACKUP_DIR)}`;
  expect(metaIn(backup)).toMatchObject({
    version: '5',
    linkSecret: await readMeta(backend.db, 'linkSecret'),
  });
  expect(JSON.parse(readFileSync(`${backup}/backup.json`)).media).toHaveLength(3);
});

test('with no such backup there is no upgrade', async () => {
  const computer = firstRelease('package.json/backups');
  await expect(computer.serve()).rejects.toThrow('BACKUP_DIR');
  expect(metaIn(computer.settings.dataDir).version).toBe('5');
});

test('an upload that a dead server left is swept, and one that is arriving is not', async () => {
  const { backend } = await newComputer().serve();
  const uploads = uploadsFolder(backend.settings);
  for (const name of ['left', 'arriving']) mkdirSync(`${uploads}/${name}`);
  utimesSync(`${uploads}/left`, 0, 0);
  await runTimedJobs(backend);
  expect(readdirSync(uploads)).toEqual(['arriving']);
});
