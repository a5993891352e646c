import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resetPassword } from '@/api/accounts';
import { isUnanswered } from '@/api/failure';
import { Credentials } from '@/components/account/Credentials';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { SignInMethods } from '@/components/account/SignInMethods';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote, Note } from '@/components/ui/Note';
import { joinByCode, useCredentialsForm, useLinkPreview } from '@/hooks/signIn';
import { useAction } from '@/hooks/useAction';
import { closeLink } from '@/stores/openedLink';
import { useSession } from '@/stores/session';

interface Props {
  code: string;
}

function NewPassword({ code, email }: Props & { email?: string }): ReactNode {
  const form = useCredentialsForm((credentials) => resetPassword({ ...credentials, code }), {
    email,
    onDone: closeLink,
  });
  return <Credentials form={form} purpose="reset" />;
}

function Invitation({ code }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useSession((session) => (session.token ? session.user : null));
  const { run, isBusy, error } = useAction(joinByCode, { onDone: closeLink });
  if (!user) return <SignInMethods code={code} />;
  return (
    <>
      <Note icon="person-outline" text={t('join.signedInAs', { name: user.name })} />
      <FailureNote error={error} />
      <Button label={t('join.accept')} icon="arrow-forward" isBusy={isBusy} onPress={() => run(code)} />
    </>
  );
}

/** What a join, creator, co-organizer or reset link opens, signed in or not. */
export function LinkScreen({ code }: Props): ReactNode {
  const { t } = useTranslation();
  const preview = useLinkPreview(code);
  const { data: link, error } = preview;
  const isRefused = !link && error !== null && !isUnanswered(error);
  return (
    <WelcomePage
      icon={link?.kind === 'reset' ? 'lock-open' : 'bonfire'}
      title={link ? t(`join.titles.${link.kind}`) : t('common.appName')}
      lead={link ? t(`join.leads.${link.kind}`, { camp: link.campTitle }) : t('signIn.lead')}
    >
      <View className="items-center">
        <LanguagePicker />
      </View>
      {isRefused ? (
        <FailureNote error={error} />
      ) : (
        <Loaded from={preview}>
          {({ kind, email }) =>
            kind === 'reset' ? <NewPassword code={code} email={email} /> : <Invitation code={code} />
          }
        </Loaded>
      )}
      <Button
        kind={isRefused ? 'filled' : 'soft'}
        label={t(link ? 'join.notNow' : 'join.toApp')}
        onPress={closeLink}
      />
    </WelcomePage>
  );
}
