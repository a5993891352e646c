import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptRosters } from '@/components/roster/KeptRosters';
import { useContent } from '@/hooks/campContent';
import { useCamps } from '@/hooks/camps';
import { keepReveal } from '@/hooks/reveal';
import { useRideNotices } from '@/hooks/rideNotices';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { showNotice } from '@/stores/notice';
import { followSchedule, useReminders } from '@/stores/reminders';
import type { Camp } from '@/types/camps';
import type { InCamp, StackParams } from '@/types/navigation';

type Navigation = NavigationContainerRef<StackParams>;

// Someone with a queue in front of them is invited to the reveal, not taken there.
const AT_WORK = ['Scanner', 'Boarding', 'Roster', 'RollCall', 'GatePasses'];

function useLeadToReveal(navigation: Navigation): void {
  const { t } = useTranslation();
  useLiveEvent('reveal.state', (reveal) => {
    const { campId, state } = keepReveal(reveal);
    if (state !== 'countdown') return;
    const route = navigation.getCurrentRoute();
    const watch = (): void => navigation.navigate('Reveal', { campId });
    if ((route?.params as InCamp | undefined)?.campId === campId && !AT_WORK.includes(route?.name ?? ''))
      watch();
    else showNotice(t('reveal.starting'), { label: t('common.open'), onPress: watch });
  });
}

function KeepOffline({ camp: { id, role, timeZone } }: { camp: Camp }): null {
  const schedule = useContent('schedule', id).data;
  useContent('songs', id);
  useContent('announcements', id, role !== 'visitor');
  useContent('polls', id, role !== 'visitor');
  useEffect(() => {
    if (schedule) void followSchedule(id, timeZone, schedule);
  }, [id, timeZone, schedule]);
  return null;
}

/** What runs for a whole session. It draws nothing, so that a sync never redraws the screens. */
export function SessionTasks({ navigation }: { navigation: Navigation }): ReactNode {
  const { reminders } = useReminders();
  useBackgroundSync();
  useRideNotices();
  useLeadToReveal(navigation);
  const kept = useCamps().data?.filter(
    ({ id, mine, status }) => status !== 'past' && (mine || reminders.some(({ campId }) => campId === id)),
  );
  return (
    <>
      {kept?.map((camp) => (
        <KeepOffline key={camp.id} camp={camp} />
      ))}
      <KeptRosters />
    </>
  );
}
