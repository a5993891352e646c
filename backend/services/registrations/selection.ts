import type { BulkChange, BulkOutcome } from '@/types/registrations';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import { listRegistrations, lockRegistrations } from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import { notFound } from '../../refusal';
import { idsOf } from './registrationChanges';

/** Applies a change to those of a selection whom it fits, and names the others. */
export async function changeSelection(
  { db }: Work,
  campId: string,
  { ids, wholeHouseholds }: BulkChange,
  fits: (row: RegistrationRow) => boolean,
  apply: (rows: RegistrationRow[]) => Promise<void>,
): Promise<BulkOutcome> {
  await camps.lock(db, campId);
  const chosen = (await listRegistrations(db, 'id', ids)).filter((row) => row.campId === campId);
  if (chosen.length < new Set(ids).size) throw notFound();
  const households = wholeHouseholds ? chosen.map(({ householdId }) => householdId) : [];
  const housemates = (await listRegistrations(db, 'householdId', households)).filter(
    ({ status }) => status !== 'cancelled',
  );
  const rows = await lockRegistrations(db, [...ids, ...idsOf(housemates)]);
  const fitting = rows.filter(fits);
  await apply(fitting);
  return {
    changed: fitting.length,
    skipped: rows
      .filter((row) => !fits(row))
      .map(({ id, personName, status }) => ({ id, personName, status })),
  };
}
