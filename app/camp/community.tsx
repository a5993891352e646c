import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { Announcements } from '@/components/community/Announcements';
import { Conversation } from '@/components/community/Conversation';
import { Polls } from '@/components/community/Polls';
import { DiscardQuestion } from '@/components/ui/FormFooter';
import { TopTabs } from '@/components/ui/TopTabs';
import { useChat } from '@/hooks/useChat';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Camp } from '@/types/camps';
import type { ScreenProps } from '@/types/navigation';

const TABS = ['announcements', 'polls', 'chat'] as const;

function CommunityTabs({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('announcements');
  // Held here, so that a draft outlives a look at another tab.
  const chat = useChat(camp.id);
  const guard = useDiscardGuard(chat.draft.trim() !== '');
  return (
    <>
      <TopTabs
        label={t('community.title')}
        options={TABS}
        labelOf={(option) => t(`${option}.title`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'announcements' && <Announcements camp={camp} />}
      {tab === 'polls' && <Polls camp={camp} />}
      {tab === 'chat' && <Conversation camp={camp} chat={chat} />}
      <DiscardQuestion guard={guard} />
    </>
  );
}

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CampScreen campId={route.params.campId} onlyFor="members" title={t('community.title')}>
      {(camp) => <CommunityTabs key={camp.id} camp={camp} />}
    </CampScreen>
  );
}
