import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { press, see, seeVerdict } from '../support/pages';
import { chooseMode, enter, openGate } from '../support/scanning';

/**
 * Runs in the page: sound as on an iPhone whose silent switch is on. By WebKit's source, an audio element starts only
 * in a gesture (MediaElementSession.cpp), and an AudioContext in a gesture or while the page captures
 * (AudioContext.cpp). The switch mutes an AudioContext unless the audio session is for playback.
 */
const AS_ON_AN_IPHONE = `
  window.heard = [];
  navigator.audioSession = { type: 'auto' };
  const isInGesture = () => ['click', 'keydown', 'touchend'].includes(window.event?.type);
  const started = new Set();
  window.takeCall = () => started.clear();
  HTMLAudioElement.prototype.play = async function () {
    if (!isInGesture()) throw new DOMException('A user gesture is required', 'NotAllowedError');
  };
  AudioContext.prototype.resume = function () {
    if (!isInGesture() && !window.cameraStreams?.some(({ active }) => active)) return new Promise(() => {});
    started.add(this);
    return Promise.resolve();
  };
  AudioBufferSourceNode.prototype.start = function () {
    const energy = this.buffer.getChannelData(0).reduce((sum, level) => sum + level ** 2, 0);
    if (started.has(this.context) && navigator.audioSession.type === 'playback') heard.push(energy);
  };`;

inBrowser('the scanner’s sounds on an iPhone', (server, open) => {
  async function atTheGate(options) {
    const gate = await openGate(server, open, {
      before: (page) => page.addInitScript(AS_ON_AN_IPHONE),
      ...options,
    });
    async function hear(count) {
      await expect.poll(() => gate.page.evaluate(() => window.heard.length)).toBe(count);
      return gate.page.evaluate(() => window.heard.at(-1));
    }
    return { ...gate, hear };
  }

  test('a verdict sounds with no tap, also after a phone call, and each mode has its own green', async () => {
    const { page, organizer, path, ticketsOf, show, hear } = await atTheGate();
    const [ticket] = await ticketsOf('Ana Lima');
    await organizer.post(`${path}/roll-calls`, { title: 'Lights out' });
    await show(ticket.code);
    const arriving = await hear(1);
    await page.evaluate(() => window.takeCall());
    await show('no ticket');
    const red = await hear(2);

    await chooseMode(page, 'Lights out');
    const counted = await hear(3);
    await enter(page, ticket.code);
    expect(await hear(4)).toBe(counted);
    await chooseMode(page, 'Leaving');
    const leaving = await hear(5);
    await enter(page, ticket.code);
    expect(await hear(6)).toBe(leaving);
    expect(new Set([arriving, red, counted, leaving]).size).toBe(4);

    await press(page, 'Mute sounds');
    await enter(page, ticket.code);
    await seeVerdict(page, 'red', 'Already left at');
    await hear(6);
  });

  test('with no camera, typing is the gesture that lets the verdict sound', async () => {
    const { page, ticketsOf, hear } = await atTheGate({ camera: false });
    await see(page, 'The camera is missing or not allowed');
    await enter(page, (await ticketsOf('Ana Lima'))[0].code);
    expect(await hear(1)).toBeGreaterThan(0);
  });
});
