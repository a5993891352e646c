import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addPoints } from '@/api/community';
import { CallFailure } from '@/api/failure';
import { Chips } from '@/components/ui/Chips';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useForm } from '@/hooks/useForm';
import type { PointEntry, Team } from '@/types/community';

/** A phone's number pad has no minus, but one that is typed anyway still takes points away. */
const signed = (sign: string, amount: string): string =>
  amount
    .trim()
    .replace(/^[-−–]\s*/, '-')
    .replace(/^\+?\s*(?=\d)/, sign);

export function PointsEditor({ team, onClose }: { team: Team; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(
    { sign: '+', amount: '', reason: '' },
    ({ sign, amount, reason }, { attemptId }) =>
      addPoints(team.id, { delta: signed(sign, amount), reason, attemptId }),
    { refresh: ['teams'], onDone: onClose },
  );
  // Points add up and are never edited, so only the user can say whether the new figure is still wanted.
  const saved = form.failure instanceof CallFailure && (form.failure.body.saved as PointEntry | undefined);
  const error = saved ? t('teams.savedAlready', { points: saved.delta }) : form.error;
  return (
    <FormSheet title={t('teams.pointsFor', { name: team.name })} form={{ ...form, error }} onClose={onClose}>
      <Chips
        label={t('teams.sign')}
        options={['+', '-']}
        labelOf={(sign) => t(sign === '+' ? 'teams.give' : 'teams.take')}
        {...form.field('sign')}
      />
      <TextField
        label={t('teams.points')}
        icon="star-outline"
        inputMode="numeric"
        {...form.field('amount', 'delta')}
      />
      <TextField label={t('teams.reason')} icon="chatbox-outline" {...form.field('reason')} />
    </FormSheet>
  );
}
