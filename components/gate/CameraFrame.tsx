import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Viewfinder } from '@/device/viewfinder';
import { useIsShowing } from '@/hooks/display';
import { colors } from '@/theme/tokens';
import { createAim, frameSide, type SeenCode, type Size } from '@/utils/aiming';

const WARNING_SHOWN_MS = 2000;

interface Props {
  /** Called many times a second, for as long as the code is held up. */
  onRead(text: string): void;
  onFailure(): void;
}

export const CameraFrame = memo(function CameraFrame({ onRead, onFailure }: Props): ReactNode {
  const { t } = useTranslation();
  const [isTorchOn, setTorchOn] = useState(false);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [aim] = useState(createAim);
  const [seesSeveral, setSeesSeveral] = useState(false);
  const fading = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(fading.current), []);

  function choose(codes: SeenCode[]): void {
    const choice = aim(codes, size, performance.now());
    if (choice.type === 'nothing') return;
    clearTimeout(fading.current);
    setSeesSeveral(choice.type === 'several');
    if (choice.type === 'read') onRead(choice.text);
    // A phone says nothing once the codes are gone.
    else fading.current = setTimeout(() => setSeesSeveral(false), WARNING_SHOWN_MS);
  }

  return (
    <View
      testID="camera"
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {/* Only unmounting stops the camera on every platform. */}
      {useIsShowing() && (
        <Viewfinder size={size} isTorchOn={isTorchOn} onCodes={choose} onFailure={onFailure} />
      )}
      <View
        role="img"
        aria-label={t('camera.aim')}
        className={`rounded-3xl border-4 ${seesSeveral ? 'border-warningTint' : 'border-accent'}`}
        style={{ width: frameSide(size), height: frameSide(size) }}
      />
      {seesSeveral && (
        <View role="alert" className="absolute mx-4 rounded-xl bg-warningTint px-4 py-2">
          <Text variant="heading" tone="warning" className="text-center">
            {t('camera.several')}
          </Text>
        </View>
      )}
      <View className="absolute bottom-3 right-3">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color={colors.surface}
          ground={isTorchOn ? colors.action : colors.ink}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
});
