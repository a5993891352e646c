import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/ui/CheckRow';
import { Chips } from '@/components/ui/Chips';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { Note } from '@/components/ui/Note';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import type { BulkTask, BulkValues } from '@/hooks/useBulkChange';
import type { Form } from '@/hooks/useForm';
import type { RosterEntry } from '@/types/roster';
import { FirstField, GroupField, NameField } from './PersonFields';

const MOST_ADULTS_OFFERED = 8;

interface Props {
  campId: string;
  task: BulkTask;
  people: RosterEntry[];
  form: Form<BulkValues>;
}

function ArrivalFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('desk.several.when')}
        options={['now', 'earlier'] as const}
        labelOf={(when) => t(`desk.several.times.${when}`)}
        {...form.field('when')}
      />
      {form.values.when === 'earlier' && (
        <>
          <DayField label={t('desk.several.day')} {...form.field('day')} />
          <TimeField label={t('desk.several.time')} {...form.field('time', 'at')} />
        </>
      )}
    </>
  );
}

function LeavingFields({ form, people }: Props): ReactNode {
  const { t } = useTranslation();
  const namesOf = (some: RosterEntry[]): string[] => [...new Set(some.map(({ personName }) => personName))];
  const adults = namesOf(people.filter(({ isChild }) => !isChild)).slice(0, MOST_ADULTS_OFFERED);
  const guarded = namesOf(people.filter(({ organizerOnly }) => organizerOnly));
  const adult = form.field('collectedBy');
  return (
    <>
      {guarded.length > 0 && people.length > 1 && (
        <Note tone="warning" text={t('desk.several.guarded', { names: guarded.join(', ') })} />
      )}
      {people.some(({ isChild }) => isChild) && (
        <>
          <NameField label={t('desk.several.adult')} {...adult} />
          {adults.length > 0 && (
            <Chips label={t('common.suggestions')} options={adults} labelOf={String} {...adult} />
          )}
          <TextField label={t('desk.several.why')} hint={t('desk.several.whyHint')} {...form.field('why')} />
        </>
      )}
      <ChoiceField
        label={t('desk.several.plan')}
        options={['away', 'gone'] as const}
        labelOf={(plan) => t(`desk.several.plans.${plan}`)}
        {...form.field('plan')}
      />
    </>
  );
}

export function BulkFields(props: Props): ReactNode {
  const { t } = useTranslation();
  const { campId, task, form } = props;
  if (task === 'checkin') return <ArrivalFields {...props} />;
  if (task === 'checkout') return <LeavingFields {...props} />;
  return (
    <>
      {task === 'group' && (
        <GroupField campId={campId} hint={t('desk.several.groupHint')} {...form.field('group')} />
      )}
      {task === 'hold' && (
        <FirstField
          label={t('desk.several.reason')}
          hint={t('desk.several.reasonHint')}
          {...form.field('reason')}
        />
      )}
      <CheckRow label={t('desk.several.wholeHouseholds')} {...form.field('wholeHouseholds')} />
    </>
  );
}
