import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Note';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { keepAppOffline, keepStorage } from '@/device/page';
import { useAwakeScreen } from '@/hooks/display';
import type { Ticket } from '@/types/tickets';
import { TicketCard } from './TicketCard';
import { TicketOptions } from './TicketOptions';

function useIsRefused(request: () => Promise<boolean>): boolean {
  const [isGranted, setGranted] = useState(true);
  useEffect(() => void request().then(setGranted), [request]);
  return !isGranted;
}

export function TicketPager({ tickets, onAddLink }: { tickets: Ticket[]; onAddLink(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnlineOnly = useIsRefused(keepAppOffline);
  const mayBeForgotten = useIsRefused(keepStorage);
  useAwakeScreen({ bright: true });

  const advice = isOnlineOnly ? (
    <Note tone="warning" icon="cloud-offline-outline" text={t('tickets.onlineOnly')} />
  ) : (
    mayBeForgotten && (
      <Text variant="small" tone="secondary" className="text-center">
        {t('tickets.keepHint')}
      </Text>
    )
  );
  return (
    <Pager
      items={tickets}
      renderPage={(ticket, size) => <TicketCard ticket={ticket} size={size} advice={advice} />}
      renderCommand={(ticket) => <TicketOptions key={ticket.id} ticket={ticket} onAddLink={onAddLink} />}
    />
  );
}
