import type { Reader } from '../../context';
import { readMeta } from '../../models/meta';
import { handedOverAt } from './handover';
import { followDatabaseClock, resumeIds } from './orderedIds';
import { repeat } from './repeat';

const LOOK_EVERY_MS = 2000;

const readState = async (reader: Reader): Promise<string> =>
  `${await handedOverAt(reader)} ${await readMeta(reader.db, 'restoredAt')}`;

/** Notices that a command, in another process, has handed the data over or replaced it. Returns what stops it. */
export async function watchData(reader: Reader, onChange: () => void): Promise<() => void> {
  let known = await readState(reader);
  return repeat(LOOK_EVERY_MS, async () => {
    await followDatabaseClock(reader);
    const state = await readState(reader);
    if (state === known) return;
    await resumeIds(reader);
    known = state;
    onChange();
  });
}
