import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import type { FormStatus } from '@/hooks/useForm';

/** Ends a form on a `WelcomePage`. */
export function Submit({ form, label }: { form: FormStatus; label: string }): ReactNode {
  return (
    <>
      {form.error !== undefined && <Note tone="danger" text={form.error} />}
      <Button label={label} icon="arrow-forward" isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
