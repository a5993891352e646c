import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddLinkSheet } from '@/components/tickets/AddLinkSheet';
import { TicketPager } from '@/components/tickets/TicketPager';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote } from '@/components/ui/Note';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Sheet } from '@/components/ui/Sheet';
import { printOrShare } from '@/device/documents';
import { forgetHandedLink, handedLink } from '@/device/handedLink';
import { useTickets } from '@/hooks/camps';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { showNotice } from '@/stores/notice';
import { useLanguage } from '@/stores/preferences';
import type { ScreenProps } from '@/types/navigation';
import { ticketsByCamp } from '@/utils/ticketOrder';
import { ticketSheet } from '@/utils/ticketSheet';

/** Short enough that the next camp's chip shows beside it on the narrowest phone. */
const shortTitle = (title: string): string => title.replace(/^(.{14}).{4,}(.{10})$/su, '$1…$2');

function NoTickets({ onAddLink }: { onAddLink(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findCamp = (): void => navigation.navigate('Tabs', { screen: 'Camps' });
  return (
    <Scroller contentContainerClassName="items-center px-4">
      <EmptyState
        icon="qr-code-outline"
        text={t('tickets.empty')}
        command={{ icon: 'search', label: t('tickets.findCamp'), onPress: findCamp }}
      />
      <Button kind="soft" icon="link-outline" label={t('ticketLink.addFromLink')} onPress={onAddLink} />
    </Scroller>
  );
}

export function TicketsScreen({ route }: ScreenProps<'Tickets'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const tickets = useTickets();
  const camps = ticketsByCamp(tickets.data ?? [], useNow());
  const campIds = [...camps.keys()];
  const campId = campIds.find((id) => id === route.params?.camp) ?? campIds[0] ?? '';
  const shown = camps.get(campId) ?? [];
  const showCamp = (camp: string): void => navigation.dispatch(CommonActions.setParams({ camp }));

  const [isAskingToPrint, setAskingToPrint] = useState(false);
  const heldNames = shown.filter(({ status }) => status === 'pending').map(({ personName }) => personName);
  const print = useAction(async () => {
    await printOrShare(await ticketSheet(t, language, shown), t('tickets.title')).finally(() =>
      setAskingToPrint(false),
    );
  });
  const startPrinting = (): void => (heldNames.length > 0 ? setAskingToPrint(true) : print.run());

  const [linkToAdd, setLinkToAdd] = useState(handedLink);
  const askForLink = (): void => setLinkToAdd('');
  function closeLink(): void {
    forgetHandedLink();
    setLinkToAdd(undefined);
  }
  function showAdded(camp: string): void {
    closeLink();
    showCamp(camp);
    showNotice(t('ticketLink.added'));
  }

  return (
    <Screen
      isTab
      title={t('tickets.title')}
      command={
        shown.some(({ code }) => code) && {
          icon: 'print-outline',
          label: t('tickets.print'),
          onPress: startPrinting,
        }
      }
    >
      <FailureNote error={print.error} />
      {/* One row, since a second would take its height from the code. */}
      {campIds.length > 1 && (
        <View>
          <Scroller horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-4 pt-1">
            <Chips
              label={t('tabs.Camps')}
              options={campIds}
              labelOf={(id) => shortTitle(camps.get(id)?.[0]?.campTitle ?? '')}
              value={campId}
              onChange={showCamp}
            />
          </Scroller>
        </View>
      )}
      <Loaded from={tickets}>
        {() =>
          shown.length > 0 ? (
            <TicketPager key={campId} tickets={shown} onAddLink={askForLink} />
          ) : (
            <NoTickets onAddLink={askForLink} />
          )
        }
      </Loaded>
      {isAskingToPrint && (
        <Sheet title={t('tickets.print')} onClose={() => setAskingToPrint(false)}>
          <Question
            isHarmless
            text={t('tickets.printWithoutHeld', { names: heldNames.join(', ') })}
            yesLabel={t('tickets.printOthers')}
            isBusy={print.isBusy}
            onYes={print.run}
            onNo={() => setAskingToPrint(false)}
          />
        </Sheet>
      )}
      {linkToAdd !== undefined && <AddLinkSheet code={linkToAdd} onAdded={showAdded} onClose={closeLink} />}
    </Screen>
  );
}
