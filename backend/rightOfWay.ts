import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

// One thread answers everyone, so a scan that arrives behind hundreds of reads would wait for them all.

/** How long other work stands aside at a time, so that an endless rush does not starve it. */
const LONGEST_PAUSE_MS = 5;
/** Few enough to leave connections to PostgreSQL free. */
const READS_AT_ONCE = 2;
/** A read that takes longer is waiting on a disk or a phone, and need not hold up the next. */
const LONGEST_TURN_MS = 25;

const gate = new EventEmitter<{ clear: [] }>();
const line = pLimit(1);
const reads = pLimit(READS_AT_ONCE);
let scansUnderWay = 0;
let connections = 0;

export const countConnection = (): void => void connections++;

/** Node accepts one connection a turn, and a scan may be among those that wait, so empty turns let them in. */
async function letConnectionsIn(): Promise<void> {
  const until = performance.now() + LONGEST_PAUSE_MS;
  let counted: number;
  do {
    counted = connections;
    await nextTurn();
  } while (connections > counted && performance.now() < until);
}

export async function goFirst<Result>(scan: () => Promise<Result>): Promise<Result> {
  scansUnderWay++;
  try {
    return await scan();
  } finally {
    if (--scansUnderWay === 0) gate.emit('clear');
  }
}

const waitForScans = (): Promise<void> =>
  new Promise((resolve) => {
    const resume = (): void => {
      clearTimeout(timer);
      gate.off('clear', resume);
      resolve();
    };
    const timer = setTimeout(resume, LONGEST_PAUSE_MS);
    gate.on('clear', resume);
  });

/** Await this between the steps of long work, outside any write. One caller goes on per turn, after the scans. */
export const giveWay = (): Promise<void> =>
  line(async () => {
    await letConnectionsIn();
    if (scansUnderWay > 0) await waitForScans();
  });

/** For a read that a crowd may ask for at one moment. */
export const inTurn = <Result>(read: () => Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    void reads(async () => {
      await giveWay();
      await new Promise<void>((endTurn) => {
        const timer = setTimeout(endTurn, LONGEST_TURN_MS);
        void read()
          .then(resolve, reject)
          .then(() => endTurn(clearTimeout(timer)));
      });
    });
  });
