import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { BriefCover } from '@/components/ui/PressGuards';
import { Scroller } from '@/components/ui/Scroller';
import { SettingsPrompt } from '@/components/ui/SettingsPrompt';
import { Text } from '@/components/ui/Text';
import { readySignals } from '@/device/signals';
import { useAwakeScreen } from '@/hooks/display';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useCameraReadings } from '@/hooks/useCameraReadings';
import type { Desk } from '@/hooks/useScanDesk';
import { useSettled } from '@/hooks/useSettled';
import { CameraFrame } from './CameraFrame';
import { EarlierScans } from './EarlierScans';
import { LookUpSheet } from './LookUpSheet';
import { type EntryField, ManualEntry } from './ManualEntry';
import { ModeBand } from './ModeBand';
import { MODE_STYLES } from './signalStyles';
import { VerdictPanel } from './VerdictPanel';

interface Props {
  desk: Desk;
  count: string | undefined;
  onChangeMode?(): void;
  /** Shown while no verdict is. */
  children?: ReactNode;
}

/** The one scanner, at the gate, at a car and at a roll call. */
export function ScannerView({ desk, count, onChangeMode, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { shown, show, station } = desk;
  const onRead = useCameraReadings(desk);
  const access = useCameraAccess();
  const [hasCameraFailed, setCameraFailed] = useState(false);
  const onFailure = useCallback(() => setCameraFailed(true), []);
  const [isSearching, setSearching] = useState(false);
  const entry = useRef<EntryField>(null);
  // A slow phone paints the verdict first: the list follows, and the band and the field are not drawn again.
  const deskAfterVerdict = useSettled(desk);
  const search = useCallback(() => setSearching(true), []);
  useAwakeScreen({ bright: false });
  useEffect(() => readySignals(), []);
  // One mode's verdict is not left standing under another's band.
  useEffect(() => () => show(undefined), [show, station.kind, station.id]);

  const camera = hasCameraFailed ? 'failed' : access.state;
  const isManualFirst = camera === 'denied' || camera === 'failed';
  // A driver has the passenger list instead.
  const onSearch = station.staff === 'driver' ? undefined : search;

  function retryCamera(): void {
    setCameraFailed(false);
    access.retry();
  }

  return (
    <>
      <ModeBand kind={station.kind} count={count} onChange={onChangeMode} />
      {isManualFirst ? (
        <ManualEntry ref={entry} onEnter={desk.present} onSearch={onSearch} autoFocus />
      ) : (
        <View className={`h-[28%] px-1.5 pb-1.5 ${MODE_STYLES[station.kind].ground}`}>
          <View className="flex-1 overflow-hidden rounded-xl bg-black">
            {camera === 'ready' && <CameraFrame onRead={onRead} onFailure={onFailure} />}
          </View>
        </View>
      )}
      <Scroller subject={desk.shownId}>
        {shown ? (
          <VerdictPanel
            key={shown.id}
            desk={desk}
            attempt={shown}
            onClose={() => desk.dismiss(shown.id)}
            onCorrect={(typed) => entry.current?.correct(typed)}
          />
        ) : (
          <>
            <View className="gap-2 p-4">
              {camera === 'denied' && <SettingsPrompt text={t('scanner.cameraDenied')} />}
              {camera === 'failed' && <Note tone="warning" text={t('scanner.cameraFailed')} />}
              {camera === 'failed' && (
                <Button kind="soft" icon="camera-outline" label={t('common.retry')} onPress={retryCamera} />
              )}
              {!isManualFirst && (
                <Text tone="secondary" className="text-center">
                  {t(camera === 'ready' ? 'scanner.ready' : 'scanner.starting')}
                </Text>
              )}
            </View>
            {children}
          </>
        )}
        <EarlierScans desk={deskAfterVerdict} />
        <BriefCover key={shown?.at} />
      </Scroller>
      {!isManualFirst && <ManualEntry ref={entry} onEnter={desk.present} onSearch={onSearch} />}
      {isSearching && <LookUpSheet desk={desk} onClose={() => setSearching(false)} />}
    </>
  );
}
