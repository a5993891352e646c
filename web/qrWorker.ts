import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { DecoderAnswer, DecoderQuestion } from '@/device/qrDecoder.web';
import { type Box, boxAround, type SeenCode } from '@/utils/aiming';

interface Look extends ReaderOptions {
  scale: number;
}

// Each suits another kind of poor picture. Frames take turns with them until one reads.
const LOOKS: [Look, ...Look[]] = [
  { scale: 1 },
  { scale: 0.6, tryInvert: true },
  { scale: 1, binarizer: 'GlobalHistogram' },
];
let turn = 0;

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext('2d', { willReadFrequently: true })!;

async function read(picture: ImageBitmap, place: Box): Promise<SeenCode[]> {
  const { scale, ...look } = LOOKS[turn % LOOKS.length] ?? LOOKS[0];
  const { width, height } = Object.assign(canvas, {
    width: picture.width * scale,
    height: picture.height * scale,
  });
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  const results = await readBarcodes(pen.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
    tryInvert: false,
    tryRotate: false,
    // A neighbour that does not decode still shows that a code is not alone.
    returnErrors: true,
    ...look,
  });
  if (!results.some(({ isValid }) => isValid)) turn++;

  const zoom = place.width / width;
  return results.map(({ isValid, text, position }) => ({
    text: isValid ? text : '',
    box: boxAround(
      Object.values(position).map(({ x, y }) => ({ x: place.x + x * zoom, y: place.y + y * zoom })),
    ),
  }));
}

async function answer(question: DecoderQuestion): Promise<DecoderAnswer> {
  if (typeof question !== 'string') return read(question.picture, question.place);
  await prepareZXingModule({ overrides: { locateFile: () => question }, fireImmediately: true });
  return [];
}

self.onmessage = async ({ data }) => self.postMessage(await answer(data).catch(() => 'failed'));
