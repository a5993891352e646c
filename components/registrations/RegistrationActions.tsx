import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { actOnRegistration } from '@/api/registrations';
import { ActionRow } from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { showNotice } from '@/stores/notice';
import type { Topic } from '@/types/events';
import type { Registration, RegistrationAction } from '@/types/registrations';
import { HoldRow } from './HoldRow';

const ICONS: Record<Exclude<RegistrationAction, 'hold'>, IconName> = {
  'undo-checkin': 'arrow-undo-outline',
  'not-duplicate': 'people-outline',
  release: 'play-outline',
  reissue: 'refresh-outline',
  cancel: 'close-circle-outline',
};

const CHANGED: Topic[] = ['tickets', 'camps', 'gate'];

interface Props {
  person: Pick<Registration, 'id' | 'personName' | 'status'>;
  actions: RegistrationAction[];
  onDone(): void;
}

export function RegistrationActions({
  person: { id, personName: name, status },
  actions,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const questions: Partial<Record<RegistrationAction, string>> = {
    cancel: t(`registration.questions.${status === 'checkedIn' ? 'cancelArrived' : 'cancel'}`, { name }),
    reissue: t('registration.questions.reissue', { name }),
  };
  return actions.map((action) =>
    action === 'hold' ? (
      <HoldRow key={action} id={id} refresh={CHANGED} onDone={onDone} />
    ) : (
      <ActionRow
        key={action}
        icon={ICONS[action]}
        label={t(`registration.actions.${action}`)}
        destructive={action === 'cancel'}
        question={questions[action]}
        perform={(attemptId) => actOnRegistration(id, action, { attemptId })}
        refresh={CHANGED}
        onDone={() => {
          if (action === 'cancel') showNotice(t('registration.cancelled', { name }));
          if (action === 'reissue') showNotice(t('tickets.reissued'));
          onDone();
        }}
      />
    ),
  );
}
