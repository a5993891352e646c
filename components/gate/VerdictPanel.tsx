import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import type { Desk } from '@/hooks/useScanDesk';
import type { Attempt } from '@/stores/scanDesk';
import { colors } from '@/theme/tokens';
import { Household } from './Household';
import { SIGNAL_STYLES } from './signalStyles';

export function VerdictPanel({ desk, attempt }: { desk: Desk; attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { outcome } = attempt;
  const { signal = 'none', headline, name, detail, advice } = desk.describe(attempt);
  const { icon, ground, onGround } = SIGNAL_STYLES[signal];
  return (
    <View className="bg-surface">
      <View
        role="alert"
        testID={`verdict-${signal}`}
        className={`min-h-28 flex-row items-center gap-3 py-3 pl-4 ${ground}`}
      >
        <Icon name={icon} size={52} color={colors[onGround]} />
        <View className="flex-1">
          <Text variant="hero" tone={onGround}>
            {headline}
          </Text>
          {name ? (
            <Text variant="title" tone={onGround}>
              {name}
            </Text>
          ) : null}
          {detail ? <Text tone={onGround}>{detail}</Text> : null}
        </View>
        <View className="self-start">
          <IconButton
            icon="close"
            label={t('scanner.dismiss')}
            color={colors[onGround]}
            onPress={() => desk.show(undefined)}
          />
        </View>
      </View>
      <View className="gap-3 px-4 py-3">
        {advice !== undefined && <Text>{advice}</Text>}
        {'notes' in outcome && outcome.notes !== '' && (
          <Note tone="warning" icon="document-text-outline" text={outcome.notes} />
        )}
        {'household' in outcome && outcome.household.length > 0 && (
          <Household desk={desk} scanId={attempt.id} members={outcome.household} />
        )}
        {outcome.result === 'failed' && (
          <Button icon="refresh" label={t('common.retry')} onPress={() => desk.retry(attempt)} />
        )}
        {outcome.result === 'found' && (
          <Button
            kind="success"
            icon="checkmark"
            label={t(`scanner.${desk.station.kind}.admit`, { name })}
            onPress={() => desk.admit(outcome.person)}
          />
        )}
      </View>
    </View>
  );
}
