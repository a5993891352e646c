import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyMemberEditor } from '@/components/account/FamilyMemberEditor';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Portrait } from '@/components/ui/Portrait';
import { Screen } from '@/components/ui/Screen';
import { RowList } from '@/components/ui/Scroller';
import { useFamily } from '@/hooks/account';
import { useEditor } from '@/hooks/useEditor';
import { useLanguage } from '@/stores/preferences';
import { formatDay } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const members = useFamily();
  const editor = useEditor(members.data);
  const add: Command = { icon: 'add', label: t('family.add'), onPress: editor.create };
  return (
    <Screen isTab title={t('tabs.Family')} command={add}>
      <Loaded from={members}>
        {(family) => (
          <RowList
            data={family}
            ListEmptyComponent={<EmptyState icon="people-outline" text={t('family.empty')} command={add} />}
            renderItem={({ item }) => (
              <ListRow
                leading={<Portrait name={item.name} />}
                title={item.name}
                detail={joinDetails(
                  t(`family.relations.${item.relation}`),
                  formatDay(item.birthDate, language),
                )}
                onPress={() => editor.edit(item)}
              />
            )}
          />
        )}
      </Loaded>
      {editor.props && <FamilyMemberEditor {...editor.props} />}
    </Screen>
  );
}
