import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/Text';
import { useNoticeCount } from '@/hooks/rideNotices';

const SECTIONS = [
  { screen: 'Schedule', icon: 'calendar-outline', label: 'schedule.title' },
  { screen: 'Songbook', icon: 'musical-notes-outline', label: 'songs.title' },
  { screen: 'Teams', icon: 'flag-outline', label: 'teams.title' },
  { screen: 'Community', icon: 'chatbubbles-outline', label: 'community.title' },
  { screen: 'Travel', icon: 'car-outline', label: 'travel.title' },
  { screen: 'Albums', icon: 'images-outline', label: 'albums.title' },
] as const;

export function CampSections({ campId, title }: { campId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useNoticeCount(campId);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {SECTIONS.map(({ screen, icon, label }) => (
        <MenuRow
          key={screen}
          icon={icon}
          label={t(label)}
          badge={screen === 'Travel' ? notices : undefined}
          onPress={() => navigation.navigate(screen, { campId })}
        />
      ))}
    </>
  );
}
