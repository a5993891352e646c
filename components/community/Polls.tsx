import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowList } from '@/components/ui/Scroller';
import { useContent } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { useNow } from '@/hooks/useNow';
import { patchListItem, refetchLists } from '@/stores/cache';
import type { Camp } from '@/types/camps';
import type { Poll } from '@/types/community';
import { PollCard } from './PollCard';
import { PollEditor } from './PollEditor';

export function Polls({ camp: { id, role, timeZone } }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const polls = useContent('polls', id);
  const editor = useEditor(polls.data);
  useLiveEvent('poll.tally', ({ campId, pollId, tally }) =>
    patchListItem<Poll>(['polls', campId], { id: pollId, tally }),
  );

  // The phone's clock only prompts the question. The server says whether a poll has closed.
  const now = useNow();
  const isOneDue = polls.data?.some(
    ({ state, closesAt }) => state === 'open' && closesAt && Date.parse(closesAt) <= now,
  );
  useEffect(() => {
    if (isOneDue) void refetchLists(['polls', id]);
  }, [isOneDue, id, now]);

  return (
    <>
      {role === 'organizer' && <MenuRow icon="add" label={t('polls.add')} onPress={editor.create} />}
      <Loaded from={polls}>
        {(items) => (
          <RowList
            data={items}
            ListEmptyComponent={<EmptyState icon="stats-chart-outline" text={t('polls.empty')} />}
            renderItem={({ item }) => (
              <PollCard
                poll={item}
                timeZone={timeZone}
                onEdit={role === 'organizer' ? () => editor.edit(item) : undefined}
              />
            )}
          />
        )}
      </Loaded>
      {editor.props && <PollEditor {...editor.props} campId={id} timeZone={timeZone} />}
    </>
  );
}
