import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ActionRow } from '@/components/ui/ActionRow';
import { Chips } from '@/components/ui/Chips';
import { Note } from '@/components/ui/Note';
import { openExactAlarmSettings } from '@/device/alarms';
import { LEAD_CHOICES } from '@/stores/reminders';

const ANDROID_14 = 34;

/** What stands between a reminder and its time on this device. */
export function ReminderAdvice(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_14) {
    return (
      <ActionRow
        icon="alarm-outline"
        label={t('schedule.exactAlarms')}
        detail={t('schedule.exactAlarmsHint')}
        perform={openExactAlarmSettings}
      />
    );
  }
  return (
    Platform.OS === 'web' && (
      <View className="bg-surface px-4 py-2">
        <Note text={t('schedule.browserLimit')} />
      </View>
    )
  );
}

export function LeadChips(props: { value: number; onChange(minutes: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('settings.reminderLead')}
      options={LEAD_CHOICES}
      labelOf={(minutes) => t('schedule.lead', { minutes })}
      {...props}
    />
  );
}
