import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { codeOf, PASSWORD, signUp } from '../support/church';
import { caller, listen, signIn } from '../support/client';
import { lastLine, runCommand, startRealCamp } from '../support/process';
import { readQrCodes } from '../support/qr';
import { campInput } from '../support/scenes';
import { tempFolder } from '../support/server';

const emptyFolder = () => ({ DATA_DIR: `${tempFolder()}/data` });

async function start(variables, options) {
  const server = await startRealCamp(variables, options);
  onTestFinished(() => server.stop());
  return server;
}

/** What a phone reads from a terminal that shows this output, light on dark. */
async function photograph(output) {
  const lines = output.split('\n').filter((line) => /^[█▀▄][█▀▄ ]+$/.test(line));
  const pixels = lines.flatMap((line) =>
    ['█▀', '█▄'].flatMap((lit) => [...line].map((block) => (lit.includes(block) ? 255 : 0))),
  );
  const raw = { width: lines[0].length, height: lines.length * 2, channels: 1 };
  const png = await sharp(Buffer.from(pixels), { raw })
    .resize({ width: raw.width * 6, kernel: 'nearest' })
    .png()
    .toBuffer();
  return (await readQrCodes(png)).map(({ text }) => text);
}

test('the first start prints a one-use link and its QR code; invite and reset work beside the server', async () => {
  const variables = emptyFolder();
  const server = await start(variables);
  const first = { url: server.firstLink };
  expect(await photograph(server.output())).toEqual([first.url]);
  const creator = await signUp(server, first);
  expect([creator.user.canCreateCamps, await creator.items('/camps')]).toEqual([true, []]);
  await expect(signUp(server, first)).rejects.toThrow('link_used');

  const linkOf = async (...args) => ({
    url: lastLine((await runCommand(variables, 'camp', ...args)).output),
  });
  const invitation = await linkOf('invite');
  expect(new URL(invitation.url).origin).toBe(server.url);
  expect((await signUp(server, invitation)).user.canCreateCamps).toBe(true);

  const code = codeOf(await linkOf('reset', creator.email.toUpperCase()));
  const { idToken } = await caller(server.url).post('/auth/local/reset', {
    code,
    password: 'a brand new password',
  });
  expect((await signIn(server, idToken)).id).toBe(creator.id);
  expect(await runCommand(variables, 'camp', 'reset', 'nobody@example.org')).toMatchObject({ code: 1 });

  await server.stop();
  expect((await (await start(variables)).stop()).output).not.toContain('#');
});

test('a running server backs up by itself, and its phones learn of a handover and of its end', async () => {
  const [variables, folder] = [emptyFolder(), tempFolder()];
  const server = await start(variables);
  const creator = await signUp(server, { url: server.firstLink });
  await expect.poll(() => creator.get('/backups')).toMatchObject({ succeededAt: expect.any(String) });

  for (const [args, outcome] of [
    [['handover', folder], '503 handed_over'],
    [['restore', folder, '--take-back'], '200'],
  ]) {
    const { socket } = await listen(creator);
    expect((await runCommand(variables, 'camp', ...args)).code).toBe(0);
    expect(await creator.outcome('post', '/camps', campInput())).toBe(outcome);
    await expect.poll(() => socket.connected).toBe(false);
    const { idToken } = await caller(server.url).post('/auth/local/token', {
      email: creator.email,
      password: PASSWORD,
    });
    expect((await signIn(server, idToken)).id).toBe(creator.id);
  }
});

test('--lan serves only HTTPS, with no HSTS, on a certificate that it prints and keeps', async () => {
  const variables = { ...emptyFolder(), HOST: '127.0.0.1' };
  const server = await start(variables, { args: ['--lan'] });
  const file = `${variables.DATA_DIR}/lan-certificate.pem`;
  const [page] = await once(get(`${server.url}/app/`, { ca: readFileSync(file) }), 'response');
  const { fingerprint256 } = page.socket.getPeerCertificate();
  page.resume();
  expect(server.output()).toContain(fingerprint256);
  expect(page.headers).not.toHaveProperty('strict-transport-security');
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();

  await server.stop();
  expect((await (await start(variables, { args: ['--lan'] })).stop()).output).toContain(fingerprint256);
});

test('an idle connection is kept for longer than Caddy’s two minutes', async () => {
  const { headers } = await fetch(`${(await start(emptyFolder())).url}/health`);
  expect(Number(/timeout=(\d+)/.exec(headers.get('keep-alive'))[1])).toBeGreaterThan(120);
});

test.each([[['--lan']], [['camp', 'handover']], [['camp', '--wifi']]])(
  '%j prints how to call it',
  async (args) => {
    const variables = { ...emptyFolder(), HOST: '127.0.0.1' };
    expect(await runCommand(variables, ...args)).toEqual({
      code: 1,
      output: expect.stringContaining('Usage:'),
    });
  },
);
