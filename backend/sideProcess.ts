import { type ChildProcess, fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { inSingleFile } from '@/utils/singleFile';

// Users' files are opened in a process of their own, so that a huge or hostile one can neither stall the gate
// nor take the server down.

const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 5000;

/** Makes a function that asks `program` one thing at a time. The answer is undefined if it died of the question. */
export function sideProcess<Question extends string | object, Answer>(
  program: string,
): (question: Question) => Promise<Answer | undefined> {
  let child: ChildProcess | undefined;
  let closing: NodeJS.Timeout | undefined;
  const inTurn = inSingleFile();

  function closeIn(delayMs: number): void {
    clearTimeout(closing);
    closing = setTimeout(() => {
      child?.kill('SIGKILL');
      child = undefined;
    }, delayMs);
  }

  function ask(question: Question): Promise<Answer | undefined> {
    // Detached, so that the terminal's Ctrl+C does not end it in the middle of a file.
    if (!child?.connected) child = fork(program, { execArgv: [], detached: true });
    const worker = child;
    closeIn(TIME_LIMIT_MS);
    return new Promise<Answer | undefined>((resolve, reject) => {
      worker
        .once('message', (answer) => resolve(answer as Answer))
        .once('error', reject)
        .once('exit', () => resolve(undefined))
        .send(question);
    }).finally(() => {
      for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
      closeIn(IDLE_MS);
      // An idle one must not keep a stopping server alive.
      for (const handle of [closing, worker, worker.channel]) handle?.unref();
    });
  }

  return (question) => inTurn(() => ask(question));
}

/** The other end, called once by the program. */
export function answerTheServer<Question>(answer: (question: Question) => Promise<unknown>): void {
  setPriority(constants.priority.PRIORITY_LOW);
  // A service manager signals every process. This one finishes its file, and ends when the server does.
  process.on('SIGTERM', () => undefined);
  process.on('message', async (question) => process.send?.(await answer(question as Question)));
}
