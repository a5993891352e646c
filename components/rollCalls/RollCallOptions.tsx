import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { actOnRollCall, deleteRollCall } from '@/api/rollCalls';
import { ActionRow } from '@/components/ui/ActionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { RollCall } from '@/types/rollCalls';

interface Props {
  rollCall: RollCall;
  onClose(): void;
  onDeleted(): void;
}

export function RollCallOptions({
  rollCall: { id, title, unseen, endedAt },
  onClose,
  onDeleted,
}: Props): ReactNode {
  const { t } = useTranslation();
  const action = endedAt ? 'reopen' : 'end';
  return (
    <Sheet title={title} onClose={onClose}>
      <ActionRow
        icon={endedAt ? 'play-outline' : 'flag-outline'}
        label={t(`rollCall.${action}`)}
        question={!endedAt && unseen > 0 ? t('rollCall.endQuestion', { count: unseen }) : undefined}
        perform={() => actOnRollCall(id, action)}
        refresh={['rollCalls']}
        onDone={onClose}
      />
      <ActionRow
        destructive
        icon="trash-outline"
        label={t('common.delete')}
        question={t('rollCall.deleteQuestion')}
        perform={() => deleteRollCall(id)}
        refresh={['rollCalls']}
        onDone={onDeleted}
      />
    </Sheet>
  );
}
