import type { Care, RegistrationChanges, RegistrationDetails } from '@/types/registrations';
import { dayInZone, hasEnded } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import { foldText } from '@/utils/searchText';
import type { Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import { households } from '../../models/households';
import { nameColumns, phoneColumns, type PlainChanges, registrations } from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import { brokenRule, forbidden, found } from '../../refusal';
import { checkBirthDate } from '../accounts/family';
import { collectorsOf } from '../gate/collectors';
import type { Caller } from './cancellation';
import { toHousehold } from './desk';
import { groupSpeller } from './groups';
import { changeRegistration, toRegistration } from './registrationChanges';

type DeskChanges = Omit<RegistrationChanges, keyof Care>;

export async function getDetails(
  { db, now }: Reader,
  id: string,
  { role }: Caller,
): Promise<RegistrationDetails> {
  const row = found(await registrations.find(db, id));
  const today = dayInZone(now(), found(await camps.find(db, row.campId)).timeZone);
  return {
    ...toRegistration(row),
    birthDate: row.birthDate,
    isChild: isChild(row, today),
    phone: row.phone,
    household: toHousehold(found(await households.find(db, row.householdId))),
    collectors: row.mergedIntoId ? [] : await collectorsOf(db, row, today),
    organizerOnly: row.organizerOnly === 1,
    organizerOnlyLocked: row.organizerOnlyLocked === 1 && role !== 'organizer',
  };
}

function withoutRepeats(names: string[]): string[] {
  const folded = names.map(foldText);
  return names.filter((name, index) => name !== '' && folded.indexOf(foldText(name)) === index);
}

/** Who collects a child is for the family that holds the place, or the desk, and never for the child itself. */
function releaseColumns(
  row: RegistrationRow,
  { collectors, organizerOnly }: Partial<Care>,
  { role }: Caller,
): PlainChanges {
  if (collectors === undefined && organizerOnly === undefined) return {};
  const isDesk = role === 'organizer';
  const liftsLock = organizerOnly === false && row.organizerOnlyLocked === 1;
  if (!isDesk && (liftsLock || row.mergedIntoId || row.personType === 'self'))
    throw brokenRule('ask_the_desk');
  return {
    collectors: collectors && JSON.stringify(withoutRepeats(collectors)),
    ...(organizerOnly !== undefined && {
      organizerOnly: Number(organizerOnly),
      organizerOnlyLocked: isDesk ? Number(organizerOnly) : row.organizerOnlyLocked,
    }),
  };
}

async function deskColumns(work: Work, row: RegistrationRow, changes: DeskChanges): Promise<PlainChanges> {
  const { name = row.personName, birthDate, group, phone, noteFollowedUp } = changes;
  checkBirthDate(work, birthDate);
  return {
    birthDate,
    ...(name !== row.personName && nameColumns(name)),
    ...(phone !== undefined && phoneColumns(phone)),
    ...(changes.isChild !== undefined && { isChild: Number(changes.isChild) }),
    ...(group !== undefined && { group: (await groupSpeller(work.db, row.campId, [row]))(group) }),
    ...(noteFollowedUp !== undefined && { noteFollowedUpAt: noteFollowedUp ? work.now() : null }),
  };
}

export async function changeDetails(
  work: Work,
  id: string,
  changes: RegistrationChanges,
  by: Caller,
): Promise<RegistrationDetails> {
  const { notes, collectors, organizerOnly, ...deskChanges } = changes;
  if (by.role !== 'organizer' && Object.keys(deskChanges).length > 0) throw forbidden();
  const row = found(await registrations.lock(work.db, id));
  if (row.erasedAt) throw brokenRule('person_erased');
  const isOver = hasEnded(found(await camps.find(work.db, row.campId)), work.now());
  if (isOver && [notes, collectors, organizerOnly].some((value) => value !== undefined))
    throw brokenRule('care_closed');

  if (notes !== undefined && notes !== row.notes)
    await changeRegistration(work, row.mergedIntoId ?? id, { noteFollowedUpAt: null });
  await changeRegistration(work, id, {
    notes,
    ...releaseColumns(row, changes, by),
    ...(await deskColumns(work, row, deskChanges)),
  });
  return getDetails(work, id, by);
}
