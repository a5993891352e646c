import type { BoardingTicket, CampTicket, Ticket } from '@/types/tickets';
import { formatCode } from '@/utils/ticketCode';
import type { Reader } from '../../context';
import { listRegistrationsWithCamp, type RegistrationWithCamp } from '../../models/registrations';
import { listRideViews, type RideView } from '../../models/rides';
import { listSeatViews, type SeatView } from '../../models/seats';

type Holder = Omit<Ticket, 'id' | 'kind' | 'status' | 'code'>;

const holderOf = ({
  campId,
  campTitle,
  startDate,
  endDate,
  timeZone,
  personName,
}: RegistrationWithCamp): Holder => ({
  campId,
  campTitle,
  startDate,
  endDate,
  timeZone,
  personName,
});

function toCampTicket(row: RegistrationWithCamp): CampTicket {
  const { id, campId, familyMemberId, status, checkedInAt } = row;
  const usable = status === 'confirmed' || status === 'checkedIn';
  const code = usable ? formatCode({ scopeId: campId, ticketId: id, token: row.qrToken }) : null;
  return { id, kind: 'checkin', ...holderOf(row), familyMemberId, status, checkedInAt, code };
}

function toBoardingTicket(
  holder: Holder,
  { id, status, boardedAt }: SeatView,
  token: string,
  ride: RideView,
): BoardingTicket {
  const { id: rideId, direction, departAt, vehicleModel, plate, pickupLabel } = ride;
  const ticket = {
    id,
    kind: 'boarding',
    ...holder,
    rideId,
    direction,
    departAt,
    boardedAt,
    driverName: ride.driverName ?? '',
  } as const;
  return status === 'confirmed' || status === 'boarded'
    ? {
        ...ticket,
        status,
        vehicleModel,
        plate,
        pickupLabel,
        code: formatCode({ scopeId: rideId, ticketId: id, token }),
      }
    : { ...ticket, status: 'cancelled', vehicleModel: null, plate: null, pickupLabel: null, code: null };
}

export async function getTickets({ db }: Reader, userId: string): Promise<Ticket[]> {
  const rows = (await listRegistrationsWithCamp(db, userId)).filter((row) => row.personId !== null);
  // One ticket per person for a camp, and one each way: a new one takes a cancelled one's place.
  const tickets = new Map<string, Ticket>(
    rows.map((row) => [`${row.campId} ${row.personId}`, toCampTicket(row)]),
  );
  for (const seat of await listSeatViews(db, { userId })) {
    const slot = `${seat.campId} ${seat.personId} ${seat.direction}`;
    const registration = rows.find(({ id }) => id === seat.registrationId);
    if (!seat.ticketToken || !registration || tickets.get(slot)?.code) continue;
    const [ride] = await listRideViews(db, { 'rides.id': seat.rideId });
    if (ride) tickets.set(slot, toBoardingTicket(holderOf(registration), seat, seat.ticketToken, ride));
  }
  return [...tickets.values()];
}
