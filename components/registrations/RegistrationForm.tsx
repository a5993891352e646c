import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnanswered } from '@/api/failure';
import { register } from '@/api/registrations';
import { FamilyMemberEditor } from '@/components/account/FamilyMemberEditor';
import { CheckRow } from '@/components/ui/CheckRow';
import { TextField } from '@/components/ui/Fields';
import { FormFooter } from '@/components/ui/FormFooter';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditor } from '@/hooks/useEditor';
import { type Save, useForm } from '@/hooks/useForm';
import { useSession } from '@/stores/session';
import type { FamilyMember } from '@/types/accounts';
import type { Camp } from '@/types/camps';
import type { PersonToRegister } from '@/types/registrations';
import type { CampTicket } from '@/types/tickets';
import { isChild } from '@/utils/children';
import { joinDetails } from '@/utils/joinDetails';

interface Props {
  camp: Camp;
  family: FamilyMember[];
  places: CampTicket[];
}

/** The phone, and a note under each person's id. */
type Typed = Record<string, string> & { phone: string };

const BLANK: Typed = { phone: '' };
const SELF = 'self';

const toPerson = (id: string, notes?: string): PersonToRegister =>
  id === SELF ? { personType: 'self', notes } : { personType: 'family', familyMemberId: id, notes };

export function RegistrationForm({ camp, family, places }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  const editor = useEditor<FamilyMember>();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const tick = (id: string, isTicked: boolean): void =>
    setTicked((before) => ({ ...before, [id]: isTicked }));

  const people = [
    { id: SELF, name: user?.name ?? '', detail: t('registration.me') },
    ...family.map(({ id, name, relation }) => ({ id, name, detail: t(`family.relations.${relation}`) })),
  ];
  // Those whose reply was lost stay chosen, so that submitting again leads on to the tickets.
  const [unanswered, setUnanswered] = useState<string[]>([]);
  const registered = new Set(
    places.map(({ familyMemberId }) => familyMemberId ?? SELF).filter((id) => !unanswered.includes(id)),
  );
  const chosen = people.map(({ id }) => id).filter((id) => ticked[id] && !registered.has(id));
  const [hadPhone] = useState(Boolean(user?.phone));
  const asksPhone =
    !hadPhone && family.some((member) => chosen.includes(member.id) && isChild(member, camp.startDate));

  const save: Save<Typed, void> = async (typed, { attemptId }) => {
    setUnanswered(chosen);
    const signUp = {
      people: chosen.map((id) => toPerson(id, typed[id])),
      phone: asksPhone ? typed.phone : undefined,
    };
    await register(camp.id, signUp, attemptId).catch((error: unknown) => {
      if (!isUnanswered(error)) setUnanswered([]);
      throw error;
    });
  };
  const form = useForm(BLANK, save, {
    refresh: ['tickets', 'camps', 'me'],
    onDone: () =>
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tickets', params: { camp: camp.id } })),
  });
  const guard = useDiscardGuard(form.isDirty);

  return (
    <>
      <Scroller>
        <SectionTitle>
          {joinDetails(t('registration.who'), t('camp.placesLeft', { count: camp.placesLeft }))}
        </SectionTitle>
        {people.map(({ id, name, detail }) => (
          <View key={id} className="gap-2 border-b border-line bg-surface px-4 py-2.5">
            <CheckRow
              label={name}
              detail={registered.has(id) ? t('registration.already') : detail}
              value={registered.has(id) || chosen.includes(id)}
              disabled={registered.has(id)}
              onChange={(isTicked) => tick(id, isTicked)}
            />
            {chosen.includes(id) && (
              <TextField
                label={t('registration.note', { name })}
                placeholder={t('registration.noteHint')}
                {...form.field(id, `people.${chosen.indexOf(id)}`)}
                value={form.values[id] ?? ''}
              />
            )}
          </View>
        ))}
        <MenuRow icon="person-add-outline" label={t('family.add')} onPress={editor.create} />
        {asksPhone && (
          <View className="border-t border-line bg-surface p-4">
            <TextField
              label={t('registration.phone')}
              hint={t('registration.phoneHint')}
              icon="call-outline"
              inputMode="tel"
              autoComplete="tel"
              {...form.field('phone')}
            />
          </View>
        )}
      </Scroller>
      <FormFooter form={form} guard={guard} label={t('registration.submit')} disabled={chosen.length === 0} />
      {editor.props && <FamilyMemberEditor {...editor.props} onSaved={({ id }) => tick(id, true)} />}
    </>
  );
}
