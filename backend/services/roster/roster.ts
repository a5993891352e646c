import type { List, Page } from '@/types/lists';
import type { Arrivals, GroupCounts, RosterEntry, RosterFilter, Whereabouts } from '@/types/roster';
import { dayInZone } from '@/utils/campTime';
import { groupBy } from '@/utils/groupBy';
import { byGroupName, toArrivals } from '@/utils/roster';
import type { Reader } from '../../context';
import { camps } from '../../models/camps';
import { countArrivals, type GroupTally, listRosterPlaces, tallyGroups } from '../../models/roster';
import type { RosterScope } from '../../models/rosterFilters';
import { found } from '../../refusal';
import { wholeList } from '../shared/lists';
import { pageByName } from '../shared/pagesByName';
import { readEntries } from './entries';

export interface RosterCamp extends RosterScope {
  title: string;
  timeZone: string;
}

export async function findRosterCamp({ db, now }: Reader, campId: string): Promise<RosterCamp> {
  const { title, timeZone } = found(await camps.find(db, campId));
  return { campId, title, timeZone, today: dayInZone(now(), timeZone) };
}

export async function getRosterPage(
  reader: Reader,
  campId: string,
  filter: RosterFilter,
  cursor: string | undefined,
): Promise<Page<RosterEntry>> {
  const { db } = reader;
  const camp = await findRosterCamp(reader, campId);
  const page = await pageByName(reader, cursor, (after, limit) =>
    listRosterPlaces(db, camp, filter, after, limit),
  );
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await readEntries(db, camp, ids) };
}

export async function getRosterEntry(reader: Reader, campId: string, id: string): Promise<RosterEntry> {
  const [entry] = await readEntries(reader.db, await findRosterCamp(reader, campId), [id]);
  return found(entry);
}

export const getArrivals = ({ db }: Reader, campId: string): Promise<Arrivals> => countArrivals(db, campId);

function addUp(group: string, tallies: GroupTally[]): GroupCounts {
  const sum = (some: GroupTally[]): number => some.reduce((total, { count }) => total + count, 0);
  const at = (place: Whereabouts): number => sum(tallies.filter(({ where }) => where === place));
  const arrived = sum(tallies.filter(({ status }) => status === 'checkedIn'));
  return {
    group,
    ...toArrivals(arrived, (place) => at(place) - (place === 'expected' ? at('onTheWay') : 0)),
  };
}

export async function getGroupCounts(reader: Reader, campId: string): Promise<List<GroupCounts>> {
  const groups = groupBy(await tallyGroups(reader.db, campId), ({ group }) => group);
  return wholeList(reader, [...groups].map(([group, tallies]) => addUp(group, tallies)).sort(byGroupName));
}
