import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';

export const describeFailure = (t: TFunction, error: unknown): string =>
  error instanceof CallFailure
    ? t([`refusal.${error.body.reason}`, 'common.failed'], {
        limit: error.body.limit,
        names: error.body.names?.join(', '),
      })
    : t('common.failed');

export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => describeFailure(t, error);
}
