import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { type ProfileForm, useProfileForm } from '@/hooks/account';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        {...form.field('phone')}
      />
      <TextField label={t('profile.church')} icon="home-outline" {...form.field('church')} />
    </>
  );
}

export function ProfileEditor({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(onClose);
  return (
    <FormSheet title={t('profile.title')} form={form} onClose={onClose}>
      <ProfileFields form={form} />
    </FormSheet>
  );
}
