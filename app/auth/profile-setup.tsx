import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/account/ProfileFields';
import { Submit } from '@/components/account/Submit';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { signOut, useProfileForm } from '@/hooks/account';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <WelcomePage icon="person" title={t('profile.title')} lead={t('profile.lead')}>
      <ProfileFields form={form} />
      <Submit form={form} label={t('profile.submit')} />
      <Button kind="soft" label={t('settings.signOut')} onPress={signOut} />
    </WelcomePage>
  );
}
