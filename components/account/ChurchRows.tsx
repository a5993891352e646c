import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinLinkSheet } from '@/components/links/JoinLinkSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { useEditor } from '@/hooks/useEditor';

/** What every organizer and creator may do for the whole church. */
export function ChurchRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useEditor();
  return (
    <>
      <MenuRow
        icon="link-outline"
        label={t('joinLink.title')}
        detail={t('joinLink.detail')}
        onPress={sheet.create}
      />
      <MenuRow
        icon="people-circle-outline"
        label={t('accounts.title')}
        detail={t('accounts.detail')}
        onPress={() => navigation.navigate('Accounts')}
      />
      {sheet.props && <JoinLinkSheet onClose={sheet.props.onClose} />}
    </>
  );
}
