import { useQuery } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { failedWith } from '@/api/failure';
import { type AudioRef, audioSource, useDownloads } from '@/stores/downloads';
import { useIsOffline } from '@/stores/reachability';

const REOPEN_MS = 2000;

export interface SongPlayback {
  isOpening: boolean;
  /** False until there is something to play. */
  isOpen: boolean;
  isPlaying: boolean;
  isDownloaded: boolean;
  isOutOfReach: boolean;
  /** The sound broke off, and is being opened again. */
  isInterrupted: boolean;
  error: Error | null;
  position: number;
  duration: number;
  toggle(): Promise<void>;
  seek(seconds: number): void;
}

/** One player for a visit. When its sound breaks off it opens the local copy or a new link, and goes on from there. */
export function useSongPlayer(audio: AudioRef): SongPlayback {
  const player = useAudioPlayer();
  const { playing, currentTime, duration: reported, error: fault } = useAudioPlayerStatus(player);
  const duration = Number.isFinite(reported) ? reported : 0;
  const place = useRef({ seconds: 0, isWanted: false });
  const source = useQuery({
    queryKey: ['audio', audio.audioUrl],
    queryFn: () => audioSource(audio),
    staleTime: 'static',
    gcTime: 0,
  });
  const { data: uri, dataUpdatedAt: openedAt, refetch: reopen } = source;
  const isDownloaded = useDownloads(({ songs }) => songs[audio.id]?.audioUrl === audio.audioUrl);
  const isOutOfReach = useIsOffline() && !isDownloaded;
  const isBroken = Boolean(fault ?? source.error);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.currentTime > 0) place.current.seconds = status.currentTime;
      if (status.didJustFinish) place.current = { seconds: 0, isWanted: false };
    });
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (uri === undefined) return;
    player.replace(uri);
    if (place.current.seconds > 0) void player.seekTo(place.current.seconds);
    if (place.current.isWanted) player.play();
  }, [player, uri, openedAt]);

  useEffect(() => {
    if (!isBroken || isOutOfReach) return undefined;
    const timer = setTimeout(reopen, REOPEN_MS);
    return () => clearTimeout(timer);
  }, [isBroken, isOutOfReach, openedAt, source.errorUpdatedAt, reopen]);

  async function toggle(): Promise<void> {
    place.current.isWanted = !playing;
    if (playing) return player.pause();
    await setAudioModeAsync({ playsInSilentMode: true });
    if (duration > 0 && duration - currentTime < 0.5) await player.seekTo(0);
    player.play();
  }

  return {
    isOpening: !source.isFetched,
    isOpen: uri !== undefined,
    isPlaying: playing && !fault,
    isDownloaded,
    isOutOfReach: isOutOfReach || failedWith(source.error, 'no_answer'),
    isInterrupted: Boolean(fault),
    error: source.error,
    position: currentTime,
    duration,
    toggle,
    seek: (seconds) => void player.seekTo(seconds),
  };
}
