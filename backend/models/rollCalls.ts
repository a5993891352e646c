import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { RollCallCounts } from '@/types/rollCalls';
import { prepared, preparedChange } from './prepared';
import { isChildOn } from './rosterFilters';
import { rowsOf } from './rows';
import { scanEntryOf } from './scans';
import type { Db, Tables } from './tables';
import type { MarkRow, RollCallRow, ScanRow } from './tables/gate';
import type { RegistrationRow } from './tables/registrations';

export const rollCalls = rowsOf('rollCalls');

export const findRollCall = prepared((db, { id }: { id: string }) =>
  db.selectFrom('rollCalls').selectAll().where('id', '=', id),
);

/** Newest first. */
export const listRollCalls = (db: Db, campId: string): Promise<RollCallRow[]> =>
  db.selectFrom('rollCalls').selectAll().where('campId', '=', campId).orderBy('id', 'desc').execute();

/** Marks someone as seen and logs it, unless they have a mark or the roll call has ended. */
export const markIfUnseen = preparedChange('scans', (db, mark: MarkRow, scan: ScanRow) => {
  const { rollCallId, registrationId, seenAt, byId, attemptKey } = mark;
  const values = Object.entries({ rollCallId, registrationId, seenAt, byId, attemptKey });
  const whileOpen = db
    .selectFrom('rollCalls')
    .select(values.map(([name, value]) => sql.val(value).as(name)))
    .where('id', '=', rollCallId)
    .where('endedAt', 'is', null)
    .forKeyShare();
  const change = db
    .insertInto('rollCallMarks')
    .columns(values.map(([name]) => name as keyof MarkRow))
    .expression(whileOpen)
    .onConflict((conflict) => conflict.doNothing());
  return { change, entry: scanEntryOf(scan) };
});

export const removeMark = (
  db: Db,
  rollCallId: string,
  registrationId: string,
): Promise<MarkRow | undefined> =>
  db
    .deleteFrom('rollCallMarks')
    .where((mark) => mark.and({ rollCallId, registrationId }))
    .returningAll()
    .executeTakeFirst();

export interface Count {
  rollCall: RollCallRow;
  /** The camp's own calendar day, which decides who is a child. */
  today: string;
  /** Narrows the count to one group. */
  group: string | null;
}

const row = expressionBuilder<Tables, 'registrations' | 'rollCallMarks'>();

function isCounted({ rollCall, today }: Count): Expression<SqlBool> {
  const hasMark = row('rollCallId', 'is not', null);
  if (rollCall.endedAt) return hasMark;
  const isOnSite = row('presence', '=', 'onSite');
  return hasMark.or(rollCall.childrenOnly ? isOnSite.and(isChildOn(today)) : isOnSite);
}

const counted = (db: Db, count: Count) =>
  db
    .selectFrom('registrations')
    .leftJoin('rollCallMarks', (join) =>
      join.onRef('registrationId', '=', 'registrations.id').on('rollCallId', '=', count.rollCall.id),
    )
    .where('registrations.campId', '=', count.rollCall.campId)
    .where('status', '=', 'checkedIn')
    .where(isCounted(count))
    .$call((query) => (count.group === null ? query : query.where('group', '=', count.group)));

export async function countByGroup(db: Db, count: Count): Promise<(RollCallCounts & { group: string })[]> {
  const rows = await counted(db, count)
    .select(({ fn }) => ['group', fn.count('seenAt').as('seen'), fn.countAll().as('all')])
    .groupBy('group')
    .execute();
  return rows.map(({ group, seen, all }) => ({
    group,
    seen: Number(seen),
    unseen: Number(all) - Number(seen),
  }));
}

export interface Contactable extends Pick<RegistrationRow, 'id' | 'personName' | 'phone'> {
  householdName: string;
  householdPhone: string | null;
}

export type CountedRow = Contactable & Pick<RegistrationRow, 'group' | 'birthDate'> & Pick<MarkRow, 'seenAt'>;

const CONTACT = [
  'personName',
  'registrations.phone',
  'households.name as householdName',
  'households.phone as householdPhone',
] as const;

export const listCounted = (db: Db, count: Count): Promise<CountedRow[]> =>
  counted(db, count)
    .innerJoin('households', 'households.id', 'householdId')
    .select([...CONTACT, 'registrations.id', 'group', 'birthDate', 'seenAt'])
    .orderBy('nameKey')
    .orderBy('registrations.id')
    .execute();

/** The contacts of a camp's merged registrations, each under the id of the one that was kept. */
export const listMergedContacts = (db: Db, campId: string): Promise<Contactable[]> =>
  db
    .selectFrom('registrations')
    .innerJoin('households', 'households.id', 'householdId')
    .select([...CONTACT, 'mergedIntoId as id'])
    .where('mergedIntoId', 'is not', null)
    .where('households.campId', '=', campId)
    .$narrowType<{ id: string }>()
    .execute();

/** Keeps who is unseen at this moment, as marks without a time. */
export async function keepUnseen(db: Db, count: Count): Promise<void> {
  const unseen = counted(db, count)
    .select([sql.val(count.rollCall.id).as('rollCall'), 'registrations.id'])
    .where('seenAt', 'is', null);
  await db
    .insertInto('rollCallMarks')
    .columns(['rollCallId', 'registrationId'])
    .expression(unseen)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetUnseen(db: Db, rollCallId: string): Promise<void> {
  await db
    .deleteFrom('rollCallMarks')
    .where('rollCallId', '=', rollCallId)
    .where('seenAt', 'is', null)
    .execute();
}
