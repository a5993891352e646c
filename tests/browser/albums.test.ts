import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { inParallel, times } from '../support/client';
import { add, formWith, PHOTO } from '../support/content';
import { chooseFiles, control, press, see, type } from '../support/pages';
import { createCamp } from '../support/scenes';

inBrowser('albums', (server, open) => {
  test('several photos upload at once, a bad one loses only itself, and they open in a pager', async () => {
    const { camp, organizer } = await createCamp(server);
    const page = await open({ as: organizer, at: `camps/${camp.id}/albums` });
    await press(page, 'Add an album');
    await type(page, 'Title', 'Sabbath');
    await press(page, 'Save');
    await press(page, /Sabbath/);
    await see(page, 'This album has no photos yet');
    await chooseFiles(
      page,
      /^Upload photos/,
      { 'a.jpg': PHOTO, 'broken.jpg': Buffer.from('no picture'), 'c.jpg': PHOTO },
      'image/jpeg',
    );
    await see(page, /broken.jpg · This is not a photo/);
    await press(page, 'Photo 2');
    await see(page, '2 of 2');
    await expect
      .poll(() => control(page, 'Photo 2', 'img').evaluate((image) => image.naturalWidth))
      .toBe(1200);
  });

  test('uploads go on when the album is left, and those that failed are named and sent again', async () => {
    const scene = await createCamp(server);
    const album = await add(scene, 'albums');
    const page = await open({ as: scene.organizer, at: `camps/${scene.camp.id}/albums/${album.id}` });
    const held = [];
    await page.route('**/photos', (route) =>
      route.request().method() === 'POST' && held.length < 2 ? held.push(route) : route.fallback(),
    );
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^Upload photos/)]);
    const photos = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: PHOTO,
    }));
    await chooser.setFiles([
      ...photos,
      { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Hi') },
    ]);
    await press(page, 'Back');
    await press(page, /First day/);
    await see(page, /0 of 4/);
    for (const index of [0, 1]) {
      await expect.poll(() => held.length).toBe(index + 1);
      await held[index].abort();
    }
    await see(page, /a.jpg · No answer[^]*b.jpg · No answer[^]*notes.txt · This is not a photo/);
    await press(page, 'Try again');
    await control(page, 'Photo 3').waitFor();
    expect(await scene.organizer.items(`/albums/${album.id}/photos`)).toHaveLength(3);
  });

  test('a picture that failed to load comes when the signal is back', async () => {
    const scene = await createCamp(server);
    const album = await add(scene, 'albums');
    await scene.organizer.post(`/albums/${album.id}/photos`, formWith(PHOTO));
    const page = await open({
      as: scene.organizer,
      at: `camps/${scene.camp.id}/albums/${album.id}`,
      before: (opening) => opening.route('**/thumb', (route) => route.abort()),
    });
    await page.waitForLoadState('networkidle');
    await page.unrouteAll();
    await expect
      .poll(() =>
        control(page, 'Photo 1')
          .locator('img')
          .evaluate((image) => image.naturalWidth),
      )
      .toBe(400);
  });

  test('200 photos of mixed shapes scroll in fixed square cells that never overlap', async () => {
    const scene = await createCamp(server);
    const album = await add(scene, 'albums');
    const shapes = await Promise.all(
      [
        [60, 300],
        [300, 40],
        [90, 90],
      ].map((size) =>
        sharp(PHOTO)
          .resize(...size)
          .toBuffer(),
      ),
    );
    await inParallel(4, times(200), (index) =>
      scene.organizer.post(`/albums/${album.id}/photos`, formWith(shapes[index % 3])),
    );
    const page = await open({ as: scene.organizer, at: `camps/${scene.camp.id}/albums/${album.id}` });
    await control(page, 'Photo 9').hover();

    const seen = new Set();
    for (let turn = 0; turn < 400 && !seen.has('Photo 200'); turn++) {
      const all = await page
        .getByLabel(/^Photo \d/)
        .evaluateAll((cells) =>
          cells.map((cell) => ({ name: cell.ariaLabel, ...cell.getBoundingClientRect().toJSON() })),
        );
      const cells = all.filter(({ top, bottom }) => bottom > 0 && top < 844);
      for (const cell of cells) {
        seen.add(cell.name);
        expect([cell.width, cell.height]).toEqual([130, 130]);
        expect(
          cells.filter((other) => Math.abs(other.x - cell.x) < 130 && Math.abs(other.y - cell.y) < 130),
        ).toEqual([cell]);
      }
      await page.mouse.wheel(0, 150);
    }
    expect(seen.size).toBe(200);
  });
});
