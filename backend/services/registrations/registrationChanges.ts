import type { Registration } from '@/types/registrations';
import type { Work } from '../../context';
import { camps } from '../../models/camps';
import {
  type PlainChanges,
  registrations,
  updatePersonRegistrations,
  updateRegistrations,
} from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import { found } from '../../refusal';

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** A merged registration has its place through the one that was kept. */
export const hasPlace = (row: Pick<Registration, 'status' | 'mergedIntoId'>): boolean =>
  row.status !== 'cancelled' || row.mergedIntoId !== null;

export const isAwaited = ({ status }: RegistrationRow): boolean =>
  status === 'pending' || status === 'confirmed';

/** Erased, or waiting to be. */
export const isDeleted = (row: RegistrationRow): boolean =>
  row.erasedAt !== null || row.erasureAskedAt !== null;

/** A registration as callers see it. Its token stays behind. */
export const toRegistration = (row: RegistrationRow): Registration => ({
  id: row.id,
  campId: row.campId,
  householdId: row.householdId,
  userId: row.userId,
  personType: row.personType,
  familyMemberId: row.familyMemberId,
  personName: row.personName,
  group: row.group,
  notes: row.notes,
  status: row.status,
  holdReason: row.holdReason,
  checkedInAt: row.checkedInAt,
  mergedIntoId: row.mergedIntoId,
});

/** Tells the ticket's owner and the camp's organizers, and nobody else. */
export function announceRegistration(
  work: Work,
  { campId, userId }: Pick<Registration, 'campId' | 'userId'>,
): void {
  work.afterCommit((live) => {
    if (userId) live.toUser(userId, 'changed', { topic: 'tickets' });
    live.recountArrivals(campId);
  });
}

/** For a change that can end a membership, which depends on the account's other registrations too. */
export async function lockWithCamp({ db }: Work, id: string): Promise<RegistrationRow> {
  await camps.lock(db, found(await registrations.find(db, id)).campId);
  return found(await registrations.lock(db, id));
}

export async function changeRegistration(
  work: Work,
  id: string,
  changes: PlainChanges,
): Promise<Registration> {
  const row = found(await registrations.update(work.db, id, changes));
  announceRegistration(work, row);
  return toRegistration(row);
}

export function announceEachHousehold(work: Work, rows: RegistrationRow[]): void {
  for (const row of new Map(rows.map((each) => [`${each.campId} ${each.userId}`, each])).values())
    announceRegistration(work, row);
}

export async function changeRegistrations(
  work: Work,
  rows: RegistrationRow[],
  changes: PlainChanges,
): Promise<void> {
  await updateRegistrations(work.db, idsOf(rows), changes);
  announceEachHousehold(work, rows);
}

export async function changePersonRegistrations(
  work: Work,
  person: { userId: string; personId: string },
  changes: PlainChanges,
): Promise<void> {
  announceEachHousehold(work, await updatePersonRegistrations(work.db, person, changes));
}
