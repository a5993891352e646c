import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { SongLine, Syllables } from '@/utils/chordPro';

const MONOSPACE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

/** Gives a chord as it is to be shown. Undefined hides the chords. */
type ChordName = ((chord: string) => string) | undefined;

function SungLine({ words, chordName }: { words: Syllables[][]; chordName: ChordName }): ReactNode {
  const parts = words.flat();
  const sung = parts.map(({ text }) => text).join('');
  if (!chordName || parts.every(({ chord }) => !chord))
    return /[\p{L}\p{N}]/u.test(sung) && <Text>{sung}</Text>;
  return (
    <View className="flex-row flex-wrap pt-1">
      {words.map((word, wordIndex) => (
        <View key={wordIndex} className="max-w-full flex-row flex-wrap">
          {word.map(({ chord, text }, index) => (
            <View key={index} className="max-w-full">
              <Text
                variant="label"
                tone="action"
                testID={chord ? 'chord' : undefined}
                className={chord && 'pr-1.5'}
              >
                {chord ? chordName(chord) : ' '}
              </Text>
              <Text>{text || ' '}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function LyricsLine({ line, chordName }: { line: SongLine; chordName: ChordName }): ReactNode {
  const { t } = useTranslation();
  if (line.kind === 'gap') return <View className="h-4" />;
  if (line.kind === 'lyrics') {
    return (
      <View className={line.isChorus ? 'border-l-2 border-accent pl-3' : ''}>
        <SungLine words={line.words} chordName={chordName} />
      </View>
    );
  }
  return (
    <Text variant="label" tone="secondary" style={line.kind === 'tab' && MONOSPACE}>
      {'text' in line ? line.text : t('songs.chorus')}
    </Text>
  );
}
