import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRegistration } from '@/api/registrations';
import { CheckRow } from '@/components/ui/CheckRow';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Loaded } from '@/components/ui/Loaded';
import { Note } from '@/components/ui/Note';
import { useRegistration } from '@/hooks/registrations';
import { type Form, useForm } from '@/hooks/useForm';
import type { Care, RegistrationDetails } from '@/types/registrations';
import { CollectorsField } from './CollectorsField';

type Values = Pick<RegistrationDetails, keyof Care>;

const BLANK: Values = { notes: '', collectors: [], organizerOnly: false };

function ReleaseFields({ child, form }: { child: RegistrationDetails; form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  if (child.mergedIntoId) return <Note text={t('care.merged')} />;
  return (
    <>
      <CollectorsField {...form.field('collectors')} />
      <CheckRow
        label={t('care.organizerOnly')}
        detail={t(child.organizerOnlyLocked ? 'refusal.ask_the_desk' : 'care.organizerOnlyHint')}
        disabled={child.organizerOnlyLocked}
        {...form.field('organizerOnly')}
      />
    </>
  );
}

interface Props {
  person: { id: string; personName: string };
  onClose(): void;
}

/** A person's note and, for a child, who may collect them. The family and the desk share it. */
export function CareEditor({ person: { id, personName }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const registration = useRegistration(id);
  const form = useForm<Values, unknown>(
    registration.data ?? BLANK,
    (_, { changes }) => saveRegistration(id, changes),
    {
      refresh: ['tickets', 'gate'],
      onDone: onClose,
    },
  );
  return (
    <FormSheet title={personName} form={form} onClose={onClose}>
      <Loaded from={registration}>
        {(details) => (
          <>
            <TextField
              multiline
              label={t('care.note')}
              placeholder={t('registration.noteHint')}
              hint={t('care.noteHint')}
              {...form.field('notes')}
            />
            {details.isChild && <ReleaseFields child={details} form={form} />}
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
