import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inviteCreator } from '@/api/links';
import { ChurchRows } from '@/components/account/ChurchRows';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { LeavingRows } from '@/components/account/LeavingRows';
import { PasswordRow } from '@/components/account/PasswordRow';
import { ProfileEditor } from '@/components/account/ProfileFields';
import { InviteRow } from '@/components/links/InviteRow';
import { BackupStatus } from '@/components/operations/BackupStatus';
import { LeadChips, ReminderAdvice } from '@/components/schedule/ReminderAdvice';
import { ActionRow } from '@/components/ui/ActionRow';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Portrait } from '@/components/ui/Portrait';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/church';
import { useEditor } from '@/hooks/useEditor';
import { clearDownloads, useDownloads } from '@/stores/downloads';
import { openGatePass } from '@/stores/gatePass';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { MEGABYTE } from '@/utils/limits';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const isStaff = useIsStaff();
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
        <SectionTitle>{t('settings.church')}</SectionTitle>
        {isStaff && <ChurchRows />}
        {user?.canCreateCamps && (
          <InviteRow label={t('accounts.invite')} lead={t('accounts.inviteLead')} invite={inviteCreator} />
        )}
        <MenuRow icon="scan-outline" label={t('pass.entry')} onPress={openGatePass} />
        {user?.canCreateCamps && <BackupStatus />}
        <SectionTitle>{t('settings.account')}</SectionTitle>
        {user?.hasPassword && <PasswordRow user={user} />}
        <LeavingRows />
      </Scroller>
      {editor.props && <ProfileEditor {...editor.props} />}
    </Screen>
  );
}
