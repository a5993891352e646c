import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { SIGNAL_STYLES } from '@/components/gate/signalStyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Pill, type TintTone } from '@/components/ui/Pill';
import { reasonKey } from '@/hooks/describeAttempt';
import { useScanLog } from '@/hooks/scanLog';
import { useLanguage } from '@/stores/preferences';
import { colors } from '@/theme/tokens';
import type { ScanEntry } from '@/types/gate';
import type { ScreenProps } from '@/types/navigation';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

function lookOf({ kind, result, reason }: ScanEntry): { icon: IconName; tone: TintTone } {
  if (result === 'undone') return { icon: 'arrow-undo-circle', tone: 'warning' };
  // Every child's leaving begins with this question, so it is no alarm.
  if (reason === 'needs_adult') return { icon: 'help-circle', tone: 'warning' };
  if (result === 'already' || result === 'invalid') return SIGNAL_STYLES.red;
  return kind === 'checkout' ? { icon: 'arrow-forward-circle', tone: 'action' } : SIGNAL_STYLES.green;
}

function verdictOf(t: TFunction, { kind, result, reason, why }: ScanEntry): string {
  if (why || result === 'changed') return t(`moves.${why ?? 'plan_changed'}`);
  return result === 'invalid'
    ? t(`${reasonKey(kind, reason ?? 'unknown_ticket')}.why`)
    : t(`scanLog.${kind}.${result}`);
}

function ScanRow({ scan, timeZone }: { scan: ScanEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = lookOf(scan);
  const { personName, byName, presence, leftWith, comment } = scan;
  const signed = joinDetails(
    formatMoment(scan.at, timeZone, useLanguage()),
    t(`scanLog.methods.${scan.method}`),
    byName !== null &&
      t(scan.byPass ? 'scanLog.byPass' : 'scanLog.by', { name: byName || t('common.deletedPerson') }),
  );
  const particulars = joinDetails(leftWith && t('scanLog.leftWith', { name: leftWith }), comment);
  return (
    <ListRow
      leading={<Icon name={icon} size={44} color={colors[tone]} />}
      title={personName === null ? t('scanLog.nobody') : personName || t('common.deletedPerson')}
      detail={particulars ? `${particulars}\n${signed}` : signed}
      tags={
        <>
          <Pill tone={tone} label={verdictOf(t, scan)} />
          {(presence === 'away' || presence === 'gone') && (
            <Pill tone="secondary" label={t(`scanLog.${presence}`)} />
          )}
          {scan.arrivalMissed && <Pill tone="warning" label={t('scanLog.arrivalMissed')} />}
        </>
      }
    />
  );
}

export function ScanLogScreen({ route: { params } }: ScreenProps<'ScanLog'>): ReactNode {
  const { t } = useTranslation();
  const log = useScanLog(params.campId);
  return (
    <CampScreen campId={params.campId} onlyFor="organizers" title={t('scanLog.title')}>
      {({ timeZone }) => (
        <PagedList
          pages={log}
          ListEmptyComponent={<EmptyState icon="time-outline" text={t('scanLog.empty')} />}
          renderItem={({ item }) => <ScanRow scan={item} timeZone={timeZone} />}
        />
      )}
    </CampScreen>
  );
}
