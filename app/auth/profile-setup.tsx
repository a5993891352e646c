import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/account/ProfileFields';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { signOut, useProfileForm } from '@/hooks/account';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <WelcomePage icon="person" title={t('profile.title')} lead={t('profile.lead')}>
      <ProfileFields form={form} />
      {form.error !== undefined && <Note tone="danger" text={form.error} />}
      <Button label={t('profile.submit')} icon="arrow-forward" isBusy={form.isBusy} onPress={form.submit} />
      <Button kind="soft" label={t('settings.signOut')} onPress={signOut} />
    </WelcomePage>
  );
}
