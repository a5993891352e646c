import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFamilyMember, saveFamilyMember } from '@/api/family';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { type EditorProps, FormSheet } from '@/components/ui/FormSheet';
import { DayField } from '@/components/ui/PickerFields';
import { useForm } from '@/hooks/useForm';
import { type FamilyMember, type FamilyMemberInput, RELATIONS } from '@/types/accounts';

interface Props extends EditorProps<FamilyMember> {
  onSaved?(member: FamilyMember): void;
}

const BLANK: FamilyMemberInput = { name: '', birthDate: '', relation: 'child' };

export function FamilyMemberEditor({ item, onClose, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm(
    item ?? BLANK,
    (values, submission) => saveFamilyMember(item?.id, values, submission),
    {
      refresh: ['family'],
      onDone(member) {
        onSaved?.(member);
        onClose();
      },
    },
  );
  return (
    <FormSheet
      title={item?.name ?? t('family.add')}
      form={form}
      onClose={onClose}
      removal={
        item && {
          question: t('family.deleteQuestion', { name: item.name }),
          perform: () => deleteFamilyMember(item.id),
          refresh: ['family', 'tickets'],
        }
      }
    >
      <TextField
        label={t('profile.name')}
        icon="person-outline"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <DayField label={t('family.birthDate')} {...form.field('birthDate')} />
      <ChoiceField
        label={t('family.relation')}
        options={RELATIONS}
        labelOf={(relation) => t(`family.relations.${relation}`)}
        {...form.field('relation')}
      />
    </FormSheet>
  );
}
