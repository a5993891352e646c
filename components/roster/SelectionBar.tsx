import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchWholeRoster } from '@/api/roster';
import { Button, IconButton } from '@/components/ui/Button';
import { FailureNote } from '@/components/ui/Note';
import { useAction } from '@/hooks/useAction';
import type { Selection } from '@/hooks/useSelection';
import { colors } from '@/theme/tokens';
import type { Camp } from '@/types/camps';
import type { RosterEntry, RosterFilter } from '@/types/roster';
import { BulkSheet } from './BulkSheet';

interface Props {
  camp: Camp;
  filter: RosterFilter;
  selection: Selection<RosterEntry>;
}

export function SelectionBar({ camp, filter, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDeciding, setDeciding] = useState(false);
  const people = [...(selection.chosen?.values() ?? [])];
  // From the server, since the list holds only the pages that were scrolled to.
  const selectAll = useAction(() => fetchWholeRoster(camp.id, filter), {
    onDone: ({ items }) => selection.add(items.filter(({ status }) => status !== 'cancelled')),
  });

  function finish(skippedIds: string[]): void {
    const left = people.filter(({ id }) => skippedIds.includes(id));
    setDeciding(false);
    if (left.length > 0) selection.start(left);
    else selection.stop();
  }

  return (
    <View className="gap-2 border-t border-line bg-surface py-2 pl-2 pr-4">
      <FailureNote error={selectAll.error} />
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          icon="close"
          label={t('desk.several.stop')}
          color={colors.secondary}
          onPress={selection.stop}
        />
        <Button
          kind="soft"
          label={t('desk.several.allShort')}
          spokenLabel={t('desk.several.all')}
          isBusy={selectAll.isBusy}
          onPress={selectAll.run}
        />
        <View className="ml-auto max-w-xs grow">
          <Button
            label={t('desk.several.next', { total: people.length })}
            disabled={people.length === 0}
            onPress={() => setDeciding(true)}
          />
        </View>
      </View>
      {isDeciding && (
        <BulkSheet camp={camp} people={people} onDone={finish} onClose={() => setDeciding(false)} />
      )}
    </View>
  );
}
