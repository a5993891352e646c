import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchRosterFile } from '@/api/roster';
import { ActionRow } from '@/components/ui/ActionRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { SectionTitle } from '@/components/ui/Text';
import { saveFile } from '@/device/documents';
import type { Roster } from '@/hooks/roster';
import { useRosterWords } from '@/hooks/rosterWords';
import { PRINT_ORDERS, useRosterPrinter } from '@/hooks/useRosterPrinter';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import { EXPORT_TYPES, type ExportFormat, type RosterFilter } from '@/types/roster';
import { rosterFileName } from '@/utils/roster';

interface Props {
  camp: Camp;
  filter: RosterFilter;
  roster: Roster;
  onClose(): void;
}

export function ToolsSheet({ camp, filter, roster, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const print = useRosterPrinter(camp, filter, roster);
  const chosen = useRosterWords(camp.timeZone).filter(filter);
  const campId = camp.id;

  async function download(format: ExportFormat): Promise<void> {
    const bytes = await fetchRosterFile(campId, format, { ...filter, language });
    await saveFile(rosterFileName(camp.title, t('roster.title'), format), bytes, EXPORT_TYPES[format]);
  }

  const leaving = (navigate: () => void) => (): void => {
    onClose();
    navigate();
  };

  return (
    <Sheet title={t('roster.tools')} onClose={onClose}>
      <MenuRow
        icon="cloud-upload-outline"
        label={t('roster.import')}
        onPress={leaving(() => navigation.navigate('Import', { campId }))}
      />
      <MenuRow
        icon="id-card-outline"
        label={t('badges.title')}
        detail={filter.group}
        onPress={leaving(() => navigation.navigate('Badges', { campId, group: filter.group }))}
      />
      <SectionTitle>{chosen ? t('roster.onlyShown', { filter: chosen }) : t('roster.everyone')}</SectionTitle>
      {(Object.keys(EXPORT_TYPES) as ExportFormat[]).map((format) => (
        <ActionRow
          key={format}
          icon="download-outline"
          label={t(`roster.export.${format}`)}
          perform={() => download(format)}
        />
      ))}
      {PRINT_ORDERS.map((order) => (
        <ActionRow
          key={order}
          icon="print-outline"
          label={t(`roster.print.${order}`)}
          perform={() => print(order)}
        />
      ))}
    </Sheet>
  );
}
