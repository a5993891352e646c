import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CareEditor } from '@/components/registrations/CareEditor';
import { RegistrationActions } from '@/components/registrations/RegistrationActions';
import { SeatStep } from '@/components/travel/SeatSheet';
import { IconButton } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import type { RegistrationAction, RegistrationStatus } from '@/types/registrations';
import type { Ticket } from '@/types/tickets';
import { hasEnded } from '@/utils/campTime';

const OWNER_ACTIONS: Record<RegistrationStatus, RegistrationAction[]> = {
  pending: ['cancel'],
  confirmed: ['reissue', 'cancel'],
  checkedIn: ['reissue'],
  cancelled: [],
};

export function TicketOptions({ ticket, onAddLink }: { ticket: Ticket; onAddLink(): void }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'options' | 'care'>();
  const close = (): void => setSheet(undefined);
  const isLive = ticket.status !== 'cancelled';
  const isOver = hasEnded(ticket, useNow());

  function addLink(): void {
    close();
    onAddLink();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tickets.options')}
        onPress={() => setSheet('options')}
      />
      {sheet === 'care' && <CareEditor person={ticket} onClose={close} />}
      {sheet === 'options' && (
        <Sheet title={ticket.personName} onClose={close}>
          {ticket.kind === 'checkin' ? (
            <>
              {isLive && !isOver && (
                <MenuRow icon="create-outline" label={t('care.title')} onPress={() => setSheet('care')} />
              )}
              <RegistrationActions person={ticket} actions={OWNER_ACTIONS[ticket.status]} onDone={close} />
            </>
          ) : (
            <>
              {isLive && <SeatStep step="reissue" seat={ticket} onDone={close} />}
              {ticket.status === 'confirmed' && <SeatStep step="giveUp" seat={ticket} onDone={close} />}
            </>
          )}
          <MenuRow icon="link-outline" label={t('ticketLink.addFromLink')} onPress={addLink} />
        </Sheet>
      )}
    </>
  );
}
