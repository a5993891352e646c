import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSheet } from '@/components/account/AccountSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Portrait } from '@/components/ui/Portrait';
import { Screen } from '@/components/ui/Screen';
import { useAccounts, useIsCreator } from '@/hooks/church';
import { useEditor } from '@/hooks/useEditor';
import { useSettled } from '@/hooks/useSettled';
import type { Account } from '@/types/accounts';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const accounts = useAccounts(useSettled(search));
  const { props: opened, edit } = useEditor<Account>(accounts.data);
  const tagOf = ({ canCreateCamps, hasJoined }: Account): ReactNode =>
    canCreateCamps ? (
      <Pill tone="action" label={t('accounts.creator')} />
    ) : (
      !hasJoined && <Pill tone="warning" label={t('accounts.notJoined')} />
    );
  return (
    <Screen
      title={t('accounts.title')}
      subtitle={t(useIsCreator() ? 'accounts.everyone' : 'accounts.myMembers')}
    >
      <View className="border-b border-line bg-surface px-4 py-3">
        <SearchBox label={t('accounts.search')} value={search} onChange={setSearch} />
      </View>
      <PagedList
        pages={accounts}
        ListEmptyComponent={
          <EmptyState icon="people-outline" text={t(search ? 'accounts.noMatch' : 'accounts.empty')} />
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Portrait name={item.name} />}
            title={item.name}
            detail={item.email}
            tags={tagOf(item)}
            onPress={() => edit(item)}
          />
        )}
      />
      {opened?.item && <AccountSheet account={opened.item} onClose={opened.onClose} />}
    </Screen>
  );
}
