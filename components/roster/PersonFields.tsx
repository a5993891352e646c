import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import type { InputProps } from '@/components/ui/Input';
import { DayField } from '@/components/ui/PickerFields';
import { useGroupCounts } from '@/hooks/roster';
import type { PersonDraft } from '@/hooks/useAddPeople';
import type { FieldState } from '@/hooks/useForm';
import { filterBySearch } from '@/utils/searchText';

const MOST_SUGGESTIONS = 6;

export type PersonField = (name: keyof PersonDraft) => FieldState<string>;

/** Takes the focus after the sheet before this one has handed it back, which `autoFocus` comes too early for. */
export function FirstField(props: InputProps & { hint?: string }): ReactNode {
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), []);
  return <TextField ref={input} {...props} />;
}

// These are other people's details, so the device must not offer its owner's.
export function NameField(props: InputProps & { hint?: string }): ReactNode {
  const Field = props.autoFocus ? FirstField : TextField;
  return <Field autoCapitalize="words" autoComplete="off" autoCorrect={false} {...props} />;
}

export function PhoneField(props: InputProps): ReactNode {
  return <TextField inputMode="tel" autoComplete="off" {...props} />;
}

/** Offers the camp's groups, so that one club is not spelled three ways. */
export function GroupField({
  campId,
  ...field
}: FieldState<string> & { campId: string; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const groups = useGroupCounts(campId).data?.flatMap(({ group }) => group || []) ?? [];
  const suggestions = filterBySearch(groups, field.value, String).slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <NameField label={t('desk.group')} {...field} />
      {suggestions.length > 0 && (
        <Chips label={t('common.suggestions')} options={suggestions} labelOf={String} {...field} />
      )}
    </>
  );
}

/** All that a person needs. A birth date says by itself who is a child. */
export function PersonBasics({ field, autoFocus }: { field: PersonField; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NameField label={t('roster.columns.name')} autoFocus={autoFocus} {...field('name')} />
      {field('birthDate').value === '' && (
        <ChoiceField
          label={t('desk.kind')}
          hint={t('desk.kindHint')}
          options={['child', 'adult']}
          labelOf={(kind) => t(kind === 'child' ? 'desk.kinds.child' : 'desk.kinds.adult')}
          {...field('kind')}
        />
      )}
    </>
  );
}

export function PersonExtras({ campId, field }: { campId: string; field: PersonField }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DayField isOptional label={t('family.birthDate')} {...field('birthDate')} />
      <GroupField campId={campId} {...field('group')} />
      <PhoneField
        label={t(field('kind').value === 'adult' ? 'desk.ownPhone' : 'desk.guardianPhone')}
        {...field('phone')}
      />
    </>
  );
}
