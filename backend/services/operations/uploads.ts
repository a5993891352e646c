import { statSync } from 'node:fs';
import path from 'node:path';
import { subHours } from 'date-fns/subHours';
import { filesIn, removeFrom } from '../../config/files';
import { uploadsFolder } from '../../config/paths';
import type { Backend } from '../../context';

/** Removes what a crash left half received. It goes by age, since another server may be receiving the rest. */
export async function sweepUploads({ settings }: Backend): Promise<void> {
  const folder = uploadsFolder(settings);
  const isAbandoned = (name: string): boolean => {
    const entry = statSync(path.join(folder, name), { throwIfNoEntry: false });
    return entry !== undefined && entry.mtime < subHours(new Date(), 1);
  };
  await removeFrom(folder, (await filesIn(folder)).filter(isAbandoned));
}
