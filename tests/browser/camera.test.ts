import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { holdUp, holdUpAll } from '../support/camera';
import { press, see, seeNo, seeVerdict } from '../support/pages';
import { drawQr } from '../support/qr';
import { createCamp, inDays, registeredFamily } from '../support/scenes';

const LONG_ENOUGH_TO_READ_MS = 1500;

const BROKEN_DETECTOR = `window.BarcodeDetector = class {
  detect() { return Promise.reject(new DOMException('Barcode detection service unavailable.', 'NotSupportedError')); }
};`;

// Chromium keeps a camera control's last setting until it is set again.
const PHONE_LENS = `window.lens = { focusMode: 'manual', torch: false };
  MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => void Object.assign(lens, ...advanced);`;

const SIDEWAYS_FRAMES = `window.VideoFrame = new Proxy(VideoFrame, { construct(Frame, [video]) {
  const sensor = new OffscreenCanvas(video.videoHeight, video.videoWidth).getContext('2d');
  sensor.rotate(-Math.PI / 2);
  sensor.drawImage(video, -video.videoWidth, 0);
  return new Frame(sensor.canvas, { timestamp: 0 });
} });`;

// The verdict before is still drawn at the moment when the next scan leaves.
const CLOSING_AS_A_SCAN_LEAVES = `{
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (String(body).includes('attemptId')) document.querySelector('[data-testid=verdict-green] [role=button]')?.click();
    send.call(this, body);
  };
}`;

inBrowser('the camera', (server, open) => {
  async function atTheGate({ script = '', ...options } = {}) {
    const { camp, organizer, path } = await createCamp(server, { startDate: inDays(-1) });
    const pictureOf = async (name) => drawQr((await registeredFamily(server, camp, name)).tickets[0].code);
    const [ana, paul] = [await pictureOf('Ana Lima'), await pictureOf('Paul Roy')];
    const page = await open({
      as: organizer,
      at: `camps/${camp.id}/scanner`,
      viewport: { width: 390, height: 664 },
      camera: { width: 480, height: 640 },
      before: (opening) => opening.addInitScript(script),
      ...options,
    });
    return {
      page,
      ana,
      paul,
      scanned: async () => (await organizer.items(`${path}/scans`)).map(({ personName }) => personName),
    };
  }

  test.each([
    ['upright', ''],
    ['on their side', SIDEWAYS_FRAMES],
  ])('only what the volunteer sees is read, from frames that come %s', async (_way, script) => {
    const { page, ana, paul, scanned } = await atTheGate({ script });
    await holdUp(page, paul, { x: 80, width: 150 });
    await seeVerdict(page, 'green', 'Paul Roy');
    await holdUp(page, ana, { y: 548, width: 180 });
    await pause(LONG_ENOUGH_TO_READ_MS);
    expect(await scanned()).toEqual(['Paul Roy']);
    await holdUp(page, ana, { width: 180 });
    await seeVerdict(page, 'green', 'Ana Lima');
  });

  test('of two tickets in the frame neither is read; with one beside it, the other is', async () => {
    const { page, ana, paul, scanned } = await atTheGate();
    const showAt = (left, right) =>
      holdUpAll(page, [
        [ana, { x: left, width: 123 }],
        [paul, { x: right, width: 123 }],
      ]);
    await showAt(178, 302);
    await see(page, 'One ticket at a time');
    await pause(LONG_ENOUGH_TO_READ_MS);
    expect(await scanned()).toEqual([]);
    await showAt(80, 240);
    await seeVerdict(page, 'green', 'Paul Roy');
    await seeNo(page, 'One ticket at a time');
    await pause(LONG_ENOUGH_TO_READ_MS);
    expect(await scanned()).toEqual(['Paul Roy']);
  });

  test('on a slow signal the last green gives way to Checking, and closing it late hides no verdict', async () => {
    const { page, ana, paul } = await atTheGate({ script: CLOSING_AS_A_SCAN_LEAVES });
    await holdUp(page, ana, { width: 180 });
    await seeVerdict(page, 'green', 'Ana Lima');

    const held = [];
    await page.route('**/checkin', (route) => held.push(route));
    await holdUp(page, paul, { width: 180 });
    await seeVerdict(page, 'none', 'Checking');
    expect(await page.getByTestId('verdict-green').count()).toBe(0);
    await expect.poll(() => held.length).toBe(1);
    await held[0].continue();
    await seeVerdict(page, 'green', 'Paul Roy');
  });

  test('a phone’s lens keeps focusing and its torch works, and a broken BarcodeDetector does no harm', async () => {
    const { page, ana } = await atTheGate({ script: BROKEN_DETECTOR + PHONE_LENS });
    await holdUp(page, ana, { width: 180 });
    await seeVerdict(page, 'green', 'Ana Lima');
    await press(page, 'Turn the torch on');
    await expect.poll(() => page.evaluate('lens')).toEqual({ focusMode: 'continuous', torch: true });
  });

  test('a decoder that fails to load, or a camera that is taken away, says so; trying again mends it', async () => {
    const { page, ana } = await atTheGate({
      serviceWorkers: 'block',
      before: (opening) => opening.context().route('**/*.wasm', (route) => route.abort()),
    });
    await see(page, 'could not start. Type the ticket number');
    // The decoder itself logs why it did not load.
    page.faults = page.faults.filter(
      (fault) => !/wasm|ArrayBuffer instantiation|Aborted|Service Worker/.test(fault),
    );
    await page.context().unroute('**/*.wasm');
    await press(page, 'Try again');
    await holdUp(page, ana, { width: 180 });
    await seeVerdict(page, 'green', 'Ana Lima');

    await page.evaluate('cameraStreams.at(-1).getTracks()[0].dispatchEvent(new Event("ended"))');
    await see(page, 'could not start. Type the ticket number');
  });
});
