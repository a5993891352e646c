import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreferences } from '@/stores/preferences';
import { colors } from '@/theme/tokens';
import type { GateKind } from '@/types/gate';
import { MODE_STYLES } from './signalStyles';

interface Props {
  kind: GateKind;
  /** The live "312 of 600 arrived". */
  count: string | undefined;
  onChange?(): void;
}

/** Says at arm's length what a scan will do. */
export const ModeBand = memo(function ModeBand({ kind, count, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { scannerMuted } = usePreferences();
  const { icon, ground, onGround } = MODE_STYLES[kind];
  const mode = t(`scanner.${kind}.mode`);
  const layout = 'flex-1 flex-row items-center gap-3 py-1.5 pl-4';
  const words = (
    <>
      <Icon name={icon} size={36} color={colors[onGround]} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="hero" tone={onGround} className="shrink" size={24}>
            {mode}
          </Text>
          {onChange && <Icon name="chevron-down" color={colors[onGround]} />}
        </View>
        <Text variant="label" tone={onGround} numberOfLines={2} className="min-h-5">
          {count}
        </Text>
      </View>
    </>
  );
  return (
    <View testID={`mode-${kind}`} className={`flex-row items-center pr-2 ${ground}`}>
      {onChange ? (
        <Touchable
          aria-label={[mode, count, t('scanner.changeMode')].filter(Boolean).join('. ')}
          onPress={onChange}
          className={layout}
        >
          {words}
        </Touchable>
      ) : (
        <View className={layout}>{words}</View>
      )}
      <IconButton
        icon={scannerMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t(scannerMuted ? 'scanner.unmute' : 'scanner.mute')}
        color={colors[onGround]}
        onPress={() => usePreferences.setState({ scannerMuted: !scannerMuted })}
      />
    </View>
  );
});
