import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { caddyPath } from './programs';
import { tempFolder } from './server';

/** The manual's own lines for that many servers. */
function proxyLinesFor(servers) {
  const examples = readFileSync('docs/hosting.md', 'utf8').matchAll(/^camp\.example\.org \{\n([^`]+?)^\}/gm);
  const hosts = servers.map(({ url }) => new URL(url).host);
  return [...examples][servers.length - 1][1].replace(/127\.0\.0\.1:\d+/g, () => hosts.shift());
}

/** Caddy on loopback until the test ends. It has no admin endpoint, and asks nobody for a certificate. */
export async function startCaddy(url, servers, certificateFile) {
  const folder = tempFolder();
  writeFileSync(
    `${folder}/Caddyfile`,
    `{
      admin off
      auto_https off
      ocsp_stapling off
    }
    ${url} {
      bind 127.0.0.1
      ${certificateFile ? `tls ${certificateFile} ${certificateFile}` : ''}
      ${proxyLinesFor(servers)}
    }`,
  );
  const caddy = spawn(caddyPath, ['run'], { cwd: folder, env: { HOME: folder } });
  onTestFinished(() => void caddy.kill('SIGKILL'));
  let log = '';
  caddy.stderr.on('data', (chunk) => (log += chunk));
  await expect.poll(() => log).toContain('serving initial configuration');
}
