import { expect, test } from 'vitest';
import { mergeList } from '@/utils/mergeList';
import { inParallel, times } from '../support/client';
import { add, INPUTS } from '../support/content';
import { coOrganizer, createCamp, inDays } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

onBothDatabases((server) => {
  test.each(['schedule', 'announcements', 'songs'])(
    '%s answers only what changed, even when the server’s clock steps back',
    async (list) => {
      const scene = await createCamp(server);
      const { organizer, path } = scene;
      const [, edited, deleted] = await inParallel(1, times(3), () => add(scene, list));
      const { syncedAt, whole } = await organizer.get(`${path}/${list}`);
      expect(whole).toBe(true);
      server.setClock(inDays(-1));
      await organizer.patch(`/${list}/${edited.id}`, { title: 'Changed' });
      await organizer.delete(`/${list}/${deleted.id}`);
      const changes = await organizer.get(`${path}/${list}?updatedSince=${syncedAt}`);
      expect(changes).toMatchObject({
        whole: false,
        items: [{ ...INPUTS[list], id: edited.id, title: 'Changed' }],
        removedIds: [deleted.id],
      });
      expect(await organizer.get(`${path}/${list}?updatedSince=${changes.syncedAt}`)).toMatchObject({
        items: [],
        removedIds: [],
      });
    },
  );

  test('a client that syncs while 8 writers work misses no change', async () => {
    const scene = await createCamp(server);
    const { organizer, path } = scene;
    let cached;
    const sync = async () =>
      (cached = mergeList(
        cached,
        await organizer.get(`${path}/schedule?updatedSince=${cached?.syncedAt ?? ''}`),
      ));
    let isWriting = true;
    const writers = inParallel(8, times(400), async (index) => {
      const { id } = await add(scene, 'schedule');
      if (index % 3 === 0) await organizer.patch(`/schedule/${id}`, { title: `Edit ${index}` });
      if (index % 5 === 0) await organizer.delete(`/schedule/${id}`);
    }).finally(() => (isWriting = false));
    while (isWriting) await sync();
    await writers;
    expect(byId((await sync()).items)).toEqual(byId(await organizer.items(`${path}/schedule`)));
    expect(cached.items).toHaveLength(320);
  });

  test('a song with no camp is in every songbook, and only those who may create camps edit it', async () => {
    const scenes = [await createCamp(server), await createCamp(server)];
    const song = await scenes[0].organizer.post('/songs', INPUTS.songs);
    for (const { organizer, path } of scenes) expect(await organizer.items(`${path}/songs`)).toEqual([song]);
    expect(
      await (await coOrganizer(server, scenes[0])).outcome('patch', `/songs/${song.id}`, { title: 'Mine' }),
    ).toBe('403 forbidden');
    await scenes[1].organizer.delete(`/songs/${song.id}`);
  });

  test('times are read as people write them; an item may pass midnight but not end before it starts', async () => {
    const scene = await createCamp(server);
    const item = await add(scene, 'schedule', { start: '22h00', end: '0:30' });
    expect(item).toMatchObject({ start: '22:00', end: '00:30' });
    expect(await scene.organizer.outcome('patch', `/schedule/${item.id}`, { end: '21:00' })).toBe(
      '400 ends_before_start',
    );
    expect(await scene.organizer.items(`${scene.path}/schedule`)).toEqual([item]);
  });

  test('a word processor’s line ends become plain ones, and a control character is named as the cause', async () => {
    const scene = await createCamp(server);
    const { id, lyricsChordPro } = await add(scene, 'songs', { lyricsChordPro: 'One\vTwo\r\nThree\fFour' });
    expect(lyricsChordPro).toBe('One\nTwo\nThree\nFour');
    expect(await scene.organizer.outcome('patch', `/songs/${id}`, { lyricsChordPro: '\u001b[31mOne' })).toBe(
      '400 control_character',
    );
  });

  test('announcements come pinned first, then newest first', async () => {
    const scene = await createCamp(server);
    for (const title of ['pinned', 'older', 'newer'])
      await add(scene, 'announcements', { title, pinned: title === 'pinned' });
    expect((await scene.organizer.items(`${scene.path}/announcements`)).map(({ title }) => title)).toEqual([
      'pinned',
      'newer',
      'older',
    ]);
  });
});
