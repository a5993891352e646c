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
