import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconButton } from '@/components/ui/Button';
import { FailureNote, Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { type SongPlayback, useSongPlayer } from '@/hooks/useSongPlayer';
import { type AudioRef, downloadAudio } from '@/stores/downloads';
import { colors, TOUCH_SIZE } from '@/theme/tokens';

const asMinutes = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

function Transport({ playback }: { playback: SongPlayback }): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, isOutOfReach, position, duration, toggle, seek } = playback;
  return (
    <>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'songs.pause' : 'songs.play')}
        color={colors.surface}
        ground={colors.action}
        disabled={isOutOfReach && !isPlaying}
        onPress={toggle}
      />
      <View className="flex-1">
        <Slider
          aria-label={t('songs.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(duration)}
          aria-valuenow={Math.round(position)}
          style={{ height: TOUCH_SIZE }}
          maximumValue={duration || 1}
          value={position}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.faint}
          thumbTintColor={colors.action}
          onSlidingComplete={seek}
        />
        <Text
          variant="caption"
          tone="secondary"
          className="pointer-events-none -mt-2.5 text-center"
        >{`${asMinutes(position)} / ${asMinutes(duration)}`}</Text>
      </View>
    </>
  );
}

export function SongPlayer({ audio }: { audio: AudioRef }): ReactNode {
  const { t } = useTranslation();
  const playback = useSongPlayer(audio);
  const { isOpening, isOpen, isDownloaded, isOutOfReach, isInterrupted, error } = playback;
  const download = useAction(() => downloadAudio(audio));

  return (
    <View className="gap-2 border-t border-line bg-surface px-4 py-2">
      {isOutOfReach || isInterrupted ? (
        <Note tone="warning" text={t(isOutOfReach ? 'songs.audioOffline' : 'songs.interrupted')} />
      ) : (
        <FailureNote error={download.error ?? error} />
      )}
      {isOpening && <ActivityIndicator aria-label={t('common.loading')} style={{ height: TOUCH_SIZE }} />}
      {isOpen && (
        <View className="flex-row items-center gap-3">
          <Transport playback={playback} />
          {isDownloaded && <Pill tone="success" label={t('songs.downloaded')} />}
          {download.isBusy && <Pill label={t('songs.downloading')} />}
          {!isDownloaded && !download.isBusy && (
            <IconButton
              icon="download-outline"
              label={t('songs.download')}
              color={colors.action}
              onPress={download.run}
            />
          )}
        </View>
      )}
    </View>
  );
}
