import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { ScheduleDay } from '@/components/schedule/ScheduleDay';
import { ScheduleItemEditor } from '@/components/schedule/ScheduleItemEditor';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { TopTabs } from '@/components/ui/TopTabs';
import { useContent } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { ScreenProps } from '@/types/navigation';
import type { ScheduleItem } from '@/types/programme';
import { dayInZone, formatDay } from '@/utils/campTime';
import { groupBy } from '@/utils/groupBy';
import { byStart } from '@/utils/listOrder';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const language = useLanguage();
  const now = useNow();
  const schedule = useContent('schedule', campId);
  const editor = useEditor(schedule.data);
  const [chosenDay, setChosenDay] = useState<string>();
  const add: Command = { icon: 'add', label: t('schedule.add'), onPress: editor.create };

  function renderDays(camp: Camp, items: ScheduleItem[]): ReactNode {
    const { timeZone, role, startDate } = camp;
    const byDay = groupBy([...items].sort(byStart), (item) => item.day);
    const days = [...byDay.keys()];
    const day = [chosenDay, dayInZone(now, timeZone), days[0]].find((wanted) => wanted && byDay.has(wanted));
    return (
      <>
        {day ? (
          <>
            <TopTabs
              label={t('schedule.day')}
              options={days}
              labelOf={(option) => formatDay(option, language, 'weekday')}
              value={day}
              onChange={setChosenDay}
            />
            <ScheduleDay
              items={byDay.get(day) ?? []}
              timeZone={timeZone}
              onEdit={role === 'organizer' ? editor.edit : undefined}
            />
          </>
        ) : (
          <EmptyState
            icon="calendar-outline"
            text={t('schedule.empty')}
            command={role === 'organizer' && add}
          />
        )}
        {editor.props && (
          <ScheduleItemEditor {...editor.props} campId={campId} camp={camp} day={day ?? startDate} />
        )}
      </>
    );
  }

  return (
    <CampScreen campId={campId} title={t('schedule.title')} organizerCommand={add}>
      {(camp) => <Loaded from={schedule}>{(items) => renderDays(camp, items)}</Loaded>}
    </CampScreen>
  );
}
