import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeRegistration } from '@/api/registrations';
import { RegistrationActions } from '@/components/registrations/RegistrationActions';
import { ActionRow } from '@/components/ui/ActionRow';
import { Loaded } from '@/components/ui/Loaded';
import { Note } from '@/components/ui/Note';
import { DESK_TOPICS, useDuplicates } from '@/hooks/roster';
import { useRosterWords } from '@/hooks/rosterWords';
import { showNotice } from '@/stores/notice';
import type { Camp } from '@/types/camps';
import type { Namesake } from '@/types/registrations';
import type { RosterEntry } from '@/types/roster';

interface Props {
  camp: Camp;
  entry: RosterEntry;
  onDone(): void;
}

export function Duplicates({ camp, entry, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useRosterWords(camp.timeZone);
  const { id, personName: name } = entry;
  // The one who has arrived is kept.
  const merge = (other: Namesake): Promise<unknown> =>
    other.status === 'checkedIn' && entry.status !== 'checkedIn'
      ? mergeRegistration(id, other.id)
      : mergeRegistration(other.id, id);
  return (
    <View className="my-2 border-y border-line pb-1">
      <View className="px-4 pb-1 pt-3">
        <Note text={t('desk.merge.hint')} />
      </View>
      <Loaded from={useDuplicates(camp.id, id)}>
        {(others) =>
          others.map((other) => (
            <ActionRow
              key={other.id}
              icon="git-merge-outline"
              label={t('desk.merge.action')}
              detail={words.namesake(other)}
              question={t('desk.merge.question', { name })}
              perform={() => merge(other)}
              refresh={DESK_TOPICS}
              onDone={() => {
                showNotice(t('desk.merge.done', { name }));
                onDone();
              }}
            />
          ))
        }
      </Loaded>
      <RegistrationActions person={entry} actions={['not-duplicate']} onDone={onDone} />
    </View>
  );
}
