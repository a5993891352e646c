import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';

export function AlbumEditor({
  onDeleted,
  ...props
}: ContentEditorProps<'albums'> & { onDeleted?(): void }): ReactNode {
  const { t } = useTranslation();
  const sheet = useContentSheet('albums', props, { title: props.item?.title ?? '' });
  return (
    <FormSheet {...sheet} onRemoved={onDeleted}>
      <TextField label={t('common.title')} icon="images-outline" {...sheet.form.field('title')} />
    </FormSheet>
  );
}
