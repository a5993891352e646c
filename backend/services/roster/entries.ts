import type { Contact, Journey, RosterEntry } from '@/types/roster';
import { ageOn } from '@/utils/campTime';
import { isChild } from '@/utils/children';
import { groupBy } from '@/utils/groupBy';
import { listJourneys } from '../../models/journeys';
import { type ContactRow, listMergedRows, listRosterRows, type RosterRow } from '../../models/roster';
import type { RosterScope } from '../../models/rosterFilters';
import type { Db } from '../../models/tables';
import { giveWay } from '../../rightOfWay';

// Small, so that a scan never waits long behind the roster.
const ENTRIES_PER_TURN = 50;

function contactsOf(rows: ContactRow[]): Contact[] {
  const all = rows
    .flatMap((row) => [
      { name: row.personName, phone: row.phone ?? '' },
      { name: row.householdName, phone: row.householdPhone ?? '' },
    ])
    .filter(({ phone }) => phone);
  // A number given twice keeps its first place and takes the household's name.
  return [...new Map(all.map((contact) => [contact.phone.replace(/\D/g, ''), contact])).values()];
}

function toEntry(row: RosterRow, merged: ContactRow[], ride: Journey | null, today: string): RosterEntry {
  const sources = [row, ...merged];
  const contacts = contactsOf(sources);
  // Field by field: spreading the row took a fifth of an export's time.
  return {
    id: row.id,
    personName: row.personName,
    birthDate: row.birthDate,
    group: row.group,
    householdId: row.householdId,
    householdName: row.householdName,
    status: row.status,
    holdReason: row.holdReason,
    checkedInAt: row.checkedInAt,
    presence: row.presence,
    leftAt: row.leftAt,
    leftWith: row.leftWith,
    age: ageOn(today, row.birthDate),
    isChild: isChild(row, today),
    hasAccount: row.userId !== null,
    phone: contacts[0]?.phone ?? null,
    contacts,
    notes: [...new Set(sources.map(({ notes }) => notes))].filter(Boolean).join('\n'),
    needsFollowUp: Boolean(row.needsFollowUp),
    organizerOnly: Boolean(row.organizerOnly),
    ride,
    didNotBoard: Boolean(row.didNotBoard),
    likelyDuplicate: Boolean(row.likelyDuplicate),
  };
}

async function readChunk(db: Db, { campId, today }: RosterScope, ids: string[]): Promise<RosterEntry[]> {
  const rows = new Map((await listRosterRows(db, ids)).map((row) => [row.id, row]));
  const merged = groupBy(await listMergedRows(db, ids), ({ mergedIntoId }) => mergedIntoId);
  const journeys = await listJourneys(db, campId, ids);
  const rides = new Map(journeys.map(({ registrationId, ...ride }) => [registrationId, ride]));
  return ids.flatMap((id) => {
    const row = rows.get(id);
    return row ? [toEntry(row, merged.get(id) ?? [], rides.get(id) ?? null, today)] : [];
  });
}

/** These people in this order, a few at a time, with other calls let through in between. */
export async function* entryChunks(db: Db, scope: RosterScope, ids: string[]): AsyncGenerator<RosterEntry[]> {
  for (let start = 0; start < ids.length; start += ENTRIES_PER_TURN) {
    await giveWay();
    yield await readChunk(db, scope, ids.slice(start, start + ENTRIES_PER_TURN));
  }
}

export async function readEntries(db: Db, scope: RosterScope, ids: string[]): Promise<RosterEntry[]> {
  const entries: RosterEntry[] = [];
  for await (const chunk of entryChunks(db, scope, ids)) entries.push(...chunk);
  return entries;
}
