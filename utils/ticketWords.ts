import type { TFunction } from 'i18next';
import type { Language } from '@/types/accounts';
import type { BoardingTicket, CampTicket, Ticket } from '@/types/tickets';
import { clockInZone, formatDays, formatMoment } from './campTime';
import { joinDetails } from './joinDetails';
import { formatTicketNumber } from './ticketCode';

/** What does not change, and so goes on paper and in a picture too. */
export interface TicketFace {
  kind: string;
  name: string;
  number: string;
  lines: string[];
}

export interface TicketWords extends TicketFace {
  status: string;
  /** Stands in the place of a code that is held or cancelled. */
  whyNoCode: string;
  remarks: string[];
}

type OwnWords = Omit<TicketWords, 'kind' | 'name' | 'number'>;

const present = (...texts: (string | false | null)[]): string[] => texts.flatMap((text) => text || []);

function campWords(t: TFunction, language: Language, ticket: CampTicket): OwnWords {
  const { timeZone, status, presence, leftAt, leftWith, holdReason, notes } = ticket;
  const hasLeft = status !== 'cancelled' && (presence === 'away' || presence === 'gone');
  const time = ticket.checkedInAt && clockInZone(ticket.checkedInAt, timeZone);
  const when = hasLeft && leftAt && formatMoment(leftAt, timeZone, language);
  return {
    lines: [ticket.campTitle, formatDays(ticket, language)],
    status: t(`tickets.statuses.${hasLeft ? presence : status}`, { time }),
    whyNoCode: present(
      t(status === 'pending' ? 'tickets.heldHint' : 'tickets.cancelledHint'),
      holdReason && t('tickets.holdReason', { reason: holdReason }),
    ).join('\n\n'),
    remarks: present(
      when && t(leftWith ? 'tickets.leftWith' : 'tickets.left', { when, name: leftWith }),
      notes && t('tickets.note', { notes }),
      ticket.isMerged && t('tickets.merged'),
    ),
  };
}

function boardingWords(t: TFunction, language: Language, ticket: BoardingTicket): OwnWords {
  const { timeZone, boardedAt } = ticket;
  return {
    lines: present(
      joinDetails(
        t(`travel.directions.${ticket.direction}`),
        formatMoment(ticket.departAt, timeZone, language),
      ),
      t('travel.driver', { name: ticket.driverName || t('common.deletedPerson') }),
      joinDetails(ticket.vehicleModel, ticket.plate),
      ticket.pickupLabel,
    ),
    status: t(`tickets.statuses.${ticket.status}`, { time: boardedAt && clockInZone(boardedAt, timeZone) }),
    whyNoCode: t(ticket.endedBy === 'departure' ? 'tickets.leftBehindHint' : 'tickets.cancelledHint'),
    remarks: [],
  };
}

export const ticketWords = (t: TFunction, language: Language, ticket: Ticket): TicketWords => ({
  kind: t(`tickets.kinds.${ticket.kind}`),
  name: ticket.personName,
  number: t('tickets.number', { number: formatTicketNumber(ticket.id) }),
  ...(ticket.kind === 'checkin' ? campWords(t, language, ticket) : boardingWords(t, language, ticket)),
});

export const STATUS_TONES = {
  pending: 'warning',
  confirmed: 'action',
  checkedIn: 'success',
  boarded: 'success',
  cancelled: 'danger',
} as const satisfies Record<Ticket['status'], string>;

export const BAND_TONES = { checkin: 'action', boarding: 'warning' } as const;
