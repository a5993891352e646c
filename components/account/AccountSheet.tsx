import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeAccount } from '@/api/accounts';
import { issueResetLink } from '@/api/links';
import { OneUseLink } from '@/components/links/OneUseLink';
import { ActionRow } from '@/components/ui/ActionRow';
import { Fact, Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { useIsCreator } from '@/hooks/church';
import type { Account } from '@/types/accounts';
import type { SharedLink } from '@/types/links';

export function AccountSheet({ account, onClose }: { account: Account; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, name, email, church, hasPassword, canCreateCamps } = account;
  const isCreator = useIsCreator();
  const [resetLink, setResetLink] = useState<SharedLink>();
  return (
    <Sheet title={name} onClose={onClose}>
      {resetLink ? (
        <OneUseLink link={resetLink} lead={t('accounts.resetLead', { name })} />
      ) : (
        <>
          <View className="gap-2 px-4 pb-2">
            <Fact icon="mail-outline" text={email} />
            <Fact icon="home-outline" text={church} />
            {canCreateCamps && <Note text={t('accounts.creatorNote')} />}
            {!canCreateCamps && !hasPassword && <Note text={t('refusal.no_password')} />}
          </View>
          {!canCreateCamps && hasPassword && (
            <ActionRow
              icon="lock-open-outline"
              label={t('accounts.reset')}
              perform={async (attemptId) => setResetLink(await issueResetLink(id, attemptId))}
            />
          )}
          {!canCreateCamps && isCreator && (
            <ActionRow
              destructive
              icon="person-remove-outline"
              label={t('accounts.remove')}
              question={t('accounts.removeQuestion', { name })}
              perform={() => removeAccount(id)}
              refresh={['accounts']}
              onDone={onClose}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
