import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '@/components/tickets/TicketCard';
import { Pill } from '@/components/ui/Pill';
import type { RosterEntry } from '@/types/gate';
import { clockInZone } from '@/utils/campTime';

export function RosterTags({ entry, timeZone }: { entry: RosterEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { status, checkedInAt, likelyDuplicate } = entry;
  const label = checkedInAt
    ? t('tickets.statuses.checkedIn', { time: clockInZone(checkedInAt, timeZone) })
    : t(`roster.statuses.${status}`);
  return (
    <>
      <Pill tone={STATUS_TONES[status]} label={label} />
      {likelyDuplicate && <Pill tone="warning" label={t('roster.duplicate')} />}
    </>
  );
}
