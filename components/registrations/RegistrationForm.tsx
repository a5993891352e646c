import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/stores/session';
import type { FamilyMember } from '@/types/accounts';
import type { Camp } from '@/types/camps';
import type { PersonToRegister } from '@/types/registrations';
import type { CampTicket } from '@/types/tickets';
import { joinDetails } from '@/utils/joinDetails';

interface Props {
  camp: Camp;
  family: FamilyMember[];
  places: CampTicket[];
}

const SELF = 'self';

const toPerson = (id: string, notes?: string): PersonToRegister =>
  id === SELF ? { personType: 'self', notes } : { personType: 'family', familyMemberId: id, notes };

export function RegistrationForm({ camp, family, places }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myName = useSession(({ user }) => user?.name ?? '');
  const editor = useEditor<FamilyMember>();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const tick = (id: string, isTicked: boolean): void =>
    setTicked((before) => ({ ...before, [id]: isTicked }));

  const people = [
    { id: SELF, name: myName, detail: t('registration.me') },
    ...family.map(({ id, name, relation }) => ({ id, name, detail: t(`family.relations.${relation}`) })),
  ];
  const registered = new Set(places.map(({ familyMemberId }) => familyMemberId ?? SELF));
  const chosen = people.map(({ id }) => id).filter((id) => ticked[id] && !registered.has(id));

  const notes = useForm(
    {} as Record<string, string>,
    (typed) => register(camp.id, { people: chosen.map((id) => toPerson(id, typed[id])) }, ''),
    {
      refresh: ['tickets', 'camps'],
      onDone: () =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tickets', params: { camp: camp.id } })),
    },
  );
  const guard = useDiscardGuard(notes.isDirty);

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
                {...notes.field(id, `people.${chosen.indexOf(id)}`)}
                value={notes.values[id] ?? ''}
              />
            )}
          </View>
        ))}
        <MenuRow icon="person-add-outline" label={t('family.add')} onPress={editor.create} />
      </Scroller>
      <FormFooter
        form={notes}
        guard={guard}
        label={t('registration.submit')}
        disabled={chosen.length === 0}
      />
      {editor.props && <FamilyMemberEditor {...editor.props} onSaved={({ id }) => tick(id, true)} />}
    </>
  );
}
