import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { type ContentEditorProps, useContent, useContentSheet } from '@/hooks/campContent';
import { useEditor } from '@/hooks/useEditor';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Announcement } from '@/types/programme';
import { formatMoment } from '@/utils/campTime';
import { pinnedFirst } from '@/utils/listOrder';

export function AnnouncementCard({
  item,
  timeZone,
  onEdit,
}: {
  item: Announcement;
  timeZone: string;
  onEdit?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="flex-row border-b border-line bg-surface py-3 pl-4 pr-2">
      <View className="flex-1 gap-1 pr-2">
        <Text variant="strong">{item.title}</Text>
        <Text selectable>{item.body}</Text>
        <View className="flex-row items-center gap-2">
          {item.pinned && <Pill label={t('announcements.pinned')} />}
          <Text variant="caption" tone="secondary">
            {formatMoment(item.createdAt, timeZone, language)}
          </Text>
        </View>
      </View>
      {onEdit && <IconButton icon="create-outline" label={t('announcements.edit')} onPress={onEdit} />}
    </View>
  );
}

function AnnouncementEditor(props: ContentEditorProps<'announcements'>): ReactNode {
  const { t } = useTranslation();
  const sheet = useContentSheet('announcements', props, {
    title: '',
    body: '',
    pinned: false,
    ...props.item,
  });
  const { field } = sheet.form;
  return (
    <FormSheet {...sheet}>
      <TextField label={t('common.title')} icon="megaphone-outline" {...field('title')} />
      <TextField label={t('announcements.body')} multiline {...field('body')} />
      <CheckRow label={t('announcements.pin')} {...field('pinned')} />
    </FormSheet>
  );
}

export function Announcements({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const announcements = useContent('announcements', camp.id);
  const editor = useEditor(announcements.data);
  const canEdit = camp.role === 'organizer';
  return (
    <>
      {canEdit && <MenuRow icon="add" label={t('announcements.add')} onPress={editor.create} />}
      <Loaded from={announcements}>
        {(items) => (
          <RowList
            data={[...items].sort(pinnedFirst)}
            ListEmptyComponent={<EmptyState icon="megaphone-outline" text={t('announcements.empty')} />}
            renderItem={({ item }) => (
              <AnnouncementCard
                item={item}
                timeZone={camp.timeZone}
                onEdit={canEdit ? () => editor.edit(item) : undefined}
              />
            )}
          />
        )}
      </Loaded>
      {editor.props && <AnnouncementEditor {...editor.props} campId={camp.id} />}
    </>
  );
}
