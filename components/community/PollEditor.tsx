import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveContent } from '@/api/campContent';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { DayField, TimeField } from '@/components/ui/PickerFields';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';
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
  const sheet = useContentSheet('polls', props, { ...poll, ...closing }, ({ isTimed, day, time, ...input }) =>
    saveContent('polls', props.campId, props.item?.id, {
      ...input,
      closesAt: isTimed ? day && time && instantInZone(day, time, timeZone) : null,
    }),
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
