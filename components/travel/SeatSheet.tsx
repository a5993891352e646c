import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { actOnSeat } from '@/api/travel';
import { PersonSheet } from '@/components/gate/PersonSheet';
import { ActionRow } from '@/components/ui/ActionRow';
import { CallRow } from '@/components/ui/CallRow';
import type { IconName } from '@/components/ui/Icon';
import { SEAT_TOPICS } from '@/hooks/travel';
import type { Desk } from '@/hooks/useScanDesk';
import type { Ride, Seat, SeatAction } from '@/types/travel';
import { awaitsFamily, hasTicket, isOffer } from '@/utils/seats';
import { SeatState } from './RideRow';

const STEPS = {
  accept: ['accept', 'checkmark-circle-outline'],
  agree: ['accept', 'checkmark-circle-outline'],
  decline: ['decline', 'close-circle-outline'],
  withdraw: ['decline', 'close-circle-outline'],
  giveUp: ['decline', 'exit-outline'],
  remove: ['decline', 'person-remove-outline'],
  reissue: ['reissue', 'refresh-outline'],
  undo: ['undo-boarding', 'arrow-undo-outline'],
} satisfies Record<string, [SeatAction, IconName]>;

interface StepProps {
  step: keyof typeof STEPS;
  seat: { id: string; personName: string };
  onDone(): void;
}

export function SeatStep({ step, seat, onDone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [action, icon] = STEPS[step];
  const name = seat.personName;
  const questions: Partial<Record<typeof step, string>> = {
    giveUp: t('seat.freeQuestion', { name }),
    remove: t('seat.freeQuestion', { name }),
    reissue: t('registration.questions.reissue', { name }),
  };
  return (
    <ActionRow
      icon={icon}
      label={t(`seat.steps.${step}`)}
      destructive={action === 'decline'}
      question={questions[step]}
      perform={() => actOnSeat(seat.id, action)}
      refresh={SEAT_TOPICS}
      onDone={onDone}
    />
  );
}

interface Props {
  ride: Ride;
  seat: Seat;
  desk: Desk;
  isDriver: boolean;
  isOrganizer: boolean;
  onClose(): void;
}

export function SeatSheet({ ride, seat, desk, isDriver, isOrganizer, onClose }: Props): ReactNode {
  const { status, mine } = seat;
  const answers = status === 'invited' ? mine : status === 'requested' && isDriver;
  const isStaff = isDriver || isOrganizer;
  const offered: Record<StepProps['step'], boolean> = {
    accept: answers,
    agree: mine && awaitsFamily(ride, seat),
    decline: answers,
    undo: isStaff && status === 'boarded',
    reissue: hasTicket(seat) && (mine || isOrganizer),
    withdraw: isOffer(seat) && !answers && (mine || isStaff),
    giveUp: status === 'confirmed' && mine,
    remove: status === 'confirmed' && isStaff && !mine,
  };
  const details = (
    <View className="items-start">
      <SeatState ride={ride} seat={seat} timeZone={desk.station.timeZone} />
    </View>
  );
  return (
    <PersonSheet
      person={seat}
      desk={desk}
      canAdmit={isStaff && status === 'confirmed' && !seat.isHeld}
      details={details}
      onClose={onClose}
    >
      {!mine && <CallRow name={seat.householdName} phone={seat.phone} />}
      {(Object.keys(offered) as StepProps['step'][]).map(
        (step) => offered[step] && <SeatStep key={step} step={step} seat={seat} onDone={onClose} />,
      )}
    </PersonSheet>
  );
}
