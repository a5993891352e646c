import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';
import { saveHousehold, saveRegistration } from '@/api/registrations';
import { FormSheet } from '@/components/ui/FormSheet';
import { Loaded } from '@/components/ui/Loaded';
import { useRegistration } from '@/hooks/registrations';
import { DESK_TOPICS } from '@/hooks/roster';
import type { PersonDraft } from '@/hooks/useAddPeople';
import { useForm } from '@/hooks/useForm';
import type { RegistrationDetails } from '@/types/registrations';
import type { RosterEntry } from '@/types/roster';
import { NameField, PersonBasics, PersonExtras, PhoneField } from './PersonFields';

type Values = PersonDraft & Record<'householdName' | 'householdPhone', string>;

const toValues = (details: RegistrationDetails | undefined): Values => ({
  name: details?.personName ?? '',
  kind: details?.isChild ? 'child' : 'adult',
  birthDate: details?.birthDate ?? '',
  group: details?.group ?? '',
  phone: details?.phone ?? '',
  notes: details?.notes ?? '',
  householdName: details?.household.name ?? '',
  householdPhone: details?.household.phone ?? '',
});

const blankAsNull = (text: string | undefined): string | null | undefined => (text === '' ? null : text);

/** A household's fields have the same names as a person's, so its refusal must say whose they are. */
function blameHousehold(error: unknown): never {
  if (!(error instanceof CallFailure && error.body.field)) throw error;
  throw new CallFailure({ ...error.body, field: `household.${error.body.field}`, others: [] });
}

async function saveDetails(
  { id, householdId }: RosterEntry,
  values: Values,
  changes: Partial<Values>,
): Promise<void> {
  const { name, kind, birthDate, group, phone, householdName, householdPhone } = changes;
  const isChild = kind === undefined && birthDate !== '' ? undefined : values.kind === 'child';
  await saveRegistration(id, {
    name,
    group,
    isChild,
    birthDate: blankAsNull(birthDate),
    phone: blankAsNull(phone),
  });
  if (householdName === undefined && householdPhone === undefined) return;
  await saveHousehold(householdId, { name: householdName, phone: blankAsNull(householdPhone) }).catch(
    blameHousehold,
  );
}

interface Props {
  campId: string;
  entry: RosterEntry;
  onClose(): void;
}

export function DetailsEditor({ campId, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const details = useRegistration(entry.id);
  const form = useForm(toValues(details.data), (values, { changes }) => saveDetails(entry, values, changes), {
    refresh: DESK_TOPICS,
    onDone: onClose,
  });
  return (
    <FormSheet title={t('desk.correct')} form={form} onClose={onClose}>
      <Loaded from={details}>
        {({ household }) => (
          <>
            <PersonBasics field={form.field} />
            <PersonExtras campId={campId} field={form.field} />
            {!household.hasAccount && (
              <>
                <NameField
                  label={t('desk.householdName')}
                  {...form.field('householdName', 'household.name')}
                />
                <PhoneField
                  label={t('desk.householdPhone')}
                  {...form.field('householdPhone', 'household.phone')}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
