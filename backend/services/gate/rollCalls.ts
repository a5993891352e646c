import type {
  CountedPerson,
  RollCall,
  RollCallCounts,
  RollCallDetails,
  RollCallInput,
} from '@/types/rollCalls';
import { ageOn } from '@/utils/campTime';
import { groupBy } from '@/utils/groupBy';
import type { Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import { newOrderedId } from '../../models/ids';
import {
  type Contactable,
  countByGroup,
  forgetUnseen,
  keepUnseen,
  listCounted,
  listMergedContacts,
  listRollCalls,
  rollCalls,
} from '../../models/rollCalls';
import type { RollCallRow } from '../../models/tables/gate';
import { brokenRule, found } from '../../refusal';
import type { Station } from './stations';

const MOST_ROLL_CALLS = 100;

const collator = new Intl.Collator('en');
/** Those with no group come last. */
const byGroup = (a: { group: string }, b: { group: string }): number =>
  Number(!a.group) - Number(!b.group) || collator.compare(a.group, b.group);

export const announceRollCalls = (work: Work, campId: string): void =>
  work.afterCommit((live) => {
    live.refreshSoon('rollCalls', campId, 'toOrganizers');
    live.refreshSoon('rollCalls', campId, 'toPasses');
  });

const toRollCall = (row: RollCallRow, groups: RollCallCounts[]): RollCall => ({
  ...row,
  childrenOnly: row.childrenOnly === 1,
  seen: groups.reduce((sum, { seen }) => sum + seen, 0),
  unseen: groups.reduce((sum, { unseen }) => sum + unseen, 0),
});

const summarize = async (
  { db }: Reader,
  { today, group }: Station,
  rollCall: RollCallRow,
): Promise<RollCall> => toRollCall(rollCall, await countByGroup(db, { rollCall, today, group }));

/** A pass gets only those that it can still mark. */
export async function getRollCalls(reader: Reader, station: Station): Promise<RollCall[]> {
  const summaries: RollCall[] = [];
  for (const row of await listRollCalls(reader.db, station.campId))
    if (station.isOrganizer || !row.endedAt) summaries.push(await summarize(reader, station, row));
  return summaries;
}

function contactsOf(rows: Contactable[]): CountedPerson['contacts'] {
  const byDigits = new Map<string, { name: string; phone: string }>();
  const add = (name: string, phone: string | null): unknown =>
    phone && byDigits.set(phone.replace(/\D/g, ''), { name, phone });
  for (const { personName, phone, householdName, householdPhone } of rows) {
    add(personName, phone);
    add(householdName, householdPhone);
  }
  return [...byDigits.values()];
}

async function listPeople({ db }: Reader, station: Station, rollCall: RollCallRow): Promise<CountedPerson[]> {
  const { campId, today, isOrganizer } = station;
  if (!isOrganizer && station.group === null) return [];
  const rows = await listCounted(db, { rollCall, today, group: station.group });
  const merged = groupBy(isOrganizer ? await listMergedContacts(db, campId) : [], ({ id }) => id);
  return rows.sort(byGroup).map((row) => {
    const { id, personName, group, birthDate, householdName, seenAt } = row;
    const contacts = isOrganizer && !seenAt ? contactsOf([row, ...(merged.get(id) ?? [])]) : undefined;
    return { id, personName, group, age: ageOn(today, birthDate), householdName, seenAt, contacts };
  });
}

export async function getRollCall(
  reader: Reader,
  station: Station,
  rollCall: RollCallRow,
): Promise<RollCallDetails> {
  const groups = await countByGroup(reader.db, { rollCall, today: station.today, group: station.group });
  return {
    ...toRollCall(rollCall, groups),
    groups: groups.sort(byGroup),
    people: await listPeople(reader, station, rollCall),
  };
}

export async function startRollCall(
  work: Work,
  station: Station,
  { title, childrenOnly = false }: RollCallInput,
): Promise<RollCall> {
  const { db } = work;
  const { campId } = station;
  found(await camps.lock(db, campId));
  if ((await listRollCalls(db, campId)).length >= MOST_ROLL_CALLS)
    throw brokenRule('too_many_roll_calls', undefined, MOST_ROLL_CALLS);
  const row = {
    id: newOrderedId(),
    campId,
    title,
    childrenOnly: Number(childrenOnly),
    startedAt: work.now(),
    endedAt: null,
  };
  announceRollCalls(work, campId);
  return summarize(work, station, await rollCalls.insert(db, row));
}

/** Ending or reopening twice changes nothing. */
export async function setRollCallEnded(
  work: Work,
  station: Station,
  id: string,
  isEnded: boolean,
): Promise<RollCall> {
  const { db } = work;
  const rollCall = found(await rollCalls.lock(db, id));
  if (!isEnded) await forgetUnseen(db, id);
  else if (!rollCall.endedAt) await keepUnseen(db, { rollCall, today: station.today, group: null });
  const endedAt = isEnded ? (rollCall.endedAt ?? work.now()) : null;
  announceRollCalls(work, station.campId);
  return summarize(work, station, found(await rollCalls.update(db, id, { endedAt })));
}

export async function removeRollCall(work: Work, id: string): Promise<void> {
  announceRollCalls(work, found(await rollCalls.remove(work.db, id)).campId);
}
