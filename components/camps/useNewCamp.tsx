import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '@/components/ui/Button';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/stores/session';
import type { Camp } from '@/types/camps';
import { CampEditor } from './CampEditor';

/** For those who may create camps: the command, and the sheet that it opens. */
export function useNewCamp(): { command: Command | false; sheet: ReactNode } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = useSession(({ user }) => user?.canCreateCamps ?? false);
  const editor = useEditor<Camp>();
  return {
    command: canCreate && { icon: 'add', label: t('campForm.create'), onPress: editor.create },
    sheet: editor.props && (
      <CampEditor {...editor.props} onSaved={({ id }) => navigation.navigate('Camp', { campId: id })} />
    ),
  };
}
