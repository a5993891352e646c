import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RegistrationActions } from '@/components/tickets/RegistrationActions';
import { Button } from '@/components/ui/Button';
import { CallRow } from '@/components/ui/CallRow';
import { Fact, Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { describePerson } from '@/hooks/describeAttempt';
import type { Desk } from '@/hooks/useScanDesk';
import { useLanguage } from '@/stores/preferences';
import type { RosterEntry } from '@/types/gate';
import type { RegistrationAction, RegistrationStatus } from '@/types/registrations';
import { formatDay } from '@/utils/campTime';
import { formatTicketNumber } from '@/utils/ticketCode';
import { RosterTags } from './RosterTags';
import { VerdictPanel } from './VerdictPanel';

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
  const name = entry.personName || t('common.deletedPerson');
  return (
    <Sheet title={name} onClose={onClose}>
      {desk.shown ? (
        <VerdictPanel desk={{ ...desk, show: onClose }} attempt={desk.shown} />
      ) : (
        <>
          <View className="gap-2 px-4 pb-3">
            <View className="flex-row flex-wrap gap-1">
              <RosterTags entry={entry} timeZone={desk.station.timeZone} />
            </View>
            <Fact icon="people-outline" text={describePerson(t, entry)} />
            <Fact icon="gift-outline" text={entry.birthDate && formatDay(entry.birthDate, language)} />
            <Fact
              icon="ticket-outline"
              text={t('tickets.number', { number: formatTicketNumber(entry.id) })}
            />
            {entry.notes !== '' && <Note tone="warning" icon="document-text-outline" text={entry.notes} />}
            {entry.likelyDuplicate && <Note text={t('roster.duplicateHint')} />}
            {entry.status === 'confirmed' && (
              <Button
                kind="success"
                icon="checkmark"
                label={t('scanner.checkin.admit', { name })}
                onPress={() => desk.admit(entry)}
              />
            )}
          </View>
          <CallRow name={entry.householdName} phone={entry.phone} />
          <RegistrationActions person={entry} actions={ORGANIZER_ACTIONS[entry.status]} onDone={onClose} />
        </>
      )}
    </Sheet>
  );
}
