import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SeatStep } from '@/components/travel/SeatSheet';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { RegistrationAction, RegistrationStatus } from '@/types/registrations';
import type { Ticket } from '@/types/tickets';
import { RegistrationActions } from '@/components/registrations/RegistrationActions';

const OWNER_ACTIONS: Record<RegistrationStatus, RegistrationAction[]> = {
  pending: ['cancel'],
  confirmed: ['reissue', 'cancel'],
  checkedIn: ['reissue'],
  cancelled: [],
};

export function TicketOptions({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (ticket.status === 'cancelled') return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('tickets.options')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={ticket.personName} onClose={close}>
          {ticket.kind === 'checkin' && (
            <RegistrationActions person={ticket} actions={OWNER_ACTIONS[ticket.status]} onDone={close} />
          )}
          {ticket.kind === 'boarding' && <SeatStep step="reissue" seat={ticket} onDone={close} />}
          {ticket.kind === 'boarding' && ticket.status === 'confirmed' && (
            <SeatStep step="giveUp" seat={ticket} onDone={close} />
          )}
        </Sheet>
      )}
    </>
  );
}
