import { readFile, writeFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@/utils/limits';
import type { DarkroomAnswer } from './develop';

const FULL_SIZE = 2048;
const THUMB_SIZE = 400;
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

setPriority(constants.priority.PRIORITY_LOW);
sharp.cache(false);
sharp.concurrency(1);

async function openImage(upload: string): Promise<Sharp> {
  const image = sharp(upload, { limitInputPixels: LIMITS.photoMegapixels * 1e6, failOn: 'truncated' });
  const { format, compression } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error('Not a photo');
  if (compression !== 'hevc') return image.autoOrient();
  // An iPhone's own format, which sharp can measure but not decode.
  const { data, width, height } = await decodeHeic({ buffer: await readFile(upload) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** sharp writes no metadata unless it is asked to, so place and time are left behind. */
async function develop(upload: string): Promise<DarkroomAnswer> {
  const { data, info } = await (
    await openImage(upload)
  )
    .resize(FULL_SIZE, FULL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  const small = await sharp(data).resize(THUMB_SIZE, THUMB_SIZE).jpeg().toBuffer();
  const developed = {
    full: `${upload}.full`,
    thumb: `${upload}.thumb`,
    width: info.width,
    height: info.height,
  };
  return Promise.all([writeFile(developed.full, data), writeFile(developed.thumb, small)]).then(
    () => developed,
    () => 'unwritable',
  );
}

process.on('message', async (upload: string) =>
  process.send?.(await develop(upload).catch(() => 'unreadable')),
);
