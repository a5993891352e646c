import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AlarmPermission, askForAlarms } from '@/device/alarms';
import { showNotice } from '@/stores/notice';
import { usePreferences } from '@/stores/preferences';
import { changeReminders, LEAD_CHOICES, reminderFor, useReminders } from '@/stores/reminders';
import type { ScheduleItem } from '@/types/programme';

export interface Bells {
  permission: AlarmPermission | undefined;
  leadOf(item: ScheduleItem): number | undefined;
  ring(item: ScheduleItem, leadMinutes?: number): Promise<void>;
  silence(item: ScheduleItem): Promise<void>;
}

const isAhead = ({ at }: { at: number }): boolean => at > Date.now();

export function useBells(timeZone: string): Bells {
  const { t } = useTranslation();
  const { reminders } = useReminders();
  const { reminderLead } = usePreferences();
  const [permission, setPermission] = useState<AlarmPermission>();

  async function ring(item: ScheduleItem, leadMinutes: number = reminderLead): Promise<void> {
    const reminder = reminderFor(item, timeZone, leadMinutes);
    if (!isAhead(reminder)) {
      const shorter = LEAD_CHOICES.filter((lead) => isAhead(reminderFor(item, timeZone, lead))).at(-1);
      const offer =
        shorter === undefined
          ? undefined
          : { label: t('schedule.lead', { minutes: shorter }), onPress: () => ring(item, shorter) };
      return showNotice(t('schedule.tooLate', { minutes: leadMinutes }), offer);
    }
    const answer = await askForAlarms(t('settings.reminders'));
    setPermission(answer);
    if (answer === 'granted')
      await changeReminders((all) => [...all.filter(({ itemId }) => itemId !== item.id), reminder]);
  }

  return {
    permission,
    ring,
    leadOf: ({ id }) => reminders.find(({ itemId }) => itemId === id)?.leadMinutes,
    silence: ({ id }) => changeReminders((all) => all.filter(({ itemId }) => itemId !== id)),
  };
}
