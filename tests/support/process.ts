import { spawn } from 'node:child_process';

/** Runs the built server as an operator would. `ready` gives its address, or fails with what it printed. */
export function runServer(
  variables,
  { args = [], command = [process.execPath, 'dist/server/main.js'], ...options } = {},
) {
  // A developer's own .env must never point a test at real data.
  const env = { PATH: process.env.PATH, PORT: '0', DOTENV_CONFIG_PATH: 'none', ...variables };
  const child = spawn(command[0], [...command.slice(1), ...args], { env, ...options });
  let output = '';
  const ended = new Promise((resolve) => child.on('close', (code) => resolve({ code, output })));
  const ready = new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const url = /ready at (http\S+)\s/.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
    void ended.then(() => reject(new Error(output)));
  });
  ready.catch(() => undefined);

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { pid: child.pid, ready, ended, stop, output: () => output };
}

export async function startProcess(variables, options) {
  const running = runServer(variables, options);
  return { ...running, url: await running.ready };
}

/** Runs a command to its end. */
export const runCommand = (variables, ...args) => runServer(variables, { args }).ended;

export const lastLine = (output) => output.trim().split('\n').at(-1);

/** The setting for a server whose computer's clock is wrong by that much. */
export const withClockOff = (shiftMs) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(`
    const RightDate = Date;
    globalThis.Date = class extends RightDate {
      static now = () => RightDate.now() + ${shiftMs};
      constructor(...parts) { super(...(parts.length > 0 ? parts : [Date.now()])); }
    };`)}`,
});

/** The `camp` command. Its start is printed in one piece, so the first link is there once it is ready. */
export async function startRealCamp(variables, { args = [], ...options } = {}) {
  const server = await startProcess(variables, { ...options, args: ['camp', ...args] });
  return { ...server, firstLink: /^http\S+#\w+$/m.exec(server.output())?.[0] };
}
