import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { ProfileEditor } from '@/components/account/ProfileFields';
import { LeadChips, ReminderAdvice } from '@/components/schedule/ReminderAdvice';
import { ActionRow } from '@/components/ui/ActionRow';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Portrait } from '@/components/ui/Portrait';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { deleteAccount, signOut } from '@/hooks/account';
import { useEditor } from '@/hooks/useEditor';
import { clearDownloads, useDownloads } from '@/stores/downloads';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { MEGABYTE } from '@/utils/limits';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const editor = useEditor();
  const { language, reminderLead } = usePreferences();
  const bytes = useDownloads(({ songs }) => Object.values(songs).reduce((sum, song) => sum + song.bytes, 0));
  const megabytes = (Math.ceil((10 * bytes) / MEGABYTE) / 10).toLocaleString(language);
  return (
    <Screen isTab title={t('tabs.Settings')}>
      <Scroller contentContainerClassName="pb-6">
        {user && <ListRow leading={<Portrait name={user.name} />} title={user.name} detail={user.email} />}
        <MenuRow icon="create-outline" label={t('settings.editProfile')} onPress={editor.create} />
        <SectionTitle>{t('settings.language')}</SectionTitle>
        <View className="bg-surface px-4 py-1.5">
          <LanguagePicker />
        </View>
        <SectionTitle>{t('settings.reminderLead')}</SectionTitle>
        <View className="bg-surface px-4 py-1.5">
          <LeadChips
            value={reminderLead}
            onChange={(minutes) => usePreferences.setState({ reminderLead: minutes })}
          />
        </View>
        <ReminderAdvice />
        <SectionTitle>{t('settings.downloads')}</SectionTitle>
        <ActionRow
          icon="download-outline"
          label={t('settings.clear')}
          detail={t('settings.downloadSize', { megabytes })}
          question={bytes > 0 ? t('settings.clearQuestion') : undefined}
          perform={clearDownloads}
        />
        <SectionTitle>{t('settings.account')}</SectionTitle>
        <ActionRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          question={t('settings.signOutQuestion')}
          perform={signOut}
        />
        <ActionRow
          destructive
          icon="trash-outline"
          label={t('settings.deleteAccount')}
          question={t('settings.deleteQuestion')}
          perform={deleteAccount}
        />
      </Scroller>
      {editor.props && <ProfileEditor {...editor.props} />}
    </Screen>
  );
}
