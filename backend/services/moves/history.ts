import type { History, RegistrationMove, SeatMove } from '@/types/moves';
import type { Reader } from '../../context';
import { listHistory } from '../../models/moves';
import { wholeList } from '../shared/lists';
import { signaturesOf } from './names';

export async function getHistory(reader: Reader, registrationId: string): Promise<History> {
  const moves = await listHistory(reader.db, registrationId);
  const signatureOf = await signaturesOf(reader.db, moves);
  const [items, seats]: [RegistrationMove[], SeatMove[]] = [[], []];
  for (const move of moves) {
    const {
      id,
      at,
      fromStatus: from,
      toStatus: to,
      why,
      comment,
      seatId,
      rideId,
      direction,
      leftWith,
    } = move;
    const entry = { id, at, from, to, why, comment, ...signatureOf(move) };
    if (seatId) seats.push({ ...entry, seatId, rideId, direction } as SeatMove);
    else items.push({ ...entry, presence: move.toPresence, leftWith } as RegistrationMove);
  }
  return { ...wholeList(reader, items), seats };
}
