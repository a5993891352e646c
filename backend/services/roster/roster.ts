import type { RosterEntry, RosterFilter, RosterPage } from '@/types/roster';
import { ageOn, dayInZone } from '@/utils/campTime';
import type { Reader } from '../../context';
import { camps } from '../../models/camps';
import { countArrivals, listRoster, type RosterRow } from '../../models/roster';
import { found } from '../../refusal';
import { pageOf } from '../shared/lists';

export const toRosterEntry = (
  { rideId, town, boardedAt, driverName, driverPhone, ...row }: RosterRow,
  today: string,
): RosterEntry => ({
  ...row,
  ride:
    rideId && boardedAt
      ? { id: rideId, town: town ?? '', boardedAt, driverName: driverName ?? '', driverPhone }
      : null,
  age: ageOn(today, row.birthDate),
  householdName: row.householdName ?? '',
  likelyDuplicate: Boolean(row.likelyDuplicate),
});

export async function getRoster(
  reader: Reader,
  campId: string,
  filter: RosterFilter,
  cursor: string | undefined,
): Promise<RosterPage> {
  const { db, now } = reader;
  const today = dayInZone(now(), found(await camps.find(db, campId)).timeZone);
  const page = await pageOf(reader, cursor, (limit) => listRoster(db, campId, filter, cursor, limit));
  const items = page.items.map((row) => toRosterEntry(row, today));
  return { ...page, items, ...(await countArrivals(db, campId)) };
}
