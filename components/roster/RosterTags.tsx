import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '@/components/tickets/TicketCard';
import { Pill } from '@/components/ui/Pill';
import type { Journey, RosterEntry } from '@/types/roster';
import { clockInZone } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

export const describeJourney = (
  t: TFunction,
  { town, driverName, driverPhone, boardedAt }: Journey,
  timeZone: string,
): string =>
  joinDetails(
    t('travel.routes.toCamp', { town }),
    t('tickets.statuses.boarded', { time: clockInZone(boardedAt, timeZone) }),
    t('travel.driver', { name: driverName || t('common.deletedPerson') }),
    driverPhone,
  );

export function RosterTags({ entry, timeZone }: { entry: RosterEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { status, checkedInAt, likelyDuplicate } = entry;
  const label = checkedInAt
    ? t('tickets.statuses.checkedIn', { time: clockInZone(checkedInAt, timeZone) })
    : t(`roster.statuses.${status}`);
  return (
    <>
      {entry.ride && <Pill tone="warning" label={t('roster.filters.onTheWay')} />}
      {!(entry.ride && status === 'confirmed') && <Pill tone={STATUS_TONES[status]} label={label} />}
      {likelyDuplicate && <Pill tone="warning" label={t('roster.duplicate')} />}
    </>
  );
}
