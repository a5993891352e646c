import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnnouncementCard } from '@/components/community/Announcements';
import { ScheduleRow } from '@/components/schedule/ScheduleRow';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContent } from '@/hooks/campContent';
import { mapLoaded } from '@/hooks/lists';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/stores/preferences';
import { colors } from '@/theme/tokens';
import type { Camp } from '@/types/camps';
import { clockInZone, dayInZone, daysBetween, formatDays } from '@/utils/campTime';
import { newestFirst } from '@/utils/listOrder';
import { isUnderWay, nowAndNext } from '@/utils/scheduleNow';

export function NextCamp({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const { id: campId, timeZone, startDate, endDate } = camp;
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const [today, clock] = [dayInZone(now, timeZone), clockInZone(now, timeZone)];
  const daysToGo = daysBetween(today, startDate);
  const countdown =
    daysToGo > 0
      ? t('home.startsIn', { count: daysToGo })
      : t('home.underWay', { day: 1 - daysToGo, days: 1 + daysBetween(startDate, endDate) });
  const upcoming = mapLoaded(useContent('schedule', campId), (items) => nowAndNext(items, today, clock));
  const isMember = camp.role !== 'visitor';
  const [latest] = [...(useContent('announcements', campId, isMember).data ?? [])].sort(newestFirst);
  const openSchedule = (): void => navigation.navigate('Schedule', { campId });

  return (
    <Scroller contentContainerClassName="pb-6">
      <Touchable
        onPress={() => navigation.navigate('Camp', { campId })}
        className="mx-4 mt-4 flex-row items-center gap-2 rounded-3xl bg-action p-5"
      >
        <View className="flex-1 items-start gap-1">
          <Pill label={countdown} />
          <Text variant="hero" tone="surface" className="mt-2">
            {camp.title}
          </Text>
          <Text tone="surface">{`${formatDays(camp, language)}\n${camp.place}`}</Text>
        </View>
        <Icon name="chevron-forward" size={24} color={colors.surface} />
      </Touchable>
      <SectionTitle>{t('home.today')}</SectionTitle>
      <Loaded from={upcoming}>
        {(items) =>
          items.length > 0 ? (
            items.map((item) => (
              <ScheduleRow
                key={item.id}
                item={item}
                trailing={isUnderWay(item, today, clock) && <Pill tone="success" label={t('home.now')} />}
                onPress={openSchedule}
              />
            ))
          ) : (
            <MenuRow
              icon="calendar-outline"
              label={t('home.nothingToday')}
              detail={t('home.wholeSchedule')}
              onPress={openSchedule}
            />
          )
        }
      </Loaded>
      {isMember && latest && (
        <>
          <SectionTitle>{t('home.latest')}</SectionTitle>
          <AnnouncementCard item={latest} timeZone={timeZone} />
        </>
      )}
    </Scroller>
  );
}
