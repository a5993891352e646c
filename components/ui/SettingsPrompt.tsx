import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSystemSettings } from '@/device/systemSettings';
import { Button } from './Button';
import { Note } from './Note';

/** For a denied permission: what it costs, and the way to allow it. */
export function SettingsPrompt({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Note tone="warning" text={openSystemSettings ? text : `${text} ${t('common.browserSettings')}`} />
      {openSystemSettings && (
        <Button
          kind="soft"
          icon="settings-outline"
          label={t('common.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </View>
  );
}
