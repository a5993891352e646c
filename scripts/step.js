import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a long command and shows that it is still alive. Ends this process if the command fails.
 * @param {string} label
 * @param {string} command
 * @param {Record<string, string>} [variables]
 * @returns {Promise<void>}
 */
export async function runStep(label, command, variables = {}) {
  const startedAt = Date.now();
  const report = () => process.stderr.write(`${label} (${Math.round((Date.now() - startedAt) / 1000)} s)\n`);
  report();
  const ticker = setInterval(report, 15_000);
  // Everything goes to stderr, because `npm pack` prints its result on stdout.
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...variables },
  });
  const [code] = await once(child, 'exit');
  clearInterval(ticker);
  if (code !== 0) process.exit(code ?? 1);
}
