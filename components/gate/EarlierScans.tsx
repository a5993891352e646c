import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle, Text } from '@/components/ui/Text';
import type { Desk } from '@/hooks/useScanDesk';
import { colors } from '@/theme/tokens';
import { clockInZone } from '@/utils/campTime';
import { SIGNAL_STYLES } from './signalStyles';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

/** Keeps in sight a verdict that the next ticket overtook, and lets the volunteer open it again. */
export const EarlierScans = memo(function EarlierScans({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const [rows, setRows] = useState(FIRST_ROWS);
  const earlier = desk.attempts.filter(
    ({ id, parentId, outcome }) =>
      id !== desk.shownId &&
      outcome.result !== 'found' &&
      !(parentId && (parentId === desk.shownId || outcome.result === 'ok')),
  );
  if (earlier.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('scanner.earlier')}</SectionTitle>
      {earlier.slice(0, rows).map((attempt) => {
        const { signal, headline, name, detail } = desk.describe(attempt);
        const { icon, tone } = SIGNAL_STYLES[signal];
        return (
          <ListRow
            key={attempt.id}
            leading={<Icon name={`${icon}-outline`} size={44} color={colors[tone]} />}
            title={name || headline}
            detail={name ? headline : detail}
            trailing={
              <Text variant="caption" tone="secondary">
                {clockInZone(attempt.at, attempt.station.timeZone)}
              </Text>
            }
            onPress={() => desk.show(attempt.id)}
          />
        );
      })}
      {earlier.length > rows && (
        <View className="p-4">
          <Button kind="soft" label={t('common.showMore')} onPress={() => setRows(rows + MORE_ROWS)} />
        </View>
      )}
    </>
  );
});
