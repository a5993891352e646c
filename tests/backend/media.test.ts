import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { MEGABYTE } from '@/utils/limits';
import { caller } from '../support/client';
import { add, formWith, PHOTO, TUNE } from '../support/content';
import { createCamp, createUser, inDays } from '../support/scenes';
import { onBothDatabases } from '../support/server';

const padded = (bytes, size) => Buffer.concat([bytes], size);

/** The fixture with other sizes in its header, which is all that is read before the refusal. */
function heicOfSize(width, height) {
  const heic = readFileSync('tests/fixtures/photo.heic');
  heic.writeUInt32BE(width, heic.indexOf('ispe') + 8);
  heic.writeUInt32BE(height, heic.indexOf('ispe') + 12);
  return heic;
}

onBothDatabases((server) => {
  const storedFiles = () => readdirSync(server.backend.settings.dataDir, { recursive: true }).sort();

  async function campWithMedia() {
    const scene = await createCamp(server);
    const [album, song] = [await add(scene, 'albums'), await add(scene, 'songs')];
    return { ...scene, album, song, photos: `/albums/${album.id}/photos`, audio: `/songs/${song.id}/audio` };
  }

  test('a photo comes out upright and without EXIF data, with a square thumbnail', async () => {
    const { organizer, photos } = await campWithMedia();
    const sideways = await sharp(PHOTO)
      .withExif({ IFD0: { Artist: 'Secret Name' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const photo = await organizer.post(photos, formWith(sideways, '../../evil.html'));
    expect(photo).toMatchObject({ width: 900, height: 1200 });
    const [full, thumb] = await Promise.all(
      [photo.url, photo.thumbUrl].map(async (path) => sharp(await organizer.get(path)).metadata()),
    );
    expect([full.width, full.exif, full.orientation, thumb.width / thumb.height, thumb.exif]).toEqual([
      900,
      undefined,
      undefined,
      1,
      undefined,
    ]);
  });

  test('an iPhone’s HEIC and a photo of exactly 25 MB are accepted', async () => {
    const { organizer, photos } = await campWithMedia();
    expect(await organizer.post(photos, formWith(readFileSync('tests/fixtures/photo.heic')))).toMatchObject({
      width: 192,
      height: 128,
    });
    expect(await organizer.outcome('post', photos, formWith(padded(PHOTO, 25 * MEGABYTE)))).toBe('200');
  });

  test('a file that is too large or unreadable is refused, and leaves nothing behind', async () => {
    const { organizer, photos, audio } = await campWithMedia();
    const before = storedFiles();
    const cases = [
      [photos, padded(PHOTO, 25 * MEGABYTE + 2), '413 file_too_large'],
      [audio, padded(TUNE, 52 * MEGABYTE), '413 file_too_large'],
      [photos, PHOTO.subarray(0, 9000), '400 unreadable_photo'],
      [photos, '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', '400 unreadable_photo'],
      [photos, '', '400 unreadable_photo'],
      [audio, PHOTO, '400 unreadable_audio'],
      [photos, heicOfSize(12_000, 9000), '413 too_many_pixels'],
      [audio, TUNE.subarray(0, 12), '400 unreadable_audio'],
      [audio, padded(Buffer.from('fffb9000', 'hex'), 12), '400 unreadable_audio'],
      [audio, 'ID3', '400 unreadable_audio'],
    ];
    for (const [path, bytes, refusal] of cases)
      expect(await organizer.outcome('post', path, formWith(bytes, 'a.mp3'))).toBe(refusal);
    expect(storedFiles()).toEqual(before);
  });

  test('a photo whose commit was never answered keeps its files', async () => {
    const { organizer, photos } = await campWithMedia();
    const { write } = server.backend;
    vi.spyOn(server.backend, 'write').mockImplementationOnce(async (job) => {
      await write(job);
      throw new Error('Connection terminated unexpectedly');
    });
    expect(await organizer.outcome('post', photos, formWith(PHOTO))).toBe('503 storage_unavailable');
    const [{ url }] = await organizer.items(photos);
    expect(await organizer.outcome('get', url)).toBe('200');
  });

  test('replacing audio, and deleting a song, a photo or an album, removes the files', async () => {
    const { organizer, photos, audio, album, song } = await campWithMedia();
    const before = storedFiles();
    const [photo] = await Promise.all([photos, photos].map((path) => organizer.post(path, formWith(PHOTO))));
    await Promise.all([audio, audio].map((path) => organizer.post(path, formWith(TUNE))));
    expect(storedFiles()).toHaveLength(before.length + 5);
    for (const path of [`/photos/${photo.id}`, `/albums/${album.id}`, `/songs/${song.id}`])
      await organizer.delete(path);
    expect(storedFiles()).toEqual(before);
  });

  test('a signed link serves ranges of its own audio alone, until it expires', async () => {
    const [first, second] = [await campWithMedia(), await campWithMedia()];
    await first.organizer.post(first.audio, formWith(TUNE));
    const other = await second.organizer.post(second.audio, formWith(TUNE));
    const { url } = await first.organizer.get(`${first.audio}-link`);
    const part = await fetch(server.url + url, { headers: { range: 'bytes=100-2099' } });
    expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, TUNE.subarray(100, 2100)]);
    expect(await caller(server.url).outcome('get', other.audioUrl + url.slice(url.indexOf('?')))).toBe(
      '401 no_session',
    );
    server.setClock(inDays(2));
    expect(await caller(server.url).outcome('get', url)).toBe('401 no_session');
  });

  test('once a camp is past, its albums open to anyone signed in and become memories', async () => {
    const { organizer, photos, album } = await campWithMedia();
    const { thumbUrl } = await organizer.post(photos, formWith(PHOTO));
    const stranger = await createUser(server, 'Sam');
    expect([await stranger.outcome('get', thumbUrl), await stranger.items('/memories')]).toEqual([
      '403 forbidden',
      [],
    ]);
    server.setClock(inDays(16));
    expect(await stranger.outcome('get', thumbUrl)).toBe('200');
    expect(await stranger.items('/memories')).toContainEqual({ ...album, photoCount: 1, coverUrl: thumbUrl });
  });
});
