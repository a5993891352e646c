import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { FormFooter } from '@/components/ui/FormFooter';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle, Text } from '@/components/ui/Text';
import { type ListSource, useListImport } from '@/hooks/imports';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { ImportedPerson, ImportReport } from '@/types/imports';
import { formatDay } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';

interface Props {
  camp: Camp;
  source: ListSource;
  onBack(): void;
  onDone(added: number): void;
}

export function ImportPreview({ camp, source, onBack, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const list = useListImport(camp, source, onDone);
  const { preview, isReading, newcomers, neededCapacity, form } = list;
  const { childRows } = form.values;
  const byHousehold = useMemo(
    () =>
      preview.data?.people
        .map((person) => ({ ...person, id: String(person.row) }))
        .sort((a, b) => a.householdRow - b.householdRow),
    [preview.data],
  );
  const needsAges = childRows === null && newcomers.some(({ isChild }) => isChild === null);

  const renderHead = (report: ImportReport): ReactElement => (
    <>
      <View className="gap-3 bg-surface p-4">
        <Text variant="heading">{typeof source === 'string' ? t('imports.pasted') : source.name}</Text>
        <View className="flex-row flex-wrap gap-1">
          <Pill tone="success" label={`${t('imports.outcomes.new')} ${newcomers.length}`} />
          <Pill
            tone="secondary"
            label={`${t('imports.outcomes.known')} ${report.people.length - newcomers.length}`}
          />
          {report.problems.length > 0 && (
            <Pill tone="danger" label={`${t('imports.problems')} ${report.problems.length}`} />
          )}
        </View>
        <ImportQuestions report={report} list={list} />
      </View>
      <SectionTitle>{t('imports.columns')}</SectionTitle>
      <ColumnList columns={report.columns} onChange={(columns) => list.choose({ columns })} />
    </>
  );

  const renderPerson = ({ row, birthDate, outcome, ...person }: ImportedPerson): ReactElement => (
    <>
      {row === person.householdRow && (
        <SectionTitle>{t('imports.household', { name: person.householdName })}</SectionTitle>
      )}
      <ListRow
        title={person.personName}
        detail={joinDetails(
          t('imports.row', { row }),
          birthDate && formatDay(birthDate, language),
          person.group,
          person.phone,
          person.notes,
        )}
        trailing={
          <Pill tone={outcome === 'new' ? 'success' : 'secondary'} label={t(`imports.outcomes.${outcome}`)} />
        }
        tags={
          childRows &&
          outcome === 'new' &&
          person.isChild === null && (
            <View className="flex-1">
              <CheckRow
                label={t('imports.isChild')}
                value={childRows.includes(row)}
                onChange={(isChild) =>
                  form.change({
                    childRows: isChild ? [...childRows, row] : childRows.filter((other) => other !== row),
                  })
                }
              />
            </View>
          )
        }
      />
    </>
  );

  return (
    <>
      <View className="flex-1">
        <Loaded from={preview}>
          {(report) => (
            <RowList
              data={byHousehold}
              ListHeaderComponent={renderHead(report)}
              renderItem={({ item }) => renderPerson(item)}
            />
          )}
        </Loaded>
      </View>
      <FormFooter form={form}>
        {preview.error || preview.data?.problems.length ? (
          <Button kind="soft" label={t('imports.startAgain')} isBusy={isReading} onPress={onBack} />
        ) : (
          <>
            {neededCapacity && (
              <Note
                tone="warning"
                text={t('imports.raisesCapacity', { from: camp.capacity, to: neededCapacity })}
              />
            )}
            <Button
              label={
                needsAges
                  ? t('imports.sayAges')
                  : newcomers.length > 0
                    ? t('imports.confirm', { count: newcomers.length })
                    : t('imports.nobodyNew')
              }
              disabled={needsAges || isReading || newcomers.length === 0}
              isBusy={form.isBusy || isReading || !preview.data}
              onPress={form.submit}
            />
          </>
        )}
      </FormFooter>
    </>
  );
}
