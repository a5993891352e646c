import type { Backend, Reader, Work } from '../../context';
import { newId } from '../../models/ids';
import { readMeta, writeMeta } from '../../models/meta';
import { allowWrites, refuseWrites } from '../../models/readOnly';
import { backUp, listHandovers } from './backup';

export const HANDED_OVER_NOTICE =
  'This server is read-only: its data was handed over. Run handover on the other computer, and restore its folder here.';

export const handedOverAt = ({ db }: Reader): Promise<string | undefined> => readMeta(db, 'handedOverAt');

async function startHandover(work: Work): Promise<void> {
  await refuseWrites(work.db);
  await writeMeta(work.db, 'handedOverAt', work.now());
  await writeMeta(work.db, 'handovers', [...(await listHandovers(work)), newId()].join(' '));
}

export async function endHandover({ db }: Work): Promise<void> {
  await allowWrites(db);
  await writeMeta(db, 'handedOverAt', undefined);
}

/** Writing stops before the copy is made, so that no green is missing from it. A second run makes the same copy again. */
export async function handOver(backend: Backend, folder: string): Promise<void> {
  const isFirstCopy = !(await handedOverAt(backend));
  if (isFirstCopy) await backend.write(startHandover);
  try {
    await backUp(backend, folder, 'handover');
  } catch (error) {
    if (isFirstCopy) await backend.write(endHandover);
    throw error;
  }
}

/** For upkeep that must write even to a read-only server, which it leaves read-only. */
export async function despiteHandover(work: Work, upkeep: () => Promise<void>): Promise<void> {
  if (!(await handedOverAt(work))) return upkeep();
  await allowWrites(work.db);
  await upkeep();
  return refuseWrites(work.db);
}
