import type { Backup } from './backupFolders';

/** What a server holds that a restore would replace. */
export interface Holdings {
  /** The handover that it is waiting to get back, if it is read-only. */
  awaited: string | undefined;
  greensSinceCopy: number;
}

/** Why a copy may not replace a server's data, or nothing if it may. */
export function findObjection(
  { kind, handovers }: Pick<Backup, 'kind' | 'handovers'>,
  { awaited, greensSinceCopy }: Holdings,
  takeBack: boolean,
): string | undefined {
  // A read-only server has recorded nothing since its handover, so whatever stems from that one holds all that it has.
  if (awaited === undefined || !handovers.includes(awaited)) {
    const newer =
      greensSinceCopy > 0
        ? `, with newer check-ins (${greensSinceCopy}) that this copy would overwrite`
        : ' that this copy may lack';
    return `This server already holds data${newer}. Restore into a new DATA_DIR, and with PostgreSQL a new database.`;
  }
  if (takeBack) return undefined;
  const advice =
    'Run handover on the other computer and restore its folder. If that computer is lost or was never used, add --take-back.';
  if (kind !== 'handover') return `This is a backup, so its server may still be letting people in. ${advice}`;
  if (handovers.at(-1) === awaited)
    return `This is the data that left here, without the check-ins made since. ${advice}`;
  return undefined;
}
