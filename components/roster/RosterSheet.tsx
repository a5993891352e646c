import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RegistrationActions } from '@/components/registrations/RegistrationActions';
import { CallRow } from '@/components/ui/CallRow';
import { Fact, Note } from '@/components/ui/Note';
import { describePerson } from '@/hooks/describeAttempt';
import type { Desk } from '@/hooks/useScanDesk';
import { useLanguage } from '@/stores/preferences';
import type { RosterEntry } from '@/types/roster';
import type { RegistrationAction, RegistrationStatus } from '@/types/registrations';
import { formatDay } from '@/utils/campTime';
import { formatTicketNumber } from '@/utils/ticketCode';
import { PersonSheet } from '@/components/gate/PersonSheet';
import { describeJourney, RosterTags } from './RosterTags';

const ORGANIZER_ACTIONS: Record<RegistrationStatus, RegistrationAction[]> = {
  pending: ['release', 'cancel'],
  confirmed: ['hold', 'reissue', 'cancel'],
  checkedIn: ['undo-checkin', 'reissue', 'cancel'],
  cancelled: [],
};

interface Props {
  entry: RosterEntry;
  desk: Desk;
  onClose(): void;
}

export function RosterSheet({ entry, desk, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ride } = entry;
  const details = (
    <>
      <View className="flex-row flex-wrap gap-1">
        <RosterTags entry={entry} timeZone={desk.station.timeZone} />
      </View>
      <Fact icon="people-outline" text={describePerson(t, entry)} />
      <Fact icon="gift-outline" text={entry.birthDate && formatDay(entry.birthDate, language)} />
      <Fact icon="ticket-outline" text={t('tickets.number', { number: formatTicketNumber(entry.id) })} />
      <Fact icon="car-outline" text={ride && describeJourney(t, ride, desk.station.timeZone)} />
      {entry.notes !== '' && <Note tone="warning" icon="document-text-outline" text={entry.notes} />}
      {entry.likelyDuplicate && <Note text={t('roster.duplicateHint')} />}
    </>
  );
  return (
    <PersonSheet
      person={entry}
      desk={desk}
      canAdmit={entry.status === 'confirmed'}
      details={details}
      onClose={onClose}
    >
      <CallRow name={entry.householdName} phone={entry.phone} />
      {ride && ride.driverPhone !== entry.phone && (
        <CallRow name={ride.driverName} phone={ride.driverPhone} />
      )}
      <RegistrationActions person={entry} actions={ORGANIZER_ACTIONS[entry.status]} onDone={onClose} />
    </PersonSheet>
  );
}
