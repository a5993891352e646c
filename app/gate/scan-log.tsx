import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { SIGNAL_STYLES } from '@/components/gate/signalStyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { reasonKey } from '@/hooks/describeAttempt';
import { useScanLog } from '@/hooks/scanLog';
import { useLanguage } from '@/stores/preferences';
import { colors } from '@/theme/tokens';
import type { ScanEntry } from '@/types/gate';
import type { ScreenProps } from '@/types/navigation';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

const STYLES = {
  ok: SIGNAL_STYLES.green,
  already: SIGNAL_STYLES.red,
  invalid: SIGNAL_STYLES.red,
  undone: { icon: 'arrow-undo-circle', tone: 'warning' },
} as const;

const verdictOf = (t: TFunction, { kind, result, reason }: ScanEntry): string =>
  result === 'invalid'
    ? t(`${reasonKey(kind, reason ?? 'unknown_ticket')}.why`)
    : t(`scanLog.${kind}.${result}`);

function ScanRow({ scan, timeZone }: { scan: ScanEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STYLES[scan.result];
  const by = t('scanner.by', { name: scan.byName || t('common.deletedPerson') });
  return (
    <ListRow
      leading={<Icon name={icon} size={44} color={colors[tone]} />}
      title={scan.personName === null ? t('scanLog.nobody') : scan.personName || t('common.deletedPerson')}
      detail={joinDetails(
        formatMoment(scan.at, timeZone, useLanguage()),
        t(`scanLog.methods.${scan.method}`),
        by,
      )}
      tags={<Pill tone={tone} label={verdictOf(t, scan)} />}
    />
  );
}

export function ScanLogScreen({ route: { params } }: ScreenProps<'ScanLog'>): ReactNode {
  const { t } = useTranslation();
  const log = useScanLog(params.campId);
  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('scanLog.title')}>
      {({ timeZone }) => (
        <Loaded from={log}>
          {(scans) => (
            <RowList
              data={scans}
              onEndReached={log.loadMore}
              ListEmptyComponent={<EmptyState icon="time-outline" text={t('scanLog.empty')} />}
              renderItem={({ item }) => <ScanRow scan={item} timeZone={timeZone} />}
            />
          )}
        </Loaded>
      )}
    </CampScreen>
  );
}
