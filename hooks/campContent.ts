import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  type Content,
  type ContentInput,
  type ContentName,
  deleteContent,
  fetchContent,
  saveContent,
} from '@/api/campContent';
import { fetchMemories, fetchPhotos } from '@/api/programme';
import { keepOnDevice, keepOnShelf } from '@/stores/cache';
import type { Topic } from '@/types/events';
import type { Album, Photo } from '@/types/programme';
import { type ListQuery, listQuery, type Loadable } from './lists';
import { type Form, type FormOptions, type Save, useForm } from './useForm';

export const contentQuery = <Name extends ContentName>(
  name: Name,
  campId: string,
): ListQuery<Content<Name>> =>
  listQuery(
    [name, campId],
    (updatedSince) => fetchContent(name, campId, updatedSince),
    name === 'songs' ? keepOnShelf : keepOnDevice,
  );

export const useContent = <Name extends ContentName>(
  name: Name,
  campId: string,
  enabled: boolean = true,
): Loadable<Content<Name>[]> => useQuery({ ...contentQuery(name, campId), enabled });

export const useMemories = (): Loadable<Album[]> =>
  useQuery(listQuery(['albums', 'memories'], fetchMemories, keepOnDevice));

export const usePhotos = (campId: string, albumId: string): Loadable<Photo[]> =>
  useQuery(listQuery(['albums', campId, albumId], () => fetchPhotos(albumId)));

export interface ContentEditorProps<Name extends ContentName> {
  campId: string;
  item?: Content<Name>;
  onClose(): void;
}

interface ContentSheet<Values> {
  title: string;
  form: Form<Values>;
  removal?: { question: string; perform(): Promise<unknown>; refresh: Topic[] };
  onClose(): void;
}

/** The props of the sheet that creates, edits and deletes one item of a camp's list. */
export function useContentSheet<Name extends ContentName, Values extends ContentInput<Name>>(
  name: Name,
  { campId, item, onClose }: ContentEditorProps<Name>,
  initial: Values,
  {
    ask,
    save = (values, submission) => saveContent(name, campId, item?.id, values, submission),
  }: Pick<FormOptions<Values, unknown>, 'ask'> & { save?: Save<Values, unknown> } = {},
): ContentSheet<Values> {
  const { t } = useTranslation();
  const list: ContentName = name;
  return {
    title: t(`${list}.${item ? 'edit' : 'add'}`),
    form: useForm(initial, save, { ask, refresh: [name], onDone: onClose }),
    removal: item && {
      question: t(`${list}.deleteQuestion`),
      perform: () => deleteContent(name, item.id),
      refresh: [name],
    },
    onClose,
  };
}
