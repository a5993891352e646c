import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/stores/preferences';
import type { Ticket } from '@/types/tickets';
import { type TicketWords, ticketWords } from '@/utils/ticketWords';

export function useTicketWords(): (ticket: Ticket) => TicketWords {
  const { t } = useTranslation();
  const language = useLanguage();
  return (ticket) => ticketWords(t, language, ticket);
}
