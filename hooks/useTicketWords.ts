import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/stores/preferences';
import type { Ticket } from '@/types/tickets';
import { clockInZone, formatDays, formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { formatTicketNumber } from '@/utils/ticketCode';
import type { TicketWords } from '@/utils/ticketSheet';

/** What a ticket says, on screen and on paper alike. */
export function useTicketWords(): (ticket: Ticket) => TicketWords & { status: string } {
  const { t } = useTranslation();
  const language = useLanguage();
  return (ticket) => {
    const { timeZone, campTitle } = ticket;
    const shared = {
      kind: t(`tickets.kinds.${ticket.kind}`),
      name: ticket.personName,
      number: t('tickets.number', { number: formatTicketNumber(ticket.id) }),
    };
    if (ticket.kind === 'checkin') {
      const time = ticket.checkedInAt && clockInZone(ticket.checkedInAt, timeZone);
      return {
        ...shared,
        status: t(`tickets.statuses.${ticket.status}`, { time }),
        lines: [campTitle, formatDays(ticket, language)],
      };
    }
    const time = ticket.boardedAt && clockInZone(ticket.boardedAt, timeZone);
    const lines = [
      joinDetails(
        t(`travel.directions.${ticket.direction}`),
        formatMoment(ticket.departAt, timeZone, language),
      ),
      t('travel.driver', { name: ticket.driverName || t('common.deletedPerson') }),
      joinDetails(ticket.vehicleModel, ticket.plate),
      ticket.pickupLabel ?? '',
    ];
    return {
      ...shared,
      status: t(`tickets.statuses.${ticket.status}`, { time }),
      lines: lines.filter(Boolean),
    };
  };
}
