import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changePassword } from '@/api/accounts';
import { FormSheet } from '@/components/ui/FormSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { deviceId } from '@/device/deviceId';
import { useEditor } from '@/hooks/useEditor';
import { useForm } from '@/hooks/useForm';
import { useLocalMoment } from '@/hooks/useLocalMoment';
import { showNotice } from '@/stores/notice';
import type { User } from '@/types/accounts';
import { AddressField } from './Credentials';
import { PasswordField } from './PasswordField';

function PasswordEditor({ email, onClose }: { email: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(
    { email, currentPassword: '', password: '' },
    async ({ currentPassword, password }) =>
      changePassword({ currentPassword, password, deviceId: await deviceId() }),
    {
      onDone() {
        onClose();
        showNotice(t('password.changed'));
      },
    },
  );
  return (
    <FormSheet title={t('password.change')} form={form} onClose={onClose}>
      <View role="form" className="gap-4">
        <AddressField readOnly {...form.field('email')} />
        <PasswordField label={t('password.current')} {...form.field('currentPassword')} />
        <PasswordField
          isNew
          label={t('password.new')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </View>
    </FormSheet>
  );
}

export function PasswordRow({ user: { email, lastReset } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const localMoment = useLocalMoment();
  const reset =
    lastReset &&
    t(lastReset.byName === null ? 'password.resetByServer' : 'password.resetBy', {
      when: localMoment(lastReset.at),
      name: lastReset.byName || t('common.deletedPerson'),
    });
  return (
    <>
      <MenuRow
        icon="lock-closed-outline"
        label={t('password.change')}
        detail={reset ?? undefined}
        onPress={editor.create}
      />
      {editor.props && <PasswordEditor email={email} onClose={editor.props.onClose} />}
    </>
  );
}
