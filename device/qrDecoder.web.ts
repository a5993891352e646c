import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';
import type { SeenCode, Size } from '@/utils/aiming';
import { inSingleFile } from '@/utils/singleFile';
import { LINK_BASE } from './page';

export interface Shot {
  frame: VideoFrame;
  /** A phone's frame may lie on its side, with the video element turning it upright. */
  isSideways: boolean;
  /** The box that the frame covers on the page. */
  view: Size;
}

/** To `web/qrWorker.ts`: first its decoder's address, then shots. */
export type DecoderQuestion = string | Shot;
export type DecoderAnswer = SeenCode[] | 'failed';

// A browser may refuse a single frame, as Chromium does a stream's first.
const FAILURES_BORNE = 15;

let worker: Worker | undefined;
const inTurn = inSingleFile();

async function ask(question: DecoderQuestion): Promise<SeenCode[]> {
  const answer = await new Promise<DecoderAnswer>((resolve) => {
    if (!worker) return resolve('failed');
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve('failed');
    worker.postMessage(question, typeof question === 'string' ? [] : [question.frame]);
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
  const view = { width: video.clientWidth, height: video.clientHeight };
  if (!(view.width && view.height)) return [];
  const frame = new VideoFrame(video);
  return ask({ frame, view, isSideways: frame.displayWidth !== video.videoWidth });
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
