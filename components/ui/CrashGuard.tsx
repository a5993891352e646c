import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/api/diagnostics';
import { cache } from '@/stores/cache';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  // What the screen was showing may be the cause, so that is fetched again first.
  const retry = (): void => void cache.refetchQueries({ type: 'inactive' }).then(resetErrorBoundary);
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="bandage-outline"
        text={t('common.crashed')}
        command={{ icon: 'refresh', label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

/** Goes around each screen, so that one crash leaves the others, and the tickets, in reach. */
export const crashGuard = ({ children }: { children: ReactNode }): ReactElement => (
  <ErrorBoundary FallbackComponent={Crashed} onError={reportError}>
    {children}
  </ErrorBoundary>
);
