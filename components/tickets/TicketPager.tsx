import type { ReactNode } from 'react';
import { Pager } from '@/components/ui/Pager';
import { useAwakeScreen } from '@/hooks/display';
import type { Ticket } from '@/types/tickets';
import { TicketCard } from './TicketCard';
import { TicketOptions } from './TicketOptions';

export function TicketPager({ tickets }: { tickets: Ticket[] }): ReactNode {
  useAwakeScreen({ bright: true });
  return (
    <Pager
      items={tickets}
      renderPage={(ticket, size) => <TicketCard ticket={ticket} size={size} />}
      renderCommand={(ticket) => <TicketOptions key={ticket.id} ticket={ticket} />}
    />
  );
}
