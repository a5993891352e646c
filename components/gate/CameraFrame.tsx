import { CameraView } from 'expo-camera';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { useIsShowing } from '@/hooks/display';
import { colors } from '@/theme/tokens';

interface Props {
  /** Must keep its identity: the web camera holds on to the first one that it is given. */
  onRead(text: string): void;
  onFailure(): void;
}

export const CameraFrame = memo(function CameraFrame({ onRead, onFailure }: Props): ReactNode {
  const { t } = useTranslation();
  const [isTorchOn, setTorchOn] = useState(false);
  return (
    <View className="flex-1 items-center justify-center">
      {/* Only unmounting stops the camera on every platform. */}
      {useIsShowing() && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onRead(data)}
          onMountError={onFailure}
        />
      )}
      <View
        role="img"
        aria-label={t('scanner.aim')}
        className="aspect-square h-4/5 rounded-3xl border-4 border-accent"
      />
      <View className="absolute bottom-3 right-3">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          color={colors.surface}
          ground={isTorchOn ? colors.action : colors.ink}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
});
