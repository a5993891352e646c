import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startRollCall } from '@/api/rollCalls';
import { ChoiceField, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useForm } from '@/hooks/useForm';
import type { RollCall } from '@/types/rollCalls';

interface Props {
  campId: string;
  onStarted(rollCall: RollCall): void;
  onClose(): void;
}

const CROWDS = ['everyone', 'children'] as const;

export function RollCallStarter({ campId, onStarted, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm(
    { title: '', childrenOnly: false },
    (values, { attemptId }) => startRollCall(campId, values, attemptId),
    { refresh: ['rollCalls'], onDone: onStarted },
  );
  return (
    <FormSheet title={t('rollCall.start')} submitLabel={t('rollCall.begin')} form={form} onClose={onClose}>
      <TextField
        label={t('common.title')}
        placeholder={t('rollCall.titleExample')}
        {...form.field('title')}
      />
      <ChoiceField
        label={t('rollCall.who')}
        options={CROWDS}
        labelOf={(crowd) => t(`rollCall.crowds.${crowd}`)}
        value={form.values.childrenOnly ? 'children' : 'everyone'}
        onChange={(crowd) => form.change({ childrenOnly: crowd === 'children' })}
      />
    </FormSheet>
  );
}
