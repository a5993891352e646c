import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { actOnRegistration } from '@/api/registrations';
import { ActionRow } from '@/components/ui/ActionRow';
import type { IconName } from '@/components/ui/Icon';
import { showNotice } from '@/stores/notice';
import type { RegistrationAction } from '@/types/registrations';

const ICONS: Record<RegistrationAction, IconName> = {
  'undo-checkin': 'arrow-undo-outline',
  hold: 'pause-outline',
  release: 'play-outline',
  reissue: 'refresh-outline',
  cancel: 'close-circle-outline',
  'not-duplicate': 'people-outline',
};

interface Props {
  person: { id: string; personName: string };
  actions: RegistrationAction[];
  onDone(): void;
}

export function RegistrationActions({ person: { id, personName: name }, actions, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  return actions.map((action) => (
    <ActionRow
      key={action}
      icon={ICONS[action]}
      label={t(`registration.actions.${action}`)}
      destructive={action === 'cancel'}
      question={
        action === 'cancel' || action === 'reissue'
          ? t(`registration.questions.${action}`, { name })
          : undefined
      }
      perform={() => actOnRegistration(id, action)}
      refresh={['tickets', 'camps', 'gate']}
      onDone={() => {
        if (action === 'reissue') showNotice(t('tickets.reissued'));
        onDone();
      }}
    />
  ));
}
