import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { RollCallCounts } from '@/types/rollCalls';

export function UnseenPill({ counts: { seen, unseen } }: { counts: RollCallCounts }): ReactNode {
  const { t } = useTranslation();
  if (unseen > 0) return <Pill tone="warning" label={t('rollCall.unseen', { total: unseen })} />;
  return seen > 0 && <Pill tone="success" label={t('rollCall.complete')} />;
}
