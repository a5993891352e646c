import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { giveSignal } from '@/device/signals';
import { useCameraCover } from '@/hooks/useCameraReadings';
import { GREEN_CUES } from '@/hooks/useScanDesk';
import { usePreferences } from '@/stores/preferences';
import { chooseMode } from '@/stores/scannerMemory';
import { colors } from '@/theme/tokens';
import type { Mode, Station } from '@/types/scanner';
import { isSameMode } from '@/utils/gateModes';
import { MODE_STYLES } from './signalStyles';

interface Props {
  station: Station;
  modes: Mode[];
  onClose(): void;
}

export function ModeSheet({ station, modes, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { scannerMuted } = usePreferences();
  useCameraCover();

  function choose(mode: Mode): void {
    chooseMode(station.staff, station.campId, mode);
    giveSignal(GREEN_CUES[mode.kind], t(`scanner.${mode.kind}.mode`), scannerMuted);
    onClose();
  }

  return (
    <Sheet title={t('scanner.changeMode')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('scanner.changeMode')}>
        {modes.map((mode) => {
          const { icon, ground, onGround } = MODE_STYLES[mode.kind];
          const isChosen = isSameMode(mode, station);
          return (
            <Touchable
              key={mode.id ?? mode.kind}
              role="radio"
              aria-checked={isChosen}
              onPress={() => choose(mode)}
              className={`flex-row items-center gap-3 px-4 py-2.5 ${isChosen ? 'bg-tint' : 'bg-surface'}`}
            >
              <View className={`rounded-xl p-2.5 ${ground}`}>
                <Icon name={icon} size={24} color={colors[onGround]} />
              </View>
              <View className="flex-1">
                <Text variant="strong">{t(`scanner.${mode.kind}.mode`)}</Text>
                <Text variant="small" tone="secondary">
                  {mode.title}
                </Text>
              </View>
              {isChosen && <Icon name="checkmark" size={24} color={colors.action} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
