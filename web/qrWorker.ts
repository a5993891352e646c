import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { DecoderAnswer, DecoderQuestion, Shot } from '@/device/qrDecoder.web';
import { boxAround, type Point, type SeenCode } from '@/utils/aiming';

interface Look extends ReaderOptions {
  scale: number;
}

// Each suits another kind of poor picture, so frames take turns with them.
const LOOKS: [Look, ...Look[]] = [
  { scale: 1 },
  { scale: 0.6, tryInvert: true },
  { scale: 1, binarizer: 'GlobalHistogram' },
];
let turn = 0;

// A ticket held close overflows the view, so the crop is a little larger than what is shown.
const OVERSCAN = 1.5;

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext('2d', { willReadFrequently: true })!;

/** The middle of the frame, at `zoom` points of the view to a pixel. */
function crop({ frame, isSideways, view }: Shot, scale: number): { pixels: ImageData; zoom: number } {
  const { displayWidth, displayHeight } = frame;
  const [columns, rows] = isSideways ? [displayHeight, displayWidth] : [displayWidth, displayHeight];
  const zoom = Math.max(view.width / columns, view.height / rows) / scale;
  canvas.width = Math.min(columns * scale, (OVERSCAN * view.width) / zoom);
  canvas.height = Math.min(rows * scale, (OVERSCAN * view.height) / zoom);
  pen.translate(Math.floor(canvas.width / 2), Math.floor(canvas.height / 2));
  pen.scale(scale, scale);
  if (isSideways) pen.rotate(Math.PI / 2);
  pen.drawImage(frame, -displayWidth / 2, -displayHeight / 2);
  frame.close();
  return { pixels: pen.getImageData(0, 0, canvas.width, canvas.height), zoom };
}

async function read(shot: Shot): Promise<SeenCode[]> {
  const { scale, ...look } = LOOKS[turn++ % LOOKS.length] ?? LOOKS[0];
  const { pixels, zoom } = crop(shot, scale);
  const results = await readBarcodes(pixels, {
    formats: ['QRCode'],
    tryInvert: false,
    tryRotate: false,
    // A neighbour that does not decode still shows that a code is not alone.
    returnErrors: true,
    ...look,
  });

  const inView = ({ x, y }: Point): Point => ({
    x: shot.view.width / 2 + (x - pixels.width / 2) * zoom,
    y: shot.view.height / 2 + (y - pixels.height / 2) * zoom,
  });
  return results.map(({ isValid, text, position }) => ({
    text: isValid ? text : '',
    box: boxAround(Object.values(position).map(inView)),
  }));
}

async function answer(question: DecoderQuestion): Promise<DecoderAnswer> {
  if (typeof question !== 'string') return read(question);
  await prepareZXingModule({ overrides: { locateFile: () => question }, fireImmediately: true });
  return [];
}

self.onmessage = async ({ data }) => self.postMessage(await answer(data).catch(() => 'failed'));
