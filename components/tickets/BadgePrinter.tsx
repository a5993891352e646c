import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countBadges, issueBadges } from '@/api/tickets';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField } from '@/components/ui/Fields';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote, Note } from '@/components/ui/Note';
import { printOrShare } from '@/device/documents';
import { usualPaper } from '@/device/paper';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Badge, BadgeCounts, BadgeFilter } from '@/types/tickets';
import { badgeSheets } from '@/utils/badgeSheet';
import { type Paper, PAPERS } from '@/utils/printedPage';

// Numbers, so that no group's name is mistaken for them.
const [SELECTION, WHOLE_CAMP] = [0, 1];

export function BadgePrinter({
  camp,
  group,
  ids,
}: { camp: Camp } & Pick<BadgeFilter, 'group' | 'ids'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [whom, setWhom] = useState(ids ? SELECTION : group || WHOLE_CAMP);
  const [onlyUnprinted, setOnlyUnprinted] = useState(false);
  const [paper, setPaper] = useState(usualPaper);
  // Badges count as printed even if the dialog is cancelled or the paper jams.
  const [lastBadges, setLastBadges] = useState<Badge[]>([]);

  const filter = typeof whom === 'string' ? { group: whom } : { ids: whom === SELECTION ? ids : undefined };
  const counts = useQuery({
    queryKey: ['tickets', 'badges', camp.id, filter],
    queryFn: () => countBadges(camp.id, filter),
    placeholderData: keepPreviousData,
  });

  async function putOnPaper(badges: Badge[]): Promise<void> {
    if (badges.length === 0) return;
    setLastBadges(badges);
    const html = await badgeSheets(t, language, { campTitle: camp.title, paper, badges });
    await printOrShare(html, t('badges.title'), paper);
  }
  const print = useAction(
    async (_: void, attemptId) =>
      putOnPaper((await issueBadges(camp.id, { ...filter, onlyUnprinted }, attemptId)).items),
    { refresh: ['tickets'] },
  );
  const printAgain = useAction(() => putOnPaper(lastBadges));

  function labelOf(option: string | number): string {
    if (typeof option === 'string') return option;
    return option === SELECTION ? t('badges.selection', { count: ids?.length }) : t('badges.everyone');
  }

  function printButton({ total, unprinted }: BadgeCounts): ReactNode {
    const count = onlyUnprinted ? unprinted : total;
    const label = count > 0 ? t('badges.print', { count }) : t('badges.none');
    // After a lost reply the badges count as printed already, and only a repeat fetches them.
    return (
      <Button
        icon="print-outline"
        label={print.error ? t('common.retry') : label}
        disabled={count === 0 && !print.error}
        isBusy={print.isBusy || counts.isPlaceholderData}
        onPress={print.run}
      />
    );
  }

  return (
    <Loaded from={counts}>
      {(loaded) => (
        <View className="gap-4 bg-surface p-4">
          <ChoiceField
            label={t('badges.whom')}
            options={[...(ids ? [SELECTION] : []), WHOLE_CAMP, ...loaded.groups]}
            labelOf={labelOf}
            value={whom}
            onChange={setWhom}
          />
          <CheckRow
            label={t('badges.onlyUnprinted')}
            detail={t('badges.unprintedCount', { unprinted: loaded.unprinted, total: loaded.total })}
            value={onlyUnprinted}
            onChange={setOnlyUnprinted}
          />
          <ChoiceField
            label={t('badges.paper')}
            hint={t('badges.about')}
            options={Object.keys(PAPERS) as Paper[]}
            labelOf={(option) => t(`badges.papers.${option}`)}
            value={paper}
            onChange={setPaper}
          />
          {loaded.held > 0 && <Note tone="warning" text={t('badges.held', { count: loaded.held })} />}
          <FailureNote error={print.error ?? printAgain.error} />
          {printButton(loaded)}
          {lastBadges.length > 0 && (
            <Button
              kind="soft"
              label={t('badges.again')}
              isBusy={printAgain.isBusy}
              onPress={printAgain.run}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}
