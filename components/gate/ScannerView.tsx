import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { SettingsPrompt } from '@/components/ui/SettingsPrompt';
import { Text } from '@/components/ui/Text';
import { useAwakeScreen } from '@/hooks/display';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useCameraReadings } from '@/hooks/useCameraReadings';
import { useScanDesk } from '@/hooks/useScanDesk';
import { usePreferences } from '@/stores/preferences';
import type { Station } from '@/stores/scanDesk';
import { CameraFrame } from './CameraFrame';
import { EarlierScans } from './EarlierScans';
import { ManualEntry } from './ManualEntry';
import { VerdictPanel } from './VerdictPanel';

/** The scanner of both the gate and the car. `count` is its live "312 of 600 arrived". */
export function ScannerView({ station, count }: { station: Station; count: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { scannerMuted } = usePreferences();
  const desk = useScanDesk(station);
  const onRead = useCameraReadings(desk);
  const access = useCameraAccess();
  const [hasCameraFailed, setCameraFailed] = useState(false);
  const onFailure = useCallback(() => setCameraFailed(true), []);
  useAwakeScreen({ bright: false });

  const camera = hasCameraFailed ? 'failed' : access.state;
  const isManualFirst = camera === 'denied' || camera === 'failed';

  function retryCamera(): void {
    setCameraFailed(false);
    access.retry();
  }

  return (
    <>
      <View className="flex-row items-center bg-surface pl-4 pr-2">
        <Text variant="heading" className="flex-1">
          {count}
        </Text>
        <IconButton
          icon={scannerMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={t(scannerMuted ? 'scanner.unmute' : 'scanner.mute')}
          onPress={() => usePreferences.setState({ scannerMuted: !scannerMuted })}
        />
      </View>
      {isManualFirst ? (
        <ManualEntry desk={desk} autoFocus />
      ) : (
        <View className="h-[30%] bg-ink">
          {camera === 'ready' && <CameraFrame onRead={onRead} onFailure={onFailure} />}
        </View>
      )}
      {/* A new verdict starts at the top, however far the last one was scrolled. */}
      <Scroller key={desk.shownId}>
        {desk.shown && <VerdictPanel desk={desk} attempt={desk.shown} />}
        {!desk.shown && !isManualFirst && (
          <EmptyState
            icon="qr-code-outline"
            text={t(camera === 'ready' ? 'scanner.ready' : 'scanner.starting')}
          />
        )}
        {!desk.shown && isManualFirst && (
          <View className="gap-2 p-4">
            {camera === 'denied' && <SettingsPrompt text={t('scanner.cameraDenied')} />}
            {camera === 'failed' && <Note tone="warning" text={t('scanner.cameraFailed')} />}
            {camera === 'failed' && (
              <Button kind="soft" icon="camera-outline" label={t('common.retry')} onPress={retryCamera} />
            )}
          </View>
        )}
        <EarlierScans desk={desk} />
      </Scroller>
      {!isManualFirst && <ManualEntry desk={desk} />}
    </>
  );
}
