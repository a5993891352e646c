import type { FoundPerson, HouseholdMember, LookUp } from '@/types/gate';
import { searchTerms } from '@/utils/searchText';
import { readCode } from '@/utils/ticketCode';
import type { Reader } from '../../context';
import { findSeatAtGate, findSeatId } from '../../models/boarding';
import { searchPeople } from '../../models/gatePeople';
import { registrations } from '../../models/registrations';
import { seats } from '../../models/seats';
import type { Db } from '../../models/tables';
import { badInput, found } from '../../refusal';
import { isHeldBack } from './boarding';
import { readArrivingTicket, showCompanions, showPerson } from './people';
import type { Station } from './stations';

const SHORTEST_SEARCH = 2;
const MOST_RESULTS = 10;

async function showSeat(db: Db, seatId: string | undefined): Promise<FoundPerson['seat']> {
  const [seat] = seatId ? await findSeatAtGate(db, { id: seatId }) : [];
  if (!seat) return undefined;
  const { id, rideId, status, boardedAt } = seat;
  return { id, rideId, status, boardedAt, isHeld: isHeldBack(seat) };
}

/** Whose ticket number the query is, and the seat if it is a boarding ticket's. */
async function readNumber(db: Db, query: string): Promise<{ personId?: string; seatId?: string }> {
  const reading = readCode(query);
  if (reading.type !== 'number') return {};
  const person = await registrations.find(db, reading.ticketId);
  if (person) return { personId: person.mergedIntoId ?? person.id };
  const seat = await seats.find(db, reading.ticketId);
  return { personId: seat?.registrationId, seatId: seat?.id };
}

/** One search at a time, with a record of its own that holds no phone, birth date or note. */
export async function lookUp(
  { db }: Reader,
  station: Station,
  query: string,
  rideId?: string,
): Promise<LookUp> {
  const terms = searchTerms(query);
  if (terms.join('').length < SHORTEST_SEARCH) throw badInput('search_too_short', 'q', SHORTEST_SEARCH);
  const { personId = '', seatId } = await readNumber(db, query);
  const { campId, group } = station;
  const rows = await searchPeople(db, { campId, group, terms, numberOf: personId, limit: MOST_RESULTS + 1 });

  const items: FoundPerson[] = [];
  for (const row of rows.slice(0, MOST_RESULTS)) {
    const { id, personName, status, presence, age, isChild } = showPerson(row, station);
    const byNumber = id === personId;
    const onRide = rideId && (await findSeatId(db, { registrationId: id, rideId }));
    items.push({
      id,
      personName,
      status,
      presence,
      age,
      isChild,
      householdName: row.householdName ?? '',
      checkedInAt: row.checkedInAt,
      leftAt: row.leftAt,
      didNotBoard: Boolean(row.didNotBoard),
      byNumber,
      seat: await showSeat(db, (byNumber && seatId) || onRide),
    });
  }
  return { items, hasMore: rows.length > MOST_RESULTS };
}

export const listCompanions = async (
  { db }: Reader,
  station: Station,
  id: string,
): Promise<HouseholdMember[]> => showCompanions(found(await readArrivingTicket(db, id)), station);
