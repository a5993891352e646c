import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRegistration } from '@/api/registrations';
import { IconButton } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { FailureNote } from '@/components/ui/Note';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { showNotice } from '@/stores/notice';
import { colors } from '@/theme/tokens';
import type { RosterEntry } from '@/types/roster';

/** Its row leaves the list once ticked, so both the way back and a failure come as notices. */
export function TickOffButton({ entry: { id, personName: name } }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const tick = useAction(mark, { refresh: ['gate'] });

  async function mark(noteFollowedUp: boolean): Promise<void> {
    try {
      await saveRegistration(id, { noteFollowedUp });
      if (noteFollowedUp)
        showNotice(t('desk.tickedOff', { name }), { label: t('desk.undo'), onPress: () => void mark(false) });
    } catch (error) {
      showNotice(failureText(error as Error));
    }
  }

  return (
    <IconButton
      icon="checkmark"
      label={t('desk.tickOff', { name })}
      color={colors.success}
      ground={colors.successTint}
      disabled={tick.isBusy}
      onPress={() => tick.run(true)}
    />
  );
}

export function FollowUpCheck({ entry }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation();
  const tick = useAction((noteFollowedUp: boolean) => saveRegistration(entry.id, { noteFollowedUp }), {
    refresh: ['gate'],
  });
  return (
    <>
      <CheckRow
        label={t('desk.followedUp')}
        value={!entry.needsFollowUp}
        disabled={tick.isBusy}
        onChange={tick.run}
      />
      <FailureNote error={tick.error} />
    </>
  );
}
