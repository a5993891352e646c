import type { ReactNode } from 'react';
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
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';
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
  nextNumber?: number;
  onDeleted?(): void;
}

export function SongEditor({ nextNumber, onDeleted, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { campId, item } = props;
  const canShare = useSession(({ user }) => user?.canCreateCamps) && !item;
  const blank = { title: '', key: '', lyricsChordPro: '', language: useLanguage(), isShared: false };
  const sheet = useContentSheet(
    'songs',
    props,
    { ...blank, ...item, number: String(item?.number ?? nextNumber) },
    (song) => (song.isShared ? createSharedSong(song) : saveContent('songs', campId, item?.id, song)),
  );
  const { field, values, change } = sheet.form;

  function takeLyrics(lyricsChordPro: string = values.lyricsChordPro): void {
    const { facts } = readSong(lyricsChordPro);
    change({
      lyricsChordPro,
      title: values.title || (facts.get('title') ?? ''),
      key: values.key || (facts.get('key') ?? ''),
    });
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
