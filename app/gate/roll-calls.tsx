import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { RollCallStarter } from '@/components/rollCalls/RollCallStarter';
import { UnseenPill } from '@/components/rollCalls/UnseenPill';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { describeCount, useRollCalls } from '@/hooks/rollCalls';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

export function RollCallsScreen({
  route: {
    params: { campId },
  },
}: ScreenProps<'RollCalls'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const rollCalls = useRollCalls(campId);
  const [isStarting, setStarting] = useState(false);
  const start: Command = { icon: 'add', label: t('rollCall.start'), onPress: () => setStarting(true) };

  function open({ id }: { id: string }): void {
    setStarting(false);
    navigation.navigate('RollCall', { campId, id });
  }

  return (
    <CampScreen campId={campId} onlyFor="organizers" title={t('rollCall.listTitle')} organizerCommand={start}>
      {({ timeZone }) => (
        <>
          <Loaded from={rollCalls}>
            {(items) => (
              <RowList
                data={items}
                ListEmptyComponent={
                  <EmptyState icon="hand-right-outline" text={t('rollCall.empty')} command={start} />
                }
                renderItem={({ item }) => (
                  <ListRow
                    title={item.title}
                    detail={joinDetails(
                      formatMoment(item.startedAt, timeZone, language),
                      describeCount(t, item),
                    )}
                    tags={
                      <>
                        <Pill
                          tone={item.endedAt ? 'secondary' : 'action'}
                          label={t(item.endedAt ? 'rollCall.ended' : 'rollCall.open')}
                        />
                        <UnseenPill counts={item} />
                      </>
                    }
                    onPress={() => open(item)}
                  />
                )}
              />
            )}
          </Loaded>
          {isStarting && (
            <RollCallStarter campId={campId} onStarted={open} onClose={() => setStarting(false)} />
          )}
        </>
      )}
    </CampScreen>
  );
}
