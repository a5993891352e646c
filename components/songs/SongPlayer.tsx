import Slider from '@react-native-community/slider';
import { useQuery } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failedWith } from '@/api/failure';
import { IconButton } from '@/components/ui/Button';
import { FailureNote, Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { type AudioRef, audioSource, downloadAudio } from '@/stores/downloads';
import { useIsOffline } from '@/stores/reachability';
import { colors, TOUCH_SIZE } from '@/theme/tokens';

const asMinutes = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

function Transport({ uri, isOutOfReach }: { uri: string; isOutOfReach: boolean }): ReactNode {
  const { t } = useTranslation();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration: reported } = useAudioPlayerStatus(player);
  const duration = Number.isFinite(reported) ? reported : 0;

  async function play(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    if (duration > 0 && duration - currentTime < 0.5) await player.seekTo(0);
    player.play();
  }

  return (
    <>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'songs.pause' : 'songs.play')}
        color={colors.surface}
        ground={colors.action}
        disabled={isOutOfReach && !playing}
        onPress={playing ? () => player.pause() : play}
      />
      <View className="flex-1">
        <Slider
          aria-label={t('songs.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(duration)}
          aria-valuenow={Math.round(currentTime)}
          style={{ height: TOUCH_SIZE }}
          maximumValue={duration || 1}
          value={currentTime}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.faint}
          thumbTintColor={colors.action}
          onSlidingComplete={(seconds) => player.seekTo(seconds)}
        />
        <Text
          variant="caption"
          tone="secondary"
          className="pointer-events-none -mt-2.5 text-center"
        >{`${asMinutes(currentTime)} / ${asMinutes(duration)}`}</Text>
      </View>
    </>
  );
}

export function SongPlayer({ audio }: { audio: AudioRef }): ReactNode {
  const { t } = useTranslation();
  // Asked once per visit: a new link would restart the song.
  const source = useQuery({
    queryKey: ['audio', audio.audioUrl],
    queryFn: () => audioSource(audio),
    staleTime: 'static',
    gcTime: 0,
  });
  const download = useAction(() => downloadAudio(audio).then(() => source.refetch()));
  const { uri, isDownloaded } = source.data ?? {};
  const isOutOfReach = (useIsOffline() && isDownloaded === false) || failedWith(source.error, 'no_answer');

  return (
    <View className="gap-2 border-t border-line bg-surface px-4 py-2">
      {isOutOfReach ? (
        <Note tone="warning" text={t('songs.audioOffline')} />
      ) : (
        <FailureNote error={download.error ?? source.error} />
      )}
      {uri !== undefined && (
        <View className="flex-row items-center gap-3">
          <Transport key={uri} uri={uri} isOutOfReach={isOutOfReach} />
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
