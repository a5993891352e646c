import 'dotenv/config';
import { runCommand } from './commands';

/** Ends the process once the words are out, since a database that hangs would keep it alive. */
function finish(stream: NodeJS.WriteStream, lines: string[], exitCode: number): void {
  stream.write(lines.map((line) => `${line}\n`).join(''), () => process.exit(exitCode));
}

await runCommand(process.argv.slice(2)).then(
  (lines) => finish(process.stdout, lines, 0),
  (error: Error) => finish(process.stderr, [error.message], 1),
);
