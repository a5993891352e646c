import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createTicketLink, fetchLatestLink } from '@/api/tickets';
import { LinkCard } from '@/components/links/LinkCard';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote, Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { SharedLink } from '@/types/links';
import type { Handout } from '@/types/tickets';

interface Props {
  household: { id: string; name: string };
  onClose(): void;
}

/** For an organizer: makes the link of a household that has no account, or replaces it. */
export function TicketLinkSheet({ household: { id, name }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [link, setLink] = useState<SharedLink>();
  const earlier = useQuery({
    queryKey: ['tickets', 'link', id],
    queryFn: () => fetchLatestLink(id),
    gcTime: 0,
  });
  const create = useAction(() => createTicketLink(id), { onDone: setLink });

  const offer = ({ latest }: { latest: Handout | null }): ReactNode => (
    <>
      {latest && (
        <>
          <Text>{t('ticketLink.exists', { name: latest.byName || t('common.deletedPerson') })}</Text>
          <Note tone="warning" text={t('ticketLink.replaceWarning')} />
        </>
      )}
      <FailureNote error={create.error} />
      <Button
        icon="link-outline"
        label={t(latest ? 'ticketLink.replace' : 'ticketLink.create')}
        isBusy={create.isBusy}
        onPress={create.run}
      />
    </>
  );

  return (
    <Sheet title={t('ticketLink.title')} onClose={onClose}>
      <View className="gap-3 px-4">
        <Text tone="secondary">{t('ticketLink.about', { name })}</Text>
        {link ? <LinkCard link={link} /> : <Loaded from={earlier}>{offer}</Loaded>}
      </View>
    </Sheet>
  );
}
