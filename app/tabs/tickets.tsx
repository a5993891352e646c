import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TicketPager } from '@/components/tickets/TicketPager';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { printOrShare } from '@/device/documents';
import { useTickets } from '@/hooks/camps';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useTicketWords } from '@/hooks/useTicketWords';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import { ticketsByCamp } from '@/utils/ticketOrder';
import { ticketSheet } from '@/utils/ticketSheet';

export function TicketsScreen({ route }: ScreenProps<'Tickets'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const wordsOf = useTicketWords();
  const tickets = useTickets();
  const camps = ticketsByCamp(tickets.data ?? [], useNow());
  const campIds = [...camps.keys()];
  const campId = campIds.find((id) => id === route.params?.camp) ?? campIds[0] ?? '';
  const shown = camps.get(campId) ?? [];

  const printable = shown.flatMap((ticket) =>
    ticket.code ? [{ ...wordsOf(ticket), code: ticket.code }] : [],
  );
  const print = useAction(async () =>
    printOrShare(await ticketSheet(t('tickets.title'), language, printable), t('tickets.title')),
  );

  return (
    <Screen
      isTab
      title={t('tickets.title')}
      command={
        printable.length > 0 && { icon: 'print-outline', label: t('tickets.print'), onPress: print.run }
      }
    >
      <FailureNote error={print.error} />
      {campIds.length > 1 && (
        <View className="px-4 pt-1">
          <Chips
            label={t('tabs.Camps')}
            options={campIds}
            labelOf={(id) => camps.get(id)?.[0]?.campTitle ?? ''}
            value={campId}
            onChange={(camp) => navigation.dispatch(CommonActions.setParams({ camp }))}
          />
        </View>
      )}
      <Loaded from={tickets}>
        {() =>
          shown.length > 0 ? (
            <TicketPager key={campId} tickets={shown} />
          ) : (
            <EmptyState
              icon="qr-code-outline"
              text={t('tickets.empty')}
              command={{
                icon: 'search',
                label: t('tickets.findCamp'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Camps' }),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
