import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markNoticesSeen } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/Text';
import { newsOf, useNoticeCount, useNotices } from '@/hooks/rideNotices';
import type { Ride } from '@/types/travel';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/joinDetails';
import { rideTitle } from './RideRow';

export function NoticeTag({ campId }: { campId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useNoticeCount(campId);
  return count > 0 && <Pill tone="warning" label={t('travel.noticeCount', { count })} />;
}

/** What happened to the user's rides since they last looked. */
export function RideNotices({ campId, rides }: { campId: string; rides: Ride[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useNotices(campId);
  if (notices.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('travel.news')}</SectionTitle>
      {[...groupBy(notices, newsOf)].map(([news, alike]) => {
        const ride = rides.find(({ id }) => id === alike[0]?.rideId);
        return (
          alike[0] &&
          ride && (
            <MenuRow
              key={news}
              icon="notifications"
              label={t(`travel.push.${alike[0].kind}`)}
              detail={joinDetails(
                alike
                  .map(({ personName }) => personName)
                  .filter(Boolean)
                  .join(', '),
                rideTitle(t, ride),
              )}
              onPress={() => navigation.navigate('Ride', { campId, id: ride.id })}
            />
          )
        );
      })}
      <ActionRow
        icon="checkmark-done-outline"
        label={t('travel.markSeen')}
        perform={() => markNoticesSeen(notices.map(({ id }) => id))}
        refresh={['rideNotices']}
      />
    </>
  );
}
