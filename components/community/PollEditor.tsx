import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveContent } from '@/api/campContent';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';
import { refuseRepeats } from '@/hooks/refuseRepeats';
import { POLL_STATES, type PollInput } from '@/types/community';
import { clockInZone, dayInZone, instantInZone } from '@/utils/campTime';

const BLANK: PollInput = { question: '', options: [], state: 'open', closesAt: null };

export function PollEditor({
  timeZone,
  ...props
}: ContentEditorProps<'polls'> & { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const poll = props.item ?? BLANK;
  // A closing time that has passed is dropped, or the poll could not be opened again.
  const closesAt = (poll.state === 'open' && poll.closesAt) || '';
  const closing = {
    isTimed: closesAt !== '',
    day: closesAt && dayInZone(closesAt, timeZone),
    time: closesAt && clockInZone(closesAt, timeZone),
  };
  const closingTime = ({ isTimed, day, time }: typeof closing): string | null =>
    isTimed ? day && time && instantInZone(day, time, timeZone) : null;
  const retimes = (changes: object): boolean => Object.keys(closing).some((name) => name in changes);
  const sheet = useContentSheet(
    'polls',
    props,
    { ...poll, ...closing },
    {
      ask: (values, changes) =>
        retimes(changes) && Date.parse(closingTime(values) ?? '') <= Date.now() && t('polls.closesInPast'),
      save(values, { attemptId, changes }) {
        refuseRepeats('options', values.options);
        const timing = { closesAt: closingTime(values) };
        const submission = { attemptId, changes: { ...changes, ...(retimes(changes) && timing) } };
        return saveContent('polls', props.campId, props.item?.id, { ...values, ...timing }, submission);
      },
    },
  );
  const { field, values, change } = sheet.form;
  return (
    <FormSheet {...sheet}>
      <TextField label={t('polls.question')} icon="help-circle-outline" {...field('question')} />
      <TextField
        label={t('polls.options')}
        hint={t('polls.optionsHint')}
        multiline
        error={field('options').error}
        value={values.options.join('\n')}
        onChange={(lines) => change({ options: lines.split('\n') })}
      />
      {props.item && (
        <ChoiceField
          label={t('campForm.status')}
          options={POLL_STATES}
          labelOf={(state) => t(`polls.states.${state}`)}
          {...field('state')}
        />
      )}
      <CheckRow label={t('polls.timed')} {...field('isTimed')} />
      {values.isTimed && <DayField label={t('schedule.day')} {...field('day', 'closesAt')} />}
      {values.isTimed && <TimeField label={t('ride.time')} {...field('time', 'closesAt')} />}
    </FormSheet>
  );
}
