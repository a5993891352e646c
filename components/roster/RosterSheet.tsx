import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeReturning, undoScan } from '@/api/gate';
import { PersonSheet } from '@/components/gate/PersonSheet';
import { CareEditor } from '@/components/registrations/CareEditor';
import { RegistrationActions } from '@/components/registrations/RegistrationActions';
import { TicketLinkSheet } from '@/components/tickets/TicketLinkSheet';
import { PersonRides } from '@/components/travel/PersonRides';
import { ActionRow } from '@/components/ui/ActionRow';
import { CallRow } from '@/components/ui/CallRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Fact, Note } from '@/components/ui/Note';
import { DESK_TOPICS, useLiveEntry } from '@/hooks/roster';
import { useRosterWords } from '@/hooks/rosterWords';
import type { Desk } from '@/hooks/useScanDesk';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { RegistrationAction, RegistrationStatus } from '@/types/registrations';
import type { RosterEntry } from '@/types/roster';
import { formatDay } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { formatTicketNumber } from '@/utils/ticketCode';
import { DetailsEditor } from './DetailsEditor';
import { Duplicates } from './Duplicates';
import { FollowUpCheck } from './FollowUp';
import { PersonHistory } from './PersonHistory';
import { RosterTags } from './RosterTags';

const hasLeft = ({ presence }: RosterEntry): boolean => presence === 'away' || presence === 'gone';

function actionsFor(entry: RosterEntry): RegistrationAction[] {
  const actions: Record<RegistrationStatus, (RegistrationAction | false)[]> = {
    pending: ['release', 'cancel'],
    confirmed: ['hold', 'reissue', 'cancel'],
    checkedIn: [
      !hasLeft(entry) && 'undo-checkin',
      entry.holdReason !== null && 'release',
      'reissue',
      'cancel',
    ],
    cancelled: [],
  };
  return actions[entry.status].filter((action) => action !== false);
}

interface Props {
  camp: Camp;
  /** As the list showed them. The sheet follows them from there. */
  entry: RosterEntry;
  desk: Desk;
  /** They come from the device's copy, so nothing can be changed. */
  isKept: boolean;
  onAddToHousehold(): void;
  onClose(): void;
}

function Details({ camp: { timeZone }, entry, isKept }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useRosterWords(timeZone);
  const { birthDate, householdName, ride, leftWith, notes, status, holdReason } = entry;
  const remarks = words.remarks(entry);
  const canFollowUp = status === 'checkedIn' ? notes !== '' || holdReason !== null : notes !== '';
  return (
    <>
      <View className="flex-row flex-wrap gap-1">
        <RosterTags entry={entry} timeZone={timeZone} />
      </View>
      <Fact
        icon="gift-outline"
        text={joinDetails(words.age(entry), birthDate && formatDay(birthDate, language))}
      />
      <Fact icon="people-outline" text={householdName && t('roster.household', { name: householdName })} />
      <Fact icon="flag-outline" text={entry.group} />
      <Fact icon="ticket-outline" text={t('tickets.number', { number: formatTicketNumber(entry.id) })} />
      <Fact icon="car-outline" text={ride && words.journey(ride)} />
      <Fact icon="exit-outline" text={leftWith && t('roster.leftWith', { name: leftWith })} />
      {remarks !== '' && <Note tone="warning" icon="document-text-outline" text={remarks} />}
      {canFollowUp && status !== 'cancelled' && !isKept && <FollowUpCheck entry={entry} />}
    </>
  );
}

function LeavingActions({ entry: { id, presence }, desk }: Pick<Props, 'entry' | 'desk'>): ReactNode {
  const { t } = useTranslation();
  const isGone = presence === 'gone';
  return (
    <>
      <ActionRow
        icon="swap-horizontal-outline"
        label={t(isGone ? 'desk.plans.away' : 'desk.plans.gone')}
        perform={() => changeReturning(id, isGone)}
        refresh={DESK_TOPICS}
      />
      <ActionRow
        icon="arrow-undo-outline"
        label={t('desk.undoLeaving')}
        perform={(attemptId) => undoScan({ ...desk.station, kind: 'checkout' }, id, attemptId)}
        refresh={DESK_TOPICS}
      />
    </>
  );
}

export function RosterSheet(props: Props): ReactNode {
  const { camp, desk, isKept, onAddToHousehold, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useLiveEntry(camp.id, props.entry);
  const [inner, setInner] = useState<'care' | 'details' | 'link'>();
  const back = (): void => setInner(undefined);
  const { id, status, presence, ride } = entry;

  if (inner === 'care') return <CareEditor person={entry} onClose={back} />;
  if (inner === 'details') return <DetailsEditor campId={camp.id} entry={entry} onClose={back} />;
  if (inner === 'link')
    return (
      <TicketLinkSheet household={{ id: entry.householdId, name: entry.householdName }} onClose={back} />
    );

  const canChange = !isKept && status !== 'cancelled' && entry.personName !== '';
  return (
    <PersonSheet
      person={entry}
      desk={desk}
      canAdmit={canChange && presence !== 'onSite'}
      canLeave={canChange && presence === 'onSite'}
      details={<Details {...props} entry={entry} />}
      onClose={onClose}
    >
      {entry.contacts.map((contact) => (
        <CallRow key={contact.phone} {...contact} />
      ))}
      {ride && !entry.contacts.some(({ phone }) => phone === ride.driverPhone) && (
        <CallRow name={ride.driverName} phone={ride.driverPhone} />
      )}
      {canChange && (
        <>
          {entry.likelyDuplicate && <Duplicates camp={camp} entry={entry} onDone={onClose} />}
          {hasLeft(entry) && <LeavingActions entry={entry} desk={desk} />}
          <MenuRow icon="document-text-outline" label={t('care.title')} onPress={() => setInner('care')} />
          <MenuRow icon="create-outline" label={t('desk.correct')} onPress={() => setInner('details')} />
          <MenuRow icon="person-add-outline" label={t('desk.add.toHousehold')} onPress={onAddToHousehold} />
          <PersonRides camp={camp} person={entry} />
          {!entry.hasAccount && (
            <MenuRow icon="link-outline" label={t('ticketLink.title')} onPress={() => setInner('link')} />
          )}
          <MenuRow
            icon="id-card-outline"
            label={t('desk.badge')}
            onPress={() => navigation.navigate('Badges', { campId: camp.id, ids: [id] })}
          />
        </>
      )}
      {!isKept && <RegistrationActions person={entry} actions={actionsFor(entry)} onDone={onClose} />}
      {!isKept && <PersonHistory camp={camp} id={id} />}
    </PersonSheet>
  );
}
