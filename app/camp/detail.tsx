import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampScreen } from '@/components/camps/CampScreen';
import { CampSections } from '@/components/camps/CampSections';
import { CampTags } from '@/components/camps/CampTags';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useCamp, usePlaces } from '@/hooks/camps';
import { useTicketWords } from '@/hooks/useTicketWords';
import { useWatchedCamp } from '@/hooks/useWatchedCamp';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import { formatDays } from '@/utils/campTime';
import { STATUS_TONES } from '@/utils/ticketWords';

export function CampDetailScreen({ route: { params } }: ScreenProps<'Camp'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = params;
  const navigation = useNavigation();
  const language = useLanguage();
  const wordsOf = useTicketWords();
  const known = useCamp(campId).data;
  const places = usePlaces(campId).data ?? [];
  useWatchedCamp(campId);
  const showTickets = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tickets', params: { camp: campId } }));

  return (
    <CampScreen campId={campId} title={known?.title ?? t('camp.title')} subtitle={known?.organizerName}>
      {(camp) => (
        <Scroller contentContainerClassName="pb-6">
          <View className="gap-3 bg-surface p-4">
            <View className="flex-row flex-wrap gap-1">
              <CampTags camp={camp} />
            </View>
            <Fact icon="calendar-outline" text={formatDays(camp, language)} />
            <Fact icon="location-outline" text={camp.place} />
            <Fact icon="pricetag-outline" text={camp.priceNote} />
            {camp.description !== '' && <Text tone="secondary">{camp.description}</Text>}
            {camp.role === 'organizer' && (
              <Button
                icon="construct-outline"
                label={t('console.title')}
                onPress={() => navigation.navigate('Console', params)}
              />
            )}
            {camp.status === 'open' && (
              <Button
                kind={camp.mine ? 'soft' : 'filled'}
                icon="person-add-outline"
                label={t('camp.register')}
                onPress={() => navigation.navigate('Registration', params)}
              />
            )}
          </View>
          <CampSections campId={campId} title={t('camp.sections')} />
          {places.length > 0 && (
            <>
              <SectionTitle>{t('camp.myRegistrations')}</SectionTitle>
              <View className="gap-3 bg-surface p-4">
                {places.map((ticket) => (
                  <View key={ticket.id} className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Text>{ticket.personName}</Text>
                    <Pill tone={STATUS_TONES[ticket.status]} label={wordsOf(ticket).status} />
                  </View>
                ))}
                <Button kind="soft" icon="qr-code-outline" label={t('tickets.title')} onPress={showTickets} />
              </View>
            </>
          )}
        </Scroller>
      )}
    </CampScreen>
  );
}
