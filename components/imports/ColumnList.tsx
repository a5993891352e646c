import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { type ColumnUse, IMPORT_FIELDS, type ImportColumn } from '@/types/imports';

const USES: ColumnUse[] = [...IMPORT_FIELDS, 'ignored'];

export function ColumnList({
  columns,
  onChange,
}: {
  columns: ImportColumn[];
  onChange(uses: ColumnUse[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  const titleOf = (index: number): string =>
    columns[index]?.heading || t('imports.column', { number: index + 1 });

  function change(chosen: ColumnUse): void {
    onChange(columns.map(({ use }, index) => (index === opened ? chosen : use)));
    setOpened(undefined);
  }

  return (
    <>
      {columns.map(
        ({ sample, use }, index) =>
          sample !== '' && (
            <ListRow
              key={index}
              title={titleOf(index)}
              detail={sample}
              trailing={
                <Pill tone={use === 'ignored' ? 'secondary' : 'action'} label={t(`imports.uses.${use}`)} />
              }
              onPress={() => setOpened(index)}
            />
          ),
      )}
      {opened !== undefined && (
        <Sheet title={titleOf(opened)} onClose={() => setOpened(undefined)}>
          <View className="px-4">
            <Chips
              label={titleOf(opened)}
              options={USES}
              labelOf={(use) => t(`imports.uses.${use}`)}
              value={columns[opened]?.use ?? 'ignored'}
              onChange={change}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
