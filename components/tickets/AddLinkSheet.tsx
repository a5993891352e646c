import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addTicketLink, previewTicketLink } from '@/api/tickets';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Note } from '@/components/ui/Note';
import { DayField } from '@/components/ui/PickerFields';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/stores/session';
import type { LinkedHousehold } from '@/types/tickets';
import { foldText } from '@/utils/searchText';

interface Props {
  /** Empty, unless the link's own page handed it over. */
  code: string;
  onAdded(campId: string): void;
  onClose(): void;
}

function WhoIsWho({ code, campId, campTitle, people, onAdded, onClose }: Props & LinkedHousehold): ReactNode {
  const { t } = useTranslation();
  const undated = people.filter(({ hasBirthDate }) => !hasBirthDate);
  const adults = people.filter(({ isChild }) => !isChild);
  const ownName = useSession(({ user }) => foldText(user?.name ?? ''));
  const initial: Record<string, string> = {
    selfId: adults.find(({ personName }) => foldText(personName) === ownName)?.id ?? '',
    ...Object.fromEntries(undated.map(({ id }) => [id, ''])),
  };
  const form = useForm(
    initial,
    ({ selfId, ...birthDates }, { attemptId }) => addTicketLink({ code, selfId, birthDates }, attemptId),
    { refresh: ['tickets', 'family', 'camps'], onDone: () => onAdded(campId) },
  );
  return (
    <FormSheet
      title={t('ticketLink.addFromLink')}
      submitLabel={t('ticketLink.add')}
      form={form}
      onClose={onClose}
    >
      <Note
        text={t('ticketLink.addHint', {
          camp: campTitle,
          names: people.map(({ personName }) => personName).join(', '),
        })}
      />
      {adults.length > 0 && (
        <ChoiceField
          label={t('ticketLink.whichIsYou')}
          hint={t('ticketLink.othersHint')}
          options={[...adults.map(({ id }) => id), '']}
          labelOf={(option) => people.find(({ id }) => id === option)?.personName ?? t('ticketLink.nobody')}
          {...form.field('selfId')}
        />
      )}
      {undated
        .filter(({ id }) => id !== form.values.selfId)
        .map(({ id, personName }) => (
          <DayField
            key={id}
            label={t('ticketLink.birthDateOf', { name: personName })}
            {...form.field(id, `birthDates.${id}`)}
          />
        ))}
    </FormSheet>
  );
}

/** Moves a ticket link's people into the account: first the link, then who is who. */
export function AddLinkSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const [household, setHousehold] = useState<LinkedHousehold>();
  const form = useForm({ code: props.code }, ({ code }) => previewTicketLink(code), { onDone: setHousehold });
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (props.code) submit();
  }, [props.code]);

  if (household) return <WhoIsWho {...props} {...household} code={form.values.code} />;
  return (
    <FormSheet
      title={t('ticketLink.addFromLink')}
      submitLabel={t('common.next')}
      form={form}
      onClose={props.onClose}
    >
      <TextField
        label={t('ticketLink.title')}
        hint={t('ticketLink.pasteHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('code')}
      />
    </FormSheet>
  );
}
