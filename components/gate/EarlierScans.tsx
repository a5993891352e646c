import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/Text';
import type { Desk } from '@/hooks/useScanDesk';
import { colors } from '@/theme/tokens';
import { SIGNAL_STYLES } from './signalStyles';

const ROWS = 4;

/** Keeps in sight a verdict that the next ticket overtook, and lets the volunteer open it again. */
export function EarlierScans({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const earlier = desk.attempts
    .filter(
      ({ id, parentId, outcome }) =>
        id !== desk.shownId &&
        outcome.result !== 'found' &&
        !(parentId && (parentId === desk.shownId || outcome.result === 'ok')),
    )
    .slice(0, ROWS);
  if (earlier.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('scanner.earlier')}</SectionTitle>
      {earlier.map((attempt) => {
        const { signal = 'none', headline, name } = desk.describe(attempt);
        const { icon, tone } = SIGNAL_STYLES[signal];
        return (
          <ListRow
            key={attempt.id}
            leading={<Icon name={icon} size={44} color={colors[tone]} />}
            title={name || headline}
            detail={name && headline}
            onPress={() => desk.show(attempt.id)}
          />
        );
      })}
    </>
  );
}
