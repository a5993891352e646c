import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { TextField } from '@/components/ui/Fields';
import type { InputProps } from '@/components/ui/Input';
import type { CredentialsForm } from '@/hooks/signIn';
import { PasswordField } from './PasswordField';
import { Submit } from './Submit';

/** Shown even where it cannot be changed, since a password manager files the password under it. */
export function AddressField(input: Omit<InputProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...input}
    />
  );
}

interface Props {
  form: CredentialsForm;
  purpose: 'signIn' | 'signUp' | 'reset';
}

export function Credentials({ form, purpose }: Props): ReactNode {
  const { t } = useTranslation();
  const password = useRef<TextInput>(null);
  return (
    <View role="form" className="gap-4">
      <AddressField
        readOnly={purpose === 'reset'}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        isNew={purpose !== 'signIn'}
        label={t(purpose === 'reset' ? 'password.new' : 'password.label')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Submit form={form} label={t(`password.submit.${purpose}`)} />
    </View>
  );
}
