import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPoints } from '@/api/community';
import { Chips } from '@/components/ui/Chips';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { newAttemptId } from '@/device/attemptId';
import { useForm } from '@/hooks/useForm';
import type { Team } from '@/types/community';

export function PointsEditor({ team, onClose }: { team: Team; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // One per opened form, so that a retry after a lost reply counts once.
  const [attemptId] = useState(newAttemptId);
  const form = useForm(
    { sign: '+', amount: '', reason: '' },
    // A phone's number pad has no minus, but one that is typed anyway still takes points away.
    ({ sign, amount, reason }) =>
      addPoints(team.id, { delta: /^\s*\d/.test(amount) ? sign + amount.trim() : amount, reason, attemptId }),
    { refresh: ['teams'], onDone: onClose },
  );
  return (
    <FormSheet title={t('teams.pointsFor', { name: team.name })} form={form} onClose={onClose}>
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
