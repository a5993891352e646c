import { openShelf } from '@/device/shelves';
import type { WholeRoster } from '@/types/roster';
import { inSingleFile } from '@/utils/singleFile';

// An organizer's rosters, a camp's under its id, to read with no server.

const shelf = openShelf('rosters');
const inTurn = inSingleFile();
const CAMPS_KEY = 'camps';

const keptCamps = async (): Promise<string[]> =>
  JSON.parse((await shelf.getItem(CAMPS_KEY)) ?? '[]') as string[];

/** Names the camps whose rosters this device may hold, and erases any other. */
export const allowKeptRosters = (campIds: string[]): Promise<void> =>
  inTurn(async () => {
    for (const campId of await keptCamps()) if (!campIds.includes(campId)) await shelf.removeItem(campId);
    if (campIds.length > 0) await shelf.setItem(CAMPS_KEY, JSON.stringify(campIds));
    else await shelf.clear();
  });

export const keepRoster = (campId: string, roster: WholeRoster): Promise<void> =>
  inTurn(async () => {
    if ((await keptCamps()).includes(campId)) await shelf.setItem(campId, JSON.stringify(roster));
  });

export const readKeptRoster = (campId: string): Promise<WholeRoster | null> =>
  inTurn(async () => JSON.parse((await shelf.getItem(campId)) ?? 'null') as WholeRoster | null);

export const clearKeptRosters = (): Promise<void> => inTurn(shelf.clear);
