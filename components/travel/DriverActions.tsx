import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { actOnRide } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/Text';
import { SEAT_TOPICS } from '@/hooks/travel';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Ride } from '@/types/travel';
import { formatMoment } from '@/utils/campTime';
import { canSeatAtOnce } from '@/utils/seats';

/** Leaving sooner than this before the time is more likely a slip than a plan. */
const EARLY_MS = 3_600_000;

interface Props {
  camp: Camp;
  ride: Ride;
  onOpen(sheet: 'addFamily' | 'invite' | 'edit'): void;
}

function Depart({ camp, ride }: Props): ReactNode {
  const { t } = useTranslation();
  const time = formatMoment(ride.departAt, camp.timeZone, useLanguage());
  const isEarly = Date.parse(ride.departAt) - useNow() > EARLY_MS;
  const names = ride.seats
    .filter((seat) => seat.status === 'confirmed' || seat.status === 'invited')
    .map(({ personName }) => personName)
    .join(', ');
  const warnings = [
    isEarly && t('ride.departEarly', { time }),
    names && t('ride.departWithout', { names }),
  ].filter(Boolean);
  const question = t(warnings.length > 0 ? 'ride.departAnyway' : 'ride.departQuestion');
  return (
    <ActionRow
      icon="navigate-outline"
      label={t('ride.depart')}
      question={[...warnings, question, names && t('ride.departLoses')].join(' ').trim()}
      perform={() => actOnRide(ride.id, 'depart')}
      refresh={SEAT_TOPICS}
    />
  );
}

export function DriverActions(props: Props): ReactNode {
  const { t } = useTranslation();
  const { camp, ride, onOpen } = props;
  if (ride.status === 'cancelled' || !ride.vehicleId) return null;
  return (
    <>
      <SectionTitle>{t('ride.yours')}</SectionTitle>
      {ride.markedDeparted ? (
        <ActionRow
          icon="arrow-undo-outline"
          label={t('ride.undoDeparture')}
          question={t('ride.undoDepartureQuestion')}
          perform={() => actOnRide(ride.id, 'undo-departure')}
          refresh={SEAT_TOPICS}
        />
      ) : (
        <>
          {canSeatAtOnce(ride) && (
            <MenuRow icon="people-outline" label={t('ride.addFamily')} onPress={() => onOpen('addFamily')} />
          )}
          {ride.status === 'open' && camp.role !== 'visitor' && (
            <MenuRow icon="person-add-outline" label={t('ride.invite')} onPress={() => onOpen('invite')} />
          )}
          <MenuRow icon="create-outline" label={t('ride.edit')} onPress={() => onOpen('edit')} />
          <Depart {...props} />
          <ActionRow
            destructive
            icon="close-circle-outline"
            label={t('ride.cancel')}
            question={t('ride.cancelQuestion')}
            perform={() => actOnRide(ride.id, 'cancel')}
            refresh={SEAT_TOPICS}
          />
        </>
      )}
    </>
  );
}
