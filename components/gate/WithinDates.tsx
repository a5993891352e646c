import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/stores/preferences';
import { scannerMemory } from '@/stores/scannerMemory';
import { colors } from '@/theme/tokens';
import type { OwnPass } from '@/types/passes';
import type { Staff } from '@/types/scanner';
import { dayInZone, formatDay } from '@/utils/campTime';

interface Props {
  camp: OwnPass['camp'];
  staff: Staff;
  onLeave(): void;
  children: ReactNode;
}

/** A ticket is valid on any date, so a scanner that is opened outside its camp's dates first asks if that is meant. */
export function WithinDates({ camp, staff, onLeave, children }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Taken once, so that midnight interrupts no queue.
  const [day] = useState(() => dayInZone(Date.now(), camp.timeZone));
  const memory = scannerMemory(staff);
  const isMeant = useStore(memory, ({ oddDays }) => oddDays[camp.id] === day);
  const isEarly = day < camp.startDate;
  if (isMeant || (!isEarly && day <= camp.endDate)) return children;

  const when = { camp: camp.title, day: formatDay(isEarly ? camp.startDate : camp.endDate, language) };
  return (
    <Scroller contentContainerClassName="grow justify-center gap-3 p-6">
      <View className="mb-3 items-center gap-3">
        <Icon name="calendar-outline" size={60} color={colors.warning} />
        <Text role="alert" variant="title" className="text-center">
          {t(isEarly ? 'scanner.dates.early' : 'scanner.dates.late', when)}
        </Text>
        <Text tone="secondary" className="text-center">
          {t('scanner.dates.question')}
        </Text>
      </View>
      <Button
        label={t('scanner.dates.meant')}
        onPress={() => memory.setState(({ oddDays }) => ({ oddDays: { ...oddDays, [camp.id]: day } }))}
      />
      <Button kind="soft" label={t('common.goBack')} onPress={onLeave} />
    </Scroller>
  );
}
