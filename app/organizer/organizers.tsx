import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteOrganizer } from '@/api/links';
import { addOrganizer, removeOrganizer } from '@/api/organizers';
import { CampScreen } from '@/components/camps/CampScreen';
import { InviteRow } from '@/components/links/InviteRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Portrait } from '@/components/ui/Portrait';
import { RowList } from '@/components/ui/Scroller';
import { Sheet } from '@/components/ui/Sheet';
import { useMyId } from '@/hooks/account';
import { useOrganizers } from '@/hooks/camps';
import { useSignInConfig } from '@/hooks/signIn';
import { useEditor } from '@/hooks/useEditor';
import { useForm } from '@/hooks/useForm';
import type { Organizer } from '@/types/camps';
import type { ScreenProps } from '@/types/navigation';

function AddOrganizer({ campId, onClose }: { campId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ email: '' }, ({ email }) => addOrganizer(campId, email), {
    refresh: ['organizers'],
    onDone: onClose,
  });
  return (
    <FormSheet title={t('organizers.add')} form={form} onClose={onClose}>
      <TextField
        label={t('signIn.email')}
        hint={t('organizers.hint')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
    </FormSheet>
  );
}

export function OrganizersScreen({ route }: ScreenProps<'Organizers'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const organizers = useOrganizers(campId);
  const { props: opened, create, edit } = useEditor<Organizer>(organizers.data);
  const chosen = opened?.item;
  const myId = useMyId();
  const signIn = useSignInConfig().data;
  const hasVerifiedAddresses =
    signIn !== undefined && (signIn.mode !== 'local' || signIn.providerName !== undefined);
  return (
    <CampScreen
      campId={campId}
      onlyFor="organizers"
      title={t('organizers.title')}
      organizerCommand={hasVerifiedAddresses && { icon: 'add', label: t('organizers.add'), onPress: create }}
    >
      {() => (
        <>
          <Loaded from={organizers}>
            {(items) => (
              <RowList
                data={items}
                ListFooterComponent={
                  <InviteRow
                    label={t('organizers.invite')}
                    lead={t('organizers.inviteLead')}
                    invite={(attemptId) => inviteOrganizer(campId, attemptId)}
                  />
                }
                renderItem={({ item }) => (
                  <ListRow
                    leading={<Portrait name={item.name} />}
                    title={item.name}
                    detail={item.email}
                    tags={item.isCreator && <Pill tone="action" label={t('organizers.creator')} />}
                    onPress={item.isCreator && item.id !== myId ? undefined : () => edit(item)}
                  />
                )}
              />
            )}
          </Loaded>
          {opened && !chosen && <AddOrganizer campId={campId} onClose={opened.onClose} />}
          {chosen && (
            <Sheet title={chosen.name} onClose={opened.onClose}>
              <ActionRow
                destructive
                icon="person-remove-outline"
                label={t('organizers.remove')}
                question={t('organizers.removeQuestion', { name: chosen.name })}
                perform={() => removeOrganizer(campId, chosen.id)}
                refresh={['organizers', 'camps']}
                onDone={opened.onClose}
              />
            </Sheet>
          )}
        </>
      )}
    </CampScreen>
  );
}
