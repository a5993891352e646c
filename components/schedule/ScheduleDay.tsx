import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { RowList } from '@/components/ui/Scroller';
import { SettingsPrompt } from '@/components/ui/SettingsPrompt';
import { useBells } from '@/hooks/useBells';
import { colors } from '@/theme/tokens';
import type { ScheduleItem } from '@/types/programme';
import { LeadChips, ReminderAdvice } from './ReminderAdvice';
import { ScheduleRow } from './ScheduleRow';

interface Props {
  items: ScheduleItem[];
  timeZone: string;
  onEdit?(item: ScheduleItem): void;
}

export function ScheduleDay({ items, timeZone, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { permission, leadOf, ring, silence } = useBells(timeZone);
  return (
    <>
      <RowList
        data={items}
        renderItem={({ item }) => {
          const lead = leadOf(item);
          const bell = (
            <IconButton
              icon={lead ? 'notifications' : 'notifications-outline'}
              color={lead ? colors.action : colors.secondary}
              label={t(lead ? 'schedule.bellOff' : 'schedule.bellOn', { title: item.title })}
              onPress={() => (lead ? silence(item) : ring(item))}
            />
          );
          return (
            <>
              <ScheduleRow item={item} trailing={bell} onPress={onEdit && (() => onEdit(item))} />
              {lead !== undefined && (
                <View className="border-b border-line bg-tint px-4">
                  <LeadChips value={lead} onChange={(minutes) => ring(item, minutes)} />
                </View>
              )}
            </>
          );
        }}
      />
      {permission === 'granted' && <ReminderAdvice />}
      {permission !== undefined && permission !== 'granted' && (
        <View className="bg-surface p-4">
          {permission === 'denied' ? (
            <SettingsPrompt text={t('schedule.denied')} />
          ) : (
            <Note tone="warning" text={t('schedule.unsupported')} />
          )}
        </View>
      )}
    </>
  );
}
