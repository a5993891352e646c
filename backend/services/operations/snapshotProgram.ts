// A process of its own, because SQLite copies in one blocking call and the gate must not wait for it.
import Sqlite from 'better-sqlite3';

const [original, copy] = process.argv.slice(2);
try {
  const database = new Sqlite(original, { fileMustExist: true });
  database.prepare('vacuum into ?').run(copy);
  database.close();
} catch (error) {
  process.stderr.write((error as Error).message);
  process.exitCode = 1;
}
