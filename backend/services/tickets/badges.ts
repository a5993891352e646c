import type { Badge, BadgeCounts, BadgeFilter } from '@/types/tickets';
import { formatCode } from '@/utils/ticketCode';
import type { Reader, Work } from '../../context';
import { type BadgeRow, listBadgeRows, markPrinted } from '../../models/badges';
import { camps } from '../../models/camps';
import { fingerprint } from '../../models/ids';
import { listGroups } from '../../models/registrations';
import type { Db } from '../../models/tables';
import { brokenRule, found } from '../../refusal';
import { groupSpeller } from '../registrations/groups';
import { logHandout } from './handouts';

const MOST_BADGES_AT_ONCE = 10_000;

const lookOf = ({ qrToken, personName, group }: BadgeRow): string =>
  fingerprint(JSON.stringify([qrToken, personName, group]));
const isUnprinted = (row: BadgeRow): boolean => !row.printedLook || row.printedLook !== lookOf(row);
const hasCode = ({ status }: BadgeRow): boolean => status !== 'pending';

function sharedBy(rows: BadgeRow[], column: 'householdId' | 'group'): string | null {
  const value = rows[0]?.[column];
  return value && rows.every((row) => row[column] === value) ? value : null;
}

async function findPeople(db: Db, campId: string, filter: BadgeFilter): Promise<BadgeRow[]> {
  const group = filter.group && (await groupSpeller(db, campId))(filter.group);
  const rows = await listBadgeRows(db, campId, { ...filter, group }, MOST_BADGES_AT_ONCE + 1);
  if (rows.length > MOST_BADGES_AT_ONCE) throw brokenRule('too_many_badges', undefined, MOST_BADGES_AT_ONCE);
  return rows;
}

export async function countBadges({ db }: Reader, campId: string, filter: BadgeFilter): Promise<BadgeCounts> {
  const people = await findPeople(db, campId, filter);
  const printable = people.filter(hasCode);
  return {
    total: printable.length,
    unprinted: printable.filter(isUnprinted).length,
    held: people.length - printable.length,
    groups: (await listGroups(db, campId))
      .map(({ group }) => group)
      .filter(Boolean)
      .sort((a, b) => a.localeCompare(b)),
  };
}

/** Logs a printing and gives its people's ids. Not their codes, since the result is stored to answer a repeat. */
export async function recordPrinting(
  work: Work,
  campId: string,
  byUserId: string,
  filter: BadgeFilter,
): Promise<string[]> {
  found(await camps.lock(work.db, campId));
  const rows = (await findPeople(work.db, campId, filter)).filter(
    (row) => hasCode(row) && (!filter.onlyUnprinted || isUnprinted(row)),
  );
  if (rows.length === 0) return [];
  await markPrinted(
    work.db,
    rows.map((row) => ({ registrationId: row.id, look: lookOf(row) })),
  );
  await logHandout(work, {
    campId,
    kind: 'badges',
    byUserId,
    ticketCount: rows.length,
    householdId: sharedBy(rows, 'householdId'),
    group: sharedBy(rows, 'group'),
  });
  return rows.map(({ id }) => id);
}

export async function getBadges({ db }: Reader, campId: string, ids: string[]): Promise<Badge[]> {
  const rows = ids.length > 0 ? await findPeople(db, campId, { ids }) : [];
  return rows.filter(hasCode).map(({ id, personName, group, qrToken }) => ({
    id,
    personName,
    group,
    code: formatCode({ scopeId: campId, ticketId: id, token: qrToken }),
  }));
}
