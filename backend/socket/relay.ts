import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { logger } from '../config/logger';
import { openPool } from '../config/postgres';
import { RELAY_TABLE } from '../models/upkeep';
import type { Live } from './live';
import type { LiveServer } from './rooms';

type CommandName = Exclude<keyof Live, 'soon' | 'stop'>;

/** The arguments go by position, because JSON would turn an `undefined` in a list into null. */
type Command = [name: CommandName, args: Record<number, unknown>];

export interface Relay {
  /** Each command runs here at once, and then on the other servers of the same database. */
  live: Live;
  join(postgresUrl: string): void;
  leave(): Promise<void>;
}

// A rush of scans then costs the database one message, not one for each.
const GATHER_MS = 25;

const reportFailure = (err: unknown): void => logger.warn({ err }, 'A live update between servers failed');

/** A phone that loses its connection makes a new one, is checked again and fetches its lists. */
export function reconnectPhones(io: LiveServer): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}

export function createRelay(io: LiveServer, local: Live): Relay {
  const gathered: Command[] = [];
  let pool: Pool | undefined;

  const run = (name: CommandName, args: unknown[]): unknown => Reflect.apply(local[name], local, args);

  function send(): void {
    if (gathered.length > 0) io.serverSideEmit('live', gathered.splice(0));
  }

  async function receive(commands: Command[]): Promise<void> {
    for (const [name, args] of commands) await run(name, Object.assign([], args));
  }

  /** What was missed may have been a sign-out, so nobody stays connected on trust. */
  function recover(err: unknown): void {
    reportFailure(err);
    reconnectPhones(io);
  }

  const relayed =
    (name: CommandName) =>
    (...args: unknown[]): unknown => {
      if (pool && gathered.push([name, { ...args }]) === 1) setTimeout(send, GATHER_MS);
      return run(name, args);
    };

  const { soon, stop, ...commands } = local;
  const names = Object.keys(commands) as CommandName[];
  return {
    live: { soon, stop, ...Object.fromEntries(names.map((name) => [name, relayed(name)])) } as Live,

    join(postgresUrl) {
      // The adapter never gives back a connection that has died, so a bounded pool would run dry.
      pool = openPool(postgresUrl, { max: Infinity }).on('connect', (client) =>
        client.once('error', recover),
      );
      io.adapter(createAdapter(pool, { tableName: RELAY_TABLE, errorHandler: reportFailure }));
      let received = Promise.resolve();
      io.on(
        'live',
        (commands: Command[]) => (received = received.then(() => receive(commands)).catch(recover)),
      );
    },

    async leave() {
      send();
      const ending = pool;
      pool = undefined;
      // The last message takes its connection on the next turn.
      await new Promise(setImmediate);
      await ending?.end();
    },
  };
}
