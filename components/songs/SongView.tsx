import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme/tokens';
import type { Song } from '@/types/programme';
import { readSong, writtenKey } from '@/utils/chordPro';
import { transposeChord } from '@/utils/chords';
import { joinDetails } from '@/utils/joinDetails';
import { LyricsLine } from './Lyrics';

export function SongView({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation();
  const [showsChords, setShowsChords] = useState(true);
  const [shift, setShift] = useState(0);
  const sheet = useMemo(() => readSong(song.lyricsChordPro), [song.lyricsChordPro]);
  const key = writtenKey(sheet, song.key);
  const chordName = key && showsChords ? (chord: string) => transposeChord(chord, key, shift) : undefined;
  const capo = sheet.facts.get('capo');
  const stepper = { isStepper: true, color: colors.action, ground: colors.tint, disabled: !showsChords };

  return (
    <>
      {key !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 border-b border-line bg-surface px-4 py-1">
          <Touchable
            role="switch"
            aria-checked={showsChords}
            onPress={() => setShowsChords(!showsChords)}
            className="flex-row items-center gap-2"
          >
            <View
              className={`h-6 w-10 justify-center rounded-full px-0.5 ${showsChords ? 'items-end bg-action' : 'items-start bg-secondary'}`}
            >
              <View className="h-5 w-5 rounded-full bg-surface" />
            </View>
            <Text variant="label">{t('songs.chords')}</Text>
          </Touchable>
          <View className="flex-row items-center gap-1">
            <IconButton
              icon="remove"
              label={t('songs.lower')}
              {...stepper}
              onPress={() => setShift((shift - 1) % 12)}
            />
            <Text variant="strong" aria-live="polite" className="min-w-9 text-center">
              {shift > 0 ? `+${shift}` : shift}
            </Text>
            <IconButton
              icon="add"
              label={t('songs.raise')}
              {...stepper}
              onPress={() => setShift((shift + 1) % 12)}
            />
          </View>
        </View>
      )}
      <Scroller className="bg-surface" contentContainerClassName="p-4">
        {chordName && (
          <Text variant="label" tone="secondary" className="mb-2">
            {joinDetails(
              song.key && t('songs.key', { key: transposeChord(song.key, song.key, shift) }),
              capo && t('songs.capo', { fret: capo }),
            )}
          </Text>
        )}
        {sheet.lines.map((line, index) => (
          <LyricsLine key={index} line={line} chordName={chordName} />
        ))}
      </Scroller>
    </>
  );
}
