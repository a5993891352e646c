import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Fact, Note } from '@/components/ui/Note';
import { InSight } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRosterWords } from '@/hooks/rosterWords';
import { type PeopleForm, useAddPeople } from '@/hooks/useAddPeople';
import { colors } from '@/theme/tokens';
import type { Camp } from '@/types/camps';
import type { EnrolledHousehold } from '@/types/registrations';
import type { RosterFilter } from '@/types/roster';
import { NameField, PersonBasics, PersonExtras, type PersonField, PhoneField } from './PersonFields';

function NewPersonFields({
  campId,
  form,
  index,
}: {
  campId: string;
  form: PeopleForm;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const field: PersonField = (name) => form.personField(index, name);
  const number = index + 1;
  return (
    <View className="gap-3 border-b border-line pb-3">
      {form.values.people.length > 1 && (
        <View className="-mb-2 flex-row items-center">
          <Text role="heading" aria-level={3} variant="heading" className="flex-1">
            {t('desk.add.person', { number })}
          </Text>
          <IconButton
            icon="trash-outline"
            color={colors.secondary}
            label={t('desk.add.remove', { number })}
            onPress={() => form.removePerson(index)}
          />
        </View>
      )}
      <PersonBasics autoFocus field={field} />
      {isUnfolded ? (
        <>
          <PersonExtras campId={campId} field={field} />
          <TextField label={t('roster.note')} placeholder={t('registration.noteHint')} {...field('notes')} />
        </>
      ) : (
        <>
          <Fact icon="flag-outline" text={field('group').value} />
          <Touchable
            aria-expanded={false}
            onPress={() => setUnfolded(true)}
            className="flex-row items-center gap-2"
          >
            <Icon name="chevron-down" color={colors.action} />
            <Text variant="label" tone="action" className="flex-1">
              {t('desk.add.more')}
            </Text>
          </Touchable>
        </>
      )}
    </View>
  );
}

function Buttons({
  form: { send, isBusy, capacityNeeded: capacity, duplicates },
}: {
  form: PeopleForm;
}): ReactNode {
  const { t } = useTranslation();
  if (isBusy) return <Button isBusy label={t('desk.add.submit')} onPress={send} />;
  if (capacity)
    return <Button label={t('desk.add.raise', { capacity })} onPress={() => send({ capacity })} />;
  if (duplicates.length > 0) return <Button kind="soft" label={t('desk.add.anyway')} onPress={send} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full grow">
        <Button kind="soft" label={t('desk.add.submit')} onPress={() => send({ checkIn: false })} />
      </View>
      <View className="max-w-full grow">
        <Button kind="success" label={t('desk.add.checkIn')} onPress={() => send({ checkIn: true })} />
      </View>
    </View>
  );
}

interface Props {
  camp: Camp;
  /** Without one, the people form a new household. */
  household?: { id: string; name: string };
  filter: RosterFilter;
  onAdded(household: EnrolledHousehold): void;
  /** The person was there already. */
  onFound(name: string): void;
  onClose(): void;
}

export function AddPeopleSheet({ camp, household, filter, onAdded, onFound, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(camp.timeZone);
  const form = useAddPeople(camp, { householdId: household?.id, filter, onAdded });
  const { people, name } = form.values;
  const isAlone = people.length === 1;
  return (
    <FormSheet title={t('desk.add.title')} form={form} footer={<Buttons form={form} />} onClose={onClose}>
      <Fact icon="people-outline" text={household && t('roster.household', { name: household.name })} />
      {people.map(({ key }, index) => (
        <NewPersonFields key={key} campId={camp.id} form={form} index={index} />
      ))}
      <Button kind="soft" icon="add" label={t('desk.add.another')} onPress={form.addPerson} />
      {!household && <PhoneField label={t('desk.householdPhone')} {...form.field('phone')} />}
      {!household && (!isAlone || name !== '' || people[0]?.kind === 'child') && (
        <NameField
          label={t('desk.householdName')}
          hint={t('desk.householdNameHint')}
          {...form.field('name')}
        />
      )}
      {form.duplicates.length > 0 && (
        <InSight reason="duplicates" className="gap-2">
          <Note tone="warning" text={t('desk.add.duplicates')} />
          {form.duplicates.map((other, index) =>
            isAlone ? (
              <View key={index} className="-mx-4">
                <MenuRow
                  icon="person-outline"
                  label={other.personName}
                  detail={words.namesake(other)}
                  onPress={() => onFound(other.personName)}
                />
              </View>
            ) : (
              // Leaving for the list would lose the others who were typed.
              <Fact
                key={index}
                icon="person-outline"
                text={`${other.personName}\n${words.namesake(other)}`}
              />
            ),
          )}
        </InSight>
      )}
    </FormSheet>
  );
}
