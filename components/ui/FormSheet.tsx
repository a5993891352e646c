import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { FormStatus } from '@/hooks/useForm';
import type { Topic } from '@/types/events';
import { ActionRow } from './ActionRow';
import { FormFooter } from './FormFooter';
import { Sheet, type SheetProps } from './Sheet';

/** The props of a form that creates a record, or edits the one it is given. */
export interface EditorProps<Item> {
  item?: Item;
  onClose(): void;
}

interface Props extends SheetProps {
  /** Buttons in place of Save. */
  footer?: ReactNode;
  form: FormStatus;
  submitLabel?: string;
  removal?: { question: string; perform(): Promise<unknown>; refresh: Topic[] };
  onRemoved?(): void;
}

export function FormSheet({
  title,
  form,
  submitLabel,
  footer,
  removal,
  onClose,
  onRemoved = onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const guard = useDiscardGuard(form.isDirty);
  return (
    <Sheet
      title={title}
      onClose={() => guard.leave(onClose)}
      footer={
        <FormFooter form={form} guard={guard} label={submitLabel}>
          {footer}
        </FormFooter>
      }
    >
      <View className="gap-4 px-4 py-2">{children}</View>
      {removal && (
        <ActionRow
          destructive
          icon="trash-outline"
          label={t('common.delete')}
          onDone={onRemoved}
          {...removal}
        />
      )}
    </Sheet>
  );
}
