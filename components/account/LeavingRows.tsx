import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { deleteAccount, signOut } from '@/hooks/account';

export function LeavingRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ActionRow
        icon="log-out-outline"
        label={t('settings.signOut')}
        question={t('settings.signOutQuestion')}
        perform={signOut}
      />
      <ActionRow
        destructive
        icon="trash-outline"
        label={t('settings.deleteAccount')}
        question={t('settings.deleteQuestion')}
        perform={deleteAccount}
      />
    </>
  );
}
