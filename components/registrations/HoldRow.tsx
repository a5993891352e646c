import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { actOnRegistration } from '@/api/registrations';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Fields';
import { MenuRow } from '@/components/ui/MenuRow';
import { Note } from '@/components/ui/Note';
import { InSight } from '@/components/ui/Scroller';
import type { ActionOptions } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';

/** A menu row that opens in place to ask why. */
export function HoldRow({ id, ...options }: { id: string } & ActionOptions<unknown>): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const form = useForm({ reason: '' }, (values) => actOnRegistration(id, 'hold', values), options);
  const label = t('registration.actions.hold');
  if (!isAsking) return <MenuRow icon="pause-outline" label={label} onPress={() => setAsking(true)} />;
  return (
    <InSight reason={form.error ?? label} className="gap-2 border-y border-line bg-surface p-4">
      <TextField
        label={t('registration.holdReason')}
        hint={t('registration.holdReasonHint')}
        onSubmitEditing={form.submit}
        {...form.field('reason')}
      />
      {form.error !== undefined && <Note tone="danger" text={form.error} />}
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
      <Button kind="soft" label={t('common.goBack')} onPress={() => setAsking(false)} />
    </InSight>
  );
}
