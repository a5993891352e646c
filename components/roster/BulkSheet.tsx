import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/ui/FormSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Fact, Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { BULK_TASKS, type BulkResult, type BulkTask, useBulkChange } from '@/hooks/useBulkChange';
import { showNotice } from '@/stores/notice';
import type { Camp } from '@/types/camps';
import type { RosterEntry } from '@/types/roster';
import { LIMITS } from '@/utils/limits';
import { BulkFields } from './BulkFields';

const ICONS: Record<BulkTask, IconName> = {
  checkin: 'enter-outline',
  checkout: 'exit-outline',
  group: 'flag-outline',
  hold: 'pause-outline',
  release: 'play-outline',
};
const MOST_NAMES = 8;

interface Props {
  camp: Camp;
  people: RosterEntry[];
  /** Those for whom nothing changed stay selected, to be dealt with next. */
  onDone(skippedIds: string[]): void;
  onClose(): void;
}

function Names({ people }: Pick<Props, 'people'>): ReactNode {
  const { t } = useTranslation();
  const names = people
    .slice(0, MOST_NAMES)
    .map(({ personName }) => personName)
    .join(', ');
  const total = people.length - MOST_NAMES;
  return (
    <Fact icon="people-outline" text={total > 0 ? t('desk.several.andMore', { names, total }) : names} />
  );
}

function BulkForm(props: Props & { task: BulkTask; onSaved(result: BulkResult): void }): ReactNode {
  const { camp, task, people, onSaved, onClose } = props;
  const label = useTranslation().t(`desk.several.actions.${task}`);
  const ids = people.map(({ id }) => id);
  const form = useBulkChange(camp, task, ids, onSaved);
  return (
    <FormSheet title={label} submitLabel={label} form={form} onClose={onClose}>
      <Names people={people} />
      <BulkFields campId={camp.id} task={task} people={people} form={form} />
    </FormSheet>
  );
}

/** What to do with those selected, then its form, then whom it did not fit. */
export function BulkSheet(props: Props): ReactNode {
  const { camp, people, onDone, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [task, setTask] = useState<BulkTask>();
  const [result, setResult] = useState<BulkResult>();

  function finish(saved: BulkResult): void {
    if (saved.skipped.length > 0) return setResult(saved);
    showNotice(t('desk.several.done', { count: saved.changed }));
    onDone([]);
  }

  if (task && result) {
    return (
      <Sheet
        title={t(`desk.several.actions.${task}`)}
        onClose={() => onDone(result.skipped.map(({ id }) => id))}
      >
        <View className="gap-2 px-4 pb-2">
          {result.changed > 0 && (
            <Note tone="success" icon="checkmark" text={t('desk.several.done', { count: result.changed })} />
          )}
          <Note tone="warning" text={t('desk.several.skipped')} />
        </View>
        {result.skipped.map(({ id, personName, why }) => (
          <ListRow key={id} title={personName || t('common.deletedPerson')} detail={why} />
        ))}
      </Sheet>
    );
  }
  if (task) return <BulkForm {...props} task={task} onSaved={finish} />;
  return (
    <Sheet title={t('desk.several.count', { total: people.length })} onClose={onClose}>
      <View className="px-4 pb-2">
        <Names people={people} />
      </View>
      {BULK_TASKS.map((each) => (
        <MenuRow
          key={each}
          icon={ICONS[each]}
          label={t(`desk.several.actions.${each}`)}
          onPress={() => setTask(each)}
        />
      ))}
      {people.length <= LIMITS.listItems && (
        <MenuRow
          icon="id-card-outline"
          label={t('badges.title')}
          onPress={() => {
            onClose();
            navigation.navigate('Badges', { campId: camp.id, ids: people.map(({ id }) => id) });
          }}
        />
      )}
    </Sheet>
  );
}
