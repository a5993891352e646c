import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchBackupStatus } from '@/api/operations';
import { Loaded } from '@/components/ui/Loaded';
import { Fact, Note } from '@/components/ui/Note';
import { SectionTitle } from '@/components/ui/Text';
import { useLanguage } from '@/stores/preferences';
import { formatMoment } from '@/utils/campTime';

/** For camp creators. */
export function BackupStatus(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = useQuery({ queryKey: ['backups'], queryFn: fetchBackupStatus, refetchInterval: 60_000 });
  const moment = (time: string): string =>
    formatMoment(time, Intl.DateTimeFormat().resolvedOptions().timeZone, language);
  return (
    <>
      <SectionTitle>{t('backups.title')}</SectionTitle>
      <Loaded from={status}>
        {({ isOn, succeededAt, failedAt, keptDays }) => (
          <View className="gap-3 bg-surface px-4 py-3">
            {failedAt && (
              <Note
                tone="danger"
                icon="alert-circle-outline"
                text={t('backups.failed', { time: moment(failedAt) })}
              />
            )}
            {succeededAt ? (
              <Fact
                icon="shield-checkmark-outline"
                text={t('backups.last', { time: moment(succeededAt), days: keptDays })}
              />
            ) : (
              <Fact icon="shield-outline" text={t(isOn ? 'backups.none' : 'backups.off')} />
            )}
          </View>
        )}
      </Loaded>
    </>
  );
}
