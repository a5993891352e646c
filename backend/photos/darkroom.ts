import { readFile, writeFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@/utils/limits';
import { answerTheServer } from '../sideProcess';
import type { DarkroomAnswer, TooLarge } from './develop';

const FULL_SIZE = 2048;
const THUMB_SIZE = 400;
const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

sharp.cache(false);
sharp.concurrency(1);

async function openImage(upload: string): Promise<Sharp | TooLarge> {
  const image = sharp(upload, { limitInputPixels: false, failOn: 'truncated' });
  const { format, compression, ...size } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error('Not a photo');
  const megapixels = compression === 'hevc' ? LIMITS.heicMegapixels : LIMITS.photoMegapixels;
  if (size.width * size.height > megapixels * 1e6) return { megapixels };
  if (compression !== 'hevc') return image.autoOrient();
  // An iPhone's own format, which sharp can measure but not decode.
  const { data, width, height } = await decodeHeic({ buffer: await readFile(upload) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** sharp writes no metadata unless it is asked to, so place and time are left behind. */
async function develop(upload: string): Promise<DarkroomAnswer> {
  const image = await openImage(upload);
  if ('megapixels' in image) return image;
  const { data, info } = await image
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

answerTheServer((upload: string) => develop(upload).catch(() => 'unreadable'));
