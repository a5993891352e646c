import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveContent } from '@/api/campContent';
import { CallFailure } from '@/api/failure';
import { createSharedSong } from '@/api/programme';
import { languageName } from '@/components/account/LanguagePicker';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FailureNote } from '@/components/ui/Note';
import { pickFile } from '@/device/pickers';
import { readPickedText } from '@/device/shelves';
import { type ContentEditorProps, useContent, useContentSheet } from '@/hooks/campContent';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { LANGUAGES } from '@/types/accounts';
import { readSong } from '@/utils/chordPro';
import { MEGABYTE } from '@/utils/limits';

async function pickLyrics(): Promise<string | undefined> {
  const file = await pickFile('*/*');
  if (!file) return undefined;
  if (file.size > MEGABYTE) throw new CallFailure({ reason: 'file_too_large', limit: 1 });
  const text = await readPickedText(file.uri).catch(() => undefined);
  if (text === undefined || /[\0\uFFFD]/.test(text)) throw new CallFailure({ reason: 'unreadable_text' });
  return text;
}

interface Props extends ContentEditorProps<'songs'> {
  onDeleted?(): void;
}

export function SongEditor({ onDeleted, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { campId, item } = props;
  const canShare = useSession(({ user }) => user?.canCreateCamps) && !item;
  const blank = { title: '', key: '', lyricsChordPro: '', language: useLanguage(), isShared: false };
  // Taken once, since after a lost reply the songbook holds this form's own song.
  const [others] = useState(useContent('songs', campId).data?.filter(({ id }) => id !== item?.id) ?? []);
  const nextNumber = others.reduce((highest, { number }) => Math.max(highest, number), 0) + 1;
  const sheet = useContentSheet(
    'songs',
    props,
    { ...blank, ...item, number: String(item?.number ?? nextNumber) },
    {
      ask(_song, changes) {
        const twin = others.find(({ number }) => changes.number?.trim() && number === Number(changes.number));
        return twin && t('songs.numberTaken', { number: twin.number, title: twin.title });
      },
      save: (song, submission) =>
        song.isShared
          ? createSharedSong(song, submission)
          : saveContent('songs', campId, item?.id, song, submission),
    },
  );
  const { field, values, change } = sheet.form;

  /** Title and key follow the lyrics, unless the user typed others. */
  function takeLyrics(lyricsChordPro: string = values.lyricsChordPro): void {
    const [before, after] = [readSong(values.lyricsChordPro).facts, readSong(lyricsChordPro).facts];
    const follow = (fact: 'title' | 'key'): string =>
      ['', before.get(fact)].includes(values[fact]) ? (after.get(fact) ?? item?.[fact] ?? '') : values[fact];
    change({ lyricsChordPro, title: follow('title'), key: follow('key') });
  }
  const picking = useAction(pickLyrics, { onDone: takeLyrics });

  return (
    <FormSheet {...sheet} onRemoved={onDeleted}>
      <TextField label={t('common.title')} icon="musical-notes-outline" {...field('title')} />
      <TextField
        label={t('songs.lyrics')}
        hint={t('songs.lyricsHint')}
        multiline
        numberOfLines={8}
        autoCorrect={false}
        {...field('lyricsChordPro')}
        onChange={takeLyrics}
      />
      <Button kind="soft" icon="document-outline" label={t('songs.pickFile')} onPress={picking.run} />
      <FailureNote error={picking.error} />
      <TextField label={t('songs.number')} icon="list-outline" inputMode="numeric" {...field('number')} />
      <TextField label={t('songs.keyField')} icon="key-outline" autoCorrect={false} {...field('key')} />
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGES}
        labelOf={languageName}
        {...field('language')}
      />
      {canShare && <CheckRow label={t('songs.shared')} {...field('isShared')} />}
    </FormSheet>
  );
}
