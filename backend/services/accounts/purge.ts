import { subHours } from 'date-fns/subHours';
import type { Backend } from '../../context';
import { deleteRowsBefore, type ExpiringTable, hasRowsBefore } from '../../models/expiry';
import { SESSION_DAYS } from './sessions';

const KEPT_DAYS: [ExpiringTable, number][] = [
  ['sessions', SESSION_DAYS],
  // From one yearly camp to the next.
  ['knownDevices', 400],
  // While an ended link is kept, it can say why it no longer works.
  ['links', 30],
];

export async function purgeSignIns(backend: Backend): Promise<void> {
  for (const [table, days] of KEPT_DAYS) {
    const time = subHours(backend.now(), days * 24).toISOString();
    if (await hasRowsBefore(backend.db, table, time))
      await backend.write(({ db }) => deleteRowsBefore(db, table, time));
  }
}
