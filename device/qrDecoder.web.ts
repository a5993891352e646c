import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Box, SeenCode } from '@/utils/aiming';
import { inSingleFile } from '@/utils/singleFile';
import { LINK_BASE } from './page';

/** To `web/qrWorker.ts`: first its decoder's address, then pictures, each with where it lies in the view. */
export type DecoderQuestion = string | { picture: ImageBitmap; place: Box };
export type DecoderAnswer = SeenCode[] | 'failed';

// A ticket held close overflows the view, so the picture is cropped a little wider than what is shown.
const OVERSCAN = 1.5;
// A browser may refuse a single frame, as Chromium does a stream's first.
const FAILURES_BORNE = 15;

let worker: Worker | undefined;
const inTurn = inSingleFile();

async function ask(question: DecoderQuestion): Promise<SeenCode[]> {
  const answer = await new Promise<DecoderAnswer>((resolve) => {
    if (!worker) return resolve('failed');
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve('failed');
    worker.postMessage(question, typeof question === 'string' ? [] : [question.picture]);
  });
  if (answer !== 'failed') return answer;
  worker?.terminate();
  worker = undefined;
  throw new Error('The QR decoder failed');
}

/** Always the bundled decoder: a browser's own `BarcodeDetector` may exist and yet read nothing. */
export const loadQrDecoder = (): Promise<void> =>
  inTurn(async () => {
    if (worker) return;
    worker = new Worker(`/${LINK_BASE}/qr-worker.js`);
    await ask(Asset.fromModule(decoderFile).uri);
  });

async function readFrame(video: HTMLVideoElement): Promise<SeenCode[]> {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  if (!(videoWidth && clientWidth && clientHeight)) return [];
  const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const columns = Math.min(videoWidth, Math.ceil((OVERSCAN * clientWidth) / zoom));
  const rows = Math.min(videoHeight, Math.ceil((OVERSCAN * clientHeight) / zoom));
  const picture = await createImageBitmap(
    video,
    (videoWidth - columns) / 2,
    (videoHeight - rows) / 2,
    columns,
    rows,
  );
  const [width, height] = [columns * zoom, rows * zoom];
  return ask({
    picture,
    place: { x: (clientWidth - width) / 2, y: (clientHeight - height) / 2, width, height },
  });
}

/** Reads each new frame, or the newest one when the decoder falls behind. */
export async function readFrames(
  video: HTMLVideoElement,
  onCodes: (codes: SeenCode[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const nextFrame = (): Promise<unknown> => new Promise((shown) => video.requestVideoFrameCallback(shown));
  let frame = nextFrame();
  await loadQrDecoder();
  for (let failures = 0; !signal.aborted;) {
    await frame;
    frame = nextFrame();
    const codes = await inTurn(() => readFrame(video)).catch(() => undefined);
    failures = codes ? 0 : failures + 1;
    if (failures > FAILURES_BORNE) throw new Error('No frame can be read');
    if (codes && !signal.aborted) onCodes(codes);
  }
}
