import type { InvalidReason } from '@/types/gate';
import { isChild } from '@/utils/children';
import type { Work } from '../../context';
import { findPersonToCount } from '../../models/gatePeople';
import { markIfUnseen, removeMark, rollCalls } from '../../models/rollCalls';
import { appendScan } from '../../models/scans';
import type { RollCallRow } from '../../models/tables/gate';
import { brokenRule, found } from '../../refusal';
import { announceLog, Overtaken } from '../moves/cause';
import { nameOfActor } from '../moves/names';
import { type Gate, red } from './gate';
import { newScanEntry } from './log';
import { hasNoPlace, type PersonTicket, readPersonTicket, showPerson } from './people';
import { announceRollCalls } from './rollCalls';
import type { Station } from './stations';
import { checkRightToUndo } from './undoing';

type Counted = Awaited<ReturnType<typeof findPersonToCount>>[number];

function whyNotCounted(
  person: Counted,
  rollCall: RollCallRow,
  { group, today }: Station,
): InvalidReason | undefined {
  if (hasNoPlace(person)) return 'cancelled';
  if (group !== null && person.group !== group) return 'other_group';
  if (person.seenAt) return undefined;
  if (!person.isOpen) return 'roll_call_ended';
  if (rollCall.childrenOnly && !isChild(person, today)) return 'not_a_child';
  return person.presence === 'onSite' ? undefined : 'not_on_site';
}

function announceMark(work: Work, campId: string): void {
  announceRollCalls(work, campId);
  announceLog(work, campId);
}

export const rollCallGate = (rollCall: RollCallRow): Gate<PersonTicket<Counted>> => ({
  kind: 'rollCall',
  rollCallId: rollCall.id,

  read: (db, ticketId) =>
    readPersonTicket(db, ticketId, (id) => findPersonToCount(db, { id, rollCallId: rollCall.id })),

  obstacle(ticket, { station }) {
    const reason = whyNotCounted(ticket.person, rollCall, station);
    return (
      reason && {
        ...red(reason, ticket),
        presence: reason === 'not_on_site' ? ticket.person.presence : undefined,
      }
    );
  },

  async recall({ db }, { person }, { station, attemptKey }) {
    if (!person.seenAt) return undefined;
    const seen = { ...showPerson(person, station), seenAt: person.seenAt };
    if (attemptKey && person.attemptKey === attemptKey) return { ...seen, result: 'ok' };
    return {
      ...seen,
      result: 'already',
      reason: 'already_seen',
      byName: await nameOfActor(db, person.seenBy),
    };
  },

  async record(work, { person }, scan) {
    const entry = newScanEntry(work, this, scan, person.id);
    const { at: seenAt, byId } = entry;
    const mark = {
      rollCallId: rollCall.id,
      registrationId: person.id,
      seenAt,
      byId,
      attemptKey: scan.attemptKey,
    };
    if (!(await markIfUnseen(work.db, mark, entry))) throw new Overtaken();
    announceMark(work, rollCall.campId);
    return { ...showPerson(person, scan.station), result: 'ok', seenAt };
  },
});

/** Taking back a mark that is not there changes nothing. */
export async function undoMark(
  work: Work,
  station: Station,
  rollCallId: string,
  registrationId: string,
): Promise<void> {
  if (found(await rollCalls.lock(work.db, rollCallId)).endedAt) throw brokenRule('roll_call_ended');
  const mark = await removeMark(work.db, rollCallId, registrationId);
  if (!mark) return;
  checkRightToUndo(work, station.actor, { byId: mark.byId, at: mark.seenAt });
  const entry = newScanEntry(
    work,
    { kind: 'rollCall', rollCallId },
    { station, method: 'name' },
    registrationId,
  );
  await appendScan(work.db, { ...entry, result: 'undone' });
  announceMark(work, station.campId);
}
